import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LINE_KINDS } from '@quoin/contract/estimateLines';
import { MARKUP_KINDS } from '@quoin/contract/markups';
import Big from 'big.js';
import fc from 'fast-check';
import { sumAmounts } from '../money';
import { openItems } from './bookItems';
import { compareVersions } from './comparison';
import { priceLines } from './pricing';
import { toQuote } from './quote';
import { addUp } from './totals';

function estimateOf(asked, markups = []) {
  const sent = asked.map((line, n) => ({
    id: `${n}`,
    description: `Work ${n}`,
    unit: 'm',
    ...line,
  }));
  const lines = priceLines({ id: 'estimate', lines: sent }, [], openItems({ today: [] }));
  const labelled = markups.map(([kind, percent]) => ({ label: kind ?? 'Profit', kind, percent }));
  const about = {
    name: 'Extension',
    serverVersion: 1,
    updatedAt: '2027-01-08T09:00:00Z',
    quote: {},
  };
  return { ...about, lines, ...addUp(lines, { markups: labelled }) };
}

const rates = (estimate) => toQuote(estimate).lines.map(({ rate }) => rate);

const decimal = (places: number, min: number, max: number) =>
  fc.integer({ min, max }).map((units) =>
    Big(units)
      .div(10 ** places)
      .toFixed(),
  );

const anyEstimate = fc
  .tuple(
    fc.array(
      fc.record({
        kind: fc.constantFrom(...LINE_KINDS),
        unit: fc.constantFrom('m', 'm', 't'),
        quantity: decimal(3, 1000, 5_000_000),
        ownRate: decimal(4, 300_000, 90_000_000),
        wastePercent: fc.option(decimal(1, 0, 200), { nil: undefined }),
      }),
      { minLength: 1, maxLength: 12 },
    ),
    fc.array(fc.tuple(fc.constantFrom(...MARKUP_KINDS), decimal(2, 0, 2500)), { maxLength: 4 }),
  )
  .map(([lines, markups]) => estimateOf(lines, markups));

test('profit on a provisional sum goes into the other rates, unless there are none', () => {
  const allowance = { kind: 'provisional', ownRate: '1000' };
  const wall = { quantity: '10', ownRate: '100' };
  assert.deepEqual(rates(estimateOf([wall, allowance], [['markup', '15']])), ['130.00', '1000.00']);
  assert.deepEqual(rates(estimateOf([allowance], [['markup', '15']])), ['1150.00']);
});

test('waste is in the rate, and the quantity is the one that the client can measure', () => {
  const [line] = toQuote(estimateOf([{ quantity: '10', ownRate: '20', wastePercent: '5' }])).lines;
  assert.deepEqual([line.quantity, line.rate, line.lineTotal], ['10', '21.00', '210.00']);
});

test('rates take more decimals only where the total needs them', () => {
  const ties = (ownRate: string) =>
    estimateOf([{ quantity: '100000', ownRate }], [['markup', '12.5']]);
  assert.deepEqual(
    ['8', '0.04', '0.02'].flatMap((rate) => rates(ties(rate))),
    ['9.00', '0.045', '0.0225'],
  );
});

test('a mark-up of no kind stops the quote, by name', () => {
  const estimate = estimateOf([{ quantity: '1', ownRate: '1' }], [[undefined, '10']]);
  assert.throws(() => toQuote(estimate), /whether Profit is a mark-up/);
});

test('any quote adds up as printed, shows only discounts and tax, and is within 0.1%', () => {
  const cents = (value: Big) => value.round(2, Big.roundHalfUp);
  fc.assert(
    fc.property(anyEstimate, (estimate) => {
      const quote = toQuote(estimate);
      let sum = Big(0);
      for (const { quantity, rate, lineTotal } of quote.lines) {
        assert.ok(cents(Big(quantity).times(rate)).eq(lineTotal));
        sum = sum.plus(lineTotal);
      }
      assert.ok(sum.eq(quote.subtotal));
      for (const { kind, percent, amount } of quote.markups) {
        assert.match(kind, /discount|tax/);
        assert.ok(cents(sum.times(percent).div(100)).eq(amount));
        sum = sum.plus(amount);
      }
      assert.ok(sum.eq(quote.total) && sum.minus(estimate.total).eq(quote.difference));
      assert.ok(Big(quote.difference).abs().lte(Big(estimate.total).div(1000)));
    }),
    { seed: 18, numRuns: 400 },
  );
});

test('the causes of a change between any two versions add up to it', () => {
  fc.assert(
    fc.property(anyEstimate, anyEstimate, (from, to) => {
      const [was, now] = [from, to].map((summary) => ({ summary, lines: summary.lines }));
      const { causes, lines, difference } = compareVersions(was, now);
      assert.equal(difference, Big(to.total).minus(from.total).toFixed(2));
      assert.equal(sumAmounts(Object.values(causes)), difference);
      assert.equal(
        sumAmounts([...lines.map((line) => line.difference), causes.markups]),
        difference,
      );
    }),
    { seed: 18, numRuns: 200 },
  );
});
