import {
  NEW_BILL,
  type QuotationImport,
  type QuotationImportReport,
} from '@quoin/contract/quotations';
import { ApiError, refused, refusedField } from '../http/errors';
import { PREVIEW_ROWS } from '../imports/limits';
import { readQuotations } from '../imports/readQuotations';
import { unreadable } from '../imports/refusals';
import { lowestTotal } from '../imports/rows/tabulate';
import type { FileQuotationRow } from '../imports/types';
import { sumAmounts } from '../money';
import { matchToHeldBill, matchRows } from './billChoice';
import { planBill, storeBill } from './billImport';
import { currencyOf } from './currency';
import { amountAt } from './levelling';
import { Bill } from './models';
import { planQuotations, signProblem, storeQuotations } from './quotations';
import type { Scope, WriteScope } from './scope';

async function needsNewBill({ projectId, transaction }: Scope, { bill }: QuotationImport) {
  if (bill) return bill === NEW_BILL;
  return (await Bill.count({ where: { projectId, withdrawn: false }, transaction })) === 0;
}

/** Reading is slow, so it is all done before the transaction begins. */
export async function readUpload(scope: Scope, path: string, options: QuotationImport) {
  const supplierName = options.supplierName || undefined;
  const currency = await currencyOf(scope);
  const withBill = await needsNewBill(scope, options);
  const file = await readQuotations(path, { ...options, currency, supplierName, withBill });
  return { options, file, asBill: file.asBill };
}

type Upload = Awaited<ReturnType<typeof readUpload>>;

async function findBill(scope: Scope, { options, file, asBill }: Upload) {
  // Another import may have brought the project's first bill while this file was being read.
  if (!asBill || !(await needsNewBill(scope, options))) {
    return { match: await matchToHeldBill(scope, file.rows, options.bill) };
  }
  const newBill = await planBill(scope, options.packageName, asBill);
  if (newBill.replaces) {
    const message = `A bill is already named ${newBill.bill.name}. Choose that bill, or another package name.`;
    throw refusedField('packageName', message);
  }
  const rows = newBill.rows.map(({ after }) => after);
  return { newBill, match: matchRows(file.rows, newBill.bill.name, rows) };
}

function placeOf({ sheet, row, ref, description }: FileQuotationRow) {
  return { sheet, row, ref, description };
}

/** What importing this file would do. It stores nothing. */
export async function planImport(scope: Scope, upload: Upload) {
  const { options, file } = upload;
  const { newBill, match } = await findBill(scope, upload);

  const offers = file.suppliers.map(({ name, total: fileTotal }, column) => {
    const priced = match.matches.flatMap(({ fileRow, billRow }) => {
      const rate = fileRow.rates[column];
      const problem = rate && signProblem(billRow, rate);
      if (problem)
        throw unreadable(problem, { sheet: fileRow.sheet, row: fileRow.row, column: name });
      return rate ? { billRow, rate } : [];
    });
    if (priced.length === 0) throw refused(`${name} prices no row of the bill.`);
    return {
      supplierName: name,
      rates: new Map(priced.map(({ billRow, rate }) => [billRow.id, rate])),
      total: sumAmounts(priced.map(({ billRow, rate }) => amountAt(billRow, rate) ?? 0)),
      fileTotal,
    };
  });
  const plan = await planQuotations(scope, options.packageName, offers);

  const suppliers = plan.quotations.map(({ supplierName, rates, total, fileTotal, revises }) => ({
    name: supplierName,
    pricedRows: rates.size,
    total,
    fileTotal,
    revises,
  }));
  const report: QuotationImportReport = {
    ...file.report,
    total: lowestTotal(suppliers),
    imported: match.matches.length,
    skipped: file.report.skipped.concat(
      match.unmatched.map(({ sheet, row, ref, description }) => ({
        sheet,
        row,
        description,
        amount: null,
        reason: `The bill has no row that matches ${ref}.`,
      })),
    ),
    packageId: plan.held?.id ?? null,
    billName: match.billName,
    createsBill: Boolean(newBill),
    candidates: file.candidates,
    suppliers,
    firstRows: file.rows.slice(0, PREVIEW_ROWS).map((row) => {
      const { unit, quantity, rates } = row;
      return { ...placeOf(row), unit, quantity, rates };
    }),
    differing: match.matches.flatMap(({ fileRow, billRow: { ref: boqRef }, differences }) =>
      differences.length > 0 ? { ...placeOf(fileRow), boqRef, differences } : [],
    ),
    unmatched: match.unmatched.filter(({ rates }) => rates.some(Boolean)).map(placeOf),
  };
  return { newBill, plan, report };
}

export async function importQuotations(scope: WriteScope, upload: Upload) {
  const { newBill, plan, report } = await planImport(scope, upload);

  // Dropping a priced row would make its supplier look cheaper than it is.
  const [stray] = report.unmatched;
  if (stray && !upload.options.skipUnmatched) {
    const { sheet, row, ref } = stray;
    const count = report.unmatched.length;
    const message =
      `Row ${row} prices ${ref}, which is not in the bill` +
      (count > 1 ? `; ${count} rows in all are not. ` : '. ') +
      'Add such rows to the bill, or choose to leave them out.';
    throw new ApiError(422, 'invalid', message, { sheet, row, fields: { skipUnmatched: message } });
  }

  if (newBill) await storeBill(scope, newBill);
  return { ...report, packageId: await storeQuotations(scope, plan) };
}
