import type { MoneyWriter } from '@quoin/contract/awardWords';
import type { Bid } from '@/procurement/award';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

/** "Lowest", or how far a levelled total is above it. Only a sound quotation's mark is green. */
export function BidRank({ bid, write }: { bid: Bid; write: MoneyWriter }) {
  if (bid.isSetAside) return null;
  if (bid.rank > 1) return <Text variant="code">{`+${write.money(bid.aboveLowest)}`}</Text>;
  const tone = bid.isSound ? 'success' : 'warning';
  return (
    <Row gap="xs">
      <Icon name={bid.isSound ? 'arrow-down-circle' : 'warning'} size={15} tone={tone} />
      <Text variant="label" tone={tone}>
        Lowest
      </Text>
    </Row>
  );
}
