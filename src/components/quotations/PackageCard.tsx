import { router } from 'expo-router';
import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { leaderOf, winnerOf, type Tender } from '@/procurement/award';
import { packageLink } from '@/procurement/links';
import { defineStyles, SPACE } from '@/theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { CardHead } from '../CardHead';
import { Column, Row } from '../Layout';
import { SyncBadge } from '../sync/SyncBadge';
import { Text } from '../Text';

export function PackageCard({ tender, currency }: { tender: Tender; currency: string }) {
  const styles = useStyles();
  const { id, projectId, name, lines, quotations } = tender;
  const winner = winnerOf(tender);
  const leader = leaderOf(tender);
  const incomplete = quotations.filter(({ missingRefs }) => missingRefs.length > 0).length;
  const leaderCaption = leader?.rank === 1 ? 'Lowest levelled total' : 'Lowest not rejected';
  return (
    <Card onPress={() => router.navigate(packageLink(projectId, id))}>
      <CardHead>
        <Text variant="heading">{name}</Text>
        <Text variant="caption">{`${plural(quotations.length, 'supplier')} · ${plural(lines.length, 'line')}`}</Text>
      </CardHead>
      <Row wrap>
        <StateBadge tender={tender} />
        {!winner && incomplete > 0 && <Badge tone="warning" label={`${incomplete} incomplete`} />}
      </Row>
      {leader && (
        <Column gap="none" style={styles.leader}>
          <Text variant="caption">{winner ? 'Accepted quotation' : leaderCaption}</Text>
          <Text variant="strong">{leader.supplierName}</Text>
          <Text variant="figure">
            {formatMoney(winner?.total ?? leader.levelledTotal, currency)}
          </Text>
        </Column>
      )}
    </Card>
  );
}

function StateBadge({ tender }: { tender: Tender }) {
  if (tender.stuck) return <SyncBadge state={tender.stuck.state} />;
  if (tender.quotations.some(({ isPending }) => isPending)) return <SyncBadge state="pending" />;
  if (winnerOf(tender)) return <Badge tone="success" label="Awarded" />;
  if (!leaderOf(tender)) return <Badge tone="danger" icon="close-circle" label="All rejected" />;
  return <Badge tone="accent" icon="ellipse-outline" label="To award" />;
}

const useStyles = defineStyles((palette) => ({
  leader: {
    marginTop: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
