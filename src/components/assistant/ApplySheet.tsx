import { proposedValues } from '@quoin/contract/assistant';
import { inputValues } from '@quoin/contract/calcInputs';
import { noteField, type InputValues } from '@quoin/contract/calculations';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ProposalMessage, ProposalStatus } from '@/assistant/proposalStatus';
import { inputsAfter } from '@/calculations/revisionWrite';
import { useCalculation, usePreview } from '@/calculations/useCalculations';
import { ignore } from '@/lib/tasks';
import { useOnline } from '@/services/useServices';
import { useWorkspace } from '@/sync/useWorkspace';
import { Button } from '../Button';
import { NoPreview } from '../calculations/form/PreviewStrip';
import { useSaveEdit } from '../calculations/useSaveEdit';
import type { OpenCalculation } from '../calculations/WithCalculation';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { OutOfDate, ProposedChanges, ProposedOutcome } from './ProposedChanges';

export interface OpenProposal extends OpenCalculation {
  message: ProposalMessage;
  status: ProposalStatus;
}

export function ApplySheet({
  message,
  status,
  onClose,
  ...open
}: OpenProposal & { onClose: () => void }) {
  const { calculation, revision, edits } = open;
  const { id: calculationId, projectId, title } = calculation;
  const { proposal } = message;
  const { refresh, queue } = useWorkspace();
  const saveEdit = useSaveEdit();
  const [typed, setTyped] = useState(proposal.note);
  const [refusal, setRefusal] = useState<string>();
  const [isSaving, setSaving] = useState(false);

  // A colleague may have saved since the phone last looked.
  const { refetch } = useCalculation(projectId, calculationId).list;
  useEffect(() => void refetch(), [refetch]);

  const base = inputValues(inputsAfter(revision, edits));
  const changes = proposedValues(proposal);
  const { data: note, error } = noteField.safeParse(typed);

  async function save() {
    if (!note) return;
    setSaving(true);
    const payload = { calculationId, title, base, changes, note, proposalId: message.id };
    const refused = await saveEdit({ projectId, baseVersion: revision.number, payload }, (link) => {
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
      dirty={typed !== proposal.note && !isSaving}
      onClose={onClose}
    >
      <ProposedChanges proposal={proposal} />
      {status.is === 'outOfDate' ? (
        <OutOfDate />
      ) : (
        <FreshOutcome {...open} inputs={{ ...base, ...changes }} />
      )}
      <TextField
        multiline
        label="Revision note"
        error={error?.issues[0]?.message}
        value={typed}
        onChangeText={setTyped}
      />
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

function FreshOutcome({
  calculation: { id, projectId },
  revision,
  edits,
  inputs,
}: OpenCalculation & { inputs: InputValues }) {
  const online = useOnline();
  const { outcome, error } = usePreview({ projectId, id }, inputs);
  if (!outcome) return <NoPreview problem={online ? error?.message : undefined} />;

  const waiting = edits.length > 0 ? ', with your edits that have not synced' : '';
  return (
    <Card>
      <Text variant="caption">
        {`Computed on revision ${revision.number}, saved by ${revision.authorName}${waiting}`}
      </Text>
      <ProposedOutcome checks={outcome.checks} before={revision.checks} />
    </Card>
  );
}
