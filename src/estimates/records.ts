import { estimateSchema, estimateSummarySchema, type Estimate } from '@quoin/contract/estimates';
import type { Cache } from '@/sync/cache';
import type { OfflineList } from '@/sync/offlinePacks';
import { listQuery, recordQuery } from '@/sync/storedQuery';

export const estimatesQuery = (projectId: string) =>
  listQuery(projectId, `/projects/${projectId}/estimates`, estimateSummarySchema);

export const estimateQuery = (projectId: string, estimateId: string) =>
  recordQuery(projectId, `/estimates/${estimateId}`, estimateSchema);

export const storeEstimates: OfflineList = async (projectId, { load, loadAll }) => {
  const summaries = await load(estimatesQuery(projectId));
  const versions = new Map(summaries.map(({ id, serverVersion }) => [id, serverVersion]));
  await loadAll(
    summaries.map(({ id }) => estimateQuery(projectId, id)),
    (held) => held.serverVersion === versions.get(held.id),
  );
};

export async function cacheEstimate(cache: Cache, estimate: Estimate) {
  const { lines: _lines, ...summary } = estimate;
  const { id, projectId, serverVersion } = estimate;
  const isOlder = (held?: { serverVersion: number }) => (held?.serverVersion ?? 0) < serverVersion;

  await cache.update(estimateQuery(projectId, id), (held) =>
    isOlder(held) ? estimate : undefined,
  );
  await cache.update(estimatesQuery(projectId), (list) =>
    list && isOlder(list.find((other) => other.id === id))
      ? [summary, ...list.filter((other) => other.id !== id)]
      : undefined,
  );
}
