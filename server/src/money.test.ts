import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lineTotal, sumAmounts, toAmount, toPlainDecimal } from './money';

test('halves round away from zero, and nothing rounds to minus zero', () => {
  assert.deepEqual(['1.005', '-1.005', '-0.004'].map(toAmount), ['1.01', '-1.01', '0.00']);
});

test('figures beyond a float’s reach keep every digit', () => {
  assert.equal(lineTotal('999999999999.999', '1000000000000'), '999999999999999000000000.00');
  assert.equal(sumAmounts(['9007199254740992.01', '1.01']), '9007199254740993.02');
  assert.equal(toPlainDecimal('4.5000'), '4.5');
});
