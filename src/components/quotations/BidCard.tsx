import { viewOf, type LineFilter } from '@quoin/contract/lineComparison';
import { View } from 'react-native';
import { formatDate } from '@/lib/dates';
import { signOf } from '@/lib/decimalSign';
import { choicesFor, type Bid } from '@/procurement/award';
import { defineStyles, RADIUS, SPACE, useLargeText } from '@/theme';
import { Card } from '../Card';
import { DecisionButtons } from '../decisions/DecisionButtons';
import { DecisionStatus } from '../decisions/DecisionStatus';
import { Evidence } from '../evidence/Evidence';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { BidDocument } from './BidDocument';
import { BidRank } from './BidRank';
import { BidSums } from './BidSums';
import { Cautions } from './Cautions';
import { Terms } from './Terms';
import type { Comparing } from './useBidDecisions';

interface BidCardProps extends Comparing {
  bid: Bid;
  onShowLines: (filter: Partial<LineFilter>) => void;
}

export function BidCard({
  bid,
  onShowLines,
  tender,
  write,
  isApprover,
  accept,
  reject,
}: BidCardProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  const dearest = Math.max(...tender.quotations.map(({ levelledTotal }) => Number(levelledTotal)));
  const widthOf = (amount: string) =>
    `${dearest > 0 ? Math.max(0, (100 * Number(amount)) / dearest) : 0}%` as const;
  const [doubted] = bid.unsettled;
  const review = doubted && {
    label: 'Show the lines',
    spokenLabel: `Show the lines unsettled for ${bid.supplierName}`,
    onPress: () => onShowLines({ view: viewOf(doubted.doubt) }),
  };

  return (
    <Card
      label={bid.supplierName}
      tone={bid.status === 'accepted' && !bid.isPending ? 'success' : undefined}
    >
      <Row gap="md">
        {!largeText && !bid.isSetAside && (
          <View style={styles.rank}>
            <Text variant="label">{String(bid.rank)}</Text>
          </View>
        )}
        <Column fill gap="none">
          <Text variant="strong">
            {largeText && !bid.isSetAside ? `${bid.rank}. ${bid.supplierName}` : bid.supplierName}
          </Text>
          <Text variant="caption">{`Received ${formatDate(bid.receivedAt)}`}</Text>
        </Column>
        <Evidence
          projectId={tender.projectId}
          type="quotation"
          id={bid.id}
          buttonFor={bid.supplierName}
        />
      </Row>
      <Row spread wrap>
        <Text variant="figureLarge">{write.money(bid.levelledTotal)}</Text>
        <BidRank bid={bid} write={write} />
      </Row>
      <View style={styles.track}>
        <View style={[styles.quoted, { width: widthOf(bid.total) }]} />
        {signOf(bid.allowance) > 0 && (
          <View style={[styles.allowance, { width: widthOf(bid.allowance) }]} />
        )}
      </View>
      <BidSums bid={bid} write={write} />
      <Terms bid={bid} />
      {!bid.isSetAside && <Cautions bid={bid} write={write} action={review} />}
      {bid.document && <BidDocument id={bid.id} name={bid.document.name} />}
      <DecisionStatus record={bid} />
      <DecisionButtons
        subject={bid.supplierName}
        choices={choicesFor(tender, bid)}
        disabled={!isApprover}
        onAccept={() => accept(bid)}
        onReject={() => reject(bid)}
      />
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
