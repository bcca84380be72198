import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { CostItem } from '@quoin/contract/costs';
import type { LineRequest } from '@quoin/contract/estimateLines';
import type { MarkupRequest } from '@quoin/contract/markups';
import fc from 'fast-check';
import { openItems } from './bookItems';
import { priceLines } from './pricing';
import { addUp, listResources } from './totals';

const item = (values: Partial<CostItem> = {}): CostItem => ({
  id: 'brick',
  code: 'F10',
  description: 'Facing brick wall',
  unit: 'm2',
  category: '',
  rate: '64.22',
  rateDate: '2026-05-11',
  status: 'priced',
  edition: 2,
  ...values,
});

function priceEach(
  asked: (Partial<LineRequest> & { rate?: string })[],
  markups: MarkupRequest[] = [],
) {
  const today = asked.map(({ rate = '0' }, n) => item({ id: `item ${n}`, code: `${n}`, rate }));
  const sent = asked.map((line, n) => ({ ...line, id: `${n}`, costItemId: `item ${n}` }));
  const lines = priceLines({ id: 'estimate', lines: sent }, [], openItems({ today }));
  return { lines, ...addUp(lines, { markups }) };
}

/** Prices a saved line of 2 m2 at 64.22 against today's book. */
function priceSaved(today: CostItem[], reprice = false, choices: Partial<LineRequest> = {}) {
  const content = {
    id: 'estimate',
    lines: [{ id: 'line', costItemId: 'brick', quantity: '2', ...choices }],
  };
  const saved = priceLines(content, [], openItems({ today: [item({ edition: 1 })] }));
  const book = openItems({ today });
  return book.flag(priceLines({ ...content, reprice }, saved, book)[0]);
}

test('a total is the sum of the rounded lines', () => {
  const { lines, total } = priceEach(Array(3).fill({ quantity: '1.005', rate: '1.00' }));
  assert.deepEqual(
    [...lines.map((line) => line.lineTotal), total],
    ['1.01', '1.01', '1.01', '3.03'],
  );
});

test('a half rounds away from zero, where a float would fall short of it', () => {
  assert.equal(priceEach([{ quantity: '2.25', rate: '64.22' }]).total, '144.50');
  assert.equal(priceEach([{ quantity: '2.25', rate: '-64.22' }]).total, '-144.50');
});

test('each mark-up applies to the subtotal and the mark-ups before it', () => {
  const { markups, total } = priceEach(
    [{ quantity: '1', rate: '1000.05' }],
    [
      { label: 'Overheads', percent: '10' },
      { label: 'Discount', percent: '-2.50' },
      { label: 'Tax', percent: '8.875' },
    ],
  );
  assert.deepEqual(
    markups.map(({ percent, amount }) => `${percent}% ${amount}`),
    ['10% 100.01', '-2.5% -27.50', '8.875% 95.19'],
  );
  assert.equal(total, '1167.75');
});

test('a saved line keeps its item, and says where the book has moved', () => {
  const moved = item({ description: 'Reworded', rate: '70.5000', rateDate: '2026-09-01' });
  const { description, rate, rateDate, lineTotal, bookChange } = priceSaved([moved]);
  assert.deepEqual(
    [description, rate, rateDate, lineTotal],
    ['Facing brick wall', '64.22', '2026-05-11', '128.44'],
  );
  assert.deepEqual(bookChange, {
    kind: 'rate',
    costItemId: 'brick',
    edition: 2,
    unit: 'm2',
    rate: '70.5',
    rateDate: '2026-09-01',
  });
  assert.equal(priceSaved([item({ rate: '64.2200', rateDate: '2026-09-01' })]).bookChange, null);
});

test('repricing takes the book’s rate and its date, and nothing else', () => {
  const moved = item({ description: 'Reworded', rate: '70.5', rateDate: '2026-09-01' });
  const { description, rate, rateDate, bookChange } = priceSaved([moved], true);
  assert.deepEqual(
    [description, rate, rateDate, bookChange],
    ['Facing brick wall', '70.5', '2026-09-01', null],
  );
});

test('repricing leaves and flags a line whose unit has changed', () => {
  const { unit, rate, bookChange } = priceSaved([item({ unit: 'nr', rate: '1.07' })], true);
  assert.deepEqual([unit, rate, bookChange?.kind], ['m2', '64.22', 'unit']);
});

test('another book reprices a line only where its code stands for the same work', () => {
  const twin = item({ id: 'other', rate: '66' });
  assert.equal(priceSaved([twin], true).rate, '66');
  const { rate, bookChange } = priceSaved([{ ...twin, description: 'Kerb' }], true);
  assert.deepEqual([rate, bookChange], ['64.22', { kind: 'missing' }]);
});

test('an own rate stands beside the book’s, and repricing leaves both', () => {
  const { rate, bookRate, bookChange } = priceSaved([item({ rate: '99' })], true, {
    ownRate: '60',
  });
  assert.deepEqual([rate, bookRate, bookChange], ['60', '64.22', null]);
});

test('an item that has lost its rate is flagged, and never repriced at its last one', () => {
  const { rate, bookChange } = priceSaved([item({ rate: '99', status: 'poa' })], true);
  assert.deepEqual([rate, bookChange], ['64.22', { kind: 'missing' }]);
});

test('a margin is a share of the price, and a discount lowers it with either sign', () => {
  const amountOf = (kind: MarkupRequest['kind'], percent: string) =>
    priceEach([{ quantity: '1', rate: '1000' }], [{ label: 'A', kind, percent }]).markups[0].amount;
  assert.deepEqual(
    [
      amountOf('margin', '20'),
      amountOf('markup', '20'),
      amountOf('discount', '5'),
      amountOf('discount', '-5'),
      amountOf('discount', '0'),
    ],
    ['250.00', '200.00', '-50.00', '-50.00', '0.00'],
  );
});

test('dimensions are rounded once, and waste after them', () => {
  const dimensions = [
    { length: '6.0004', depth: '1' },
    { length: '4.0004', depth: '1' },
    { count: '2', length: '1.2', depth: '1.05', deduct: true },
  ];
  const [line] = priceEach([{ dimensions, wastePercent: '7.5', rate: '10' }]).lines;
  assert.deepEqual(
    [line.quantity, line.grossQuantity, line.lineTotal],
    ['7.481', '8.042', '80.42'],
  );
});

test('a build-up is summed exactly, and its parts add up to the line', () => {
  const buildUp = [
    { kind: 'labour', description: 'Bricklayer', unit: 'h', quantity: '0.33333', ownRate: '28.15' },
    { kind: 'material', description: 'Brick', unit: 'nr', quantity: '60.00005', ownRate: '0.65' },
  ] as const;
  const { lines, split, subtotal } = priceEach(
    ['12.5', '0.333'].map((quantity) => ({ quantity, buildUp: [...buildUp] })),
  );
  assert.deepEqual([lines[0].rate, subtotal], ['48.3833', '620.90']);
  assert.deepEqual([split.labour, split.material, split.other], ['120.41', '500.49', '0.00']);
  assert.deepEqual(
    listResources(lines).map(({ description, quantity, amount }) => [
      description,
      quantity,
      amount,
    ]),
    [
      ['Bricklayer', '4.278', '120.41'],
      ['Brick', '769.981', '500.49'],
    ],
  );
});

test('every total agrees with whole-number arithmetic', () => {
  const decimal = (units: bigint, places: number) => {
    const digits = (units < 0n ? -units : units).toString().padStart(places + 1, '0');
    return `${units < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
  };
  const divide = (value: bigint, by: bigint) => (value + (value < 0n ? -by : by) / 2n) / by;
  const upTo = (min: bigint, small: bigint, large: bigint) =>
    fc.oneof(fc.bigInt(min, small), fc.bigInt(min, large));
  const anyLine = fc.record({
    thousandths: upTo(1n, 5000n, 10n ** 15n - 1n),
    // Whole halves of a unit make exact half-cents common.
    tenThousandths: fc.oneof(
      upTo(-(10n ** 6n), 10n ** 6n, 10n ** 18n - 1n),
      fc.bigInt(-20n, 20n).map((halves) => halves * 5000n),
    ),
  });
  const anyPercents = fc.array(fc.bigInt(-1_000_000n, 3_000_000n), { maxLength: 4 });

  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 20 }), anyPercents, (lines, percents) => {
      const priced = priceEach(
        lines.map((it) => ({
          quantity: decimal(it.thousandths, 3),
          rate: decimal(it.tenThousandths, 4),
        })),
        percents.map((percent) => ({ label: 'Mark-up', percent: decimal(percent, 4) })),
      );
      const cents = lines.map((it) => divide(it.thousandths * it.tenThousandths, 100_000n));
      const subtotal = cents.reduce((sum, amount) => sum + amount, 0n);
      const total = percents.reduce((sum, it) => sum + divide(sum * it, 1_000_000n), subtotal);
      assert.deepEqual(
        [...priced.lines.map((line) => line.lineTotal), priced.subtotal, priced.total],
        [...cents, subtotal, total].map((amount) => decimal(amount, 2)),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});
