import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  levelsOf,
  readBundle,
  readTileNumbers,
  tileCount,
  writeBundle,
  writeTileNumbers,
} from './tiles';

test('a page begins as one tile, and each level doubles it', () => {
  const page = { width: 1025, height: 600 };
  const levels = levelsOf(page).map(({ width, columns, rows, first }) => [
    width,
    columns,
    rows,
    first,
  ]);
  assert.deepEqual(levels, [
    [257, 1, 1, 0],
    [513, 2, 1, 1],
    [1025, 3, 2, 3],
  ]);
  assert.equal(tileCount(page), 9);
});

test('tiles come back as they were asked for, and a cut bundle loses only its last', () => {
  const property = fc.property(fc.uniqueArray(fc.nat(30), { minLength: 1 }), (numbers) => {
    assert.deepEqual(readTileNumbers(writeTileNumbers(numbers), 31), numbers);
    const tiles = numbers.map((number) => ({ number, bytes: new Uint8Array(number + 1).fill(7) }));
    assert.deepEqual(readBundle(writeBundle(tiles)), tiles);
    assert.deepEqual(readBundle(writeBundle(tiles).subarray(0, -1)), tiles.slice(0, -1));
  });
  fc.assert(property, { seed: 20 });
});
