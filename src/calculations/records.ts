import type { CalcRevision } from '@quoin/contract/calculations';
import {
  getCalculationTypes,
  getRevision,
  getRevisions,
} from '@quoin/contract/endpoints/calculations';
import { getMembers } from '@quoin/contract/endpoints/projects';
import type { Cache } from '@/sync/cache';
import { NO_PROJECT } from '@/sync/storedProjects';
import { listQuery, replyQuery } from '@/sync/storedQuery';

/** A revision carries its whole working, so history comes a little at a time. */
const HISTORY_PAGE_SIZE = 10;

export const calculationTypesQuery = listQuery(NO_PROJECT, getCalculationTypes, {});

export const membersQuery = (id: string) => listQuery(id, getMembers, { params: { id } });

/** One page of revisions, newest first. */
export const historyQuery = (projectId: string, id: string, cursor = '') =>
  replyQuery(projectId, getRevisions, {
    params: { id },
    query: { limit: HISTORY_PAGE_SIZE, cursor },
  });

export const revisionQuery = (projectId: string, id: string, number: number) =>
  replyQuery(projectId, getRevision, { params: { id, number } });

export function holdRevision(cache: Cache, projectId: string, revision: CalcRevision) {
  const query = revisionQuery(projectId, revision.calculationId, revision.number);
  return cache.update(query, () => revision);
}
