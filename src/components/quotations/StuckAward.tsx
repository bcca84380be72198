import { hasRole } from '@quoin/contract/projects';
import { formatMoney } from '@/lib/numbers';
import { choicesFor } from '@/procurement/award';
import { StuckDecision } from '../decisions/StuckDecision';
import { Text } from '../Text';
import type { Comparing } from './useBidDecisions';

export function StuckAward({ project, tender, ...decide }: Comparing) {
  if (!tender.stuck) return null;
  const { decision, quotationId, total } = tender.stuck.payload;
  const bid = tender.quotations.find(({ id }) => id === quotationId);
  const canRepeat =
    bid &&
    hasRole(project.myRole, 'approver') &&
    choicesFor({ ...tender, stuck: undefined }, bid)[decision];
  const money = (amount: string) => formatMoney(amount, project.currency);
  return (
    <StuckDecision
      item={tender.stuck}
      again={
        canRepeat ? { label: 'Decide again', onPress: () => decide[decision](bid) } : undefined
      }
    >
      {bid && bid.total !== total && (
        <Text>{`The total from ${bid.supplierName} was ${money(total)} and is now ${money(bid.total)}.`}</Text>
      )}
    </StuckDecision>
  );
}
