import { withWaste } from '@quoin/contract/dimensions';
import { bookPricedItems, type BookChange, type EstimateLine } from '@quoin/contract/estimateLines';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Line } from '@/estimates/line';
import { joined } from '@/lib/joined';
import { plural } from '@/lib/plural';
import { quantityText, rateText, totalText, wasteText } from './wording';

interface LineRowProps {
  line: Line;
  /** The server's figures for this very line. */
  priced: EstimateLine | undefined;
  currency: string;
  /** Why the server refuses it. */
  problem?: string;
  onPress?: () => void;
  /** More badges. */
  children?: ReactNode;
}

const SUM_NAMES = { measured: undefined, lump: 'Lump sum', provisional: 'Provisional sum' };

function describe(change: BookChange, currency: string): BadgeProps {
  if (change.kind === 'missing') return { label: 'Not priced in the cost book now' };
  const now = rateText(change.rate, currency, change.unit);
  return change.kind === 'rate'
    ? { tone: 'warning', icon: 'swap-vertical', label: `Rate is now ${now}` }
    : { tone: 'warning', label: `Unit changed: now ${now}` };
}

function workingOf(line: Line, currency: string) {
  const { dimensions, buildUp, ownRate, rate, wastePercent } = line;
  const departs = rate !== null && (ownRate !== null || buildUp.length > 0);
  return joined([
    dimensions.length > 0 && `Measured in ${plural(dimensions.length, 'row')}`,
    wastePercent && `${quantityText(line)} + ${wasteText(line)}`,
    buildUp.length > 0 && `Built up from ${plural(buildUp.length, 'part')}`,
    departs && `Book rate ${rateText(rate, currency)}`,
  ]);
}

export function LineRow({ line, priced, currency, problem, onPress, children }: LineRowProps) {
  const quantity = priced?.grossQuantity ?? withWaste(line.quantity, line.wastePercent);
  const rate = priced?.rate ?? (line.buildUp.length > 0 ? null : (line.ownRate ?? line.rate));
  const product = joined(
    [quantityText({ ...line, quantity }), rate && rateText(rate, currency)],
    ' × ',
  );
  const sumName = SUM_NAMES[line.kind];

  return (
    <ListRow
      code={line.code}
      title={line.description}
      subtitle={joined([workingOf(line, currency), line.note], '\n')}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        {sumName && <Badge label={sumName} />}
        {(!sumName || quantity !== '1' || !priced) && <Text variant="code">{product}</Text>}
        <Column style={{ marginLeft: 'auto' }}>
          <Text variant="figure" align="right" tone={priced ? undefined : 'neutral'}>
            {totalText(priced?.lineTotal, currency)}
          </Text>
        </Column>
      </Row>
      {(priced ? bookPricedItems(priced) : []).map((item, index) => {
        if (!item.bookChange) return null;
        const { label, ...look } = describe(item.bookChange, currency);
        return (
          <Badge key={index} {...look} label={joined([item !== priced && item.code, label])} />
        );
      })}
      {children}
      {problem ? <Badge tone="danger" label={problem} /> : null}
    </ListRow>
  );
}
