import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choicesOf, type Content } from './content';
import { compareEstimates, mergeEstimates } from './mergeEstimate';

function estimate(quantities: Record<string, number>, values: Partial<Content> = {}): Content {
  const item = { description: 'Work', unit: 'm', rate: '1', rateDate: '2026-05-11', note: null };
  const lines = Object.entries(quantities).map(([id, quantity]) => ({
    ...item,
    id,
    costItemId: id,
    code: id,
    quantity: String(quantity),
  }));
  return { name: 'Wall', lines, markups: [], reprice: false, ...values };
}

const BASE = choicesOf(estimate({ a: 1, b: 1, c: 1, d: 1 }));

test('a merge keeps what only one side changed, added or removed', () => {
  const markups = [{ label: 'Profit', percent: '5' }];
  const mine = estimate({ a: 2, b: 1, d: 1, mine: 1 }, { markups, reprice: true });
  const theirs = estimate({ a: 1, b: 3, c: 1, theirs: 1 }, { name: 'East wall' });
  assert.deepEqual(
    mergeEstimates(compareEstimates(BASE, mine, theirs), {}),
    estimate({ a: 2, b: 3, theirs: 1, mine: 1 }, { name: 'East wall', markups, reprice: true }),
  );
});

test('nothing merges until each line that both sides touched has a pick', () => {
  const comparison = compareEstimates(BASE, estimate({ a: 2, b: 2 }), estimate({ a: 3 }));
  assert.equal(mergeEstimates(comparison, { a: 'mine' }), undefined);
  assert.deepEqual(mergeEstimates(comparison, { a: 'mine', b: 'theirs' }), estimate({ a: 2 }));
  assert.deepEqual(
    mergeEstimates(comparison, { a: 'theirs', b: 'mine' }),
    estimate({ a: 3, b: 2 }),
  );
});

test('a tax that each side added under its own name is not charged twice', () => {
  const taxed = (label: string) => estimate({}, { markups: [{ label, percent: '20' }] });
  const comparison = compareEstimates(BASE, taxed('VAT'), taxed('Tax'));
  assert.equal(mergeEstimates(comparison, {}), undefined);
  assert.deepEqual(mergeEstimates(comparison, { markups: 'mine' }), taxed('VAT'));
});
