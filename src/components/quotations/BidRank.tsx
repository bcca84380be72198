import { formatMoney } from '@/lib/numbers';
import type { Bid } from '@/procurement/award';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function LowestMark() {
  return (
    <Row gap="xs">
      <Icon name="arrow-down-circle" size={15} tone="success" />
      <Text variant="label" tone="success">
        Lowest
      </Text>
    </Row>
  );
}

/** "Lowest", or how far a levelled total is above it. */
export function BidRank({ bid, currency }: { bid: Bid; currency: string }) {
  if (bid.rank === 1) return <LowestMark />;
  return <Text variant="code">{`+${formatMoney(bid.aboveLowest, currency)}`}</Text>;
}
