import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountField, quantityField } from './decimals';

const problem = (field, value) => field.safeParse(value).error?.issues[0].message;

test('a refused quantity is told its limit', () => {
  assert.equal(problem(quantityField(), '0.000'), 'Quantity must be greater than 0.');
  assert.equal(problem(quantityField(), '-1'), 'Quantity must be greater than 0.');
  assert.equal(problem(quantityField(), '1.0005'), 'Quantity can have at most 3 decimals.');
  for (const value of ['1e3', '', 'NaN', '1,250', 2.5]) assert.ok(problem(quantityField(), value));
});

test('a decimal passes exactly when its value fits, however many zeros pad it', () => {
  const property = fc.property(fc.integer({ min: -1e7, max: 1e7 }), fc.nat(4), (units, zeros) => {
    const text = (units / 1e4).toFixed(4) + '0'.repeat(zeros);
    assert.equal(!problem(quantityField(), text), units > 0 && units % 10 === 0);
    assert.equal(!problem(amountField(), text), units % 100 === 0);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
