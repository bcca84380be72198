import { proposalStatus, type ProposalMessage } from '@/assistant/proposalStatus';
import { useCalculation, useCurrentRevision } from '@/calculations/useCalculations';
import { useProject } from '@/projects/useProjects';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { KeyChecks } from '../calculations/KeyChecks';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';
import { ProposalActions } from './ProposalActions';
import { ProposedChanges } from './ProposedChanges';

export function ProposalCard({
  projectId,
  message,
}: {
  projectId: string;
  message: ProposalMessage;
}) {
  const styles = useStyles();
  const { proposal } = message;
  const { calculationId: id, saved } = proposal;
  const { calculation } = useCalculation(projectId, id);
  const revision = useCurrentRevision({ projectId, id }).data;
  const role = useProject(projectId)?.myRole;

  // Until the phone has the calculation, it cannot tell what may be done.
  const open = calculation && revision && role && { calculation, revision, role };
  const status = open && proposalStatus(message, { ...open, edits: open.calculation.edits });
  const isOnOffer = status?.is === 'open' || status?.is === 'readOnly';
  const checks = isOnOffer ? proposal.checks : saved?.checks;
  const isCurrent = isOnOffer || saved?.revision === calculation?.currentRevision;

  return (
    <Card label="Proposal" tone={status?.is === 'open' ? 'accent' : undefined} style={styles.card}>
      <Column gap="none">
        <Text variant="strong">{`Proposal on revision ${proposal.revision}`}</Text>
        <Text variant="caption">{proposal.calculationTitle}</Text>
      </Column>
      <ProposedChanges proposal={proposal} />
      {saved && <Text variant="caption">{`As saved in revision ${saved.revision}`}</Text>}
      {checks && (
        <KeyChecks
          checks={checks}
          before={proposal.checksBefore}
          doubt={isCurrent ? calculation?.doubt : undefined}
        />
      )}
      {open && status && <ProposalActions {...open} message={message} status={status} />}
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
