import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fromRuns, toRuns } from './runs';

test('numbers in order pack into one run, and any order comes back whole', () => {
  assert.deepEqual(toRuns([1, 2, 3, 9, 5]), [1, 3, 9, 9, 5, 5]);
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 15 })), (numbers) => {
      assert.deepEqual(fromRuns(toRuns(numbers)), numbers);
    }),
    { seed: 18 },
  );
});
