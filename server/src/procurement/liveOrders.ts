import { PurchaseOrder } from '../budget/models';
import { refused } from '../http/errors';
import type { Scope } from './scope';

/** An order is live until it is closed or voided. */
export function findLiveOrders({ transaction }: Scope, quotationIds: string[]) {
  const where = { quotationId: quotationIds, status: 'open' };
  return PurchaseOrder.findAll({ where, raw: true, transaction });
}

export async function refuseUnderLiveOrder(scope: Scope, subject: string, quotationIds: string[]) {
  const [order] = await findLiveOrders(scope, quotationIds);
  if (!order) return;
  throw refused(
    `${subject} is on purchase order ${order.number}, to ${order.supplierName}. ` +
      'Close or void that order first.',
  );
}
