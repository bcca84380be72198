import { MAX_ADJUSTMENTS, MAX_QUOTATION_LINES } from '@quoin/contract/quotations';
import { refused } from '../http/errors';
import { listed } from '../imports/findings';
import { unreadable } from '../imports/refusals';
import type { FileQuotationRow, FileSupplier } from '../imports/types';
import { lineTotal } from '../money';
import { fromCents, sumCents, toCents } from './levelling/cents';
import { priceOf, signProblem, toAdjustment, toQuoted, type Entry } from './levelling/prices';
import type { PackageRow } from './levelling/tender';

/** A file's row, with the package's line that it prices. */
export interface FileLine {
  fileRow: FileQuotationRow;
  row: Pick<PackageRow, 'id' | 'ref' | 'kind' | 'quantity' | 'unit' | 'rate' | 'alternate'>;
}

function entryAt({ rates, amounts, said }: FileQuotationRow, column: number): Entry {
  return { status: said[column] ?? undefined, rate: rates[column], amount: amounts[column] };
}

/** A row that the bill lacks, with what its suppliers ask for it. */
export function asLeftOut(fileRow: FileQuotationRow) {
  const { ref, description, quantity, rates, amounts } = fileRow;
  const asked = rates.flatMap(
    (rate, column) => amounts[column] ?? (rate && quantity ? lineTotal(quantity, rate) : []),
  );
  return {
    ...listed(fileRow, description, asked),
    reason: `The bill has no row that matches ${ref}.`,
  };
}

/** What the supplier in one column of a file offers, at the bill's quantities. */
export function offerIn(
  lines: FileLine[],
  takenAlternates: string[],
  supplier: FileSupplier,
  column: number,
) {
  const { name } = supplier;
  const entries = lines.flatMap(({ fileRow, row }) => {
    const quoted = toQuoted(entryAt(fileRow, column), fileRow.quantity ?? row.quantity ?? '1');
    const problem = quoted && signProblem(row, quoted);
    if (problem)
      throw unreadable(problem, { sheet: fileRow.sheet, row: fileRow.row, column: name });
    return quoted ? { row, quoted } : [];
  });
  if (entries.length > MAX_QUOTATION_LINES) {
    throw refused(
      `${name} prices ${entries.length} lines. A quotation can have at most ${MAX_QUOTATION_LINES}.`,
    );
  }
  if (supplier.adjustments.length > MAX_ADJUSTMENTS) {
    throw refused(
      `${name} has more than the ${MAX_ADJUSTMENTS} adjustments that a quotation can have.`,
    );
  }
  const prices = entries.flatMap(({ row, quoted }) => {
    const isCounted = row.alternate === null || takenAlternates.includes(row.alternate);
    return (isCounted && priceOf(row, quoted)) || [];
  });
  if (prices.length === 0) throw refused(`${name} prices no row of the bill.`);

  const adjustments = supplier.adjustments.map(toAdjustment);
  return {
    supplierName: name,
    adjustments,
    lines: JSON.stringify(entries.map(({ row, quoted }) => ({ rowId: row.id, ...quoted }))),
    preview: {
      name,
      pricedRows: prices.length,
      adjustments,
      flaggedRefs: prices.flatMap(({ flag, boqRef }) => (flag ? boqRef : [])),
      total: fromCents(sumCents([...prices, ...adjustments].map(({ amount }) => toCents(amount)))),
      fileTotal: supplier.total,
      statedTotal: supplier.statedTotal,
    },
  };
}
