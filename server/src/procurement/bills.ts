import type { Bill as BillReply, BoqStatus, BoqSummary, BoqTallies } from '@quoin/contract/boq';
import type { PageQuery } from '@quoin/contract/common';
import { boqRowKind, boqSummaryKind } from '@quoin/contract/records';
import { subMinutes } from 'date-fns';
import { withUserName } from '../auth/users';
import { runSql } from '../db/sql';
import { refused } from '../http/errors';
import { pageBy } from '../http/paging';
import { logChange } from '../log/notes';
import { sumAmounts } from '../money';
import { latestCorrections, recordCorrection } from './corrections';
import { Bill, BoqRow } from './models';
import { findPackagesPricing } from './packageRows';
import { NEXT_VERSION } from './reviews';
import type { Scope, WriteScope } from './scope';

/** Covers decisions that are stamped but not yet committed, and clocks that disagree. */
const OVERLAP_MINUTES = 5;

interface Group {
  billId: string;
  status: BoqStatus;
  isFlagged: boolean;
  count: number;
  amount: string;
}

/** Triggers on boq_rows keep this table in step. */
function readGroups(scope: Scope) {
  return runSql<Group>(
    scope,
    `SELECT bill_id AS "billId", status, is_flagged AS "isFlagged", count, amount
     FROM bill_tallies WHERE project_id = $1`,
    [scope.projectId],
  );
}

/** The file's own amounts are summed and then rounded once, as the file's total is. */
export function talliesOf(groups: Group[]): BoqTallies {
  const tally = (chosen: Group[]) => ({
    count: chosen.reduce((sum, { count }) => sum + count, 0),
    amount: sumAmounts(chosen.map(({ amount }) => amount)),
  });
  const ofStatus = (wanted: BoqStatus) => tally(groups.filter(({ status }) => status === wanted));
  return {
    all: tally(groups),
    imported: ofStatus('imported'),
    accepted: ofStatus('accepted'),
    rejected: ofStatus('rejected'),
    flagged: tally(groups.filter(({ isFlagged }) => isFlagged)),
  };
}

export async function summariseBills(scope: Scope): Promise<BoqSummary> {
  const asOf = subMinutes(new Date(), OVERLAP_MINUTES).toISOString();
  const { projectId, transaction } = scope;
  const bills = await Bill.findAll({
    where: { projectId },
    order: ['number'],
    raw: true,
    transaction,
  });
  const groups = await readGroups(scope);
  return {
    edition: bills.reduce((sum, { version }) => sum + version, 0),
    asOf,
    bills: bills.filter(({ withdrawn }) => !withdrawn).map(({ id, name }) => ({ id, name })),
    tallies: talliesOf(groups),
  };
}

async function billPresenter(scope: Scope, bills: Bill[]) {
  const groups = await readGroups(scope);
  const withdrawals = await latestCorrections(scope, bills);
  return ({ id, projectId, name, importer, importedAt }: Bill): BillReply => ({
    id,
    projectId,
    name,
    importedByName: importer.displayName,
    importedAt: importedAt.toISOString(),
    tallies: talliesOf(groups.filter(({ billId }) => billId === id)),
    withdrawal: withdrawals.get(id) ?? null,
  });
}

export async function listBills(scope: Scope, query: PageQuery) {
  const page = pageBy('number', 'ASC', query);
  const rows = await Bill.findAll({
    ...withUserName('importer'),
    ...page.where({ projectId: scope.projectId }),
  });
  return page.of(rows, await billPresenter(scope, rows));
}

/** Gives the ids of its rows. */
async function requireUnused(scope: WriteScope, { id, name }: Bill) {
  const rows = await BoqRow.findAll({
    attributes: ['id', 'ref', 'status'],
    where: { billId: id, removed: false },
    order: ['position'],
    raw: true,
    transaction: scope.transaction,
  });
  const decided = rows.find(({ status }) => status !== 'imported');
  if (decided) {
    throw refused(
      `${name} cannot be withdrawn, because row ${decided.ref} is ${decided.status}. ` +
        'Reopen its decided rows first.',
    );
  }
  const rowIds = rows.map((row) => row.id);
  const [pricing] = await findPackagesPricing(scope, rowIds);
  if (pricing) {
    throw refused(
      `${name} cannot be withdrawn, because the package ${pricing.name} prices its rows. ` +
        'Withdraw that package first.',
    );
  }
  return rowIds;
}

export async function withdrawBill(scope: WriteScope, id: string) {
  const { transaction } = scope;
  const bill = await Bill.findByPk(id, {
    ...withUserName('importer'),
    rejectOnEmpty: true,
    transaction,
  });
  if (!bill.withdrawn) {
    const rowIds = await requireUnused(scope, bill);
    logChange(scope, boqSummaryKind);
    logChange(scope, boqRowKind, rowIds);
    const version = NEXT_VERSION;
    await BoqRow.update({ removed: true, version }, { where: { billId: id }, transaction });
    await Bill.update({ withdrawn: true, version }, { where: { id }, transaction });
    const subject = `The bill ${bill.name}`;
    await recordCorrection(scope, { recordId: id, action: 'withdrawn', subject });
  }
  return (await billPresenter(scope, [bill]))(bill);
}
