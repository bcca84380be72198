import type { ToldDeed } from '@quoin/contract/deeds';
import { View } from 'react-native';
import { formatTime } from '@/lib/dates';
import { formatDecimal } from '@/lib/numbers';
import { defineStyles, SIZE, SPACE, useLargeText } from '@/theme';
import { Badge } from '../Badge';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { TappableRow } from '../TappableRow';
import { Text } from '../Text';
import { useWayTo } from '../useWayTo';

/** By the type of a deed's record. */
const ICONS: Partial<Record<string, IconName>> = {
  member: 'person-outline',
  calculation: 'calculator-outline',
  pack: 'paper-plane-outline',
  document: 'documents-outline',
  attachment: 'images-outline',
  estimate: 'receipt-outline',
  boqSummary: 'list-outline',
  boqRow: 'list-outline',
  package: 'pricetags-outline',
  budgetTotals: 'bar-chart-outline',
  budgetLine: 'bar-chart-outline',
  purchaseOrder: 'cart-outline',
  variation: 'swap-vertical',
  expenses: 'wallet-outline',
};

export const NEW_LOOK = { tone: 'accent', icon: 'notifications' } as const;

export function DeedRow({ projectId, deed }: { projectId: string; deed: ToldDeed }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { who, text, remark, at, times, isNew, record } = deed;
  const way = useWayTo(projectId, record);

  const content = (
    <>
      {!largeText && (
        <IconTile
          icon={ICONS[record?.type ?? ''] ?? 'business-outline'}
          tone={isNew ? 'accent' : 'neutral'}
        />
      )}
      <Column fill gap="xs">
        <Text>
          <Text variant="strong">{who}</Text>
          {` ${text}`}
        </Text>
        {remark && <Text variant="caption" tone="text">{`“${remark}”`}</Text>}
        <Row wrap>
          {isNew && <Badge label="New" {...NEW_LOOK} />}
          <Text variant="caption">
            {formatTime(at) + (times > 1 ? ` · ${formatDecimal(times)} times` : '')}
          </Text>
        </Row>
      </Column>
      {way && !largeText && <Icon name="chevron-forward" />}
    </>
  );
  return way ? (
    <TappableRow style={styles.row} {...way}>
      {content}
    </TappableRow>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
}));
