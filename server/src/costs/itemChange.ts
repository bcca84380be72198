import type { CostItem } from '@quoin/contract/costs';
import type { FileCostItem, Place } from '../imports/types';
import { toPlainDecimal } from '../money';

/** Small enough that other requests get their turn, and that a batch is soon garbage collected. */
export const BATCH_SIZE = 250;

export type BookItem = CostItem & { ordinal: number };

export const withoutPlace = ({ ordinal: _, ...item }: BookItem): CostItem => item;

export interface ItemChange {
  was?: BookItem;
  now: BookItem;
}

type ItemValues = Omit<CostItem, 'id' | 'edition'>;

export function today() {
  return new Date().toISOString().slice(0, 10);
}

/**
 * What an item holds after an import. A unit or category that the file leaves out is kept. An
 * undated rate keeps its date while it stays the same, and is otherwise dated `day`.
 */
export function mergeItem(
  sent: Omit<FileCostItem, keyof Place>,
  stored: ItemValues | undefined,
  day: string,
): ItemValues {
  const known = stored?.status === 'undone' ? undefined : stored;
  const rate = toPlainDecimal(sent.rate);
  return {
    code: stored?.code ?? sent.code,
    description: sent.description,
    unit: sent.unit || (known?.unit ?? ''),
    category: sent.category ?? known?.category ?? '',
    rate,
    rateDate: sent.rateDate ?? (known?.rate === rate ? known.rateDate : day),
    status: known?.status === 'retired' ? 'retired' : 'priced',
  };
}

export function isReworded(was: ItemValues, now: ItemValues) {
  return (
    was.description !== now.description || was.unit !== now.unit || was.category !== now.category
  );
}

/** The change that `values` make to an item in a new edition: one, or none. */
export function changesTo(was: BookItem, values: Partial<ItemValues>, edition: number) {
  const now = { ...was, ...values, edition };
  const isRepriced = was.rate !== now.rate || was.rateDate !== now.rateDate;
  return isRepriced || was.status !== now.status || isReworded(was, now) ? [{ was, now }] : [];
}
