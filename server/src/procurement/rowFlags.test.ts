import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagOf } from './rowFlags';

const measured = (quantity: string | null, rate: string | null, amount: string | null) =>
  flagOf({ kind: 'measured', quantity, rate, amount });

test('an amount that is a penny or more from quantity × rate is flagged, and rounding is not', () => {
  assert.equal(measured('10', '10', '100.01'), 'amountDiffers');
  for (const amount of ['3.7035', '3.70', '3.71'])
    assert.equal(measured('3', '1.2345', amount), null);
});

test('a row with no price is unpriced, unless it is included elsewhere', () => {
  assert.equal(measured('10', null, null), 'unpriced');
  assert.equal(measured('10', null, '0'), 'unpriced');
  assert.equal(flagOf({ kind: 'lumpSum', quantity: null, rate: null, amount: '500' }), null);
  assert.equal(flagOf({ kind: 'included', quantity: '10', rate: null, amount: null }), null);
});
