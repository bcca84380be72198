import type { BudgetFigures } from '@quoin/contract/budget';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '@/lib/numbers';
import { SPACE, useLargeText, usePalette } from '@/theme';
import { Column, Row } from '../Layout';
import { Text, type Ink } from '../Text';
import { seriesOf } from './series';

/** The key to a chart's bars, with the sum that each stands for. */
export function SeriesFigures({ figures, currency }: { figures: BudgetFigures; currency: string }) {
  const palette = usePalette();
  return (
    <Column gap="xs">
      {seriesOf(figures).map(({ label, amount, lane, ink, opacity }) => (
        <Row key={label} wrap gap="none">
          <Row style={styles.key}>
            <View
              style={[
                styles.swatch,
                lane > 0 && styles.thin,
                { backgroundColor: palette[ink], opacity },
                ink === 'hairline' && [styles.marked, { borderColor: palette.text }],
              ]}
            />
            <Text variant="caption">{label}</Text>
          </Row>
          <Text variant="code" tone="text" style={styles.sum}>
            {formatMoney(amount, currency)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface SumProps {
  label: string;
  money: string;
  tone?: Ink;
  atEnd?: boolean;
}

export function Sum({ label, money, tone = 'text', atEnd }: SumProps) {
  const isRight = !useLargeText() && atEnd;
  return (
    <Column
      gap="none"
      align={isRight ? 'flex-end' : undefined}
      style={isRight ? styles.sum : styles.third}
    >
      <Text variant="caption">{label}</Text>
      <Text variant="code" tone={tone}>
        {money}
      </Text>
    </Column>
  );
}

export function ThreeSums({ figures, currency }: { figures: BudgetFigures; currency: string }) {
  return (
    <Row wrap>
      <Sum label="Budget" money={formatMoney(figures.budget, currency)} />
      <Sum label="Commitments" money={formatMoney(figures.commitments, currency)} />
      <Sum atEnd label="Actuals" money={formatMoney(figures.actuals, currency)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  third: { minWidth: '32%' },
  key: { marginRight: SPACE.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  marked: { borderRadius: 0, borderRightWidth: 2 },
  thin: { height: 3 },
  sum: { marginLeft: 'auto' },
});
