import { budgetLineKind, budgetTotalsKind } from '@quoin/contract/records';
import { useRecord, useRecords } from '@/sync/useRecords';

/** There is no budget to show until the phone has every line that its totals count. */
export function useBudget(projectId: string) {
  const totals = useRecord(budgetTotalsKind, projectId, projectId).data;
  const { data: lines, ...held } = useRecords(budgetLineKind, projectId);
  return { ...held, data: held.isWhole && lines && totals ? { lines, totals } : undefined };
}
