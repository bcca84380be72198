import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { lineTotal } from '../money';
import { rateWithWaste } from './billRows';

const decimal = (min: number, places: number) =>
  fc.integer({ min, max: 2_000_000_000 }).map((whole) =>
    Big(whole)
      .div(10 ** places)
      .toFixed(),
  );

test('a bill’s rate is the estimate’s, unless it has to carry waste', () => {
  assert.equal(rateWithWaste({ quantity: '8.4', rate: '10.9234', lineTotal: '91.76' }), '10.9234');
  assert.equal(rateWithWaste({ quantity: '35.28', rate: '100', lineTotal: '3704.40' }), '105');
});

test('the net quantity at that rate gives the estimate’s amount, to the cent', () => {
  const waste = fc.integer({ min: 0, max: 100 });
  fc.assert(
    fc.property(decimal(1, 3), decimal(-1_000_000, 4), waste, (quantity, rate, percent) => {
      const amount = lineTotal(
        Big(quantity)
          .times(100 + percent)
          .div(100)
          .round(3),
        rate,
      );
      assert.equal(
        lineTotal(quantity, rateWithWaste({ quantity, rate, lineTotal: amount })),
        amount,
      );
    }),
    { seed: 23, numRuns: 500 },
  );
});
