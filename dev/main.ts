import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Project } from '@quoin/server/projects/models';
import { SettingError } from '@quoin/server/settings';
import { devDatabaseName } from './database';
import { spawnExpo } from './expoCli';
import { freePort } from './freePort';
import { startLocalServer } from './localServer';
import { addPanelRoutes } from './panelRoutes';
import { fromRoot } from './paths';
import { addSampleFirm } from './sample';
import { LOGINS } from './sample/logins';

const { PORT, APP_PORT, PUBLIC_URL } = process.env;

/** A developer's own model, where ASSISTANT_URL is set, takes the scripted one's place. */
const ownModel = Object.entries(process.env).filter(([name]) => name.startsWith('ASSISTANT_'));

async function startServer(appUrl: string) {
  const database = devDatabaseName();
  const server = await startLocalServer({
    database,
    appUrl,
    port: Number(PORT) || (await freePort(4100)),
    // Other machines reach the test logins only once an address has been given for a phone.
    host: PUBLIC_URL ? '0.0.0.0' : '127.0.0.1',
    env: {
      ...Object.fromEntries(ownModel),
      PUBLIC_URL,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIR: fromRoot('.cache/media', database),
      ADMIN_EMAILS: LOGINS.admin.email,
    },
    onMail({ to, code }) {
      if (code) console.log(`Sign-in code for ${to}: ${code}`);
    },
  });
  addPanelRoutes(server);
  if ((await Project.count()) === 0) {
    console.log(`Filling the database ${database} with a sample firm…`);
    await addSampleFirm(server);
  }
  return server;
}

async function untilAnswering(url: string) {
  while (!(await fetch(url).catch(() => undefined))?.ok) await setTimeout(250);
}

function printWelcome(appUrl: string, serverUrl: string) {
  const logins = Object.values(LOGINS).map((it) => `    ${it.email.padEnd(22)}${it.displayName}`);
  console.log(`
Quoin is running. The app's first load can take a few minutes while it is bundled.

  App      ${appUrl}/?server=${serverUrl}
  Office   ${serverUrl}/office

  Sign in with one of these addresses. Its code is printed here.
${logins.join('\n')}

Ctrl-C stops everything.
`);
}

try {
  // Heard from the start, so that an early Ctrl-C never leaves half a sample firm.
  const stopRequested = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const appPort = Number(APP_PORT) || (await freePort(8090));
  const appUrl = `http://localhost:${appPort}`;
  const server = await startServer(appUrl);

  const metro = spawnExpo(fromRoot('dev/web'), [
    'start',
    '--web',
    '--localhost',
    '--port',
    `${appPort}`,
  ]);
  metro.stdout.resume();
  process.once('exit', () => metro.kill());
  void untilAnswering(appUrl).then(() => printWelcome(appUrl, server.url));

  await Promise.race([stopRequested, once(metro, 'exit')]);
  await server.close();
  process.exit(metro.exitCode ?? 0);
} catch (error) {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
}
