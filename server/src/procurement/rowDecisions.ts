import type { Acceptance, BoqRow as BoqRowReply } from '@quoin/contract/boq';
import type { Decision } from '@quoin/contract/decisions';
import { boqRowKind, boqSummaryKind } from '@quoin/contract/records';
import { fn } from 'sequelize';
import { conflict, notFound, refused } from '../http/errors';
import { logChange, logDeed, logRemark } from '../log/notes';
import { recordCorrection } from './corrections';
import { refuseUnderLiveOrder } from './liveOrders';
import { BoqRow, QuotationLine } from './models';
import { NEXT_VERSION, NO_REVIEW, reviewOf } from './reviews';
import { rowPresenter } from './rows';
import type { WriteScope } from './scope';

type Status = Pick<BoqRow, 'status' | keyof typeof NO_REVIEW>;

function lockRow({ transaction }: WriteScope, id: string) {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  return BoqRow.findByPk(id, { lock, raw: true, rejectOnEmpty: true, transaction });
}

async function present(scope: WriteScope, rows: BoqRow[]) {
  return rows.map(await rowPresenter(scope, rows));
}

async function presentOne(scope: WriteScope, row: BoqRow) {
  return (await rowPresenter(scope, [row]))(row);
}

async function setStatus(scope: WriteScope, id: string[], status: Status) {
  const [, rows] = await BoqRow.update(
    { ...status, version: NEXT_VERSION, statusChangedAt: fn('clock_timestamp') },
    { where: { id }, returning: true, transaction: scope.transaction },
  );
  logChange(scope, boqRowKind, id);
  return rows.sort((a, b) => Number(a.position) - Number(b.position));
}

async function setOneStatus(scope: WriteScope, id: string, status: Status) {
  const [row] = await setStatus(scope, [id], status);
  if (!row) throw notFound();
  return presentOne(scope, row);
}

function whatHappened({ ref, removed, status, reviewedByName }: BoqRowReply) {
  if (removed) return `Row ${ref} is no longer in the bill.`;
  if (status === 'imported') return `The office has changed or reopened row ${ref}.`;
  return `${reviewedByName} has already ${status} row ${ref}.`;
}

function requireInBill({ ref, removed }: BoqRow) {
  if (removed) throw refused(`Row ${ref} is no longer in the bill.`);
}

function requireDecidable(row: BoqRow) {
  requireInBill(row);
  if (row.status !== 'accepted') return;
  throw refused(`Row ${row.ref} is already accepted. It can be reopened only on the web.`);
}

export async function decideRow(scope: WriteScope, id: string, decision: Decision) {
  const row = await lockRow(scope, id);
  if (row.version !== decision.baseVersion) {
    const current = await presentOne(scope, row);
    throw conflict(whatHappened(current), current);
  }
  requireDecidable(row);
  const review = reviewOf(scope, decision);
  logDeed(scope, `${review.status} bill row ${row.ref}`);
  logRemark(scope, review.reason);
  return setOneStatus(scope, id, review);
}

/** Accepts every row or none. A conflict's `current` lists the rows that have moved on. */
export async function acceptRows(scope: WriteScope, acceptance: Acceptance) {
  const { projectId, transaction } = scope;
  const bases = new Map(acceptance.rows.map(({ id, baseVersion }) => [id, baseVersion]));
  const ids = [...bases.keys()];
  const rows = await BoqRow.findAll({
    where: { id: ids, projectId },
    // Two overlapping selections would deadlock unless both locked in the same order.
    order: ['id'],
    lock: transaction.LOCK.NO_KEY_UPDATE,
    raw: true,
    transaction,
  });
  if (rows.length < ids.length) throw notFound('One of those rows is not in this project.');

  const stale = rows.filter(({ id, version }) => version !== bases.get(id));
  if (stale.length > 0) {
    const current = await present(scope, stale);
    const causes = current.slice(0, 3).map(whatHappened);
    if (current.length > causes.length) causes.push(`In all, ${current.length} rows have changed.`);
    throw conflict(causes.join(' '), current);
  }
  rows.forEach(requireDecidable);

  if (ids.length === 1) logDeed(scope, `accepted bill row ${rows[0]?.ref}`);
  else
    logDeed(scope, `accepted ${ids.length} bill rows`, {
      type: boqSummaryKind.type,
      id: projectId,
    });
  const accepted = await setStatus(scope, ids, reviewOf(scope, { decision: 'accept' }));
  return { items: await present(scope, accepted), nextCursor: null };
}

export async function reopenRow(scope: WriteScope, id: string) {
  const row = await lockRow(scope, id);
  requireInBill(row);
  if (row.status === 'imported') return presentOne(scope, row);

  const { transaction } = scope;
  const prices = await QuotationLine.findAll({ where: { rowId: id }, raw: true, transaction });
  const quotationIds = prices.map(({ quotationId }) => quotationId);
  await refuseUnderLiveOrder(scope, `Row ${row.ref}`, quotationIds);

  const { reviewedByName } = await presentOne(scope, row);
  const subject = `Row ${row.ref}, ${row.status} by ${reviewedByName}`;
  await recordCorrection(scope, { recordId: id, action: 'reopened', subject });
  return setOneStatus(scope, id, { status: 'imported', ...NO_REVIEW });
}
