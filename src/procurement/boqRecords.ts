import { boqRowSchema, boqSummarySchema, type BoqRow } from '@quoin/contract/boq';
import { pageSchema } from '@quoin/contract/common';
import { z } from 'zod';
import type { Cache } from '@/sync/cache';
import type { OfflineList } from '@/sync/offlinePacks';
import type { StoredQuery } from '@/sync/storedQuery';
import { mergeChanges, withChanges, withoutChanges } from './heldRows';

// A bill can be megabytes, so it is held in two parts: its rows, which are downloaded once for each
// edition, and a small overview, which is all that a refresh or a decision touches.

const MOST_LOOSE_CHANGES = 500;

const rowsSchema = z.array(boqRowSchema);
const firstPageSchema = pageSchema(boqRowSchema);

const overviewSchema = boqSummarySchema.extend({
  /** When the phone began to follow this edition. Rows downloaded before that are out of date. */
  followedSince: z.string(),
  /** Shown while the rest are on their way. */
  firstRows: rowsSchema,
  changedRows: rowsSchema,
});
export type BoqOverview = z.infer<typeof overviewSchema>;

const downloadSchema = z.object({ followedSince: z.string(), rows: rowsSchema });
type Download = z.infer<typeof downloadSchema>;

const rowsPath = (projectId: string) => `/projects/${projectId}/boq-rows`;

export function boqOverviewQuery(projectId: string): StoredQuery<BoqOverview> {
  const name = `/projects/${projectId}/boq-summary`;
  return {
    projectId,
    name,
    schema: overviewSchema,
    async fetch(api, held) {
      const params = { changedSince: held?.asOf };
      const readFirstRows = async () => (await api.get(rowsPath(projectId), firstPageSchema)).items;
      const [summary, firstRows, changed] = await Promise.all([
        api.get(name, boqSummarySchema),
        held?.firstRows ?? readFirstRows(),
        held ? api.list(rowsPath(projectId), boqRowSchema, { params }) : [],
      ]);
      const changedRows = mergeChanges(held?.changedRows ?? [], changed);
      if (held?.edition === summary.edition) return { ...held, ...summary, changedRows };
      return {
        ...summary,
        followedSince: summary.asOf,
        firstRows: held ? await readFirstRows() : firstRows,
        changedRows,
      };
    },
  };
}

export function boqRowsQuery(projectId: string, followedSince = ''): StoredQuery<Download> {
  const name = rowsPath(projectId);
  return {
    projectId,
    name,
    schema: downloadSchema,
    async fetch(api, held) {
      if (held?.followedSince === followedSince) return held;
      return { followedSince, rows: await api.list(name, boqRowSchema) };
    },
  };
}

export const storeBoq: OfflineList = async (projectId, { load }) => {
  const { followedSince } = await load(boqOverviewQuery(projectId));
  await load(boqRowsQuery(projectId, followedSince));
};

/** Moves changes from the overview into the rows once they are many, so that it stays small. */
async function tidyChanges(cache: Cache, projectId: string) {
  const overview = boqOverviewQuery(projectId);
  const download = boqRowsQuery(projectId);
  const loose = (await cache.peek(overview))?.changedRows ?? [];
  if (loose.length <= MOST_LOOSE_CHANGES || !(await cache.peek(download))) return;

  await cache.update(download, (held) => held && { ...held, rows: withChanges(held.rows, loose) });
  await cache.update(
    overview,
    (held) =>
      held && {
        ...held,
        firstRows: withChanges(held.firstRows, loose),
        changedRows: withoutChanges(held.changedRows, loose),
      },
  );
}

export async function cacheRows(cache: Cache, projectId: string, rows: BoqRow[]) {
  const overview = boqOverviewQuery(projectId);
  await cache.update(
    overview,
    (held) => held && { ...held, changedRows: mergeChanges(held.changedRows, rows) },
  );
  await tidyChanges(cache, projectId);
  // Only the server counts and sums.
  void cache.client.invalidateQueries({ queryKey: cache.options(overview).queryKey });
}
