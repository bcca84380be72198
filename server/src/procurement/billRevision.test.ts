import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { reviseBill } from './billRevision';

const anyFile = fc.uniqueArray(
  fc.record({
    ref: fc.constantFrom('A', 'B', 'C', 'A (2)', 'A (3)', '1.1', '1.10'),
    section: fc.constantFrom(null, 'Walls', 'Roof'),
    description: fc.constantFrom('Dig', 'Pour', 'Lay'),
    unit: fc.constant('m'),
    kind: fc.constant('measured' as const),
    quantity: fc.constantFrom('1', '2.5'),
    rate: fc.constantFrom('4', null),
    amount: fc.constant(null),
  }),
  { selector: ({ ref }) => ref },
);
const OTHER_REFS = ['A', 'A (3)', '1.1'];

const heldOf = ({ rows }: ReturnType<typeof reviseBill>) =>
  rows.map(({ after }) => ({ ...after, removed: false }));

test('a revision gives each row a ref and an id of its own, and accounts for every old row', () => {
  fc.assert(
    fc.property(anyFile, anyFile, (first, second) => {
      const held = heldOf(reviseBill(first, [], OTHER_REFS));
      const { rows, removed } = reviseBill(second, held, OTHER_REFS);
      const refs = [...OTHER_REFS, ...rows.map(({ after }) => after.ref)];
      assert.equal(new Set(refs).size, refs.length);
      assert.equal(new Set(rows.map(({ after }) => after.id)).size, second.length);
      assert.deepEqual(
        new Set([...rows.flatMap(({ before }) => before ?? []), ...removed]),
        new Set(held),
      );
    }),
    { seed: 6 },
  );
});

test('the same rows in any order change nothing', () => {
  fc.assert(
    fc.property(anyFile, (file) => {
      const held = heldOf(reviseBill(file, [], OTHER_REFS));
      const again = reviseBill(file.toReversed(), held, OTHER_REFS);
      assert.deepEqual(heldOf(again), held.toReversed());
      assert.ok(again.rows.every(({ isUnchanged }) => isUnchanged));
    }),
    { seed: 6 },
  );
});
