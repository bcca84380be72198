import { governingCheck } from '@quoin/contract/calcChecks';
import {
  calculationSchema,
  calculationTypeSchema,
  revisionSchema,
  type CalcRevision,
  type Calculation,
} from '@quoin/contract/calculations';
import { pageSchema } from '@quoin/contract/common';
import type { Cache } from '@/sync/cache';
import type { OfflineList } from '@/sync/offlinePacks';
import { listQuery, NO_PROJECT, recordQuery } from '@/sync/storedQuery';

/** A revision carries its whole working, so history comes a little at a time. */
const HISTORY_PAGE_SIZE = 10;
const historyPageSchema = pageSchema(revisionSchema);

export const calculationTypesQuery = listQuery(
  NO_PROJECT,
  '/calculation-types',
  calculationTypeSchema,
);

export const calculationsQuery = (projectId: string) =>
  listQuery(projectId, `/projects/${projectId}/calculations`, calculationSchema);

/** One page of revisions, newest first. */
export const historyQuery = (projectId: string, calculationId: string, cursor = '') =>
  recordQuery(
    projectId,
    `/calculations/${calculationId}/revisions?limit=${HISTORY_PAGE_SIZE}&cursor=${cursor}`,
    historyPageSchema,
  );

export const revisionQuery = (projectId: string, calculationId: string, number: number) => ({
  ...recordQuery(projectId, `/calculations/${calculationId}/revisions/${number}`, revisionSchema),
  immutable: true,
});

export const storeCalculations: OfflineList = async (projectId, { load, loadAll }) => {
  const calculations = await load(calculationsQuery(projectId));
  await loadAll(calculations.map((one) => revisionQuery(projectId, one.id, one.currentRevision)));
};

/** The signal can go between hearing of a revision and fetching it. This is the best there is. */
export async function newestHeldRevision(cache: Cache, calculation: Calculation) {
  for (let number = calculation.currentRevision; number > 0; number--) {
    const held = await cache.peek(revisionQuery(calculation.projectId, calculation.id, number));
    if (held) return held;
  }
  return null;
}

export function holdRevision(cache: Cache, projectId: string, revision: CalcRevision) {
  const query = revisionQuery(projectId, revision.calculationId, revision.number);
  return cache.update(query, () => revision);
}

/** Enters a new revision wherever it shows. The list comes last, as it points screens to the rest. */
export async function cacheRevision(cache: Cache, projectId: string, revision: CalcRevision) {
  const { calculationId, number, createdAt } = revision;
  const governing = governingCheck(revision.checks) ?? null;
  await holdRevision(cache, projectId, revision);
  await cache.update(historyQuery(projectId, calculationId), (page) =>
    page?.items[0]?.number === number - 1
      ? { ...page, items: [revision, ...page.items] }
      : undefined,
  );
  await cache.update(calculationsQuery(projectId), (calculations) =>
    calculations?.map((calculation) =>
      calculation.id === calculationId && calculation.currentRevision < number
        ? {
            ...calculation,
            currentRevision: number,
            status: governing?.pass === false ? 'failing' : 'ok',
            governing,
            updatedAt: createdAt,
          }
        : calculation,
    ),
  );
}

export function cacheNewCalculation(cache: Cache, created: Calculation) {
  return cache.update(calculationsQuery(created.projectId), (calculations) =>
    calculations?.some(({ id }) => id === created.id) ? undefined : calculations?.concat(created),
  );
}
