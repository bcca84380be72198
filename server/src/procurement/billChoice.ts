import { refusedField } from '../http/errors';
import { matchToBill } from '../imports/matchToBill';
import type { BillMatch, FileQuotationRow } from '../imports/types';
import { BILL_ROW_FIELDS, type BillRow } from './billRevision';
import { Bill, BoqRow } from './models';
import { isOtherMeasure, isSameUnit } from './rewording';
import type { Scope } from './scope';

export interface Match extends BillMatch<FileQuotationRow, BillRow> {
  /** Null where the rows are those of several bills. */
  billName: string | null;
  billRows: BillRow[];
}

/** One of something costs the same, whether it is called an item or a number. */
const isOneOff = (...rows: (FileQuotationRow | BillRow)[]) =>
  rows.every(
    ({ quantity, unit }) =>
      Number(quantity ?? 1) === 1 && ['nr', 'item'].some((each) => isSameUnit(unit, each)),
  );

export function matchRows(
  fileRows: FileQuotationRow[],
  billName: string | null,
  rows: BillRow[],
): Match {
  // A file priced against an earlier issue must not carry a rate over a change of unit.
  const matches = matchToBill(fileRows, rows).matches.filter(
    ({ fileRow, billRow }) => isOneOff(fileRow, billRow) || !isOtherMeasure(fileRow, billRow),
  );
  const matched = new Set(matches.map(({ fileRow }) => fileRow));
  return {
    billName,
    billRows: rows,
    matches,
    unmatched: fileRows.filter((row) => !matched.has(row)),
  };
}

/** Two unrelated bills can share the refs 1, 2, 3. Rows are alike if their words or measure agree. */
function countAlike({ matches }: Match) {
  return matches.filter(({ differences }) => {
    const differs = (wanted: string) => differences.some(({ field }) => field === wanted);
    return !differs('description') || !(differs('unit') || differs('quantity'));
  }).length;
}

function countExact({ matches }: Match) {
  return matches.filter(({ differences }) => differences.length === 0).length;
}

function byFit(a: Match, b: Match) {
  return countAlike(b) - countAlike(a) || countExact(b) - countExact(a);
}

/** Matches a file to the bill with this id or, given none, to the bill that it plainly prices. */
export async function matchToHeldBill(
  { projectId, transaction }: Scope,
  fileRows: FileQuotationRow[],
  billId: string | undefined,
) {
  const where = { projectId, withdrawn: false, ...(billId && { id: billId }) };
  const bills = await Bill.findAll({ where, order: ['number'], raw: true, transaction });
  const rows = await BoqRow.findAll({
    attributes: ['billId', ...BILL_ROW_FIELDS],
    where: { billId: bills.map(({ id }) => id), removed: false },
    order: ['position'],
    raw: true,
    transaction,
  });
  const rowsOf = (id: string) => rows.filter((row) => row.billId === id);
  const [first, second] = bills
    .map(({ id, name }) => matchRows(fileRows, name, rowsOf(id)))
    .sort(byFit);
  if (!first) throw refusedField('bill', 'This project has no such bill.');

  const isPerfect = countExact(first) === fileRows.length;
  const across = second && !isPerfect && matchRows(fileRows, null, rows);
  const best = across && byFit(across, first) < 0 ? across : first;
  const fits = billId
    ? best.matches.length > 0
    : countAlike(best) * 2 >= Math.max(best.matches.length, 1);
  if (!fits) {
    throw refusedField(
      'bill',
      'This file’s rows are not those of a bill in this project. ' +
        'Choose the bill that it prices, or import it as a new bill.',
    );
  }
  if (second && byFit(best, second) === 0) {
    const message = `This file fits both ${first.billName} and ${second.billName}. Choose the bill that it prices.`;
    throw refusedField('bill', message);
  }
  return best;
}
