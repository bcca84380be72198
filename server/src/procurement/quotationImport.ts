import {
  NEW_BILL,
  type QuotationImport,
  type QuotationImportReport,
} from '@quoin/contract/quotationImports';
import { requireAsPreviewed, toPreview } from '../http/confirmation';
import { ApiError, refusedField } from '../http/errors';
import { PREVIEW_ROWS } from '../imports/limits';
import { readInPool, type Uploader } from '../imports/readInPool';
import * as readers from '../imports/tasks';
import { withStrayAdjustments } from '../imports/work/strayAdjustments';
import { lowestTotal } from '../imports/work/tabulate';
import type { FileQuotationRow } from '../imports/types';
import { findAlternateLines, placeAlternates } from './alternates';
import { matchToHeldBill, matchRows } from './billChoice';
import { storeBill } from './billImport';
import { effectOfBill, planBill } from './billPlan';
import { currencyOf } from './currency';
import { asLeftOut, offerIn } from './fileOffers';
import { Bill } from './models';
import { findPackageNamed } from './packages';
import { planQuotations, storeQuotations } from './quotations';
import type { Scope, WriteScope } from './scope';

async function needsNewBill({ projectId, transaction }: Scope, { bill }: QuotationImport) {
  if (bill) return bill === NEW_BILL;
  return (await Bill.count({ where: { projectId, withdrawn: false }, transaction })) === 0;
}

/** Reading is slow, so it is all done before the transaction begins. */
export async function readUpload(
  uploader: Uploader,
  scope: Scope,
  path: string,
  options: QuotationImport,
) {
  const supplierName = options.supplierName || undefined;
  const currency = await currencyOf(scope);
  const withBill = await needsNewBill(scope, options);
  const file = await readInPool(uploader, readers.quotations, path, {
    ...options,
    currency,
    supplierName,
    withBill,
  });
  return { options, file, asBill: file.asBill };
}

type Upload = Awaited<ReturnType<typeof readUpload>>;

async function findBill(scope: Scope, { options, file, asBill }: Upload) {
  // Another import may have brought the project's first bill while this file was being read.
  if (!asBill || !(await needsNewBill(scope, options))) {
    return { match: await matchToHeldBill(scope, file.rows, options.bill) };
  }
  const newBill = await planBill(scope, options.packageName, asBill.rows);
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
async function planImport(scope: Scope, upload: Upload) {
  const { options, file } = upload;
  const { newBill, match } = await findBill(scope, upload);
  const held = await findPackageNamed(scope, options.packageName);
  const heldAlternates = await findAlternateLines(scope, held?.id);

  const alternates = placeAlternates(file, match, heldAlternates);
  const base = match.matches.map(({ fileRow, billRow }) => ({
    fileRow,
    row: { ...billRow, alternate: null },
  }));
  const baseIds = new Set(base.map(({ row }) => row.id));
  const alternateLines = [
    ...heldAlternates.flatMap(({ rowId }) =>
      baseIds.has(rowId) ? { rowId, alternate: null } : [],
    ),
    ...alternates.map(({ stored }) => stored),
  ];
  const lines = [...base, ...alternates];
  const quoted = withStrayAdjustments(file.suppliers, match.unmatched);
  const offers = quoted.suppliers.map((supplier, column) =>
    offerIn(lines, held?.takenAlternates ?? [], supplier, column),
  );
  const plan = await planQuotations(scope, options.packageName, offers);

  const suppliers = plan.quotations.map(({ preview, earlier }) => ({
    ...preview,
    revises: Boolean(earlier),
  }));
  const report: QuotationImportReport = {
    ...file.report,
    total: lowestTotal(suppliers),
    imported: match.matches.length,
    skipped: file.report.skipped.concat(quoted.unmatched.map(asLeftOut)),
    packageId: plan.held?.id ?? null,
    billName: match.billName,
    createsBill: Boolean(newBill),
    candidates: file.candidates,
    suppliers,
    firstRows: file.rows.slice(0, PREVIEW_ROWS).map((row) => {
      const { unit, quantity, rates, amounts } = row;
      return { ...placeOf(row), unit, quantity, rates, amounts };
    }),
    differing: match.matches.flatMap(({ fileRow, billRow: { ref: boqRef }, differences }) =>
      differences.length > 0 ? { ...placeOf(fileRow), boqRef, differences } : [],
    ),
    alternates: alternates.map(({ fileRow, row }) => ({
      ...placeOf(fileRow),
      alternate: row.alternate ?? '',
    })),
    unmatched: quoted.unmatched
      .filter(({ rates, amounts }) => [...rates, ...amounts].some(Boolean))
      .map(placeOf),
  };
  const effect = () => [
    report,
    newBill && effectOfBill(newBill),
    plan.quotations.map(({ earlier }) => earlier?.receivedAt),
  ];
  return { newBill, plan, alternateLines, report, preview: () => toPreview(report, effect()) };
}

export async function previewImport(scope: Scope, upload: Upload) {
  return (await planImport(scope, upload)).preview();
}

export async function importQuotations(scope: WriteScope, upload: Upload) {
  const { newBill, plan, alternateLines, report, preview } = await planImport(scope, upload);
  requireAsPreviewed(upload.options.confirm, preview);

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
  const { id: packageId } = await storeQuotations(scope, plan, alternateLines);
  return { ...report, packageId };
}
