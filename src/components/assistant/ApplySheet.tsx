import { proposedValues } from '@quoin/contract/assistant';
import type { CalcRevision } from '@quoin/contract/calculations';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ProposalMessage, ProposalStatus } from '@/assistant/proposalStatus';
import { editBetween, startAfter } from '@/calculations/edits';
import { ignore } from '@/lib/tasks';
import { useWorkspace } from '@/sync/useWorkspace';
import { Button } from '../Button';
import { KeyChecks } from '../calculations/KeyChecks';
import { useRevisionNote } from '../calculations/useRevisionNote';
import { useSaveEdit } from '../calculations/useSaveEdit';
import type { OpenCalculation } from '../calculations/WithCalculation';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { OutOfDate, ProposedChanges } from './ProposedChanges';

export interface OpenProposal extends OpenCalculation {
  revision: CalcRevision;
  message: ProposalMessage;
  status: ProposalStatus;
}

export function ApplySheet({
  message,
  status,
  onClose,
  calculation,
  revision,
}: OpenProposal & { onClose: () => void }) {
  const { id: calculationId, projectId, title } = calculation;
  const { proposal } = message;
  const { refresh, queue } = useWorkspace();
  const saveEdit = useSaveEdit();
  const { note, isChanged, field } = useRevisionNote(proposal.note);
  const [refusal, setRefusal] = useState<string>();
  const [isSaving, setSaving] = useState(false);

  // A colleague may have saved since the phone last looked.
  useEffect(() => void refresh(projectId), [refresh, projectId]);

  async function save() {
    if (!note) return;
    setSaving(true);
    const { baseVersion, shown } = startAfter(revision, calculation.edits);
    const made = { ...shown, values: { ...shown.values, ...proposedValues(proposal) } };
    const payload = {
      calculationId,
      title,
      note,
      proposalId: message.id,
      ...editBetween(shown, made),
    };
    const refused = await saveEdit({ projectId, baseVersion, payload }, (link) => {
      onClose();
      if (link) router.navigate(link);
    });
    if (refused?.status === 'failed') {
      // The proposal and the note are both still here, so the queue need not keep them.
      await queue.discard(refused.itemId).catch(ignore);
      void refresh(projectId);
    }
    setRefusal(refused?.message);
    setSaving(false);
  }

  return (
    <Sheet
      title="Apply this proposal?"
      subtitle={title}
      dirty={isChanged && !isSaving}
      onClose={onClose}
    >
      <ProposedChanges proposal={proposal} />
      {status.is === 'outOfDate' ? (
        <OutOfDate />
      ) : (
        <Card>
          <Text variant="caption">{`Computed on revision ${revision.number}, saved by ${revision.authorName}`}</Text>
          <KeyChecks
            checks={proposal.checks}
            before={proposal.checksBefore}
            doubt={calculation.doubt}
          />
        </Card>
      )}
      <TextField {...field} />
      {refusal && <Notice tone="danger" title="Not saved" message={refusal} />}
      <Button
        label="Confirm and save"
        busy={isSaving}
        disabled={!isSaving && (!note || status.is !== 'open')}
        onPress={save}
      />
    </Sheet>
  );
}
