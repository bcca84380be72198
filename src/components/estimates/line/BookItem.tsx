import { COST_ITEM_MARKS } from '@quoin/contract/costs';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Item } from '@/estimates/line';
import { formatDate } from '@/lib/dates';
import { joined } from '@/lib/joined';
import { rateText } from '../wording';

export function BookItem({ item, currency }: { item: Item; currency: string }) {
  const { code, description, unit, rate, rateDate } = item;
  const price = rate === null ? COST_ITEM_MARKS.poa : rateText(rate, currency, unit);
  return (
    <Column gap="none">
      {/* The row behind the sheet has it whole; here it must leave room for the keyboard. */}
      <Text numberOfLines={3}>{description}</Text>
      <Text variant="caption">{joined([code, price, rateDate && formatDate(rateDate)])}</Text>
    </Column>
  );
}
