import { isUncoded } from '@quoin/contract/budget';
import { getExpenses } from '@quoin/contract/endpoints/budget';
import { worstFirst } from '@quoin/contract/forecast';
import { budgetLineKind, budgetTotalsKind, type RecordOf } from '@quoin/contract/records';
import { useEffect, useMemo } from 'react';
import { replyQuery } from '@/sync/storedQuery';
import { useRecord, useRecords } from '@/sync/useRecords';
import { useStored } from '@/sync/useStored';

export type HeldLine = RecordOf<typeof budgetLineKind>;
export type HeldTotals = RecordOf<typeof budgetTotalsKind>;

const NEWEST_EXPENSES = 200;

/**
 * The lines come worst first. The totals bring the first few, so the rest are not read until the
 * screen `wantsAll`, and a long budget opens as fast as a short one.
 */
export function useBudget(projectId: string, wantsAll: boolean) {
  const { data: totals, ...held } = useRecord(budgetTotalsKind, projectId, projectId);
  const summary = totals && 'worstLines' in totals ? totals : undefined;
  const enabled = wantsAll || (totals !== undefined && !summary);
  const { data: stored, isWhole } = useRecords(budgetLineKind, projectId, { enabled });
  const all = useMemo(
    () => (enabled && isWhole && stored ? worstFirst(stored) : undefined),
    [enabled, isWhole, stored],
  );
  const lines: HeldLine[] | undefined = all ?? summary?.worstLines;
  const lineCount = all?.length ?? summary?.lineCount ?? 0;
  return { ...held, data: totals && lines && { totals, lines, lineCount } };
}

/** A project has too many for the feed to carry, so a code's are kept once it has been opened. */
export function useExpenses(line: HeldLine) {
  const { projectId, costCode, actuals } = line;
  const enabled = !isUncoded(line);
  const call = { params: { id: projectId }, query: { costCode, limit: NEWEST_EXPENSES } };
  const query = useStored(replyQuery(projectId, getExpenses, call), { enabled });
  const { refetch } = query;
  useEffect(() => {
    if (enabled) void refetch({ cancelRefetch: false });
  }, [actuals, enabled, refetch]);
  return query;
}
