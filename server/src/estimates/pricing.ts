import type {
  BookChange,
  Estimate,
  EstimateLine,
  EstimatePreviewRequest,
  MarkupRequest,
} from '@quoin/contract/estimates';
import Big from 'big.js';
import { refused } from '../http/errors';
import { lineTotal, sumAmounts, toPlainDecimal } from '../money';

/** What a line keeps of its cost item. */
export type Item = Pick<
  EstimateLine,
  'costItemId' | 'code' | 'description' | 'unit' | 'rate' | 'rateDate'
>;

export type SavedLine = Item & Pick<EstimateLine, 'id' | 'quantity' | 'note'>;

export type Prices = Pick<Estimate, 'lines' | 'subtotal' | 'markups' | 'total'>;

export type Content = Pick<EstimatePreviewRequest, 'id' | 'lines' | 'markups' | 'reprice'>;

/** Two books can use one code for different work, so across books the words must agree too. */
function isSameWork(kept: Item, inBook: Item) {
  return kept.costItemId === inBook.costItemId || kept.description === inBook.description;
}

function compare(kept: Item, today: Item | undefined): BookChange | null {
  if (!today) return { kind: 'missing' };
  const { unit, rate, rateDate } = today;
  if (unit === kept.unit && Big(rate).eq(kept.rate)) return null;
  return { kind: unit === kept.unit ? 'rate' : 'unit', unit, rate: toPlainDecimal(rate), rateDate };
}

function addMarkups(subtotal: string, requested: MarkupRequest[]) {
  let total = subtotal;
  const markups = requested.map(({ label, percent }) => {
    const amount = lineTotal(total, Big(percent).times('0.01'));
    total = sumAmounts([total, amount]);
    return { label, percent: toPlainDecimal(percent), amount };
  });
  return { markups, total };
}

function notInBook(indexes: number[]) {
  const message = 'This item is not in the project’s cost book.';
  const numbers = indexes.slice(0, 10).map((index) => index + 1);
  const more = indexes.length > numbers.length ? ' and others' : '';
  return refused(
    indexes.length === 1
      ? `The item on line ${numbers[0]} is not in the project’s cost book.`
      : `The items on lines ${numbers.join(', ')}${more} are not in the project’s cost book.`,
    Object.fromEntries(indexes.map((index) => [`lines.${index}.costItemId`, message])),
  );
}

/**
 * A line that is already saved with the same item keeps that item as it was; any other takes it
 * from `book`, which need hold only the items that the lines name by id or by code.
 */
export function price(content: Content, saved: SavedLine[], book: Item[]): Prices {
  const savedById = new Map(saved.map((line) => [line.id, line]));
  const bookById = new Map(book.map((item) => [item.costItemId, item]));
  const bookByCode = new Map(book.map((item) => [item.code, item]));

  const lines: EstimateLine[] = [];
  const unknown: number[] = [];
  for (const [index, { id, costItemId, quantity, note }] of content.lines.entries()) {
    const before = savedById.get(id);
    const kept = before?.costItemId === costItemId ? before : bookById.get(costItemId);
    if (!kept) {
      unknown.push(index);
      continue;
    }
    const inBook = bookByCode.get(kept.code);
    const today = inBook && isSameWork(kept, inBook) ? inBook : undefined;
    const charged = content.reprice && today?.unit === kept.unit ? today : kept;
    lines.push({
      id,
      estimateId: content.id,
      costItemId,
      code: kept.code,
      description: kept.description,
      unit: kept.unit,
      quantity: toPlainDecimal(quantity),
      rate: toPlainDecimal(charged.rate),
      rateDate: charged.rateDate,
      lineTotal: lineTotal(quantity, charged.rate),
      note: note || null,
      bookChange: compare(charged, today),
    });
  }
  if (unknown.length > 0) throw notInBook(unknown);

  const subtotal = sumAmounts(lines.map((line) => line.lineTotal));
  return { lines, subtotal, ...addMarkups(subtotal, content.markups ?? []) };
}
