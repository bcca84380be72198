import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { apiClient, type ApiClient } from '../../dev/apiClient';
import { compileServer } from '../../dev/compile';
import { freePort } from '../../dev/freePort';
import { fromRoot } from '../../dev/paths';
import manifest from '../../package.json';

/** The real start command, so that its memory settings and its way with signals are what is tried. */
const START_ANY_ENTRY = manifest.scripts['start:server'].replace('server/dist/main.js', '"$@"');

export const FROM_SOURCE = [(await compileServer()).main];
export const AS_BUILT = [fromRoot('server/dist/main.js')];

// The system may give a port of its own choosing to anyone while a copy starts. These lie below
// the range that it chooses from and above those that fetch refuses, and each test process counts
// from a place of its own.
let nextPort = 11_000 + (process.pid % 1000) * 20;

/** A copy of the server in a process of its own. Give it a test server's `env` to share its data. */
export async function spawnServer(
  env: object,
  { entry = FROM_SOURCE, port = 0, publicUrl = '' } = {},
) {
  port ||= await freePort(nextPort++);
  const url = `http://127.0.0.1:${port}`;
  const child = spawn('sh', ['-c', START_ANY_ENTRY, 'sh', ...entry], {
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      ...env,
      PORT: `${port}`,
      PUBLIC_URL: publicUrl || url,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  // A copy that a failed test leaves behind ends with this process, and does not keep it alive.
  process.once('exit', () => child.kill('SIGKILL'));
  child.unref();

  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null) throw new Error('The server stopped as it started.');
    await setTimeout(50);
  }

  return {
    url,
    port,
    pid: child.pid,
    /** The same user, calling this copy. */
    as: ({ tokens }: ApiClient) => apiClient(url, tokens),

    /** The most memory that the process held while `work` ran, in MB. */
    async peakMemoryDuring(work: () => Promise<unknown>) {
      let peak = 0;
      let isDone = false;
      const sample = async () => {
        while (!isDone) {
          const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', `${child.pid}`]);
          peak = Math.max(peak, Number(stdout) / 1024);
          await setTimeout(50);
        }
      };
      await Promise.all([sample(), work().finally(() => (isDone = true))]);
      return peak;
    },

    /** A frozen copy keeps its connections open and silent, as one whose machine has died does. */
    freeze: () => child.kill('SIGSTOP'),
    thaw: () => child.kill('SIGCONT'),

    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.ref();
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
