import type { BoqRow } from '@quoin/contract/boq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/theme';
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

const LEAST_MEASURE_WIDTH = 100;

export function RowFacts({ row, currency, actions }: RowFactsProps) {
  const flexBasis = LEAST_MEASURE_WIDTH * useTextScale();
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text variant="code" tone="accent">
          {row.ref}
        </Text>
        <Text variant={row.amount ? 'figure' : 'caption'}>{amountText(row, currency)}</Text>
      </Row>
      <Text>{row.description}</Text>
      {row.flag && <Badge tone="warning" icon="flag" label={flagText(row, currency)} />}
      <Row wrap>
        <View style={[styles.measure, { flexBasis }]}>
          <Text variant="code">{measureText(row, currency)}</Text>
        </View>
        <Column>{actions}</Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ measure: { flexGrow: 1, flexShrink: 1 } });
