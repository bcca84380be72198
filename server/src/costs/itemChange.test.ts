import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeItem } from './itemChange';

const TODAY = '2026-09-01';
const known = {
  code: 'A1',
  description: 'Kerb',
  unit: 'm',
  category: 'Roads',
  rate: '4.5',
  rateDate: '2026-05-11',
  status: 'priced' as const,
};
const sent = { ...known, unit: '', category: null, rate: '4.50', rateDate: null };

test('what a file leaves out is kept', () => {
  assert.deepEqual(mergeItem(sent, known, TODAY), known);
});

test('an undated rate is dated today where it is new or has moved', () => {
  assert.equal(mergeItem(sent, undefined, TODAY).rateDate, TODAY);
  assert.equal(mergeItem({ ...sent, rate: '4.6' }, known, TODAY).rateDate, TODAY);
});

test('the file’s own date wins', () => {
  assert.equal(mergeItem({ ...sent, rateDate: '2025-01-31' }, known, TODAY).rateDate, '2025-01-31');
});

test('a rate brings an item back, unless the office retired it', () => {
  const statuses = (['poa', 'dropped', 'undone', 'retired'] as const).map(
    (status) => mergeItem(sent, { ...known, status }, TODAY).status,
  );
  assert.deepEqual(statuses, ['priced', 'priced', 'priced', 'retired']);
});

test('nothing is kept from an import that was undone', () => {
  const { unit, category, rateDate } = mergeItem(sent, { ...known, status: 'undone' }, TODAY);
  assert.deepEqual([unit, category, rateDate], ['', '', TODAY]);
});
