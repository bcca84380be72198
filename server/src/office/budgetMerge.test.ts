import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { markOf, mergeBudget } from './budgetMerge';

const line = (costCode: string, budget: string) => ({ costCode, name: '', budget });

test('a line typed with other zeros is not a change', () => {
  const { lines, clashes } = mergeBudget(
    [line('A', '70.00')],
    [line('A', '50')],
    [markOf(line('A', '50.00'))],
  );
  assert.deepEqual({ lines, clashes }, { lines: [line('A', '70.00')], clashes: [] });
});

test('neither person’s change to a line is lost without a clash', () => {
  const amount = fc.constantFrom('1', '2', '3');
  const maybe = fc.option(amount);
  fc.assert(
    fc.property(fc.array(fc.record({ first: maybe, theirs: maybe, mine: amount })), (cases) => {
      const lineOf = (index: number, budget: string) => budget && line(`C${index}`, budget);
      const { lines, clashes } = mergeBudget(
        cases.map(({ theirs }, index) => lineOf(index, theirs)).filter(Boolean),
        cases.map(({ mine }, index) => lineOf(index, mine)),
        cases.map(({ first }, index) => markOf(lineOf(index, first))),
      );
      cases.forEach(({ first, theirs, mine }, index) => {
        const isClash = new Set([first, theirs, mine]).size === 3;
        const kept = lines.find(({ costCode }) => costCode === `C${index}`)?.budget ?? null;
        assert.equal(clashes.map((clash) => clash.index).includes(index), isClash);
        assert.equal(kept, isClash || mine === first ? theirs : mine);
      });
    }),
    { seed: 9 },
  );
});
