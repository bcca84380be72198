import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createPageTiles, TILES_IN_MEMORY } from './pageTiles';

const tilesOf = (numbers: number[]) =>
  numbers.map((number) => ({ number, bytes: new Uint8Array(3) }));

test('a slow request holds back no stored tile, and what was only passed over is never fetched', async () => {
  const asked: number[][] = [];
  let answer = () => {};
  const tiles = createPageTiles({
    read: async (numbers) => tilesOf(numbers.filter((number) => number === 9)),
    fetch: (numbers) =>
      new Promise((resolve) => {
        asked.push(numbers);
        answer = () => resolve(tilesOf(numbers));
      }),
  });
  for (const numbers of [[1], [2]]) {
    const stop = tiles.want(numbers);
    await setImmediate();
    stop();
  }
  tiles.want([3, 9]);
  await setImmediate();
  assert.deepEqual([...tiles.store.getState().uris.keys()], [9]);

  answer();
  await setImmediate();
  assert.deepEqual(asked, [[1], [3]]);
});

test('wandering over a whole sheet holds a bounded number of tiles, and always those in view', async () => {
  const tiles = createPageTiles({
    read: async (numbers) => tilesOf(numbers),
    fetch: async () => [],
  });
  tiles.want([0]);
  for (let number = 1; number < 2 * TILES_IN_MEMORY; number++) {
    const stop = tiles.want([number]);
    await setImmediate();
    stop();
  }
  const { uris } = tiles.store.getState();
  assert.deepEqual([uris.size, uris.has(0)], [TILES_IN_MEMORY, true]);
});
