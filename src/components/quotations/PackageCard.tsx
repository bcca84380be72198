import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { recommendedOf, winnerOf, type Tender } from '@/procurement/award';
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
  const { id, projectId, name, lineCount, quotations } = tender;
  const winner = winnerOf(tender);
  const leader = winner ?? recommendedOf(tender);
  const inDoubt = quotations.filter(
    ({ unsettled, status }) => unsettled.length > 0 && status === 'received',
  ).length;
  return (
    <Card link={packageLink(projectId, id)}>
      <CardHead>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{`${plural(quotations.length, 'supplier')} · ${plural(lineCount, 'line')}`}</Text>
      </CardHead>
      <Row wrap>
        <StateBadge tender={tender} />
        {!winner && inDoubt > 0 && (
          <Badge tone="warning" label={`${inDoubt} with unsettled lines`} />
        )}
      </Row>
      {leader && (
        <Column gap="none" style={styles.leader}>
          <Text variant="caption">{winner ? 'Accepted quotation' : 'Recommended'}</Text>
          <Row spread wrap gap="xs">
            <Text>{leader.supplierName}</Text>
            <Text variant="figure">{formatMoney(leader.total, currency)}</Text>
          </Row>
        </Column>
      )}
    </Card>
  );
}

function StateBadge({ tender }: { tender: Tender }) {
  if (tender.stuck) return <SyncBadge state={tender.stuck.state} />;
  if (tender.quotations.some(({ isPending }) => isPending)) return <SyncBadge state="pending" />;
  if (winnerOf(tender)) return <Badge tone="success" label="Awarded" />;
  if (tender.quotations.every(({ status }) => status === 'rejected'))
    return <Badge tone="danger" icon="close-circle" label="All rejected" />;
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
