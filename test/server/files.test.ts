import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { filePath } from '@quoin/server/files/disk';
import { keepFiles, releaseFiles, withNewFiles } from '@quoin/server/files/store';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const { services } = server;
const { db, settings } = services;
const FILES = { 'sent.pdf': { path: import.meta.filename }, 'tiles/0-0.webp': Buffer.from('tile') };

const namesUnder = (key: string) =>
  readdirSync(settings.mediaDir, { recursive: true }).filter((name) => name.includes(key));

const store = () =>
  withNewFiles(services, FILES, (key) =>
    db.transaction((transaction) => keepFiles(key, transaction)).then(() => key),
  );

test('a key holds copied files and folders of many, until its release commits', async () => {
  const [key, other] = [await store(), await store()];
  const undone = await db.transaction();
  await releaseFiles(services, key, undone);
  await undone.rollback();
  assert.deepEqual(
    readFileSync(filePath(settings, key, 'sent.pdf')),
    readFileSync(import.meta.filename),
  );

  await db.transaction((transaction) => releaseFiles(services, key, transaction));
  assert.deepEqual(namesUnder(key), []);
  assert.equal(readFileSync(filePath(settings, other, 'tiles/0-0.webp'), 'utf8'), 'tile');
});

test('files whose record is rolled back are removed', async () => {
  const key = await withNewFiles(services, FILES, async (made) => {
    assert.notDeepEqual(namesUnder(made), []);
    const transaction = await db.transaction();
    await keepFiles(made, transaction);
    await transaction.rollback();
    return made;
  });
  assert.deepEqual(namesUnder(key), []);
});
