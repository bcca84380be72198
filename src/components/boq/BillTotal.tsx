import type { BoqTallies } from '@quoin/contract/boq';
import { hasRole, type Project } from '@quoin/contract/projects';
import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import type { RowFilter } from '@/procurement/billReview';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { ON_FIRST_ROW } from '../ListBody';
import { Text } from '../Text';
import { STATUSES } from './statuses';

interface BillTotalProps {
  project: Project;
  tallies: BoqTallies;
  /** How many rows the tallies count under a decision that has not synced. */
  pendingCount: number;
  status: RowFilter['status'];
  /** A line under the total. */
  note: string;
}

export function BillTotal({ project, tallies, pendingCount, status, note }: BillTotalProps) {
  return (
    <Column gap="none" style={ON_FIRST_ROW}>
      <Row spread wrap>
        <Text variant="strong">{STATUSES.find(({ value }) => value === status)?.sum}</Text>
        <Text variant="figure">{formatMoney(tallies[status].amount, project.currency)}</Text>
      </Row>
      <Text variant="caption">{note}</Text>
      {!hasRole(project.myRole, 'approver') && (
        <Row gap="xs">
          <Icon name="lock-closed" size={14} />
          <Text variant="caption">{`Only approvers decide. Your role is ${project.myRole}.`}</Text>
        </Row>
      )}
      {pendingCount > 0 && (
        <Text variant="caption">{`Counting ${plural(pendingCount, 'pending decision')}.`}</Text>
      )}
    </Column>
  );
}
