import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inputChanges } from '@quoin/contract/calcChanges';
import { withValues } from '@quoin/contract/calcInputs';
import { fieldsOf, withValueAt } from '@quoin/contract/calcTables';
import { calculate } from '@quoin/engine/calculate';
import { resolveInputs } from '@quoin/engine/evaluate';
import { loadTakedown } from '@quoin/engine/types/loadTakedown';

const FLOOR = { id: 'a', label: 'Floor', gk: 0.6, qk: 1.5, width: 2.1 };
const WALL = { id: 'b', label: 'Wall', gk: 2.5, qk: 0, width: 2.4 };
const resolve = (rows, base?) => resolveInputs(loadTakedown, { rows }, base && { rows: base });
const holding = (rows) => withValues(loadTakedown.inputs, { rows });

function refusal(rows) {
  try {
    resolve(rows);
  } catch ({ fields }) {
    return fields;
  }
}

test('a take-down adds its rows, and shows the sum that it made', () => {
  const { results, trace, inputs } = calculate(loadTakedown, resolve([FLOOR, WALL]));
  assert.deepEqual(
    results.map(({ key, display, unit }) => `${key} ${display} ${unit}`),
    ['baseGk 7.26 kN/m', 'baseQk 3.15 kN/m'],
  );
  assert.equal(trace[0].substitution, '0.6 × 2.1 + 2.5 × 2.4');
  assert.deepEqual([inputs[0].value, inputs[0].rows], ['2 loads', [FLOOR, WALL]]);
});

test('a row sent with no id gets one that no earlier row had', () => {
  const [first] = resolve([{ gk: 1, width: 2 }]).rows;
  const [second] = resolve([{ gk: 1, width: 2 }], [first]).rows;
  assert.deepEqual(first, { id: first.id, label: '', gk: 1, qk: 0, width: 2 });
  assert.notEqual(second.id, first.id);
});

test('a cell left out keeps its value, and so does a table sent back as its summary', () => {
  assert.deepEqual(resolve([{ id: 'a', width: 3 }], [FLOOR]).rows, [{ ...FLOOR, width: 3 }]);
  assert.deepEqual(resolve('2 loads', [FLOOR, WALL]).rows, [FLOOR, WALL]);
});

test('a bad cell is refused at its address, and a bad table at the table', () => {
  assert.deepEqual(Object.keys(refusal([{ id: 'a', gk: -1 }])), ['rows.a.gk', 'rows.a.width']);
  const tooMany = Array.from({ length: 31 }, () => ({ width: 1 }));
  const strays = [[{ ...FLOOR, Gk: 1 }], [{ ...FLOOR, id: 'a.b' }], [FLOOR, FLOOR]];
  for (const rows of [null, 3, 'many', {}, [], [null], [[]], tooMany, ...strays]) {
    assert.deepEqual(Object.keys(refusal(rows)), ['rows']);
  }
});

test('a cell is found by its row’s id, wherever the row stands', () => {
  const { rows } = withValueAt({ rows: [WALL, FLOOR] }, 'rows.a.gk', 2 / 3);
  const cell = fieldsOf(holding(rows)).find(({ key }) => key === 'rows.a.gk');
  assert.deepEqual([cell.label, cell.value, cell.unit], ['Floor: Permanent load', 2 / 3, 'kN/m²']);
  assert.equal(calculate(loadTakedown, { rows }).trace[0].substitution, '2.5 × 2.4 + 0.6667 × 2.1');
});

test('changes are told by cell, by row that came or went, and by order', () => {
  const told = (before, after) =>
    inputChanges(holding(before), holding(after)).map(({ input, to }) => `${input.label}: ${to}`);
  assert.deepEqual(told([FLOOR, WALL], [{ ...WALL, gk: 3 }]), [
    'Wall: Permanent load: 3',
    'Floor: None',
  ]);
  assert.deepEqual(told([FLOOR, WALL], [WALL, FLOOR]), [
    'Floors, roofs and walls: Order: Wall, Floor',
  ]);
  assert.deepEqual(told([FLOOR], [{ ...FLOOR }]), []);
});
