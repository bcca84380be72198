import type { NewPurchaseOrder, PurchaseOrder as OrderReply } from '@quoin/contract/budget';
import type { PageQuery } from '@quoin/contract/common';
import { budgetLineKind, packageKind } from '@quoin/contract/records';
import Big from 'big.js';
import { withUserName } from '../auth/users';
import { runSql } from '../db/sql';
import { refused, refusedField } from '../http/errors';
import { pageBy } from '../http/paging';
import { logChange, logDeed } from '../log/notes';
import { toAmount } from '../money';
import { latestCorrections, recordCorrection } from '../procurement/corrections';
import { refuseUnderLiveOrder } from '../procurement/liveOrders';
import { Quotation } from '../procurement/models';
import { readQuotation } from '../procurement/packages';
import type { Scope, WriteScope } from '../procurement/scope';
import { spellCostCode } from './costCodes';
import { Expense, PurchaseOrder } from './models';

async function orderPresenter(scope: Scope, orders: PurchaseOrder[]) {
  const endings = await latestCorrections(scope, orders);
  const sums = await runSql<{ id: string; sum: string }>(
    scope,
    `SELECT purchase_order_id AS id, sum(amount) FROM expenses
     WHERE purchase_order_id = ANY($1) AND status <> 'void' GROUP BY 1`,
    [orders.map(({ id }) => id)],
  );
  const invoiced = new Map(sums.map(({ id, sum }) => [id, sum]));
  return (order: PurchaseOrder): OrderReply => ({
    id: order.id,
    projectId: order.projectId,
    number: order.number,
    costCode: order.costCode,
    supplierName: order.supplierName,
    amount: order.amount,
    quotationId: order.quotationId,
    status: order.status,
    invoiced: toAmount(invoiced.get(order.id) ?? 0),
    createdByName: order.creator.displayName,
    createdAt: order.createdAt.toISOString(),
    ending: endings.get(order.id) ?? null,
  });
}

async function readOrder(scope: Scope, id: string) {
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

async function readOrderableQuotation(scope: Scope, id: string) {
  const quotation = await readQuotation(scope, id);
  if (!quotation) throw refusedField('quotationId', `This project has no quotation ${id}.`);
  const subject = `The quotation from ${quotation.supplierName}`;
  if (quotation.status !== 'accepted') {
    throw refusedField('quotationId', `${subject} has not been accepted, so it cannot be ordered.`);
  }
  await refuseUnderLiveOrder(scope, quotation.packageName, [id]);
  return quotation;
}

/** An order shows in its budget line, and as its package's `liveOrderId`. */
async function logOrder(scope: WriteScope, { quotationId }: NewPurchaseOrder) {
  logChange(scope, budgetLineKind);
  const quotation =
    quotationId && (await Quotation.findByPk(quotationId, { transaction: scope.transaction }));
  if (quotation) logChange(scope, packageKind, [quotation.packageId]);
}

async function createOrder(scope: WriteScope, values: NewPurchaseOrder) {
  const { projectId, userId, transaction } = scope;
  const number = (await PurchaseOrder.count({ where: { projectId }, transaction })) + 1;
  const amount = toAmount(values.amount);
  const costCode = await spellCostCode(scope, values.costCode);
  const { id } = await PurchaseOrder.create(
    { ...values, projectId, number, costCode, amount, status: 'open', createdBy: userId },
    { transaction },
  );
  logDeed(scope, `issued purchase order ${number}, to ${values.supplierName}`);
  await logOrder(scope, values);
  return readOrder(scope, id);
}

export async function issueOrder(scope: WriteScope, values: NewPurchaseOrder) {
  if (values.quotationId) await readOrderableQuotation(scope, values.quotationId);
  return createOrder(scope, values);
}

/** Orders what the supplier quoted. The levelled total holds rivals' rates, so it is not used. */
export async function orderQuotation(scope: WriteScope, quotationId: string, costCode: string) {
  const { supplierName, total } = await readOrderableQuotation(scope, quotationId);
  if (Big(total).lte(0)) {
    throw refused(
      `The quotation from ${supplierName} totals ${total}, so there is nothing to order.`,
    );
  }
  return createOrder(scope, { costCode, supplierName, amount: total, quotationId });
}

async function endOrder(scope: WriteScope, order: OrderReply, status: 'closed' | 'void') {
  const { id, number, supplierName } = order;
  if (order.status === status) return order;
  await PurchaseOrder.update({ status }, { where: { id }, transaction: scope.transaction });
  await recordCorrection(scope, {
    recordId: id,
    action: status === 'void' ? 'voided' : 'closed',
    subject: `Purchase order ${number}, to ${supplierName}`,
  });
  await logOrder(scope, order);
  return readOrder(scope, id);
}

export async function closeOrder(scope: WriteScope, id: string) {
  const order = await readOrder(scope, id);
  if (order.status === 'void') {
    throw refused(`Purchase order ${order.number} is void, so it cannot be closed.`);
  }
  return endOrder(scope, order, 'closed');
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
  return endOrder(scope, order, 'void');
}
