import type { PurchaseOrder } from '@quoin/contract/budget';
import type { PageQuery } from '@quoin/contract/common';
import type { Decision } from '@quoin/contract/decisions';
import { budgetLineKind, purchaseOrderKind, variationKind } from '@quoin/contract/records';
import type { NewVariation, Variation as VariationReply } from '@quoin/contract/variations';
import Big from 'big.js';
import { conflict, notFound, refused, refusedField } from '../http/errors';
import { pageBy } from '../http/paging';
import { logChange, logDeed, logRemark } from '../log/notes';
import { toAmount } from '../money';
import { recordCorrection } from '../procurement/corrections';
import { NEXT_VERSION, NO_REVIEW, reviewOf, reviewPresenter } from '../procurement/reviews';
import type { Scope, WriteScope } from '../procurement/scope';
import { Variation } from './models';
import { readOrder } from './orders';

const WITH_NAMES = {
  include: [
    { association: 'creator', attributes: ['displayName'] },
    { association: 'purchaseOrder', attributes: ['number', 'supplierName'] },
  ],
  raw: true,
  nest: true,
};

async function variationPresenter(scope: Scope, variations: Variation[]) {
  const presentReview = await reviewPresenter(scope, variations);
  return (variation: Variation): VariationReply => ({
    id: variation.id,
    projectId: variation.projectId,
    purchaseOrderId: variation.purchaseOrderId,
    purchaseOrderNumber: variation.purchaseOrder.number,
    supplierName: variation.purchaseOrder.supplierName,
    number: variation.number,
    description: variation.description,
    amount: variation.amount,
    status: variation.status,
    version: variation.version,
    createdByName: variation.creator.displayName,
    createdAt: variation.createdAt.toISOString(),
    ...presentReview(variation),
  });
}

/** Oldest first: all of the project's, or those with these ids. */
export async function readVariations(scope: Scope, id?: string[]) {
  const { projectId, transaction } = scope;
  const where = { projectId, ...(id && { id }) };
  const rows = await Variation.findAll({ ...WITH_NAMES, where, order: ['number'], transaction });
  return rows.map(await variationPresenter(scope, rows));
}

async function readVariation(scope: Scope, id: string) {
  const [variation] = await readVariations(scope, [id]);
  if (!variation) throw notFound();
  return variation;
}

export async function listVariations(scope: Scope, query: PageQuery) {
  const page = pageBy('number', 'DESC', query);
  const rows = await Variation.findAll({
    ...WITH_NAMES,
    ...page.where({ projectId: scope.projectId }),
  });
  return page.of(rows, await variationPresenter(scope, rows));
}

async function requireOpenOrder(scope: Scope, id: string) {
  const order = await readOrder(scope, id);
  if (order.status === 'open') return order;
  throw refused(`Purchase order ${order.number} is ${order.status}, so it cannot be varied.`);
}

/** An addition is always allowed, even one that leaves the order short of its invoices. */
function requireRoom({ number, revisedAmount, invoiced }: PurchaseOrder, change: Big) {
  const revised = change.plus(revisedAmount);
  if (change.gt(0) || (revised.gte(invoiced) && revised.gte(0))) return;
  const floor = Big(invoiced).gt(0) ? `the ${invoiced} that is invoiced` : '0';
  const message = `That would take purchase order ${number} to ${toAmount(revised)}, which is below ${floor}.`;
  throw refusedField('amount', message);
}

export async function raiseVariation(
  scope: WriteScope,
  purchaseOrderId: string,
  values: NewVariation,
) {
  const { projectId, userId, transaction } = scope;
  const order = await requireOpenOrder(scope, purchaseOrderId);
  requireRoom(order, Big(values.amount));
  const number = (await Variation.count({ where: { projectId }, transaction })) + 1;
  const raised = { ...values, projectId, purchaseOrderId, number, amount: toAmount(values.amount) };
  const { id } = await Variation.create(
    { ...raised, status: 'pending', version: 1, createdBy: userId },
    { transaction },
  );
  logChange(scope, variationKind, [id]);
  logChange(scope, budgetLineKind);
  logDeed(scope, `raised variation ${number} on the order to ${order.supplierName}`);
  logRemark(scope, values.description);
  return readVariation(scope, id);
}

type Status = Pick<Variation, 'status' | keyof typeof NO_REVIEW>;

async function setStatus(
  scope: WriteScope,
  { id, purchaseOrderId }: VariationReply,
  status: Status,
) {
  const { transaction } = scope;
  await Variation.update({ ...status, version: NEXT_VERSION }, { where: { id }, transaction });
  logChange(scope, variationKind, [id]);
  logChange(scope, purchaseOrderKind, [purchaseOrderId]);
  logChange(scope, budgetLineKind);
  return readVariation(scope, id);
}

function whatHappened({ number, status, reviewedByName }: VariationReply) {
  if (status === 'pending') return `The office has reopened variation ${number}.`;
  if (status === 'withdrawn') return `The office has withdrawn variation ${number}.`;
  return `${reviewedByName} has already ${status} variation ${number}.`;
}

/** As with a bill row, one that was rejected can still be accepted. */
export async function decideVariation(scope: WriteScope, id: string, decision: Decision) {
  const variation = await readVariation(scope, id);
  const { number, status, version } = variation;
  if (version !== decision.baseVersion) throw conflict(whatHappened(variation), variation);
  if (status === 'accepted' || status === 'withdrawn') {
    throw refused(`Variation ${number} is already ${status}. It can be reopened only on the web.`);
  }
  const order = await requireOpenOrder(scope, variation.purchaseOrderId);
  if (decision.decision === 'accept') requireRoom(order, Big(variation.amount));
  const review = reviewOf(scope, decision);
  logDeed(scope, `${review.status} variation ${number} on the order to ${order.supplierName}`);
  logRemark(scope, review.reason);
  return setStatus(scope, variation, review);
}

export async function withdrawVariation(scope: WriteScope, id: string) {
  const variation = await readVariation(scope, id);
  const { number, status, purchaseOrderNumber } = variation;
  if (status === 'withdrawn') return variation;
  if (status !== 'pending')
    throw refused(`${whatHappened(variation)} Reopen it before withdrawing it.`);
  const subject = `Variation ${number}, on purchase order ${purchaseOrderNumber}`;
  await recordCorrection(scope, { recordId: id, action: 'withdrawn', subject });
  return setStatus(scope, variation, { status: 'withdrawn', ...NO_REVIEW });
}

export async function reopenVariation(scope: WriteScope, id: string) {
  const variation = await readVariation(scope, id);
  const { number, status, reviewedByName } = variation;
  if (status === 'pending') return variation;
  const order = await requireOpenOrder(scope, variation.purchaseOrderId);
  if (status === 'accepted') requireRoom(order, Big(variation.amount).neg());
  const subject = `Variation ${number}, ${status} by ${reviewedByName ?? 'the office'}`;
  await recordCorrection(scope, { recordId: id, action: 'reopened', subject });
  return setStatus(scope, variation, { status: 'pending', ...NO_REVIEW });
}
