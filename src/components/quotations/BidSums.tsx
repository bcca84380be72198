import type { MoneyWriter } from '@quoin/contract/awardWords';
import { signOf } from '@/lib/decimalSign';
import type { Bid } from '@/procurement/award';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** How a levelled total is made up, and what the supplier asks for each alternate. */
export function BidSums({ bid, write }: { bid: Bid; write: MoneyWriter }) {
  const isLevelled = signOf(bid.allowance) !== 0;
  const sums: [label: string, amount: string | null][] = [];
  for (const { label, amount } of bid.adjustments) sums.push([`Includes: ${label}`, amount]);
  if (isLevelled) sums.push(['Quoted in all', bid.total], ['Allowances', bid.allowance]);
  for (const { name, total, missingCount } of bid.alternates) {
    sums.push([`Alternate: ${name}${total && missingCount > 0 ? ', in part' : ''}`, total]);
  }
  if (sums.length === 0) return null;
  return (
    <Column gap="xs">
      {sums.map(([label, amount], place) => (
        <Row key={place} spread wrap>
          <Text variant="caption">{label}</Text>
          <Text variant={amount ? 'code' : 'caption'}>
            {amount ? write.money(amount) : 'Not priced'}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
