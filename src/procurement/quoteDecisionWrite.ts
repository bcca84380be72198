import {
  postAlternateChoice,
  postLineSettlement,
  postQuotationDecision,
} from '@quoin/contract/endpoints/quotations';
import { packageSummarySchema, type PackageSummary } from '@quoin/contract/packages';
import { packageKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { packageLink } from './links';
import { decisionBody, VERBS, verdictSchema } from './verdict';

const onPackage = { packageId: z.string(), packageName: z.string() };
const onQuotation = { ...onPackage, quotationId: z.string(), supplierName: z.string() };

/** All that an approver decides about a package is one kind, so that each follows the one before. */
const quoteDecisionSchema = z.discriminatedUnion('decision', [
  /** `total` is the one that the approver saw. */
  verdictSchema.extend({ ...onQuotation, total: z.string() }),
  z.object({
    decision: z.literal('settle'),
    ...onQuotation,
    lineId: z.string(),
    boqRef: z.string(),
    /** Null reopens the line. */
    settlement: z.object({ allowance: z.string().optional(), note: z.string() }).nullable(),
  }),
  z.object({
    decision: z.literal('alternate'),
    ...onPackage,
    name: z.string(),
    isTaken: z.boolean(),
  }),
]);
export type QuoteDecision = z.infer<typeof quoteDecisionSchema>;

export type QueuedQuoteDecision = QueueItem<QuoteDecision, PackageSummary>;

function isTotalAsSeen(payload: QuoteDecision, { quotations }: PackageSummary) {
  if (payload.decision !== 'accept') return true;
  return quotations.some(({ id, total }) => id === payload.quotationId && total === payload.total);
}

function wordsFor(payload: QuoteDecision): [title: string, remark?: string] {
  switch (payload.decision) {
    case 'alternate':
      return [`${payload.isTaken ? 'Take in' : 'Leave out'} ${payload.name}`];
    case 'settle': {
      const { settlement, boqRef, supplierName } = payload;
      return [
        `${settlement ? 'Settle' : 'Reopen'} line ${boqRef} from ${supplierName}`,
        settlement?.note,
      ];
    }
    default:
      return [
        `${VERBS[payload.decision]} the quotation from ${payload.supplierName}`,
        payload.reason,
      ];
  }
}

export const quoteDecisionWrite: WriteKind<QuoteDecision, PackageSummary, PackageSummary> = {
  name: 'quoteDecision',
  payload: quoteDecisionSchema,
  current: packageSummarySchema,
  records: ({ packageId }) => [packageId],

  send({ baseVersion, payload }, { call }) {
    if (payload.decision === 'alternate') {
      const { packageId: id, name, isTaken } = payload;
      return call(postAlternateChoice, { params: { id }, body: { name, isTaken, baseVersion } });
    }
    const params = { id: payload.quotationId };
    if (payload.decision === 'settle') {
      const { lineId, settlement } = payload;
      const said = settlement
        ? ({ ...settlement, isSettled: true } as const)
        : ({ isSettled: false } as const);
      return call(postLineSettlement, { params, body: { ...said, lineId, baseVersion } });
    }
    return call(postQuotationDecision, { params, body: decisionBody(payload, baseVersion) });
  },

  // An older base has not seen some change to the package, and must meet it as a conflict. So must
  // an award whose total the user's own earlier decision has moved.
  advance: (later, accepted, reply) =>
    later.baseVersion === accepted.baseVersion && isTotalAsSeen(later.payload, reply)
      ? { ...later, baseVersion: reply.version }
      : undefined,

  changes: (decided) => [put(packageKind, decided.id, decided)],

  describe(payload) {
    const [title, remark] = wordsFor(payload);
    return { title, detail: remark ? `${payload.packageName}: ${remark}` : payload.packageName };
  },

  route: ({ projectId, payload }) => packageLink(projectId, payload.packageId),
};
