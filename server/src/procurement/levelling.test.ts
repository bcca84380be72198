import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { level, type PricedRow } from './levelling';

const row = (id: string, quantity: string | null, more: Partial<PricedRow> = {}): PricedRow => ({
  id,
  ref: id,
  section: null,
  description: id,
  kind: 'measured',
  quantity,
  unit: 'm',
  rate: null,
  ...more,
});
const bid = (id: string, rates: Record<string, string>) => ({
  id,
  rates: new Map(Object.entries(rates)),
});

test('a total is the sum of lines that are each rounded half away from zero', () => {
  const { ranked } = level([row('A', '1'), row('B', '1')], [bid('x', { A: '1.005', B: '1.005' })]);
  assert.equal(ranked[0].total, '2.02');
});

test('a lump sum counts once, and a rate-only or unmeasured row is shown but not summed', () => {
  const rows = [
    row('sum', null, { kind: 'lumpSum', unit: 'Item' }),
    row('incl', null, { kind: 'included', unit: 'Item' }),
    row('only', '5', { kind: 'rateOnly' }),
    row('blank', null),
  ];
  const [{ total, lines }] = level(rows, [
    bid('x', { sum: '700', incl: '50', only: '9', blank: '3' }),
  ]).ranked;
  assert.deepEqual(
    [total, lines.map(({ amount }) => amount)],
    ['750.00', ['700.00', '50.00', null, null]],
  );
});

test('every tie is marked lowest, and neither a blank nor an included rate is', () => {
  const { lines } = level(
    [row('A', '2'), row('B', '2'), row('unpriced', '2')],
    [bid('w', { B: '0' }), bid('x', { A: '0' }), bid('y', { A: '5' }), bid('z', { A: '5.00' })],
  );
  assert.deepEqual(
    lines.map(({ lowestQuotationIds }) => lowestQuotationIds),
    [['y', 'z'], []],
  );
});

test('of two equal levelled totals, the complete one ranks first', () => {
  const { ranked } = level(
    [row('A', '1'), row('B', '1')],
    [bid('gap', { A: '1' }), bid('whole', { A: '1', B: '90' })],
  );
  assert.deepEqual(
    ranked.map((each) => [each.bid.id, each.rank]),
    [
      ['whole', 1],
      ['gap', 2],
    ],
  );
});

const decimal = (min: number, places: number) =>
  fc.integer({ min, max: 10 ** 9 }).map((n) =>
    Big(n)
      .div(10 ** places)
      .toFixed(),
  );
const REFS = ['A', 'B', 'C', 'D'];
const anyRows = fc.tuple(
  ...REFS.map((ref) => decimal(-5000, 3).map((quantity) => row(ref, quantity))),
);
const anyBids = fc
  .array(fc.dictionary(fc.constantFrom(...REFS), decimal(0, 4)), { minLength: 2, maxLength: 6 })
  .map((all) => all.map((rates, index) => bid(String(index), rates)));

test('leaving a line out never ranks a supplier above pricing it as any rival did', () => {
  const levelled = (...tender: Parameters<typeof level>) =>
    Big(level(...tender).ranked.find((each) => each.bid.id === '0')!.levelledTotal);
  fc.assert(
    fc.property(anyRows, anyBids, (rows, [own, ...rivals]) => {
      for (const [ref, rate] of rivals.flatMap(({ rates }) => [...rates])) {
        if (own.rates.has(ref)) continue;
        const filled = { ...own, rates: new Map(own.rates).set(ref, rate) };
        assert.ok(levelled(rows, [own, ...rivals]).gte(levelled(rows, [filled, ...rivals])));
      }
    }),
    { seed: 6 },
  );
});

test('each bid accounts for every line once, and its rank does not depend on arrival', () => {
  fc.assert(
    fc.property(anyRows, anyBids, (rows, bids) => {
      const { lines, ranked } = level(rows, bids);
      const reversed = level(rows, bids.toReversed()).ranked;
      ranked.forEach((each, index) => {
        const refs = [...each.lines.map(({ boqRef }) => boqRef), ...each.missingRefs];
        assert.deepEqual(
          refs.sort(),
          lines.map(({ boqRef }) => boqRef),
        );
        if (each.missingRefs.length === 0) assert.equal(each.levelledTotal, each.total);
        if (index > 0) assert.ok(Big(each.levelledTotal).gte(ranked[index - 1].levelledTotal));
        assert.deepEqual(
          reversed.find((other) => other.bid === each.bid),
          each,
        );
      });
    }),
    { seed: 6 },
  );
});
