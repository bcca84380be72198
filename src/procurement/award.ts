import { DECIDED_STATUS } from '@quoin/contract/decisions';
import { type Package } from '@quoin/contract/packages';
import { OTHER_ACCEPTED_REASON, type Quotation } from '@quoin/contract/quotations';
import type { QueuedQuoteDecision } from './quoteDecisionWrite';

export interface Bid extends Quotation {
  /** Its status comes from a decision that has not synced. */
  isPending: boolean;
}

/** A package as this phone's user should see it. */
export interface Tender extends Package {
  quotations: Bid[];
  /** A failed or conflicting decision, which must be settled before another is made. */
  stuck: QueuedQuoteDecision | undefined;
}

function withDecision(bids: Bid[], { payload }: QueuedQuoteDecision): Bid[] {
  const { quotationId, decision, reason = null } = payload;
  if (bids.some(({ status }) => status === 'accepted')) return bids;
  return bids.map((bid) => {
    if (bid.id === quotationId) {
      return { ...bid, status: DECIDED_STATUS[decision], reason, isPending: true };
    }
    return decision === 'accept' && bid.status === 'received'
      ? { ...bid, status: 'rejected', reason: OTHER_ACCEPTED_REASON, isPending: true }
      : bid;
  });
}

/** The latest version that the phone knows, with the decisions that can still apply to it. */
export function tenderOf(held: Package, queue: QueuedQuoteDecision[]): Tender {
  const own = queue.filter(({ payload }) => payload.packageId === held.id);
  const latest = own.reduce(
    (known, { current }) => (current && current.version > known.version ? current : known),
    held,
  );
  const stuck = own.find(({ state }) => state !== 'pending');
  const waiting = stuck ? [] : own.filter(({ baseVersion }) => baseVersion >= latest.version);
  const bids = latest.quotations.map((quotation) => ({ ...quotation, isPending: false }));
  return { ...latest, stuck, quotations: waiting.reduce(withDecision, bids) };
}

export function winnerOf({ quotations }: Tender) {
  return quotations.find(({ status }) => status === 'accepted');
}

/** The best-ranked quotation that is still in the running. */
export function leaderOf({ quotations }: Tender) {
  return quotations.find(({ status }) => status !== 'rejected');
}

export function choicesFor(tender: Tender, bid: Bid) {
  const accept = !tender.stuck && !winnerOf(tender);
  return { accept, reject: accept && bid.status === 'received' };
}

/** What an approver must know before accepting this quotation. */
export function weighAward({ quotations }: Tender, bid: Bid) {
  const rivals = quotations.filter(({ id }) => id !== bid.id);
  const lower = rivals.filter(
    (rival) => rival.rank < bid.rank && rival.levelledTotal !== bid.levelledTotal,
  );
  return {
    toReject: rivals.filter(({ status }) => status === 'received'),
    cheaper: lower.find(({ status }) => status === 'received') ?? lower[0],
  };
}
