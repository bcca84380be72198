import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { MarkupRequest } from '@quoin/contract/estimates';
import fc from 'fast-check';
import { price, type Item } from './pricing';

const item = (values: Partial<Item> = {}): Item => ({
  costItemId: 'brick',
  code: 'F10',
  description: 'Facing brick wall',
  unit: 'm2',
  rate: '64.22',
  rateDate: '2026-05-11',
  ...values,
});

function priceEach(lines: { quantity: string; rate: string }[], markups: MarkupRequest[] = []) {
  const book = lines.map(({ rate }, n) => item({ costItemId: `item ${n}`, code: `${n}`, rate }));
  const asked = lines.map(({ quantity }, n) => ({ id: `${n}`, costItemId: `item ${n}`, quantity }));
  return price({ id: 'estimate', lines: asked, markups }, [], book);
}

/** Prices a saved line of 2 m2 at 64.22 against today's book. */
function priceSaved(book: Item[], reprice = false) {
  const line = { id: 'line', costItemId: 'brick', quantity: '2', note: null };
  return price({ id: 'estimate', lines: [line], reprice }, [{ ...item(), ...line }], book).lines[0];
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
  assert.deepEqual(bookChange, { kind: 'rate', unit: 'm2', rate: '70.5', rateDate: '2026-09-01' });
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
  const twin = item({ costItemId: 'other', rate: '66' });
  assert.equal(priceSaved([twin], true).rate, '66');
  const { rate, bookChange } = priceSaved([{ ...twin, description: 'Kerb' }], true);
  assert.deepEqual([rate, bookChange], ['64.22', { kind: 'missing' }]);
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
