import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lineRequestSchema } from '@quoin/contract/estimateLines';
import { numberLocale } from '@quoin/contract/numberLocale';
import fc from 'fast-check';
import { dimensionFields, withRowFromNote } from './dimensions';
import { newLine, NO_ITEM, toLineRequest, type Line } from './line';
import {
  readLineForm,
  readPartForm,
  readRowForm,
  toLineForm,
  toPartForm,
  toRowForm,
  type LineForm,
  type RowForm,
} from './lineForm';

const ENGLISH = numberLocale('en-GB');
const GERMAN = numberLocale('de-DE');
const ID = '0b0c8f0e-6c1b-4f0a-9d55-3a1f6f1c2e01';
const WALL = newLine(ID, {
  costItemId: ID,
  edition: 1,
  description: 'Wall',
  unit: 'm2',
  rate: '64.22',
});
const OWN = newLine(ID);

const typed = (values: Partial<LineForm>, line = WALL) =>
  readLineForm({ ...toLineForm(line, ENGLISH), ...values }, line, ENGLISH);
const row = (unit: string, values: Partial<RowForm>) =>
  readRowForm({ ...toRowForm({}, ENGLISH), ...values }, dimensionFields(unit), ENGLISH);

test('a decimal comma and a decimal point give the same quantity', () => {
  for (const quantity of ['2,5', '2.5', ' 02.500 ']) {
    assert.deepEqual(typed({ quantity }).value, { ...WALL, quantity: '2.5' });
  }
});

test('a quantity that cannot be saved says why', () => {
  const messages = {
    '': /Enter a number/,
    '0': /greater than 0/,
    '-2': /greater than 0/,
    '1.2345': /at most 3 decimals/,
    '1,250': /1250 or 1\.25/,
  };
  for (const [quantity, message] of Object.entries(messages)) {
    const { value, errors } = typed({ quantity });
    assert.equal(value, undefined);
    assert.match(errors.quantity!, message);
  }
});

test('dimensions are netted and rounded once, and must leave something', () => {
  const measured = (...dimensions: Line['dimensions']) =>
    typed({ measuredBy: 'dimensions', dimensions });
  const sliver = { length: '0.02', width: '0.02' };
  const windows = { count: '2', length: '1.2', width: '1.05', deduct: true };
  assert.equal(measured(sliver, sliver).value?.quantity, '0.001');
  assert.equal(measured({ length: '14', width: '2.7' }, windows).value?.quantity, '35.28');
  assert.match(measured(windows).errors.dimensions!, /greater than 0/);
  assert.match(measured().errors.dimensions!, /at least one row/);
});

test('a row’s fields fit the unit', () => {
  const labels = (...given: Parameters<typeof dimensionFields>) =>
    dimensionFields(...given)
      .map(({ label, unit = '' }) => `${label} ${unit}`.trim())
      .join();
  assert.equal(labels('m²'), 'Number,Length m,Height or width m');
  assert.equal(labels('Sq. Ft.'), 'Number,Length ft,Height or width ft');
  assert.equal(labels('m3'), 'Number,Length m,Width m,Depth m');
  assert.equal(labels('lin m'), 'Number,Length m');
  assert.equal(labels('nr'), 'Number');
  assert.equal(labels('m2', { length: '1', depth: '2' }), 'Number,Length m,Height or width m');
  assert.equal(labels('100 m2'), 'Number,Length,Width,Depth');
  assert.equal(labels('m', { width: '2' }), 'Number,Length,Width,Depth');
});

test('a wall with a length and no height is not taken for an area', () => {
  assert.deepEqual(row('m2', { length: '14' }).errors, { width: 'Enter a number.' });
  assert.deepEqual(row('m2', { count: '12,5', deduct: true }).value, {
    count: '12.5',
    deduct: true,
  });
  assert.equal(row('m2', { label: 'North' }).value, undefined);
});

test('an own item needs its words and a rate, and a sum nothing more', () => {
  assert.deepEqual(Object.keys(typed({ unit: ' ' }, OWN).errors), [
    'description',
    'unit',
    'ownRate',
  ]);
  const { value } = typed(
    { description: 'Kitchen', kind: 'provisional', quantity: '7', ownRate: '8000' },
    OWN,
  );
  assert.deepEqual([value?.quantity, value?.unit, value?.ownRate], ['1', 'sum', '8000']);
});

test('a sum that has a quantity keeps it', () => {
  const line = newLine(ID, {
    description: 'Rock',
    kind: 'provisional',
    quantity: '20',
    unit: 'm3',
    ownRate: '90',
  });
  assert.deepEqual(typed({}, line).value, line);
});

test('an item with no price in the book needs a rate of its own', () => {
  assert.deepEqual(Object.keys(typed({ quantity: '1' }, { ...WALL, rate: null }).errors), [
    'ownRate',
  ]);
  const part = toPartForm({ ...NO_ITEM, costItemId: ID, kind: 'plant', quantity: '1' }, ENGLISH);
  assert.deepEqual(Object.keys(readPartForm(part, ENGLISH).errors), ['ownRate']);
  assert.equal(readPartForm({ ...part, rate: '4' }, ENGLISH).value?.ownRate, null);
});

test('a note’s figures become a row only while they still give the quantity', () => {
  const noted = (note: string, quantity = '5.4') => withRowFromNote({ ...WALL, quantity, note });
  const { dimensions, note } = noted('2 nr × 4.5 long × 0.6 deep · North · upper');
  assert.deepEqual(
    [dimensions, note],
    [[{ count: '2', length: '4.5', depth: '0.6' }], 'North · upper'],
  );
  for (const other of ['2 nr × 4.5 long', 'About 5.4 long', 'very long']) {
    assert.deepEqual(noted(other), { ...WALL, quantity: '5.4', note: other });
  }
});

test('any line opens and closes unchanged in any locale, and the server would take it', () => {
  const decimal = (places: number) =>
    fc.integer({ min: 1, max: 999_999 }).map((n) => String(n / 10 ** places));
  const anyLine = fc
    .record({
      quantity: decimal(3),
      ownRate: decimal(4),
      wastePercent: fc.option(decimal(4)),
      note: fc.constantFrom(null, 'North'),
      costItemId: fc.constantFrom(null, ID),
    })
    .map((values) => newLine(ID, { ...WALL, ...values }));
  fc.assert(
    fc.property(anyLine, fc.constantFrom(ENGLISH, GERMAN), (line, locale) => {
      assert.deepEqual(readLineForm(toLineForm(line, locale), line, locale).value, line);
      assert.ifError(lineRequestSchema.safeParse(toLineRequest(line)).error);
    }),
    { seed: 7, numRuns: 300 },
  );
});
