import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { lockProject } from '@quoin/server/projects/projects';
import { readSettings } from '@quoin/server/settings';
import { databaseUrl, dropDatabase, ensureDatabase } from '../../dev/database';
import { FROM_SOURCE, spawnServer } from '../support/serverProcess';
import { startTestServer, unique } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

test('each missing or bad setting is named, and its value is not shown', () => {
  const bad = {
    DATABASE_URL: 'mysql://root:hunter2@localhost/quoin',
    PORT: '80a',
    PUBLIC_URL: 'hunter2.example.com',
    SMTP_URL: 'https://user:hunter2@localhost',
    MAIL_FROM: 'Quoin',
    TOKEN_SECRET: 'hunter2',
    MEDIA_DIR: '',
    ADMIN_EMAILS: 'ana@firm.test, ben',
  };
  for (const [name, value] of Object.entries(bad)) {
    const read = (given) => () => readSettings({ ...server.env, [name]: given });
    assert.throws(read(undefined), { message: `${name} is not set.` });
    assert.throws(read(value), { message: new RegExp(`^${name} (?!.*hunter2)[^;]+$`) });
  }
});

test('a database that cannot be opened stops the server with one line', () => {
  const env = { ...server.env, DATABASE_URL: databaseUrl('quoin_no_such_database') };
  const run = spawnSync(process.execPath, FROM_SOURCE, { env, encoding: 'utf8' });
  assert.equal(run.status, 1);
  assert.match(run.stdout + run.stderr, /^DATABASE_URL cannot be opened: [^\n]+\n$/);
});

test('copies that start together on an empty database all come up', async (t) => {
  const name = `quoin_test_${unique()}`;
  await ensureDatabase(name);
  t.after(() => dropDatabase(name));

  const env = { ...server.env, DATABASE_URL: databaseUrl(name) };
  const copies = await Promise.all([1, 2, 3].map(() => spawnServer(env)));
  assert.deepEqual(await Promise.all(copies.map((copy) => copy.stop())), [0, 0, 0]);
});

test('a request under way when the server is told to stop is still answered', async () => {
  const [copy, { project, admin }] = await Promise.all([
    spawnServer(server.env),
    server.newProject(),
  ]);
  const { db } = server.services;
  const holding = await db.transaction();
  await lockProject(project.id, holding);

  const reply = copy.as(admin).patch(`/projects/${project.id}`, { name: 'Just in time' });
  const waiting = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await db.query(waiting))[0].length === 0) await setTimeout(20);
  const exitCode = copy.stop();
  while (await fetch(`${copy.url}/health`).catch(() => false)) await setTimeout(100);
  await holding.commit();

  assert.equal((await reply).name, 'Just in time');
  assert.equal(await exitCode, 0);
});
