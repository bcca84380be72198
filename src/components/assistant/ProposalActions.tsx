import type { Calculation } from '@quoin/contract/calculations';
import { roleRefusal } from '@quoin/contract/projects';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { discardProposal } from '@/assistant/chat';
import type { QueuedEdit } from '@/calculations/edits';
import { calculationLink } from '@/calculations/links';
import { useOnline } from '@/services/useServices';
import { useWorkspace } from '@/sync/useWorkspace';
import { Badge } from '../Badge';
import { Button, ButtonRow } from '../Button';
import { EditBadge } from '../calculations/badges';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { toast } from '../Toast';
import { ApplySheet, type OpenProposal } from './ApplySheet';
import { OutOfDate } from './ProposedChanges';

export function ProposalActions(open: OpenProposal) {
  const { calculation, role, status } = open;
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      {status.is === 'open' && <Choice {...open} onApply={() => setConfirming(true)} />}
      {status.is === 'outOfDate' && <OutOfDate />}
      {status.is === 'readOnly' && (
        <Notice
          icon="eye-outline"
          title="Read-only suggestion"
          message={roleRefusal(role, 'editor')}
        />
      )}
      {status.is === 'discarded' && <Badge icon="close-circle-outline" label="Discarded" />}
      {status.is === 'queued' && status.edit.state === 'conflict' && (
        <Notice
          tone="warning"
          title="Out of date"
          message="Another revision was saved first. Resolve the conflict to see the merged result."
        />
      )}
      {status.is === 'queued' && <Taken calculation={calculation} edit={status.edit} />}
      {status.is === 'applied' && <Taken calculation={calculation} />}
      {isConfirming && <ApplySheet {...open} onClose={() => setConfirming(false)} />}
    </>
  );
}

function Choice({ message, calculation, onApply }: OpenProposal & { onApply: () => void }) {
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

function Taken({ calculation, edit }: { calculation: Calculation; edit?: QueuedEdit }) {
  return (
    <Row spread wrap>
      {edit ? (
        <EditBadge edit={edit} />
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
