import { randomUUID } from 'node:crypto';
import type { BillImportReport } from '@quoin/contract/boq';
import { boqRowKind, boqSummaryKind } from '@quoin/contract/records';
import { Op } from 'sequelize';
import { PREVIEW_ROWS } from '../imports/limits';
import type { BillFile } from '../imports/types';
import { logChange, logDeed } from '../log/notes';
import { reviseBill, type BillRow } from './billRevision';
import { Bill, BoqRow } from './models';
import { isSameName } from './names';
import { findPackagesPricing, raiseVersions } from './packageVersions';
import { NEXT_VERSION, NO_REVIEW } from './reviews';
import { presentItem } from './rows';
import type { Scope, WriteScope } from './scope';

const LONG_BILL_ROWS = 2000;

/** Each bill has its own range of positions, wider than any file. */
const POSITIONS_PER_BILL = 10_000_000;
const ROWS_PER_INSERT = 5000;
const MOST_DIFFERENCES_SHOWN = 200;

/** What importing this file under this name would do. It stores nothing. */
export async function planBill(scope: Scope, name: string, file: BillFile) {
  const { projectId, transaction } = scope;
  const bills = await Bill.findAll({ where: { projectId }, raw: true, transaction });
  const replaced = bills.find((bill) => !bill.withdrawn && isSameName(bill.name, name));
  const bill = replaced ?? { id: randomUUID(), name, number: bills.length + 1, version: 0 };

  const held = await BoqRow.findAll({
    where: { billId: bill.id },
    order: ['position'],
    raw: true,
    transaction,
  });
  const others = await BoqRow.findAll({
    attributes: ['ref'],
    where: { projectId, removed: false, billId: { [Op.ne]: bill.id } },
    raw: true,
    transaction,
  });
  const otherRefs = others.map(({ ref }) => ref);
  const { rows, removed } = reviseBill(file.rows, held, otherRefs);

  const revised = rows.filter(({ isNew, isUnchanged }) => !isNew && !isUnchanged);
  const outdatedIds = [...revised.map(({ after }) => after.id), ...removed.map(({ id }) => id)];
  const packages = await findPackagesPricing(scope, outdatedIds);
  return { bill, replaces: Boolean(replaced), rows, removed, outdatedIds, packages, file };
}

export type BillPlan = Awaited<ReturnType<typeof planBill>>;

export function reportBill(plan: BillPlan): BillImportReport {
  const { bill, replaces, rows, removed, packages, file } = plan;
  const differing = [
    ...rows.filter(({ isUnchanged }) => !isUnchanged),
    ...removed.map((before) => ({ before, after: undefined })),
  ];
  return {
    ...file.report,
    billId: replaces ? bill.id : null,
    name: bill.name,
    replaces,
    changes: {
      added: differing.filter(({ before }) => !before).length,
      changed: differing.filter(({ before, after }) => before && after).length,
      unchanged: rows.filter(({ isUnchanged }) => isUnchanged).length,
      removed: removed.length,
      decisionsUndone: differing.filter(({ before }) => before?.reviewedAt).length,
    },
    affectedPackages: packages.map(({ name, status }) => ({
      name,
      isAwarded: status === 'awarded',
    })),
    firstRows: rows.slice(0, PREVIEW_ROWS).map(({ after }) => presentItem(after)),
    differences: differing
      .slice(0, replaces ? MOST_DIFFERENCES_SHOWN : 0)
      .map(({ before, after }) => ({
        before: before ? presentItem(before) : null,
        after: after ? presentItem(after) : null,
      })),
  };
}

/** Inserts rows, or rewrites those that exist, leaving their decisions as they are. */
async function writeRows(
  { db, projectId, transaction }: WriteScope,
  billId: string,
  rows: (BillRow & { position: string })[],
) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = JSON.stringify(rows.slice(start, start + ROWS_PER_INSERT));
    await db.query(
      `INSERT INTO boq_rows (project_id, bill_id, id, position, ref, file_ref, section, description,
         kind, quantity, unit, rate, amount, flag)
       SELECT $1, $2, * FROM json_to_recordset($3) AS (id uuid, "position" bigint, ref text,
         "fileRef" text, section text, description text, kind text, quantity numeric, unit text,
         rate numeric, amount numeric, flag text)
       ON CONFLICT (id) DO UPDATE SET removed = false, position = excluded.position,
         ref = excluded.ref, file_ref = excluded.file_ref, section = excluded.section,
         description = excluded.description, kind = excluded.kind, quantity = excluded.quantity,
         unit = excluded.unit, rate = excluded.rate, amount = excluded.amount, flag = excluded.flag`,
      { bind: [projectId, billId, batch], transaction },
    );
  }
  // Until autovacuum came round, each page of a long bill would be found by sorting all of it.
  if (rows.length >= LONG_BILL_ROWS) {
    await db.query('ANALYZE (SKIP_LOCKED) boq_rows (project_id, bill_id, removed, status)', {
      transaction,
    });
  }
}

export async function storeBill(scope: WriteScope, plan: BillPlan): Promise<BillImportReport> {
  const { projectId, userId, transaction } = scope;
  const { bill, outdatedIds, packages } = plan;
  const written = plan.rows.flatMap(({ before, after, isUnchanged }, index) => {
    const position = String(bill.number * POSITIONS_PER_BILL + index);
    const isInPlace = before?.position === position && before.fileRef === after.fileRef;
    return isUnchanged && isInPlace ? [] : { ...after, position };
  });

  // A new version has every phone download the bill again.
  const isSame = plan.replaces && written.length === 0 && outdatedIds.length === 0;
  await Bill.upsert(
    {
      ...bill,
      projectId,
      version: isSame ? bill.version : bill.version + 1,
      importedBy: userId,
      importedAt: new Date(),
      withdrawn: false,
    },
    { transaction },
  );

  // Rows leave the bill first and are then written back, so that two of them can swap refs.
  const reletteredIds = plan.rows.flatMap(({ before, after }) =>
    before && before.ref !== after.ref ? before.id : [],
  );
  await BoqRow.update({ removed: true }, { where: { id: reletteredIds }, transaction });
  await BoqRow.update(
    { removed: true, status: 'imported', ...NO_REVIEW, version: NEXT_VERSION },
    { where: { id: outdatedIds }, transaction },
  );
  await writeRows(scope, bill.id, written);
  logDeed(scope, `imported ${plan.replaces ? 'a new issue of ' : ''}the bill ${bill.name}`);
  logChange(scope, boqSummaryKind);
  logChange(scope, boqRowKind, [...written.map(({ id }) => id), ...outdatedIds]);
  await raiseVersions(scope, packages, `A new issue of ${bill.name} changed this package’s lines.`);
  return { ...reportBill(plan), billId: bill.id };
}
