import type { CostItem } from '@quoin/contract/costs';
import { Badge } from '@/components/Badge';
import { quantityText, rateText } from '@/components/estimates/wording';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Line } from '@/estimates/content';
import { formatDate } from '@/lib/dates';

interface CostRowProps {
  item: CostItem;
  currency: string;
  /** The estimate's lines of this item. */
  lines: Line[];
  onAdd?: (item: CostItem) => void;
}

export function heldText([first, ...rest]: Line[]) {
  return first && rest.length === 0 ? quantityText(first) : `${rest.length + 1} lines`;
}

export function CostRow({ item, currency, lines, onAdd }: CostRowProps) {
  return (
    <ListRow
      code={item.code}
      title={item.description}
      figure={rateText(item.rate, currency)}
      unit={item.unit && `/${item.unit}`}
      figureNote={formatDate(item.rateDate)}
      onPress={onAdd && (() => onAdd(item))}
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
