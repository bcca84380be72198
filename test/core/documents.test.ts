import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDocuments } from '@/services/storage/documents';
import { settle } from './support/fakeClock';
import { createMemoryStorage } from './support/memoryStorage';

const long = (character: string) => character.repeat(450_000);

test('a write that is killed at any step leaves the old text or the new, whole', async () => {
  const found = new Set<unknown>();
  for (let fatal = 1; fatal <= 6; fatal++) {
    const storage = createMemoryStorage();
    await (await openDocuments(storage)).write('bill', JSON.stringify(long('a')));
    let step = 0;
    const dying =
      (call) =>
      (...args) =>
        ++step === fatal ? new Promise(() => {}) : call(...args);
    const doomed = { ...storage, set: dying(storage.set), remove: dying(storage.remove) };
    void (await openDocuments(doomed)).write('bill', JSON.stringify(long('🧱')));
    await settle();

    const documents = await openDocuments(storage);
    found.add(await documents.read('bill'));
    await documents.remove('bill');
    assert.equal(storage.values.size, 0);
  }
  assert.ok(found.size === 2 && found.has(long('a')) && found.has(long('🧱')));
});

test('a write that does not fit keeps the old text and wastes no space', async () => {
  const storage = createMemoryStorage();
  const documents = await openDocuments(storage);
  await documents.write('bill', JSON.stringify(long('a')));
  const before = storage.usedBytes;
  storage.capacityBytes = before + 410_000;

  await assert.rejects(documents.write('bill', JSON.stringify(long('b'))));

  assert.ok((await documents.read('bill')) === long('a'));
  assert.equal(storage.usedBytes, before);
});

test('a text with a part missing is refused, not read short', async () => {
  const storage = createMemoryStorage();
  const documents = await openDocuments(storage);
  await documents.write('bill', JSON.stringify(long('abc')));
  await storage.remove(['bill#part-1-1']);
  await assert.rejects(documents.read('bill'), /missing/);
});
