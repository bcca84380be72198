import { calculationSchema, revisionSchema, type CalcRevision } from '@quoin/contract/calculations';
import type { Cache } from './cache/cache';
import type { OfflineList } from './cache/offlinePacks';
import { listQuery, recordQuery } from './cache/storedQuery';

export const calculationsQuery = (projectId: string) =>
  listQuery(projectId, `/projects/${projectId}/calculations`, calculationSchema);

/** Newest first. */
export const revisionsQuery = (projectId: string, calculationId: string) =>
  listQuery(projectId, `/calculations/${calculationId}/revisions`, revisionSchema);

export const revisionQuery = (projectId: string, calculationId: string, number: number) => ({
  ...recordQuery(projectId, `/calculations/${calculationId}/revisions/${number}`, revisionSchema),
  immutable: true,
});

export const storeCalculations: OfflineList = async (projectId, { load, loadAll }) => {
  const calculations = await load(calculationsQuery(projectId));
  await loadAll(calculations.map((one) => revisionQuery(projectId, one.id, one.currentRevision)));
};

/** Enters a revision wherever it shows. The list comes last, as it points screens to the rest. */
export async function cacheRevision(cache: Cache, projectId: string, revision: CalcRevision) {
  const { calculationId, number, checks } = revision;
  await cache.update(revisionQuery(projectId, calculationId, number), () => revision);
  await cache.update(revisionsQuery(projectId, calculationId), (history) =>
    history
      ?.filter((other) => other.number !== number)
      .concat(revision)
      .sort((a, b) => b.number - a.number),
  );
  await cache.update(calculationsQuery(projectId), (calculations) =>
    calculations?.map((calculation) =>
      calculation.id === calculationId && calculation.currentRevision < number
        ? {
            ...calculation,
            currentRevision: number,
            status: checks.every((check) => check.pass) ? 'ok' : 'failing',
            governing: checks.reduce((a, b) => (b.utilisation > a.utilisation ? b : a)),
            updatedAt: revision.createdAt,
          }
        : calculation,
    ),
  );
}
