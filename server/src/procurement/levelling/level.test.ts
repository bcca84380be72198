import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { sumAmounts } from '../../money';
import { level } from './level';
import type { Quoted } from './prices';
import type { Bid, PackageRow } from './tender';

const row = (id: string, quantity: string | null, more: Partial<PackageRow> = {}): PackageRow => ({
  id,
  ref: id,
  section: null,
  description: id,
  kind: 'measured',
  quantity,
  unit: 'm',
  rate: null,
  amount: null,
  alternate: null,
  ...more,
});

const bid = (id: string, lines: Record<string, string | Quoted>, more: Partial<Bid> = {}): Bid => ({
  id,
  isSetAside: false,
  hasLapsed: false,
  adjustments: [],
  settlements: {},
  quoted: Object.fromEntries(
    Object.entries(lines).map(([ref, rate]) => [ref, typeof rate === 'string' ? { rate } : rate]),
  ),
  ...more,
});

function compare(rows: PackageRow[], bids: Bid[]) {
  const levelled = level({ rows, bids, takenAlternates: [] });
  return { ...levelled, of: (id: string) => levelled.ranked.find((each) => each.id === id)! };
}

const TWO_LINES = [row('A', '1'), row('B', '1')];

test('a total is the sum of lines that are each rounded half away from zero', () => {
  assert.equal(compare(TWO_LINES, [bid('x', { A: '1.005', B: '1.005' })]).of('x').total, '2.02');
});

test('a lump sum counts once, and a rate-only or unmeasured row is shown but not summed', () => {
  const rows = [
    row('sum', null, { kind: 'lumpSum', unit: 'Item' }),
    row('incl', null, { kind: 'included', unit: 'Item' }),
    row('only', '5', { kind: 'rateOnly' }),
    row('blank', null),
  ];
  const offer = bid('x', { sum: '700', incl: '50', only: '9', blank: '3' });
  const { total, prices } = compare(rows, [offer]).of('x');
  assert.deepEqual(
    [total, prices.lines.map(({ amount }) => amount)],
    ['750.00', ['700.00', '50.00', null, null]],
  );
});

test('a supplier’s own amount holds exactly at its quantity, and in proportion at another', () => {
  const offer = bid('x', { A: { amount: '618774.53', quantity: '81300' } });
  const totalAt = (quantity: string) => compare([row('A', quantity)], [offer]).of('x').total;
  assert.deepEqual([totalAt('81300'), totalAt('162600')], ['618774.53', '1237549.06']);
});

test('an amount that is not quantity × rate is kept, and levelled on the dearer reading', () => {
  const slip = (rate: string) => ({
    A: { rate, amount: '7300.00', quantity: '50', amountDiffers: true as const },
  });
  const { of, comparedLines } = compare(
    [row('A', '50')],
    [bid('low', slip('14.6')), bid('high', slip('1460')), bid('plain', { A: '150' })],
  );
  assert.deepEqual(
    [of('low'), of('high')].map(({ total, levelledTotal, isSound }) => [
      total,
      levelledTotal,
      isSound,
    ]),
    [
      ['7300.00', '7300.00', false],
      ['7300.00', '73000.00', false],
    ],
  );
  assert.deepEqual(comparedLines.lines[0].lowestQuotationIds, ['plain']);
});

test('every tie is marked lowest, and neither a blank nor a zero is', () => {
  const { comparedLines } = compare(TWO_LINES, [
    bid('w', { B: '0' }),
    bid('x', { A: '0' }),
    bid('y', { A: '5' }),
    bid('z', { A: '5.00' }),
  ]);
  assert.deepEqual(
    comparedLines.lines.map(({ lowestQuotationIds }) => lowestQuotationIds),
    [['y', 'z'], []],
  );
});

test('of two equal levelled totals, the complete one ranks first', () => {
  const { of } = compare(TWO_LINES, [bid('gap', { A: '1' }), bid('whole', { A: '1', B: '90' })]);
  assert.deepEqual([of('whole').rank, of('gap').rank], [1, 2]);
});

test('the lowest is recommended only while it is valid and under 5% of it is in doubt', () => {
  const rivals = [bid('next', { A: '1000', B: '50' }), bid('last', { A: '1100', B: '50' })];
  const choice = (lines: Parameters<typeof bid>[1], more = {}) => {
    const { ranked, recommendedQuotationId } = compare(TWO_LINES, [
      bid('low', lines, more),
      ...rivals,
    ]);
    assert.equal(ranked[0].id, 'low');
    return recommendedQuotationId;
  };
  assert.equal(choice({ A: '950.01' }), 'low');
  assert.equal(choice({ A: '950' }), 'next');
  assert.equal(choice({ A: '950', B: { status: 'excluded' } }), 'next');
  assert.equal(choice({ A: '950', B: { status: 'included' } }), 'low');
  assert.equal(choice({ A: '0', B: '50' }), 'next');
  assert.equal(choice({ A: '0.01', B: '50' }), 'next');
  assert.equal(choice({ A: '300', B: '50' }), 'low');
  assert.equal(choice({ A: '700', B: '200' }), 'low');
  assert.equal(choice({ A: '900', B: '50' }, { hasLapsed: true }), 'next');
});

test('work that nobody has put a price on keeps every quotation from being recommended', () => {
  const { of, recommendedQuotationId } = compare(TWO_LINES, [bid('x', { A: '1000' })]);
  assert.deepEqual([of('x').unsettled[0].unvalued, recommendedQuotationId], [1, null]);
});

const decimal = (min: number, places: number) =>
  fc.integer({ min, max: 10 ** 9 }).map((n) =>
    Big(n)
      .div(10 ** places)
      .toFixed(places),
  );
const REFS = [...'ABCDEFG'];
const anyRows = fc.tuple(
  ...REFS.map((ref) => decimal(-5000, 3).map((quantity) => row(ref, quantity))),
);
const anyAdjustments = fc.array(fc.record({ label: fc.constant('Sum'), amount: decimal(-1e9, 2) }));
const anyBids = fc
  .array(fc.tuple(fc.dictionary(fc.constantFrom(...REFS), decimal(0, 4)), anyAdjustments), {
    minLength: 2,
    maxLength: 6,
  })
  .map((all) =>
    all.map(([rates, adjustments], index) => bid(String(index), rates, { adjustments })),
  );

function forAnyTender(check: (rows: PackageRow[], bids: Bid[]) => void) {
  fc.assert(fc.property(anyRows, anyBids, check), { seed: 6 });
}

test('leaving a line out never ranks a supplier above pricing it as any rival did', () => {
  forAnyTender((rows, [own, ...rivals]) => {
    const levelled = (offer: Bid) => Big(compare(rows, [offer, ...rivals]).of('0').levelledTotal);
    for (const [ref, quoted] of rivals.flatMap((rival) => Object.entries(rival.quoted))) {
      assert.ok(levelled(own).gte(levelled({ ...own, quoted: { [ref]: quoted, ...own.quoted } })));
    }
  });
});

test('a quotation that is set aside moves no rival’s total, rank or mark', () => {
  forAnyTender((rows, [first, ...others]) => {
    const [without, beside] = [others, [{ ...first, isSetAside: true }, ...others]].map((bids) => {
      const { ranked, comparedLines } = compare(rows, bids);
      const places = ranked
        .filter(({ isSetAside }) => !isSetAside)
        .map(({ id, rank, levelledTotal }) => [id, rank, levelledTotal]);
      return [places, comparedLines];
    });
    assert.deepEqual(beside, without);
  });
});

test('each bid accounts for every line once, its parts add up, and arrival does not matter', () => {
  forAnyTender((rows, bids) => {
    const { ranked, contest, of } = compare(rows, bids);
    const reversed = compare(rows, bids.toReversed());
    for (const { id, adjustments } of bids) {
      const { prices, total, levelledTotal } = of(id);
      assert.deepEqual(
        [...prices.lines.map(({ boqRef }) => boqRef), ...prices.missingRefs].sort(),
        REFS,
      );
      assert.equal(
        total,
        sumAmounts([...prices.lines, ...adjustments].map(({ amount }) => amount)),
      );
      if (prices.missingRefs.length === 0) assert.equal(levelledTotal, total);
      assert.deepEqual(
        [reversed.of(id).rank, reversed.of(id).levelledTotal],
        [of(id).rank, levelledTotal],
      );
    }
    assert.ok(
      ranked.every(
        ({ levelledTotal }, at) => !at || Big(levelledTotal).gte(ranked[at - 1].levelledTotal),
      ),
    );
    const parts = [
      ...contest.lines.map((line) => line.difference),
      contest.adjustments,
      contest.otherLines,
    ];
    assert.equal(
      sumAmounts([of(contest.leaderId).levelledTotal, ...parts]),
      of(contest.rivalId).levelledTotal,
    );
  });
});
