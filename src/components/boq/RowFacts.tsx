import type { BoqRow } from '@quoin/contract/boq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { figureWidth, typeStyle, useTextScale } from '@/theme';
import { Badge } from '../Badge';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { amountText, flagText, measureText } from './rowText';

interface RowFactsProps {
  row: BoqRow;
  currency: string;
  /** Buttons, beside the quantity and rate. */
  actions?: ReactNode;
}

export function RowFacts({ row, currency, actions }: RowFactsProps) {
  const amount = amountText(row, currency);
  const measure = measureText(row, currency);
  // The buttons move to a line of their own before a number would have to break.
  const longestPart = Math.max(...measure.split(' ').map((part) => part.length));
  const flexBasis = figureWidth(longestPart, typeStyle('code', useTextScale()).fontSize);
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text variant="code" tone="accent">
          {row.ref}
        </Text>
        {row.amount ? (
          <Text variant="figure">{amount}</Text>
        ) : (
          <Text variant="caption">{amount}</Text>
        )}
      </Row>
      <Text>{row.description}</Text>
      {row.flag && <Badge tone="warning" icon="flag" label={flagText(row, currency)} />}
      <Row wrap>
        <View style={[styles.measure, { flexBasis }]}>
          <Text variant="code">{measure}</Text>
        </View>
        <Column style={styles.actions}>{actions}</Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  measure: { flexGrow: 1, flexShrink: 1 },
  actions: { marginLeft: 'auto' },
});
