import { INKS } from '@quoin/contract/marks';
import { router } from 'expo-router';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { documentLink } from '@/documents/links';
import { revisionsFrom, type ShownDocument } from '@/documents/listing';
import { useDocuments } from '@/documents/useDocuments';
import { defineStyles, FONT, SIZE, SPACE } from '@/theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** Leads from a superseded document to the same page of its latest revision. */
export function SupersededBar({ document, page }: { document: ShownDocument; page: number }) {
  const styles = useStyles();
  const { documents } = useDocuments(document.projectId);
  if (!document.supersededBy) return null;
  const latest = revisionsFrom(document, 'supersededBy', documents).at(-1);
  const link = documentLink(document.projectId, latest?.id ?? document.supersededBy, { page });
  return (
    <Tappable onPress={() => router.replace(link)} style={styles.bar}>
      <Icon name="alert-circle" tone="danger" />
      <Text variant="label" tone="danger" style={styles.words}>
        Superseded. Open {latest?.revision ? `rev. ${latest.revision}` : 'the latest revision'}
      </Text>
      <Icon name="chevron-forward" tone="danger" />
    </Tappable>
  );
}

/** Lies across the frame, so that no zooming leaves it behind. */
export function SupersededStamp() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.across}>
      <Svg width="100%" height="100%" viewBox="-50 -35 100 70">
        <SvgText
          y={4}
          transform="rotate(-25)"
          textAnchor="middle"
          fontFamily={FONT.bold}
          fontSize={13}
          fill={INKS.red}
          fillOpacity={0.3}
        >
          SUPERSEDED
        </SvgText>
      </Svg>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    backgroundColor: palette.wash.danger,
  },
  words: { flex: 1 },
  across: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
