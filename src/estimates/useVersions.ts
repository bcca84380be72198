import {
  getEstimateVersion,
  getEstimateVersions,
  getQuote,
  getVersionComparison,
} from '@quoin/contract/endpoints/estimates';
import type { Estimate } from '@quoin/contract/estimates';
import { useEffect, useState } from 'react';
import { listQuery, replyQuery } from '@/sync/storedQuery';
import { useStored } from '@/sync/useStored';
import type { Target } from './editing';

/** Newest first. The feed brings the newest version, but not the list. */
export function useVersions(newest: Estimate) {
  const { projectId, id, serverVersion } = newest;
  const {
    data = [],
    error,
    refetch,
  } = useStored(listQuery(projectId, getEstimateVersions, { params: { id } }));
  const isWhole = (data[0]?.serverVersion ?? 0) >= serverVersion;
  const isBehind = data.length > 0 && !isWhole;
  useEffect(() => {
    if (isBehind) void refetch();
  }, [isBehind, serverVersion, refetch]);
  return { versions: isWhole ? data : [newest, ...data], isWhole, error, refetch };
}

/** A version never changes, so the one that the phone held stays on show when a newer arrives. */
export function useVersion({ projectId, estimateId: id, saved }: Target, number: number) {
  const [held, setHeld] = useState<Estimate>();
  if (saved?.serverVersion === number && held !== saved) setHeld(saved);
  const known = [saved, held].find((version) => version?.serverVersion === number);
  const { data, error, refetch } = useStored(
    replyQuery(projectId, getEstimateVersion, { params: { id, number } }),
    { enabled: !known },
  );
  return { data: known ?? data, error, refetch };
}

export function useComparison({ projectId, id }: Estimate, query: { from: number; to: number }) {
  return useStored(replyQuery(projectId, getVersionComparison, { params: { id }, query }));
}

export function useQuote({ projectId, id, serverVersion: version }: Estimate) {
  return useStored(replyQuery(projectId, getQuote, { params: { id }, query: { version } }));
}
