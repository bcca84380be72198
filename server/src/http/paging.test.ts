import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { MAX_PAGE_BYTES, readCursor, toPage } from './paging';

test('pages end at a count or a size, and together hold every item once', () => {
  const lengths = fc.array(fc.oneof(fc.nat(100), fc.nat(600_000)), { maxLength: 12 });
  fc.assert(
    fc.property(lengths, fc.integer({ min: 1, max: 8 }), (each, limit) => {
      const rows = each.map((length, id) => ({ id, text: 'é'.repeat(length) }));
      const seen = [];
      let cursor;
      do {
        const from = (readCursor(cursor, z.int()) ?? -1) + 1;
        const page = toPage(
          rows.slice(from, from + limit + 1),
          limit,
          ({ id }) => id,
          (row) => row,
        );
        const bytes = Buffer.byteLength(JSON.stringify(page.items));
        assert.ok(page.items.length <= limit);
        assert.ok(page.items.length === 1 || bytes <= MAX_PAGE_BYTES + 1);
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      } while (cursor);
      assert.deepEqual(seen, [...rows.keys()]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
