import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryDisk } from '../../../test/core/support/memoryDisk';
import { boundedFolder } from './boundedFolder';

const TEN_BYTES = new Uint8Array(10);

test('the files used longest ago make way, also those of an earlier run', async () => {
  const folder = createMemoryDisk().openFolder('cache', 'images');
  const firstRun = boundedFolder(folder, 30);
  for (const name of ['a', 'b', 'c']) await firstRun.write(name, TEN_BYTES);
  await firstRun.uri('a');
  await firstRun.write('d', TEN_BYTES);
  assert.deepEqual(await folder.names(), ['a', 'c', 'd']);

  await boundedFolder(folder, 30).write('e', new Uint8Array(15));
  assert.deepEqual(await folder.names(), ['d', 'e']);
});

test('a download that ends after a sign-out is not kept', async () => {
  const folder = createMemoryDisk().openFolder('cache', 'images');
  const bounded = boundedFolder(folder, 30);
  await bounded.close();
  await bounded.write('late', TEN_BYTES);
  assert.deepEqual(await folder.names(), []);
});
