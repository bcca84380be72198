import { toAmount } from '../../money';
import { saysAdjustment, wordsOf } from '../cells/wording';
import { isLumpSumUnit } from '../cells/words';
import type { FileQuotationRow, FileSupplier } from '../types';

const isAdjustment = ({ quantity, unit, description }: FileQuotationRow) =>
  (quantity ?? '1') === '1' &&
  (!unit || isLumpSumUnit(unit)) &&
  saysAdjustment(wordsOf(description));

/** Preliminaries or delivery may be numbered like an item. Where the bill has no such row, they are adjustments. */
export function withStrayAdjustments(suppliers: FileSupplier[], unmatched: FileQuotationRow[]) {
  const strays = unmatched.filter(isAdjustment);
  return {
    unmatched: unmatched.filter((row) => !isAdjustment(row)),
    suppliers: suppliers.map((supplier, column) => {
      const more = strays.flatMap(({ description, rates, amounts }) => {
        const amount = toAmount(amounts[column] ?? rates[column] ?? 0);
        return Number(amount) ? { label: description.slice(0, 200), amount } : [];
      });
      return { ...supplier, adjustments: [...more, ...supplier.adjustments] };
    }),
  };
}
