import type { CostItem } from '@quoin/contract/costs';
import type { FileCostItem, Place } from '../imports/types';
import { toPlainDecimal } from '../money';

type ItemValues = Omit<CostItem, 'id'>;

/**
 * What an item holds after an import. A unit or category that the file leaves out is kept. An
 * undated rate keeps its date while it stays the same, and is otherwise dated `today`.
 */
export function mergeItem(
  sent: Omit<FileCostItem, keyof Place>,
  known: ItemValues | undefined,
  today: string,
): ItemValues {
  const rate = toPlainDecimal(sent.rate);
  return {
    code: sent.code,
    description: sent.description,
    unit: sent.unit || (known?.unit ?? ''),
    category: sent.category ?? known?.category ?? '',
    rate,
    rateDate: sent.rateDate ?? (known?.rate === rate ? known.rateDate : today),
  };
}

export function isReworded(was: ItemValues, now: ItemValues) {
  return (
    was.description !== now.description || was.unit !== now.unit || was.category !== now.category
  );
}

export function isChanged(was: ItemValues, now: ItemValues) {
  return was.rate !== now.rate || was.rateDate !== now.rateDate || isReworded(was, now);
}
