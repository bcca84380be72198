import type { OrderChange } from '@quoin/contract/budget';
import { budgetLineKind, purchaseOrderKind, variationKind } from '@quoin/contract/records';
import { refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import type { WriteScope } from '../procurement/scope';
import { spellCostCode } from './costCodes';
import { Expense, PurchaseOrder, Variation } from './models';
import { readOrder } from './orders';

export async function changeOrder(scope: WriteScope, id: string, change: OrderChange) {
  const { transaction } = scope;
  const order = { description: '', ...(await readOrder(scope, id)) };
  const { supplierName = order.supplierName, description = order.description } = change;
  if (order.quotationId && supplierName !== order.supplierName) {
    throw refusedField('supplierName', `This order is for the award to ${order.supplierName}.`);
  }
  const costCode = change.costCode ? await spellCostCode(scope, change.costCode) : order.costCode;
  const changed = [
    supplierName !== order.supplierName &&
      `its supplier from ${order.supplierName} to ${supplierName}`,
    costCode !== order.costCode && `its cost code from ${order.costCode} to ${costCode}`,
    description !== order.description && 'its description',
  ].filter(Boolean);
  if (changed.length === 0) return readOrder(scope, id);

  const ofOrder = { where: { purchaseOrderId: id }, transaction };
  await PurchaseOrder.update(
    { costCode, supplierName, description },
    { where: { id }, transaction },
  );
  await Expense.update({ costCode }, ofOrder);
  const variations = await Variation.findAll({ attributes: ['id'], ...ofOrder });
  logDeed(scope, `corrected purchase order ${order.number}: ${changed.join(', and ')}`);
  logChange(scope, budgetLineKind);
  logChange(scope, purchaseOrderKind, [id]);
  logChange(
    scope,
    variationKind,
    variations.map((variation) => variation.id),
  );
  return readOrder(scope, id);
}
