import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeItem } from './mergeItem';

const TODAY = '2026-09-01';
const known = {
  code: 'A1',
  description: 'Kerb',
  unit: 'm',
  category: 'Roads',
  rate: '4.5',
  rateDate: '2026-05-11',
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
