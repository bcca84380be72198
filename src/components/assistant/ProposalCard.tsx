import type { ProposalMessage } from '@/assistant/proposalStanding';
import { calculationsQuery } from '@/services/calculations';
import { useStored } from '@/services/useStored';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';
import { ProposalActions } from './ProposalActions';
import { ProposedChanges, ProposedOutcome } from './ProposedChanges';
import { useInsetStyles } from './ReplyBlock';

export function ProposalCard({
  projectId,
  message,
}: {
  projectId: string;
  message: ProposalMessage;
}) {
  const styles = useInsetStyles();
  const { proposal, proposalState } = message;
  const calculation = useStored(calculationsQuery(projectId)).data?.find(
    ({ id }) => id === proposal.calculationId,
  );
  return (
    <Card
      label="Proposal"
      tone={proposalState === 'open' ? 'accent' : undefined}
      style={styles.inset}
    >
      <Column>
        <Column gap="none">
          <Text variant="strong">Proposal</Text>
          <Text variant="caption">
            {`${proposal.calculationTitle}, computed on revision ${proposal.revision}`}
          </Text>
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
