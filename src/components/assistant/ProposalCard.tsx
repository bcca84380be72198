import type { ProposalMessage } from '@/assistant/proposalStanding';
import { calculationsQuery } from '@/services/calculations';
import { useStored } from '@/services/useStored';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';
import { ProposalActions } from './ProposalActions';
import { ProposedChanges, ProposedOutcome } from './ProposedChanges';

export function ProposalCard({
  projectId,
  message,
}: {
  projectId: string;
  message: ProposalMessage;
}) {
  const styles = useStyles();
  const { proposal, proposalState } = message;
  const calculation = useStored(calculationsQuery(projectId)).data?.find(
    ({ id }) => id === proposal.calculationId,
  );
  return (
    <Card
      label="Proposal"
      tone={proposalState === 'open' ? 'accent' : undefined}
      style={styles.card}
    >
      <Column>
        <Column gap="none">
          <Text variant="strong">{`Proposal on revision ${proposal.revision}`}</Text>
          <Text variant="caption">{proposal.calculationTitle}</Text>
        </Column>
        <ProposedChanges proposal={proposal} />
        {proposalState !== 'discarded' && (
          <ProposedOutcome checks={proposal.checks} before={proposal.checksBefore} />
        )}
        {calculation && <ProposalActions message={message} calculation={calculation} />}
      </Column>
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { padding: SPACE.md, borderRadius: RADIUS.sheet, backgroundColor: palette.field },
}));
