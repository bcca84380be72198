import type { RecordRef } from '@quoin/contract/recordRef';
import { projectAddress } from './audiences';
import { queryString } from './paging';
import { OFFICE } from './visit';

/** The page that shows a record, if the office has one. */
export function recordAddress(projectId: string, { type, id }: RecordRef) {
  const home = projectAddress(projectId);
  const addresses: Partial<Record<string, string>> = {
    member: `${home}/members`,
    calculation: `${home}/calculations/${id}`,
    pack: `${home}/packs/${id}`,
    document: `${home}/documents/${id}`,
    attachment: `${OFFICE}/attachments/${id}/image`,
    estimate: `${home}/estimates/${id}`,
    boqSummary: `${home}/bills`,
    boqRow: `${home}/bills`,
    package: `${home}/quotations/packages/${id}`,
    budgetTotals: `${home}/budget`,
    budgetLine: `${home}/budget`,
    purchaseOrder: `${home}/orders`,
    variation: `${home}/variations`,
    expenses: `${home}/expenses${queryString({ costCode: id })}`,
  };
  return addresses[type];
}
