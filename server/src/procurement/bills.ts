import type { Bill as BillReply, BoqStatus, BoqSummary, BoqTallies } from '@quoin/contract/boq';
import type { PageQuery } from '@quoin/contract/common';
import { subMinutes } from 'date-fns';
import { withUserName } from '../auth/users';
import { runSql } from '../db/sql';
import { pageBy } from '../http/paging';
import { sumAmounts } from '../money';
import { latestCorrections } from './corrections';
import { Bill } from './models';
import type { Scope } from './scope';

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
  const withdrawals = await latestCorrections(
    scope,
    bills.filter(({ withdrawn }) => withdrawn),
  );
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

export async function readBill(scope: Scope, id: string) {
  const { transaction } = scope;
  const bill = await Bill.findByPk(id, {
    ...withUserName('importer'),
    rejectOnEmpty: true,
    transaction,
  });
  return (await billPresenter(scope, [bill]))(bill);
}
