import { DECIDED_STATUS } from '@quoin/contract/decisions';
import type { PackageSummary } from '@quoin/contract/packages';
import {
  OTHER_ACCEPTED_REASON,
  type QuotationPrices,
  type QuotationSummary,
} from '@quoin/contract/quotations';
import Big from 'big.js';
import type { QueuedQuoteDecision } from './quoteDecisionWrite';

export interface Bid extends QuotationSummary {
  /** Its status comes from a decision that has not synced. */
  isPending: boolean;
}

/** A package as this phone's user should see it. */
export interface Tender extends PackageSummary {
  /** By rank. */
  quotations: Bid[];
  /** A failed or conflicting decision, which must be settled before another is made. */
  stuck: QueuedQuoteDecision | undefined;
  /** The decisions that have not synced. The server has yet to level the package with them. */
  waiting: QueuedQuoteDecision[];
}

function withDecision(bids: Bid[], { payload }: QueuedQuoteDecision): Bid[] {
  if (!('total' in payload) || bids.some(({ status }) => status === 'accepted')) return bids;
  const { quotationId, decision, reason = null } = payload;
  return bids.map((bid) => {
    if (bid.id === quotationId) {
      return { ...bid, status: DECIDED_STATUS[decision], reason, isPending: true };
    }
    return decision === 'accept' && bid.status === 'received'
      ? { ...bid, status: 'rejected', reason: OTHER_ACCEPTED_REASON, isPending: true }
      : bid;
  });
}

function withChoice(alternates: Tender['alternates'], { payload }: QueuedQuoteDecision) {
  if (payload.decision !== 'alternate') return alternates;
  const { name, isTaken } = payload;
  return alternates.map((each) => (each.name === name ? { ...each, isTaken } : each));
}

/** The latest version that the phone knows, with the decisions that can still apply to it. */
export function tenderOf(held: PackageSummary, queue: QueuedQuoteDecision[]): Tender {
  const own = queue.filter(({ payload }) => payload.packageId === held.id);
  const latest = own.reduce(
    (known, { current }) => (current && current.version > known.version ? current : known),
    held,
  );
  const stuck = own.find(({ state }) => state !== 'pending');
  const waiting = stuck ? [] : own.filter(({ baseVersion }) => baseVersion >= latest.version);
  const bids = latest.quotations
    .map((quotation) => ({ ...quotation, isPending: false }))
    .sort((a, b) => a.rank - b.rank);
  return {
    ...latest,
    stuck,
    waiting,
    quotations: waiting.reduce(withDecision, bids),
    alternates: waiting.reduce(withChoice, latest.alternates),
  };
}

/** A quotation's prices, with the settlements that are waiting to sync. */
export function withSettlements(prices: QuotationPrices, bid: Bid, { waiting }: Tender) {
  return waiting.reduce((before, { payload, createdAt: at }): QuotationPrices => {
    if (payload.decision !== 'settle' || payload.quotationId !== bid.id) return before;
    const { boqRef, settlement } = payload;
    const settlements = before.settlements.filter((each) => each.boqRef !== boqRef);
    if (settlement) {
      const allowance = settlement.allowance ? Big(settlement.allowance).toFixed(2) : null;
      settlements.push({ boqRef, allowance, note: settlement.note, byName: 'You', at });
    }
    return { ...before, settlements };
  }, prices);
}

export function winnerOf({ quotations }: Tender) {
  return quotations.find(({ status }) => status === 'accepted');
}

/** Undefined too where this user has rejected it, and the server has yet to choose another. */
export function recommendedOf({ quotations, recommendedQuotationId }: Tender) {
  return quotations.find(
    ({ id, status }) => id === recommendedQuotationId && status !== 'rejected',
  );
}

/** A waiting choice of alternate is going to move what each supplier's award would come to. */
export function areTotalsMoving({ waiting }: Tender) {
  return waiting.some(({ payload }) => payload.decision === 'alternate');
}

export const isOpen = (tender: Tender) => !tender.stuck && !winnerOf(tender);

export function choicesFor(tender: Tender, bid: Bid) {
  const accept = isOpen(tender) && !areTotalsMoving(tender) && bid.pricedCount > 0;
  return { accept, reject: isOpen(tender) && bid.status === 'received' };
}

/** What an approver must know before accepting this quotation. */
export function weighAward(tender: Tender, bid: Bid) {
  const recommended = recommendedOf(tender);
  return {
    toReject: tender.quotations.filter(({ id, status }) => id !== bid.id && status === 'received'),
    isRecommended: recommended === bid,
    passedOver: recommended === bid ? undefined : recommended,
  };
}
