import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { figuresOf } from './variance';

test('budget 100, order 60, 40 invoiced and 30 spent directly give actuals 70 and variance 10', () => {
  const { actuals, variance } = figuresOf('100', [
    { kind: 'open', ordered: '60', spent: '40' },
    { kind: 'direct', spent: '30' },
  ]);
  assert.deepEqual([actuals, variance], ['70.00', '10.00']);
});

const pounds = (pence: number) => (pence / 100).toFixed(2);
const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

test('an open order costs the greater of its amount and its invoices, and a closed one its invoices', () => {
  const anySpending = fc.record({
    kind: fc.constantFrom('open', 'closed', 'direct'),
    ordered: fc.integer({ min: 1, max: 10_000 }),
    spent: fc.integer({ min: -2000, max: 20_000 }),
  });
  fc.assert(
    fc.property(fc.nat(50_000), fc.array(anySpending), (budget, spending) => {
      const costs = spending.map(({ kind, ordered, spent }) =>
        kind === 'open' ? Math.max(ordered, spent) : spent,
      );
      const figures = figuresOf(
        pounds(budget),
        spending.map(({ kind, ordered, spent }) => ({
          kind,
          ordered: pounds(ordered),
          spent: pounds(spent),
        })),
      );
      assert.equal(figures.variance, pounds(budget - sum(costs)));
      assert.equal(figures.actuals, pounds(sum(spending.map(({ spent }) => spent))));
    }),
    { seed: 6 },
  );
});
