import type { NewPurchaseOrder, PurchaseOrder as OrderReply } from '@quoin/contract/budget';
import type { PageQuery } from '@quoin/contract/common';
import { budgetLineKind, purchaseOrderKind, variationKind } from '@quoin/contract/records';
import Big from 'big.js';
import { withUserName } from '../auth/users';
import { runSql } from '../db/sql';
import { refused } from '../http/errors';
import { pageBy } from '../http/paging';
import { logChange, logDeed } from '../log/notes';
import { sumAmounts, toAmount } from '../money';
import { latestCorrections, recordCorrection } from '../procurement/corrections';
import { requireOrderableAward, setLiveOrder } from '../procurement/liveOrders';
import { Award } from '../procurement/models';
import { NEXT_VERSION } from '../procurement/reviews';
import type { Scope, WriteScope } from '../procurement/scope';
import { spellCostCode } from './costCodes';
import { Expense, PurchaseOrder, Variation } from './models';

/** By order, the sum of its rows in `table` that have this status. */
async function sumsOf(
  scope: Scope,
  orders: PurchaseOrder[],
  table: 'expenses' | 'variations',
  status: string,
) {
  const sums = await runSql<{ id: string; sum: string }>(
    scope,
    `SELECT purchase_order_id AS id, sum(amount) FROM ${table}
     WHERE purchase_order_id = ANY($1) AND status = $2 GROUP BY 1`,
    [orders.map(({ id }) => id), status],
  );
  return new Map(sums.map(({ id, sum }) => [id, sum]));
}

async function orderPresenter(scope: Scope, orders: PurchaseOrder[]) {
  const endings = await latestCorrections(
    scope,
    orders.filter(({ status }) => status !== 'open'),
  );
  const invoiced = await sumsOf(scope, orders, 'expenses', 'entered');
  const varied = await sumsOf(scope, orders, 'variations', 'accepted');
  return (order: PurchaseOrder): OrderReply => ({
    id: order.id,
    projectId: order.projectId,
    number: order.number,
    costCode: order.costCode,
    supplierName: order.supplierName,
    ...(order.description && { description: order.description }),
    amount: order.amount,
    quotationId: order.quotationId,
    status: order.status,
    revisedAmount: sumAmounts([order.amount, varied.get(order.id) ?? 0]),
    invoiced: toAmount(invoiced.get(order.id) ?? 0),
    createdByName: order.creator.displayName,
    createdAt: order.createdAt.toISOString(),
    ending: endings.get(order.id) ?? null,
  });
}

/** Oldest first: all of the project's, or those with these ids. */
export async function readOrders(scope: Scope, id?: string[]) {
  const { projectId, transaction } = scope;
  const where = { projectId, ...(id && { id }) };
  const orders = await PurchaseOrder.findAll({
    ...withUserName('creator'),
    where,
    order: ['number'],
    transaction,
  });
  return orders.map(await orderPresenter(scope, orders));
}

export async function readOrder(scope: Scope, id: string) {
  const { transaction } = scope;
  const order = await PurchaseOrder.findByPk(id, {
    ...withUserName('creator'),
    rejectOnEmpty: true,
    transaction,
  });
  return (await orderPresenter(scope, [order]))(order);
}

export async function listOrders(scope: Scope, query: PageQuery) {
  const page = pageBy('number', 'DESC', query);
  const rows = await PurchaseOrder.findAll({
    ...withUserName('creator'),
    ...page.where({ projectId: scope.projectId }),
  });
  return page.of(rows, await orderPresenter(scope, rows));
}

async function createOrder(scope: WriteScope, values: NewPurchaseOrder, awardId?: string) {
  const { projectId, userId, transaction } = scope;
  const number = (await PurchaseOrder.count({ where: { projectId }, transaction })) + 1;
  const amount = toAmount(values.amount);
  const costCode = await spellCostCode(scope, values.costCode);
  const { id } = await PurchaseOrder.create(
    { ...values, projectId, number, costCode, amount, awardId, status: 'open', createdBy: userId },
    { transaction },
  );
  logDeed(scope, `issued purchase order ${number} to ${values.supplierName}`);
  logChange(scope, purchaseOrderKind, [id]);
  logChange(scope, budgetLineKind);
  if (values.quotationId) await setLiveOrder(scope, values.quotationId, { id, number });
  return readOrder(scope, id);
}

export async function issueOrder(scope: WriteScope, values: NewPurchaseOrder) {
  const award = values.quotationId ? await requireOrderableAward(scope, values.quotationId) : null;
  return createOrder(scope, values, award?.id);
}

/** Orders what was awarded, however the bill has been remeasured since. */
export async function orderQuotation(
  scope: WriteScope,
  quotationId: string,
  values: Pick<NewPurchaseOrder, 'costCode' | 'description'>,
) {
  const { id, supplierName, total } = await requireOrderableAward(scope, quotationId);
  if (Big(total).lte(0)) {
    throw refused(
      `The quotation from ${supplierName} totals ${total}, so there is nothing to order.`,
    );
  }
  return createOrder(scope, { ...values, supplierName, amount: total, quotationId }, id);
}

async function withdrawPendingVariations(scope: WriteScope, purchaseOrderId: string) {
  const [, withdrawn] = await Variation.update(
    { status: 'withdrawn', version: NEXT_VERSION },
    {
      where: { purchaseOrderId, status: 'pending' },
      returning: ['id'],
      transaction: scope.transaction,
    },
  );
  const ids = withdrawn.map(({ id }) => id);
  logChange(scope, variationKind, ids);
}

const CORRECTIONS = { open: 'reopened', closed: 'closed', void: 'voided' } as const;

async function setStatus(scope: WriteScope, order: OrderReply, status: OrderReply['status']) {
  const { id, number, supplierName, quotationId } = order;
  if (order.status === status) return order;
  await PurchaseOrder.update({ status }, { where: { id }, transaction: scope.transaction });
  await recordCorrection(scope, {
    recordId: id,
    action: CORRECTIONS[status],
    subject: `Purchase order ${number}, to ${supplierName}`,
  });
  logChange(scope, purchaseOrderKind, [id]);
  logChange(scope, budgetLineKind);
  await withdrawPendingVariations(scope, id);
  if (quotationId && [order.status, status].includes('open')) {
    await setLiveOrder(scope, quotationId, status === 'open' ? { id, number } : null);
  }
  return readOrder(scope, id);
}

export async function closeOrder(scope: WriteScope, id: string) {
  const order = await readOrder(scope, id);
  if (order.status === 'void') {
    throw refused(`Purchase order ${order.number} is void, so it cannot be closed.`);
  }
  return setStatus(scope, order, 'closed');
}

export async function voidOrder(scope: WriteScope, id: string) {
  const order = await readOrder(scope, id);
  const where = { purchaseOrderId: id, status: 'entered' };
  if (await Expense.count({ where, transaction: scope.transaction })) {
    throw refused(
      `Purchase order ${order.number} has expenses, so it cannot be voided. ` +
        'Close it, or void its expenses first.',
    );
  }
  return setStatus(scope, order, 'void');
}

/** The award that an order was issued under, even if that has been reopened since. */
export async function findOrderedAward({ transaction }: Scope, orderId: string) {
  const { awardId } = await PurchaseOrder.findByPk(orderId, { rejectOnEmpty: true, transaction });
  return awardId ? Award.findByPk(awardId, { raw: true, transaction }) : null;
}

export async function reopenOrder(scope: WriteScope, id: string) {
  const order = await readOrder(scope, id);
  if (order.quotationId && order.status !== 'open') {
    const award = await findOrderedAward(scope, id);
    if (!award || award.reopenedAt) {
      throw refused(
        `The award behind purchase order ${order.number} no longer stands. Issue a new order.`,
      );
    }
    await requireOrderableAward(scope, order.quotationId);
  }
  return setStatus(scope, order, 'open');
}
