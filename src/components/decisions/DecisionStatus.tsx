import type { BoqStatus } from '@quoin/contract/boq';
import type { Review } from '@quoin/contract/decisions';
import type { Quotation } from '@quoin/contract/quotations';
import type { Variation } from '@quoin/contract/variations';
import { formatDateTime } from '@/lib/dates';
import { Badge } from '../Badge';
import { Column, Row } from '../Layout';
import { SyncBadge } from '../sync/SyncBadge';
import { Text } from '../Text';

interface Decided extends Review {
  status: BoqStatus | Quotation['status'] | Variation['status'];
  /** The decision has not synced. */
  isPending: boolean;
}

const isDecided = ({ status }: Decided) => status === 'accepted' || status === 'rejected';

export function DecisionBadge({ record }: { record: Decided }) {
  if (!isDecided(record)) return null;
  const isAccepted = record.status === 'accepted';
  if (record.isPending) {
    return <SyncBadge state="pending" label={isAccepted ? 'Accept pending' : 'Reject pending'} />;
  }
  return isAccepted ? (
    <Badge tone="success" label="Accepted" />
  ) : (
    <Badge tone="danger" icon="close-circle" label="Rejected" />
  );
}

/** How a record was decided, by whom, when and why. Nothing while it is undecided. */
export function DecisionStatus({ record }: { record: Decided }) {
  if (!isDecided(record)) return null;
  const { reason, reviewedByName, reviewedAt, isPending } = record;
  return (
    <Column gap="xs">
      <Row wrap>
        <DecisionBadge record={record} />
        {reviewedAt && !isPending ? (
          <Text variant="caption">{`${reviewedByName} · ${formatDateTime(reviewedAt)}`}</Text>
        ) : null}
      </Row>
      {reason ? (
        <Text variant="caption" tone="text">
          {reason}
        </Text>
      ) : null}
    </Column>
  );
}
