import type { BoqRow } from '@quoin/contract/boq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { figureWidth, SPACE, typeStyle, useTextScale } from '@/theme';
import { Badge } from '../Badge';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { amountText, flagText, measureText } from './rowText';

interface RowFactsProps {
  row: BoqRow;
  currency: string;
  /** Buttons, beside the quantity and rate. */
  actions?: ReactNode;
  /** A button beside the description. */
  aside?: ReactNode;
}

export function RowFacts({ row, currency, actions, aside }: RowFactsProps) {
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
      <Row gap="none">
        <Column fill>
          <Text>{row.description}</Text>
        </Column>
        <View style={styles.aside}>{aside}</View>
      </Row>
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
  aside: { marginTop: -SPACE.md, marginBottom: -SPACE.xs, marginRight: -SPACE.sm },
  actions: { marginLeft: 'auto' },
});
