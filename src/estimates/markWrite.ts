import { patchEstimate } from '@quoin/contract/endpoints/estimates';
import { estimateChangeSchema, type EstimateSummary } from '@quoin/contract/estimates';
import { estimateSummaryKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { estimateLink } from './links';

const markingSchema = z.object({
  estimateId: z.string(),
  name: z.string(),
  change: estimateChangeSchema,
});
type Marking = z.infer<typeof markingSchema>;

export type QueuedMark = QueueItem<Marking>;

/** What is said of an estimate as a whole, and makes no version. */
export type Marks = Pick<EstimateSummary, 'status' | 'sentVersion' | 'archived'>;

export const UNMARKED: Marks = { status: 'draft', sentVersion: null, archived: false };

/** As they will be once the waiting writes have gone. */
export function marksOf({ status, sentVersion, archived }: Marks = UNMARKED, queued: QueuedMark[]) {
  return queued
    .filter(({ state }) => state === 'pending')
    .reduce<Marks>((marks, { payload }) => ({ ...marks, ...payload.change }), {
      status,
      sentVersion,
      archived,
    });
}

export const markWrite: WriteKind<Marking, EstimateSummary> = {
  name: 'estimateMark',
  payload: markingSchema,
  records: ({ estimateId }) => [estimateId],

  send: ({ payload: { estimateId, change } }, { call }) =>
    call(patchEstimate, { params: { id: estimateId }, body: change }),

  changes: (summary) => [put(estimateSummaryKind, summary.id, summary)],

  describe: ({ name, change: { status, archived } }) => ({
    title: name,
    detail: `Estimate ${status ? `marked as ${status}` : archived ? 'archived' : 'restored'}`,
  }),

  route: ({ projectId, payload }) => estimateLink(projectId, payload.estimateId),
};
