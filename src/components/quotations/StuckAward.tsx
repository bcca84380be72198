import { choicesFor, isOpen, winnerOf } from '@/procurement/award';
import type { QueuedQuoteDecision, QuoteDecision } from '@/procurement/quoteDecisionWrite';
import { useRates } from '@/procurement/useRates';
import { StuckDecision } from '../decisions/StuckDecision';
import { Text } from '../Text';
import type { Comparing } from './useBidDecisions';

interface StuckSettlementProps extends Comparing {
  item: QueuedQuoteDecision;
  payload: Extract<QuoteDecision, { decision: 'settle' }>;
}

/** It is made again in its own sheet, where the price that it settles is in view. */
function StuckSettlement({ item, payload, tender, isApprover, settle }: StuckSettlementProps) {
  const rates = useRates(tender).data;
  const line = rates?.lines.find(({ id }) => id === payload.lineId);
  const bid = tender.quotations.find(({ id }) => id === payload.quotationId);
  if (!rates || !line || !bid || !isApprover || winnerOf(tender))
    return <StuckDecision item={item} />;

  const compared = rates.compare(line);
  const offer = compared.offers[tender.quotations.indexOf(bid)]!;
  const onPress = () => settle({ bid, line, offer, compared }, payload);
  return <StuckDecision item={item} again={{ label: 'Decide again', onPress }} />;
}

export function StuckAward(comparing: Comparing) {
  const { tender, write, isApprover, decide } = comparing;
  if (!tender.stuck) return null;
  const { payload } = tender.stuck;
  const unstuck = { ...tender, stuck: undefined };
  const again = (isPossible: boolean, onPress: () => void) =>
    isApprover && isPossible ? { label: 'Decide again', onPress } : undefined;

  if (payload.decision === 'settle')
    return <StuckSettlement {...comparing} item={tender.stuck} payload={payload} />;
  if (payload.decision === 'alternate') {
    const repeat = () => decide(payload, 'Saved');
    return <StuckDecision item={tender.stuck} again={again(isOpen(unstuck), repeat)} />;
  }

  const { decision, quotationId, total } = payload;
  const bid = tender.quotations.find(({ id }) => id === quotationId);
  return (
    <StuckDecision
      item={tender.stuck}
      again={bid && again(choicesFor(unstuck, bid)[decision], () => comparing[decision](bid))}
    >
      {bid && bid.total !== total && (
        <Text>{`The total from ${bid.supplierName} was ${write.money(total)} and is now ${write.money(bid.total)}.`}</Text>
      )}
    </StuckDecision>
  );
}
