import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { makeRefsUnique } from './refs';

function unique(refs: string[]) {
  const rows = refs.map((ref) => ({ ref }));
  makeRefsUnique(rows);
  return rows.map(({ ref }) => ref);
}

test('a repeated or blank ref is numbered after the one it follows', () => {
  assert.deepEqual(unique(['A', 'B', 'A', '', 'A (2)']), ['A', 'B', 'A (3)', 'A (4)', 'A (2)']);
  assert.deepEqual(unique(['', '', '']), ['1', '2', '3']);
});

test('refs always end up unique, and the first use of each stays as written', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('', '1', '2', '1 (2)', 'A', 'A (2)', 'A (2) (2)')),
      (refs) => {
        const result = unique(refs);
        assert.equal(new Set(result).size, refs.length);
        for (const ref of refs.filter(Boolean)) assert.equal(result[refs.indexOf(ref)], ref);
      },
    ),
    { seed: 20260511, numRuns: 500 },
  );
});
