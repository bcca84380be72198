import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { earlierPages, PAGE_SIZE } from './earlierPages';

test('the pages are just those that hold a wanted deed, newest first', () => {
  const numbers = [fc.integer({ min: 1, max: 450 }), fc.integer({ min: -99, max: 450 })] as const;
  const property = fc.property(...numbers, (oldest, wanted) => {
    const needed = new Set<number>();
    for (let number = oldest - 1; number >= Math.max(wanted, 1); number--) {
      needed.add(Math.ceil(number / PAGE_SIZE) * PAGE_SIZE + 1);
    }
    assert.deepEqual(earlierPages(oldest, wanted), [...needed]);
  });
  fc.assert(property, {
    seed: 1,
    examples: [
      [101, 1],
      [102, 100],
      [1, -99],
    ],
  });
});
