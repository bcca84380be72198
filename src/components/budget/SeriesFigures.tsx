import type { BudgetFigures } from '@quoin/contract/budget';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '@/lib/numbers';
import { SPACE, usePalette } from '@/theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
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

const styles = StyleSheet.create({
  key: { marginRight: SPACE.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  marked: { borderRadius: 0, borderRightWidth: 2 },
  thin: { height: 3 },
  sum: { marginLeft: 'auto' },
});
