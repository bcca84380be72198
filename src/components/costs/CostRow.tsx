import { Badge } from '@/components/Badge';
import { heldText, rateText } from '@/components/estimates/wording';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Item, Line } from '@/estimates/line';
import { formatDate } from '@/lib/dates';

interface CostRowProps {
  item: Item & Partial<Line>;
  remark?: string;
  currency: string;
  /** The estimate's lines of this item. */
  lines: Line[];
  onAdd?: () => void;
}

function priceOf(
  { buildUp, ownRate, rate, rateDate, unit }: CostRowProps['item'],
  currency: string,
) {
  if (buildUp?.length) return { figure: 'Built up' };
  const charged = ownRate ?? rate;
  if (charged === null) return { figure: 'POA' };
  const figureNote = ownRate === null && rateDate ? formatDate(rateDate) : 'Own rate';
  return { figure: rateText(charged, currency), unit: unit && `/${unit}`, figureNote };
}

export function CostRow({ item, remark, currency, lines, onAdd }: CostRowProps) {
  return (
    <ListRow
      code={item.code}
      title={item.description}
      subtitle={remark}
      {...priceOf(item, currency)}
      onPress={onAdd}
    >
      {lines.length > 0 && <Badge tone="success" label={`In estimate: ${heldText(lines)}`} />}
      {lines.length === 0 && onAdd && (
        <Row gap="xs">
          <Icon name="add-circle" tone="accent" />
          <Text variant="label" tone="accent">
            Add to estimate
          </Text>
        </Row>
      )}
    </ListRow>
  );
}
