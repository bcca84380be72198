import { boqRowKind, boqSummaryKind } from '@quoin/contract/records';
import { searchTextOf } from '@quoin/contract/rowSearch';
import { runSql } from '../db/sql';
import { refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import { remeasureAward } from './awards';
import type { BillPlan } from './billPlan';
import type { BillRow } from './billRevision';
import { relevel } from './comparisons';
import { recordCorrections } from './corrections';
import { Bill, BoqRow } from './models';
import { findPackagesPricing } from './packageRows';
import { raiseVersion } from './packageVersions';
import { NEXT_VERSION, NO_REVIEW, reviewPresenter } from './reviews';
import type { WriteScope } from './scope';

const LONG_BILL_ROWS = 2000;

/** Each bill has its own range of positions, wider than any file. */
const POSITIONS_PER_BILL = 10_000_000;
const ROWS_PER_INSERT = 5000;

/** Inserts rows, or rewrites those that exist, leaving their decisions as they are. */
async function writeRows(
  { db, projectId, transaction }: WriteScope,
  billId: string,
  rows: (BillRow & { position: string })[],
) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = JSON.stringify(
      rows
        .slice(start, start + ROWS_PER_INSERT)
        .map((row) => ({ ...row, search: searchTextOf(row) })),
    );
    await db.query(
      `INSERT INTO boq_rows (project_id, bill_id, id, position, ref, file_ref, section, description,
         kind, quantity, unit, rate, amount, flag, search_text)
       SELECT $1, $2, * FROM json_to_recordset($3) AS (id uuid, "position" bigint, ref text,
         "fileRef" text, section text, description text, kind text, quantity numeric, unit text,
         rate numeric, amount numeric, flag text, search text)
       ON CONFLICT (id) DO UPDATE SET removed = false, position = excluded.position,
         ref = excluded.ref, file_ref = excluded.file_ref, section = excluded.section,
         description = excluded.description, kind = excluded.kind, quantity = excluded.quantity,
         unit = excluded.unit, rate = excluded.rate, amount = excluded.amount, flag = excluded.flag,
         search_text = excluded.search_text, successor_id = NULL`,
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

/** A row that gives way to other work names it, so that its packages show that as not priced. */
async function nameSuccessors(scope: WriteScope, { bill, rows }: BillPlan) {
  const pairs = rows.filter(({ before, after }) => before && before.id !== after.id);
  if (pairs.length === 0) return;
  await runSql(
    scope,
    `UPDATE boq_rows SET successor_id = new FROM unnest($2::uuid[], $3::uuid[]) AS pairs (old, new)
     WHERE bill_id = $1 AND old = coalesce(successor_id, id)`,
    [bill.id, pairs.map(({ before }) => before?.id), pairs.map(({ after }) => after.id)],
  );
}

async function recordUndone(scope: WriteScope, { bill, undone }: BillPlan) {
  const presentReview = await reviewPresenter(scope, undone);
  await recordCorrections(
    scope,
    undone.map((row) => ({
      recordId: row.id,
      action: 'cleared',
      subject: `Row ${row.ref}, ${row.status} by ${presentReview(row).reviewedByName}, on a new issue of ${bill.name}`,
    })),
  );
}

/** A package whose lines only have new refs, headings or places keeps its version. */
async function updatePackages(scope: WriteScope, { bill, packages }: BillPlan, movedIds: string[]) {
  const sentence = `A new issue of ${bill.name} changed this package’s lines.`;
  for (const { id, status } of packages) {
    await raiseVersion(scope, id, { sentence });
    if (status === 'awarded') await remeasureAward(scope, id);
  }
  const moved = movedIds.length > 0 ? await findPackagesPricing(scope, movedIds, bill.id) : [];
  const touched = [...packages, ...moved];
  const open = touched.flatMap(({ id, status }) => (status === 'open' ? id : []));
  for (const id of new Set(open)) await relevel(scope, id);
}

export async function storeBill(scope: WriteScope, plan: BillPlan) {
  const { projectId, userId, transaction } = scope;
  const { bill, outdatedIds, obstacle } = plan;
  if (obstacle) throw refusedField('keepRates', obstacle);
  const written = plan.rows.flatMap(({ before, after, isUnchanged }, index) => {
    const position = String(bill.number * POSITIONS_PER_BILL + index);
    const isInPlace =
      before?.position === position &&
      before.fileRef === after.fileRef &&
      before.section === after.section;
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
  await nameSuccessors(scope, plan);
  await recordUndone(scope, plan);

  const writtenIds = written.map(({ id }) => id);
  const size = `${plan.rows.length} ${plan.rows.length === 1 ? 'row' : 'rows'}`;
  logDeed(
    scope,
    `imported ${plan.replaces ? 'a new issue of ' : ''}the bill ${bill.name}, with ${size}`,
  );
  logChange(scope, boqSummaryKind);
  logChange(scope, boqRowKind, [...writtenIds, ...outdatedIds]);
  await updatePackages(scope, plan, plan.replaces ? writtenIds : []);
  return { billId: bill.id };
}
