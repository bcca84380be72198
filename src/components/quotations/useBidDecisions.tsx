import type { MoneyWriter } from '@quoin/contract/awardWords';
import { hasRole, type Project } from '@quoin/contract/projects';
import { useState, type ReactNode } from 'react';
import { formatMoney, formatRate } from '@/lib/numbers';
import { isOpen, type Bid, type Tender } from '@/procurement/award';
import { quoteDecisionWrite, type QuoteDecision } from '@/procurement/quoteDecisionWrite';
import { VERBS, type Verdict } from '@/procurement/verdict';
import { useSubmit } from '@/sync/useQueue';
import { announceDecision } from '../decisions/announceDecision';
import { ReasonSheet } from '../decisions/ReasonSheet';
import { AwardSheet } from './AwardSheet';
import { SettleSheet, type LineOffer, type Said } from './SettleSheet';

/**
 * A sheet is made once, as it opens. So its figures stay put, and its decision names the version
 * that they belong to, whatever arrives while the user thinks.
 */
export function useBidDecisions(project: Project, tender: Tender) {
  const { id: projectId, currency, myRole } = project;
  const submit = useSubmit(quoteDecisionWrite, tender.stuck?.id);
  const [sheet, setSheet] = useState<ReactNode>();
  const close = () => setSheet(undefined);
  const isApprover = hasRole(myRole, 'approver');
  const write: MoneyWriter = {
    money: (amount) => formatMoney(amount, currency),
    rate: (rate) => formatRate(rate, currency),
  };

  const overtaken = tender.stuck?.payload;
  const earlierReason = overtaken && 'total' in overtaken ? overtaken.reason : undefined;
  const onPackage = { packageId: tender.id, packageName: tender.name };
  const on = ({ id, supplierName }: Bid) => ({ ...onPackage, quotationId: id, supplierName });

  async function decide(payload: QuoteDecision, done: string) {
    const result = await submit({ projectId, baseVersion: tender.version, payload });
    return announceDecision(result, done);
  }

  function giveVerdict(bid: Bid, verdict: Verdict) {
    const done = `${VERBS[verdict.decision]}ed ${bid.supplierName}`;
    return decide({ ...verdict, ...on(bid), total: bid.total }, done);
  }

  const comparing = {
    ...{ project, tender, write, isApprover, decide },
    accept: (bid: Bid) =>
      setSheet(
        <AwardSheet
          {...{ tender, bid, write }}
          initialReason={earlierReason}
          onAccept={(reason) => giveVerdict(bid, { decision: 'accept', reason })}
          onClose={close}
        />,
      ),
    reject: (bid: Bid) =>
      setSheet(
        <ReasonSheet
          title="Reject quotation"
          subtitle={bid.supplierName}
          initialReason={earlierReason}
          onReject={(reason) => giveVerdict(bid, { decision: 'reject', reason })}
          onClose={close}
        />,
      ),
    settle({ bid, line, ...offered }: LineOffer, again?: { settlement: Said }) {
      const subject = { ...on(bid), lineId: line.id, boqRef: line.boqRef };
      setSheet(
        <SettleSheet
          {...{ bid, line, write, ...offered }}
          earlier={again?.settlement}
          mayChange={isApprover && (isOpen(tender) || Boolean(again))}
          onSettle={(settlement) =>
            decide(
              { decision: 'settle', ...subject, settlement },
              `${settlement ? 'Settled' : 'Reopened'} line ${line.boqRef}`,
            )
          }
          onClose={close}
        />,
      );
    },
    chooseAlternate: (name: string, isTaken: boolean) =>
      decide(
        { decision: 'alternate', ...onPackage, name, isTaken },
        `${isTaken ? 'Took in' : 'Left out'} ${name}`,
      ),
  };
  return { comparing, sheet };
}

/** What every part of a comparison needs. */
export type Comparing = ReturnType<typeof useBidDecisions>['comparing'];
