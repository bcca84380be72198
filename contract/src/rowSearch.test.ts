import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchRows, searchTextOf } from './rowSearch';

const ROWS = [
  { ref: '2.10', section: 'Block 12 level 1', description: 'Béton armé, as 2.1' },
  { ref: '2.1', section: 'Block 2 › Level 1', description: 'Damp-proof course' },
  { ref: '3', section: 'Block 2 level 10', description: 'Dampproof membrane' },
];

function find(search: string) {
  const { exact, loose } = searchRows(ROWS, search, searchTextOf);
  return [exact, loose].map((rows) => rows.map(({ ref }) => ref).join());
}

test('a ref comes first, then a phrase of whole words, and the rest stand apart', () => {
  assert.deepEqual(find('2.1'), ['2.1,2.10', '']);
  assert.deepEqual(find('block 2 level 1'), ['2.1', '2.10,3']);
});

test('accents and hyphens do not matter', () => {
  assert.deepEqual(find('BETON-ARME'), ['2.10', '']);
  assert.deepEqual(find('damp proof'), ['2.1', '3']);
  assert.deepEqual(find('dämpproof'), ['3', '2.1']);
});
