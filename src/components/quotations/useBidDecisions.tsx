import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import type { Bid, Tender } from '@/procurement/award';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { VERBS, type Verdict } from '@/procurement/verdict';
import { useSubmit } from '@/sync/useQueue';
import { announceDecision } from '../decisions/announceDecision';
import { ReasonSheet } from '../decisions/ReasonSheet';
import { confirmAward } from './confirmAward';

/** A decision names the version that the user was shown, whatever arrives while they think. */
export function useBidDecisions({ id: projectId, currency }: Project, tender: Tender) {
  const submit = useSubmit(quoteDecisionWrite, tender.stuck?.id);
  const [rejection, setRejection] = useState<{ bid: Bid; version: number }>();

  async function decide(bid: Bid, baseVersion: number, verdict: Verdict) {
    const { id: quotationId, packageId, packageName, supplierName, total } = bid;
    const payload = { ...verdict, packageId, packageName, quotationId, supplierName, total };
    const result = await submit({ projectId, baseVersion, payload });
    return announceDecision(result, `${VERBS[verdict.decision]}ed ${supplierName}`);
  }

  return {
    async accept(bid: Bid) {
      const isSure = await confirmAward(tender, bid, currency);
      if (isSure) await decide(bid, tender.version, { decision: 'accept' });
    },
    reject: (bid: Bid) => setRejection({ bid, version: tender.version }),
    reasonSheet: rejection && (
      <ReasonSheet
        title="Reject quotation"
        subtitle={rejection.bid.supplierName}
        initialReason={tender.stuck?.payload.reason}
        onReject={(reason) =>
          decide(rejection.bid, rejection.version, { decision: 'reject', reason })
        }
        onClose={() => setRejection(undefined)}
      />
    ),
  };
}

/** What every part of a comparison needs. */
export interface Comparing extends Pick<ReturnType<typeof useBidDecisions>, 'accept' | 'reject'> {
  project: Project;
  tender: Tender;
}
