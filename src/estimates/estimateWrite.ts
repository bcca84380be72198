import { estimateSchema, type Estimate } from '@quoin/contract/estimates';
import { getEstimateVersion, postEstimate } from '@quoin/contract/endpoints/estimates';
import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import { z } from 'zod';
import { plural } from '@/lib/plural';
import { put } from '@/sync/keptKind';
import type { QueueItem, Write } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { contentOf, contentSchema, sameContent, toRequest } from './content';
import { fromFirstFormat } from './firstFormat';
import { conflictLink, estimateLink } from './links';

export const estimateEditSchema = z.object({
  estimateId: z.string(),
  /** What the editor showed before the first change, earlier queued saves included. */
  base: contentSchema,
  content: contentSchema,
});
export type EstimateEdit = z.infer<typeof estimateEditSchema>;

export type QueuedSave = QueueItem<EstimateEdit, Estimate>;

/**
 * Moves an edit on to a later version that holds just what the edit started from. A save replaces
 * the whole estimate, so moving it on to any other version would undo a colleague's work.
 */
export function movedOnTo(write: Write<EstimateEdit>, estimate: Estimate) {
  return write.baseVersion < estimate.serverVersion &&
    sameContent(write.payload.base, contentOf(estimate))
    ? { ...write, baseVersion: estimate.serverVersion }
    : undefined;
}

export const estimateWrite: WriteKind<EstimateEdit, Estimate, Estimate> = {
  name: 'estimate',
  payload: estimateEditSchema,
  current: z.preprocess(fromFirstFormat, estimateSchema),
  records: ({ estimateId }) => [estimateId],

  send({ projectId, baseVersion, payload: { estimateId, content } }, { call }) {
    const body = { ...toRequest(projectId, estimateId, content), baseVersion };
    return call(postEstimate, { body });
  },

  readBack: ({ baseVersion, payload: { estimateId: id } }, api) =>
    api.call(getEstimateVersion, { params: { id, number: baseVersion + 1 } }),

  advance: (later, _accepted, estimate) => movedOnTo(later, estimate),

  changes: (estimate) => [
    put(estimateKind, estimate.id, estimate),
    put(estimateSummaryKind, estimate.id, estimate),
  ],

  describe: ({ content: { name, lines } }) => ({
    title: name,
    detail: `Estimate with ${plural(lines.length, 'line')}`,
  }),

  route: ({ projectId, state, payload }) =>
    (state === 'conflict' ? conflictLink : estimateLink)(projectId, payload.estimateId),
};
