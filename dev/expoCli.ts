import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Expo's command line in a project folder, with no prompts and no calls to Expo's hosts. */
export function spawnExpo(folder: string, args: string[], env: Record<string, string> = {}) {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });
}

export async function runExpo(...command: Parameters<typeof spawnExpo>) {
  const expo = spawnExpo(...command);
  const [output, [status]] = await Promise.all([text(expo.stdout), once(expo, 'exit')]);
  if (status !== 0) throw new Error(`expo ${command[1].join(' ')} failed:\n${output}`);
}
