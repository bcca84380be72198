import { postVariationDecision } from '@quoin/contract/endpoints/budget';
import { variationKind } from '@quoin/contract/records';
import { variationSchema, type Variation } from '@quoin/contract/variations';
import { z } from 'zod';
import { decisionBody, VERBS, verdictSchema } from '@/procurement/verdict';
import { put } from '@/sync/keptKind';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { variationsLink } from './links';

const decisionSchema = verdictSchema.extend({
  id: z.string(),
  number: z.int(),
  description: z.string(),
});
type VariationDecision = z.infer<typeof decisionSchema>;

export type QueuedVariationDecision = QueueItem<VariationDecision, Variation>;

export const variationDecisionWrite: WriteKind<VariationDecision, Variation, Variation> = {
  name: 'variationDecision',
  payload: decisionSchema,
  current: variationSchema,
  records: ({ id }) => [id],

  send: ({ payload, baseVersion }, { call }) =>
    call(postVariationDecision, {
      params: { id: payload.id },
      body: decisionBody(payload, baseVersion),
    }),

  changes: (variation) => [put(variationKind, variation.id, variation)],

  describe: ({ decision, reason, number, description }) => ({
    title: `${VERBS[decision]} variation ${number}`,
    detail: reason ?? description,
  }),

  route: ({ projectId }) => variationsLink(projectId),
};
