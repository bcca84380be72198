import assert from 'node:assert/strict';
import { test } from 'node:test';
import { padRate } from './rates';

test('a rate gains the zeros usual in its currency, and loses no digit', () => {
  assert.deepEqual(
    [
      padRate('12', 'GBP'),
      padRate('-12.5', 'EUR'),
      padRate('0.1255', 'USD'),
      padRate('4.5', 'JPY'),
    ],
    ['12.00', '-12.50', '0.1255', '4.5'],
  );
});
