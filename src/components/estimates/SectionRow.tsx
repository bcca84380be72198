import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Narrower } from '@/components/Room';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Section } from '@/estimates/content';
import { joined } from '@/lib/joined';
import { plural } from '@/lib/plural';
import { defineStyles, RADIUS, SIZE, SPACE } from '@/theme';
import { totalText } from './wording';

interface SectionRowProps {
  section: Pick<Section, 'id' | 'name'> & Partial<Section>;
  lineCount: number;
  isFolded?: boolean;
  isFirst?: boolean;
  totals: { sections: { id: string; subtotal: string }[] } | undefined;
  currency: string;
  onFold?: () => void;
  /** Buttons at its far end. */
  children?: ReactNode;
}

export function SectionRow({
  section,
  lineCount,
  isFolded,
  isFirst,
  totals,
  currency,
  onFold,
  children,
}: SectionRowProps) {
  const styles = useStyles();
  const subtotal = totals?.sections.find(({ id }) => id === section.id)?.subtotal;
  const words = (
    <Narrower by={2 * SIZE.target}>
      <Column fill gap="none">
        <Text variant="strong">{section.name}</Text>
        <Row spread wrap gap="xs">
          <Text variant="caption">{joined([section.costCode, plural(lineCount, 'line')])}</Text>
          <Text variant="figure" tone={subtotal ? undefined : 'neutral'}>
            {totalText(subtotal, currency)}
          </Text>
        </Row>
      </Column>
    </Narrower>
  );
  return (
    <View style={!isFirst && styles.spaced}>
      <Row gap="none" style={styles.band}>
        {onFold ? (
          <Tappable aria-expanded={!isFolded} onPress={onFold} style={styles.head}>
            <Icon name={isFolded ? 'chevron-forward' : 'chevron-down'} />
            {words}
          </Tappable>
        ) : (
          <View style={[styles.head, styles.plain]}>{words}</View>
        )}
        {children}
      </Row>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  spaced: { paddingTop: SPACE.md },
  band: { borderRadius: RADIUS.card, backgroundColor: palette.wash.neutral },
  head: {
    flex: 1,
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
  },
  plain: { paddingHorizontal: SPACE.lg },
}));
