import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchToBill } from './matchToBill';

function row(ref: string, section: string | null, description: string, more = {}) {
  return { ref, section, description, unit: 'm2', quantity: '10', ...more };
}

const BILL = [
  row('A', 'Walls', 'Bricks'),
  row('B', 'Walls', 'Paint'),
  row('A (2)', 'Roof', 'Slates'),
  row('B (2)', 'Roof', 'Paint'),
  row('0010', 'Roof', 'Lead'),
];
const refsMatched = (...rows) => matchToBill(rows, BILL).matches.map(({ billRow }) => billRow.ref);

test('a supplier who prices only the second section is matched to that section', () => {
  assert.deepEqual(refsMatched(row('A', 'ROOF', 'Welsh slates'), row('B', 'ROOF', 'Paint')), [
    'A (2)',
    'B (2)',
  ]);
});

test('rows that are alike pair off in order', () => {
  assert.deepEqual(refsMatched(row('B', null, 'Paint'), row('B (2)', null, 'Paint')), [
    'B',
    'B (2)',
  ]);
});

test('a bare ref is taken as the bill has it', () => {
  assert.deepEqual(refsMatched(row('A (2)', null, ''), row('b', null, '')), ['A (2)', 'B']);
});

test('a row that could be either of two, or is none, is left unmatched', () => {
  const rows = [row('B', null, 'Paint'), row('Z', 'Roof', 'Gutters')];
  assert.deepEqual(matchToBill(rows, BILL), { matches: [], unmatched: rows });
});

test('real differences are listed, and those of spelling are not', () => {
  const rows = [
    row('10', null, 'LEAD.', { unit: 'M²', quantity: '10.000' }),
    row('A', 'Walls', 'Blocks', { unit: 'nr', quantity: '12' }),
    row('C', 'Roof', 'Slates'),
  ];
  assert.deepEqual(
    matchToBill(rows, BILL).matches.map(({ differences }) => differences),
    [
      [],
      [
        { field: 'description', file: 'Blocks', bill: 'Bricks' },
        { field: 'unit', file: 'nr', bill: 'm2' },
        { field: 'quantity', file: '12', bill: '10' },
      ],
      [{ field: 'ref', file: 'C', bill: 'A (2)' }],
    ],
  );
});
