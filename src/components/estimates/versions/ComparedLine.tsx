import type { VersionComparison } from '@quoin/contract/estimates';
import { Badge } from '@/components/Badge';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { differenceText, quantityText, rateText } from '../wording';

type Compared = VersionComparison['lines'][number];

export function ComparedLine({ from, to, difference, currency }: Compared & { currency: string }) {
  const { description } = (to ?? from)!;
  const product = ({ grossQuantity: quantity, unit, rate }: NonNullable<Compared['to']>) =>
    `${quantityText({ quantity, unit })} × ${rateText(rate, currency)}`;
  return (
    <ListRow
      title={description}
      subtitle={from && from.description !== description ? `Was “${from.description}”` : undefined}
      figure={differenceText(difference, currency)}
    >
      <Column gap="none">
        {from && <Text variant="code">{`Was ${product(from)}`}</Text>}
        {to && <Text variant="code" tone="text">{`Now ${product(to)}`}</Text>}
      </Column>
      {!from && <Badge tone="accent" icon="add" label="Added" />}
      {!to && <Badge icon="remove" label="Removed" />}
    </ListRow>
  );
}
