import { useEffect } from 'react';
import { useStored } from '@/sync/useStored';
import { boqRowsQuery, type BoqOverview } from './boqRecords';
import { withChanges } from './heldRows';

/** Every row that the phone holds: the first few at once, and then the whole bill. */
export function useBoqRows(projectId: string, overview: BoqOverview) {
  const { followedSince, firstRows, changedRows, tallies } = overview;
  const { data, error, isFetching, refetch } = useStored(boqRowsQuery(projectId, followedSince));
  const isCurrent = data?.followedSince === followedSince;

  const needsFetch = !isCurrent && !isFetching && !error;
  useEffect(() => {
    if (needsFetch) void refetch();
  }, [needsFetch, refetch]);

  const isShort = firstRows.length === tallies.all.count;
  return {
    rows: withChanges(data && (isCurrent || !isShort) ? data.rows : firstRows, changedRows),
    isWhole: isCurrent || isShort,
    hasStalled: Boolean(error) && !isFetching,
    refetch,
  };
}
