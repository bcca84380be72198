import type { BookChange } from '@quoin/contract/estimateLines';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Line } from '@/estimates/content';
import type { LineFigures } from '@/estimates/pricedLines';
import { quantityText, rateText, totalText } from './wording';

interface LineRowProps extends LineFigures {
  line: Line;
  currency: string;
  /** Why the server refuses it. */
  problem?: string;
  onPress?: (line: Line) => void;
}

function describe(change: BookChange, currency: string): BadgeProps {
  if (change.kind === 'missing') return { label: 'No longer in the cost book' };
  const now = rateText(change.rate, currency, change.unit);
  return change.kind === 'rate'
    ? { tone: 'warning', icon: 'swap-vertical', label: `Rate is now ${now}` }
    : { tone: 'warning', label: `Unit changed: now ${now}` };
}

export function LineRow({
  line,
  rate,
  lineTotal,
  bookChange,
  currency,
  problem,
  onPress,
}: LineRowProps) {
  return (
    <ListRow
      code={line.code}
      title={line.description}
      subtitle={line.note ?? undefined}
      onPress={onPress && (() => onPress(line))}
    >
      <Row wrap gap="xs">
        <Text variant="code">{`${quantityText(line)} × ${rateText(rate, currency)}`}</Text>
        <Column style={{ marginLeft: 'auto' }}>
          <Text variant="figure" align="right" tone={lineTotal ? undefined : 'neutral'}>
            {totalText(lineTotal, currency)}
          </Text>
        </Column>
      </Row>
      {bookChange && <Badge {...describe(bookChange, currency)} />}
      {problem ? <Badge tone="danger" label={problem} /> : null}
    </ListRow>
  );
}
