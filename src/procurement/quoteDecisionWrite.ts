import { packageSchema, type Package } from '@quoin/contract/packages';
import { postQuotationDecision } from '@quoin/contract/endpoints/quotations';
import { packageKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { packageLink } from './links';
import { decisionBody, VERBS, verdictSchema } from './verdict';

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

  send: ({ baseVersion, payload }, { call }) =>
    call(postQuotationDecision, {
      params: { id: payload.quotationId },
      body: decisionBody(payload, baseVersion),
    }),

  // An older base has not seen some change to the package, and must meet it as a conflict.
  advance: (later, accepted, { version }) =>
    later.baseVersion === accepted.baseVersion ? { ...later, baseVersion: version } : undefined,

  changes: (decided) => [put(packageKind, decided.id, decided)],

  describe: ({ decision, reason, supplierName, packageName }) => ({
    title: `${VERBS[decision]} the quotation from ${supplierName}`,
    detail: reason ? `${packageName}: ${reason}` : packageName,
  }),

  route: ({ projectId, payload }) => packageLink(projectId, payload.packageId),
};
