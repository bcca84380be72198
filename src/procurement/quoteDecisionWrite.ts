import { packageSchema, type Package } from '@quoin/contract/packages';
import { z } from 'zod';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { packageLink } from './links';
import { cachePackage } from './records';
import { VERBS, verdictSchema } from './verdict';

const quoteDecisionSchema = verdictSchema.extend({
  packageId: z.string(),
  packageName: z.string(),
  quotationId: z.string(),
  supplierName: z.string(),
  /** As the approver saw it. */
  total: z.string(),
});
type QuoteDecision = z.infer<typeof quoteDecisionSchema>;

export type QueuedQuoteDecision = QueueItem<QuoteDecision, Package>;

export const quoteDecisionWrite: WriteKind<QuoteDecision, Package, Package> = {
  name: 'quoteDecision',
  payload: quoteDecisionSchema,
  current: packageSchema,
  records: ({ packageId }) => [packageId],

  send: ({ baseVersion, payload: { quotationId, decision, reason } }, { post }) =>
    post(`/quotations/${quotationId}/decision`, packageSchema, { decision, reason, baseVersion }),

  // An older base has not seen some change to the package, and must meet it as a conflict.
  advance: (later, accepted, { version }) =>
    later.baseVersion === accepted.baseVersion ? { ...later, baseVersion: version } : undefined,

  accept: (reply, _write, { cache }) => cachePackage(cache, reply),

  describe: ({ decision, reason, supplierName, packageName }) => ({
    title: `${VERBS[decision]} the quotation from ${supplierName}`,
    detail: reason ? `${packageName}: ${reason}` : packageName,
  }),

  route: ({ projectId, payload }) => packageLink(projectId, payload.packageId),
};
