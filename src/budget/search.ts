import { budgetLineKind, purchaseOrderKind, variationKind } from '@quoin/contract/records';
import { joined } from '@/lib/joined';
import type { Findable } from '@/sync/findable';
import type { Workspace } from '@/sync/workspace';
import { costCodeLink, variationsLink } from './links';

export async function findableCostCodes({ records }: Workspace, projectId: string) {
  const lines = await records.list(budgetLineKind, projectId);
  return lines.map(({ costCode, name }): Findable => ({
    code: costCode,
    title: name,
    link: costCodeLink(projectId, costCode),
  }));
}

export async function findableOrders({ records }: Workspace, projectId: string) {
  const orders = await records.list(purchaseOrderKind, projectId);
  return orders.map(({ number, supplierName, costCode, status }): Findable => ({
    code: `Order ${number}`,
    title: supplierName,
    detail: joined([`Cost code ${costCode}`, status === 'void' && 'Void']),
    link: costCodeLink(projectId, costCode),
  }));
}

export async function findableVariations({ records }: Workspace, projectId: string) {
  const variations = await records.list(variationKind, projectId);
  return variations.map(({ id, number, description, supplierName }): Findable => ({
    code: `Variation ${number}`,
    title: description,
    detail: supplierName,
    link: variationsLink(projectId, id),
  }));
}
