import { View } from 'react-native';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import type { Bid } from '@/procurement/award';
import { defineStyles, RADIUS, SPACE, useLargeText } from '@/theme';
import { Card } from '../Card';
import { DecisionStatus } from '../decisions/DecisionStatus';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { BidButtons } from './BidButtons';
import { BidRank } from './BidRank';
import type { Comparing } from './useBidDecisions';

export function BidCard({ bid, ...comparing }: Comparing & { bid: Bid }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { project, tender } = comparing;
  const money = (amount: string) => formatMoney(amount, project.currency);
  const dearest = Number(tender.quotations.at(-1)?.levelledTotal);
  const widthOf = (amount: string) =>
    `${dearest > 0 ? Math.max(0, (100 * Number(amount)) / dearest) : 0}%` as const;
  const gaps = bid.missingRefs.length;

  return (
    <Card
      label={bid.supplierName}
      tone={bid.status === 'accepted' && !bid.isPending ? 'success' : undefined}
    >
      <Row gap="md">
        {!largeText && (
          <View style={styles.rank}>
            <Text variant="label">{String(bid.rank)}</Text>
          </View>
        )}
        <Column fill gap="none">
          <Text variant="strong">
            {largeText ? `${bid.rank}. ${bid.supplierName}` : bid.supplierName}
          </Text>
          <Text variant="caption">{`Received ${formatDate(bid.receivedAt)}`}</Text>
        </Column>
      </Row>
      <Row spread wrap>
        <Text variant="figureLarge">{money(bid.levelledTotal)}</Text>
        <BidRank bid={bid} currency={project.currency} />
      </Row>
      <View style={styles.track}>
        <View style={[styles.quoted, { width: widthOf(bid.total) }]} />
        {gaps > 0 && <View style={[styles.allowance, { width: widthOf(bid.allowance) }]} />}
      </View>
      {gaps > 0 && (
        <Notice
          tone="warning"
          title={`${plural(gaps, 'line')} not priced`}
          message={`Quoted ${money(bid.total)}, plus ${money(bid.allowance)} at the highest rival rates.`}
        />
      )}
      <DecisionStatus record={bid} />
      <BidButtons bid={bid} {...comparing} />
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  rank: {
    width: SPACE.xxl,
    height: SPACE.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  track: { flexDirection: 'row', height: 10, gap: 2, marginBottom: SPACE.xs, overflow: 'hidden' },
  quoted: { flexShrink: 1, borderRadius: 3, backgroundColor: palette.accent },
  allowance: {
    borderRadius: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.warning,
    backgroundColor: palette.wash.warning,
  },
}));
