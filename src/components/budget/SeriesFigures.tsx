import type { BudgetFigures } from '@quoin/contract/budget';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '@/lib/numbers';
import { SPACE, usePalette } from '@/theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { SERIES } from './series';

/** The key to a chart's bars, with the sum that each stands for. */
export function SeriesFigures({ figures, currency }: { figures: BudgetFigures; currency: string }) {
  const palette = usePalette();
  return (
    <Column gap="xs">
      {SERIES.map(({ key, label, ink }) => (
        <Row key={key} wrap gap="none">
          <Row style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: palette[ink] }]} />
            <Text variant="caption">{label}</Text>
          </Row>
          <Text variant="code" tone="text" style={styles.sum}>
            {formatMoney(figures[key], currency)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  key: { marginRight: SPACE.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  sum: { marginLeft: 'auto' },
});
