import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  /** A count, badge or quiet button at the far end. */
  trailing?: ReactNode;
}

export function SectionLabel({ children, trailing }: SectionLabelProps) {
  return (
    <Row spread wrap style={styles.row}>
      <Text role="heading" aria-level={2} variant="tag" tone="neutral" style={styles.label}>
        {children}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.md },
  label: { textTransform: 'uppercase', letterSpacing: 1 },
});
