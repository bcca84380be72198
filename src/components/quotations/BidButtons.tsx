import { hasRole } from '@quoin/contract/projects';
import { choicesFor, leaderOf, type Bid } from '@/procurement/award';
import { DecisionButtons } from '../decisions/DecisionButtons';
import type { Comparing } from './useBidDecisions';

export function BidButtons({ project, tender, accept, reject, bid }: Comparing & { bid: Bid }) {
  return (
    <DecisionButtons
      subject={bid.supplierName}
      choices={choicesFor(tender, bid)}
      disabled={!hasRole(project.myRole, 'approver')}
      isFavoured={bid.status === 'received' && bid.rank === leaderOf(tender)?.rank}
      onAccept={() => accept(bid)}
      onReject={() => reject(bid)}
    />
  );
}
