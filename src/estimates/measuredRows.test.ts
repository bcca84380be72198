import assert from 'node:assert/strict';
import { test } from 'node:test';
import { numberLocale } from '@quoin/contract/numberLocale';
import { dimensionFields, lackingField } from './dimensions';
import { newLine } from './line';
import { readLineForm, readRowForm, toLineForm, toRowForm } from './lineForm';
import { withRowAdded } from './measuredRows';

const locale = numberLocale('en-GB');
const taken = (measuredUnit, more = {}) => ({
  measurementId: 'wall',
  measured: '10',
  measuredUnit,
  ...more,
});
const lineIn = (unit: string) =>
  newLine('a', { description: 'Wall', unit, ownRate: '50', quantity: '4' });

test('a measured row asks for whatever would bring it to the line’s unit', () => {
  const cases = [
    ['m', taken('m'), undefined],
    ['m²', taken('m2'), undefined],
    ['nr', taken('nr'), undefined],
    ['m2', taken('m'), 'Height or width'],
    ['m2', taken('m', { count: '2' }), 'Height or width'],
    ['m2', taken('m', { depth: '2.4' }), undefined],
    ['m3', taken('m2'), 'Depth'],
    ['m3', taken('m', { width: '0.6' }), 'Depth'],
    ['sf', taken('nr'), 'Length'],
    ['m', taken('m2'), 'm per m2'],
    ['LF', taken('m'), 'LF per m'],
    ['kg', taken('m'), 'kg per m'],
    ['nr', taken('m2'), 'nr per m2'],
    ['nr', taken('m2', { count: '60' }), undefined],
  ] as const;
  for (const [unit, row, label] of cases) {
    assert.equal(lackingField(unit, row)?.label, label, JSON.stringify([unit, row]));
  }
});

test('a wall’s length cannot be saved as its area, and a typed quantity stays beside it', () => {
  const line = lineIn('m2');
  const read = (row) => readLineForm(toLineForm(withRowAdded(line, row), locale), line, locale);
  assert.match(read(taken('m')).errors.dimensions!, /Height or width/);
  assert.equal(read(taken('m', { width: '2.4' })).value?.quantity, '28');
});

test('editing a row keeps its measurement and every figure', () => {
  const row = taken('m', { label: 'North', count: '2', length: '3', depth: '2.4', deduct: true });
  assert.deepEqual(
    readRowForm(toRowForm(row, locale), dimensionFields('m2', row), locale).value,
    row,
  );
});
