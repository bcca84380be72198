import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterRows, NO_FILTER, stillDecidable, underHeadings } from './billReview';

const row = (id, more = {}) => ({
  id,
  ref: id,
  billId: 'main',
  section: 'Walls',
  description: 'Brickwork',
  status: 'imported',
  flag: null,
  version: 1,
  ...more,
});
const ids = (rows) => rows.map(({ id, heading }) => heading ?? id);

test('a search looks in refs, descriptions and sections, within the other filters', () => {
  const rows = [
    row('1', { flag: 'unpriced' }),
    row('2', { section: 'Façade', status: 'accepted' }),
  ];
  assert.deepEqual(ids(filterRows(rows, { ...NO_FILTER, search: 'brick facade' })), ['2']);
  assert.deepEqual(ids(filterRows(rows, { ...NO_FILTER, onlyFlagged: true })), ['1']);
  assert.deepEqual(filterRows(rows, { ...NO_FILTER, status: 'accepted', search: 'walls' }), []);
});

test('no row appears under a heading that is not its own', () => {
  const rows = [row('1'), row('2'), row('3', { section: null })];
  assert.deepEqual(ids(underHeadings(rows, [])), ['Walls', '1', '2', 'No section', '3']);
  const bills = [
    { id: 'main', name: 'Main' },
    { id: 'annexe', name: 'Annexe' },
  ];
  assert.deepEqual(ids(underHeadings([row('1'), row('2', { billId: 'annexe' })], bills)), [
    'Main › Walls',
    '1',
    'Annexe › Walls',
    '2',
  ]);
});

test('an overtaken selection goes on without the rows that changed', () => {
  const conflict = (chosen, current) => ({
    current,
    payload: { decision: 'accept', rows: chosen.map((id) => ({ id, baseVersion: 1 })) },
  });
  const held = [row('1'), row('2')];
  const rejected = row('2', { status: 'rejected', version: 2 });
  assert.deepEqual(ids(stillDecidable(conflict(['1', '2'], [rejected]), held)), ['1']);
  assert.deepEqual(stillDecidable(conflict(['2'], rejected), held), [rejected]);
  assert.deepEqual(stillDecidable(conflict(['2'], { ...rejected, status: 'accepted' }), held), []);
});
