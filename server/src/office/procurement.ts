import type { PurchaseOrder } from '@quoin/contract/budget';
import { notFound } from '../http/errors';
import { getPackage } from '../procurement/packageRoutes';
import type { ProjectVisit } from './audiences';
import { numberWriter } from './numbers';
import type { Outcome } from './page';

/** Under another project's address, a package would be shown in the wrong currency. */
export async function readProjectPackage({ call, project }: ProjectVisit, id?: string) {
  const pack = await call(getPackage, id);
  if (pack.projectId !== project.id) throw notFound();
  return pack;
}

export function orderIssued(
  { home, locale, project }: ProjectVisit,
  { number, supplierName, amount }: PurchaseOrder,
): Outcome {
  const sum = numberWriter(locale, project.currency).money(amount);
  return { to: `${home}/orders`, notice: `Order ${number} is issued to ${supplierName}: ${sum}.` };
}
