import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test, type TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { fileForm } from '../../dev/apiClient';
import { spawnServer } from '../support/serverProcess';
import { startSilentLink } from '../support/silentLink';
import { startUpload } from '../support/slowUpload';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { project, approver } = await server.newProject();
const path = `/projects/${project.id}`;
after(() => server.close());

async function spawnBehindLink(t: TestContext) {
  const link = await startSilentLink(server.env.DATABASE_URL);
  const copy = await spawnServer({ ...server.env, DATABASE_URL: link.url, LOG_LEVEL: 'silent' });
  t.after(() => copy.stop('SIGKILL').then(link.close));
  return { link, copy, client: copy.as(approver) };
}

// Most of their time is spent waiting, so they wait together.
describe('a copy of the server', { concurrency: true }, () => {
  test('gives up on connections that have gone silent, and goes on with new ones', async (t) => {
    const { link, client } = await spawnBehindLink(t);
    link.silence();
    assert.equal((await client.send('GET', path)).status, 503);
    while ((await client.send('GET', path)).status === 503);
    assert.equal((await client.patch(path, { name: 'Back again' })).name, 'Back again');
  });

  test('leaves a slow statement alone', async () => {
    const sql = 'SELECT 1 AS done FROM pg_sleep(8)';
    assert.deepEqual(await server.services.db.query(sql, { plain: true }), { done: 1 });
  });

  test('stops when told to, though its database has gone silent', async (t) => {
    const { link, copy } = await spawnBehindLink(t);
    link.silence();
    assert.equal(await copy.stop(), 0);
  });

  test('removes the upload of a copy that was killed, but not of one that lives', async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'quoin-uploads-'));
    t.after(() => rm(folder, { recursive: true }));
    const spawnCopy = () => spawnServer({ ...server.env, TMPDIR: folder });
    const victim = await spawnCopy();
    const form = fileForm('bill.csv', 'A,Excavate,1,m3,1,1\n'.repeat(1000));
    await startUpload(`${victim.url}${path}/boq-imports`, approver, form);
    while ((await readdir(folder)).length === 0) await setTimeout(20);

    await (await spawnCopy()).stop();
    assert.equal((await readdir(folder)).length, 1);
    await victim.stop('SIGKILL');
    await (await spawnCopy()).stop();
    assert.deepEqual(await readdir(folder), []);
  });
});
