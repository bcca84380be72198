import type { Calculation } from '@quoin/contract/calculations';
import { roleRefusal } from '@quoin/contract/projects';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  proposalStanding,
  type ProposalMessage,
  type ProposalStanding,
} from '@/assistant/proposalStanding';
import { calculationLink } from '@/calculations/links';
import { revisionWrite } from '@/calculations/revisionWrite';
import { discardProposal } from '@/services/assistant';
import { useOnline, useWorkspace } from '@/services/CoreProvider';
import { useProject } from '@/services/projects';
import { useCurrentRevision } from '@/services/useCalculations';
import { useQueueItems } from '@/sync/useQueue';
import { Badge } from '../Badge';
import { Button, ButtonRow } from '../Button';
import { EditBadge } from '../calculations/badges';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { toast } from '../Toast';
import { ApplySheet, OutOfDate } from './ApplySheet';

interface ProposalProps {
  message: ProposalMessage;
  calculation: Calculation;
}

export function ProposalActions({ message, calculation }: ProposalProps) {
  const revision = useCurrentRevision(calculation).data;
  const edits = useQueueItems(revisionWrite, { record: calculation.id });
  const role = useProject(calculation.projectId)?.myRole;
  const [isConfirming, setConfirming] = useState(false);
  if (!revision || !role) return null;

  const open = { calculation, revision, edits, role };
  const standing = proposalStanding(message, open);
  return (
    <>
      {standing.is === 'open' && (
        <Choice message={message} calculation={calculation} onApply={() => setConfirming(true)} />
      )}
      {standing.is === 'outOfDate' && <OutOfDate />}
      {standing.is === 'readOnly' && (
        <Notice
          icon="eye-outline"
          title="Read-only suggestion"
          message={roleRefusal(role, 'editor')}
        />
      )}
      {standing.is === 'discarded' && (
        <Row>
          <Badge icon="close-circle-outline" label="Discarded" />
        </Row>
      )}
      {(standing.is === 'applied' || standing.is === 'queued') && (
        <Taken standing={standing} calculation={calculation} />
      )}
      {isConfirming && (
        <ApplySheet {...open} message={message} onClose={() => setConfirming(false)} />
      )}
    </>
  );
}

function Choice({ message, calculation, onApply }: ProposalProps & { onApply: () => void }) {
  const { api, cache } = useWorkspace();
  const online = useOnline();
  const { id: calculationId, projectId } = calculation;
  const discard = useMutation(
    {
      mutationFn: () => discardProposal(api, cache, { projectId, calculationId }, message.id),
      onError: (error) => toast(error.message, 'danger'),
    },
    cache.client,
  );
  return (
    <ButtonRow compact>
      <Button
        variant="secondary"
        label="Discard"
        busy={discard.isPending}
        disabled={!online}
        onPress={discard.mutate}
      />
      <Button label="Apply" disabled={discard.isPending} onPress={onApply} />
    </ButtonRow>
  );
}

function Taken({
  standing,
  calculation,
}: {
  standing: ProposalStanding;
  calculation: Calculation;
}) {
  return (
    <Row spread wrap>
      {standing.is === 'queued' ? (
        <EditBadge edit={standing.edit} />
      ) : (
        <Badge tone="accent" icon="checkmark-done" label="Applied" />
      )}
      <Button
        variant="quiet"
        label="Open calculation"
        onPress={() => router.dismissTo(calculationLink(calculation.projectId, calculation.id))}
      />
    </Row>
  );
}
