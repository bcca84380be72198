import assert from 'node:assert/strict';
import { test } from 'node:test';
import { padRate } from './rates';

test('a rate is padded where its currency has cents, and is never cut', () => {
  const rates = ['9.5', '1200', '0.1234'].map((rate) => padRate(rate, 'GBP'));
  assert.deepEqual(rates, ['9.50', '1200.00', '0.1234']);
  assert.equal(padRate('4.5', 'JPY'), '4.5');
});
