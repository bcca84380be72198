import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterRows, NO_FILTER, stillDecidable, talliesWith, underHeadings } from './billReview';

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

function find(rows, filter, queued = new Map()) {
  const { best, others } = filterRows(rows, queued, { ...NO_FILTER, ...filter });
  return [ids(best).join(), ids(others).join()];
}

test('a search looks in refs, descriptions and sections, within the other filters', () => {
  const rows = [
    row('1', { flag: 'unpriced' }),
    row('2', { section: 'Façade', status: 'accepted' }),
  ];
  assert.deepEqual(find(rows, { search: 'brick facade' }), ['2', '']);
  assert.deepEqual(find(rows, { onlyFlagged: true }), ['1', '']);
  assert.deepEqual(find(rows, { section: 'Walls' }), ['1', '']);
  assert.deepEqual(find(rows, { status: 'accepted', search: 'walls' }), ['', '']);
});

test('a heading’s own rows stand apart from those that only share its words', () => {
  const rows = [
    row('a', { section: 'Block 12 level 1' }),
    row('b', { section: 'Block 2 level 1', status: 'accepted' }),
  ];
  assert.deepEqual(find(rows, { search: 'Block 2 level 1' }), ['b', 'a']);
  assert.deepEqual(find(rows, { search: 'Block 2 level 1', status: 'imported' }), ['', 'a']);
});

test('a row with a waiting decision leaves "To review", in the list and in the tallies', () => {
  const rows = [row('1', { amount: '10.00' }), row('2', { amount: '5.50' })];
  const queued = new Map([['2', { state: 'pending', payload: { decision: 'accept' } }]]);
  assert.deepEqual(find(rows, { status: 'imported' }, queued), ['1', '']);
  assert.deepEqual(find(rows, { status: 'accepted' }, queued), ['2', '']);

  const none = { count: 0, amount: '0.00' };
  const served = { imported: { count: 2, amount: '15.50' }, accepted: none, rejected: none };
  assert.deepEqual(talliesWith(served, rows, queued).tallies, {
    imported: { count: 1, amount: '10.00' },
    accepted: { count: 1, amount: '5.50' },
    rejected: none,
  });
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
