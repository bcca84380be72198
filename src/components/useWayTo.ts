import type { RecordRef } from '@quoin/contract/recordRef';
import { boqRowKind, boqSummaryKind, purchaseOrderKind } from '@quoin/contract/records';
import type { Href } from 'expo-router';
import { costCodeLink, variationsLink } from '@/budget/links';
import { calculationLink } from '@/calculations/links';
import { documentLink } from '@/documents/links';
import { estimateLink } from '@/estimates/links';
import { packLink } from '@/packs/links';
import { photoLink } from '@/photos/links';
import type { RowFilter } from '@/procurement/billReview';
import { packageLink } from '@/procurement/links';
import { filterFor, narrowBill } from '@/procurement/reviewPlaces';
import { projectLink } from '@/projects/links';
import { useWorkspace } from '@/sync/useWorkspace';
import { usePane, type Leading } from './pane';

const budgetLink = (projectId: string) => projectLink(projectId, 'budget');

const LINKS: Partial<Record<string, (projectId: string, id: string) => Href>> = {
  calculation: calculationLink,
  pack: packLink,
  document: documentLink,
  attachment: photoLink,
  estimate: estimateLink,
  package: packageLink,
  variation: variationsLink,
  budgetTotals: budgetLink,
  budgetLine: costCodeLink,
  expenses: costCodeLink,
};

/** How a row leads to a record of any kind, if the phone has a screen for it. `rows` narrows a bill. */
export function useWayTo(
  projectId: string,
  record: RecordRef | null,
  rows: Partial<RowFilter> = {},
): Leading | undefined {
  const workspace = useWorkspace();
  const pane = usePane();
  if (!record) return undefined;
  const { type, id } = record;

  async function openBill() {
    const row =
      type === boqRowKind.type && (await workspace.records.get(boqRowKind, projectId, id));
    narrowBill(workspace, projectId, row ? filterFor(row) : rows);
    pane.open(projectLink(projectId, 'boq'));
  }

  async function openOrder() {
    const order = await workspace.records.get(purchaseOrderKind, projectId, id);
    pane.open(order ? costCodeLink(projectId, order.costCode) : budgetLink(projectId));
  }

  if (type === boqSummaryKind.type || type === boqRowKind.type) return { onPress: openBill };
  if (type === purchaseOrderKind.type) return { onPress: openOrder };
  const link = LINKS[type]?.(projectId, id);
  return link && { link };
}
