import type { PurchaseOrder } from '@quoin/contract/budget';
import type { ProjectVisit } from './audiences';
import type { Outcome } from './page';

export function orderIssued(
  { home, write }: ProjectVisit,
  { number, supplierName, amount }: PurchaseOrder,
): Outcome {
  const notice = `Order ${number} is issued to ${supplierName}: ${write.money(amount)}.`;
  return { to: `${home}/orders`, notice };
}
