import type { Calculation } from '@quoin/contract/calculations';
import type { ReactNode } from 'react';
import {
  proposalStatus,
  type ProposalMessage,
  type ProposalStatus,
} from '@/assistant/proposalStatus';
import { revisionWrite } from '@/calculations/revisionWrite';
import { useCalculation, useCurrentRevision } from '@/calculations/useCalculations';
import { useProject } from '@/projects/useProjects';
import { useQueueItems } from '@/sync/useQueue';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';
import { ProposalActions } from './ProposalActions';
import { ProposedChanges, ProposedOutcome } from './ProposedChanges';

interface MessageProps {
  message: ProposalMessage;
}

export function ProposalCard({ projectId, message }: MessageProps & { projectId: string }) {
  const { calculation } = useCalculation(projectId, message.proposal.calculationId);
  if (!calculation) return <Summary message={message} />;
  return <WithActions message={message} calculation={calculation} />;
}

function WithActions({ message, calculation }: MessageProps & { calculation: Calculation }) {
  const revision = useCurrentRevision(calculation).data;
  const edits = useQueueItems(revisionWrite, { record: calculation.id });
  const role = useProject(calculation.projectId)?.myRole;
  if (!revision || !role) return <Summary message={message} />;

  const open = { calculation, revision, edits, role };
  const status = proposalStatus(message, open);
  return (
    <Summary message={message} status={status}>
      <ProposalActions {...open} message={message} status={status} />
    </Summary>
  );
}

interface SummaryProps extends MessageProps {
  /** Unknown until the phone has the calculation. */
  status?: ProposalStatus;
  children?: ReactNode;
}

function Summary({ message: { proposal, proposalState }, status, children }: SummaryProps) {
  const styles = useStyles();
  const state = status?.is ?? proposalState;
  return (
    <Card label="Proposal" tone={state === 'open' ? 'accent' : undefined} style={styles.card}>
      <Column gap="none">
        <Text variant="strong">{`Proposal on revision ${proposal.revision}`}</Text>
        <Text variant="caption">{proposal.calculationTitle}</Text>
      </Column>
      <ProposedChanges proposal={proposal} />
      {state !== 'discarded' && state !== 'outOfDate' && (
        <ProposedOutcome checks={proposal.checks} before={proposal.checksBefore} />
      )}
      {children}
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.field,
  },
}));
