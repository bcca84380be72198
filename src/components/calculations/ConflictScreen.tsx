import { withValues } from '@quoin/contract/calcInputs';
import { changesWithLinks } from '@quoin/contract/calcParts';
import type { Href } from 'expo-router';
import { useState } from 'react';
import { readConflict, type Conflict } from '@/calculations/conflict';
import { madeBy, type QueuedEdit } from '@/calculations/edits';
import { calculationLink } from '@/calculations/links';
import { usePreview, useSubject } from '@/calculations/useEngine';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { useDiscardItem } from '@/components/sync/useDiscardItem';
import { TextField } from '@/components/TextField';
import { toast } from '@/components/Toast';
import { useLeave } from '@/components/useLeave';
import type { Side } from '@/sync/merge';
import { useWorkspace } from '@/sync/useWorkspace';
import { TrialBadge } from './badges';
import { InputChanges } from './Changes';
import { ConflictRows } from './ConflictRows';
import { KeyResults } from './KeyResults';
import { KeyChecks } from './KeyChecks';
import { NoAnswer } from './NoAnswer';
import { useRevisionNote } from './useRevisionNote';
import { useSaveEdit } from './useSaveEdit';
import { WithCalculation, type CalculationParams, type OpenCalculation } from './WithCalculation';

export function ConflictScreen({ item, ...params }: CalculationParams & { item?: string }) {
  return (
    <WithCalculation {...params}>{(open) => <Opened {...open} itemId={item} />}</WithCalculation>
  );
}

function Opened({ itemId, calculation, revision }: OpenCalculation & { itemId?: string }) {
  const { id, projectId, title, edits } = calculation;
  const link = calculationLink(projectId, id);
  // Fixed as the screen opens: a pick must never come to mean a value that the user has not seen.
  const [{ edit, conflict }] = useState(() => {
    const found = edits.find((one) => one.id === itemId && one.state === 'conflict');
    return { edit: found, conflict: found && readConflict(found, revision) };
  });
  const leave = useLeave(link);

  return (
    <Screen title="Conflict" subtitle={title} back={{ label: 'Calculation', href: link }}>
      {edit && conflict ? (
        <Resolution calculation={calculation} edit={edit} conflict={conflict} leave={leave} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="checkmark-circle-outline"
            title="Nothing to resolve"
            message="This edit has been resubmitted or discarded."
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

interface ResolutionProps extends Pick<OpenCalculation, 'calculation'> {
  edit: QueuedEdit;
  conflict: Conflict;
  leave: (nextConflict?: Href) => void;
}

function Resolution({ calculation, edit, conflict, leave }: ResolutionProps) {
  const { id: calculationId, projectId, title, doubt } = calculation;
  const { latest } = conflict;
  const { queue } = useWorkspace();
  const saveEdit = useSaveEdit(edit.id);
  const discardItem = useDiscardItem();
  const [picks, setPicks] = useState<Record<string, Side>>({});
  const { note, field } = useRevisionNote(edit.payload.note);
  const [isSending, setSending] = useState(false);

  const subject = useSubject(calculation, latest);
  const inputs = subject.inputs ?? latest.inputs;
  const merged = conflict.merge(picks);
  const isEmpty = merged !== undefined && Object.keys(merged.changes).length === 0 && !merged.links;
  const made = merged && !isEmpty ? madeBy(merged) : undefined;
  const preview = usePreview(subject, made?.values);

  async function resubmit() {
    if (!merged || !note) return;
    const payload = { calculationId, title, note, ...merged };
    setSending(true);
    const refusal = await saveEdit({ projectId, baseVersion: latest.number, payload }, leave);
    setSending(false);
    if (refusal) toast(refusal.message, 'danger');
    // The merged edit is stored by now, and is mended in the form like any other that failed.
    if (refusal?.status === 'failed') leave();
  }

  async function close() {
    try {
      await queue.discard(edit.id);
    } catch {
      return toast('It is still in Settings.', 'danger');
    }
    leave();
    toast('Nothing to send');
  }

  async function discard() {
    if (await discardItem(edit)) leave();
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Discard mine" disabled={isSending} onPress={discard} />
      <Button
        label="Resubmit"
        busy={isSending}
        disabled={!isEmpty && (!merged || !note)}
        onPress={isEmpty ? close : resubmit}
      />
    </ButtonRow>
  );

  return (
    <ScrollBody footer={footer}>
      <ConflictRows
        edit={edit}
        conflict={conflict}
        inputs={inputs}
        picks={picks}
        onPick={(key, side) => setPicks({ ...picks, [key]: side })}
      />
      <SectionLabel>{`To resubmit on top of revision ${latest.number}`}</SectionLabel>
      {!merged && (
        <Notice tone="warning" message="Pick a value wherever you both changed an input." />
      )}
      {isEmpty && (
        <Notice
          title="Nothing to send"
          message="It has all these values already, so Resubmit only closes your edit."
        />
      )}
      {made && (
        <>
          <InputChanges
            changes={changesWithLinks(latest, { ...made, inputs: withValues(inputs, made.values) })}
          />
          <Card label="Merged result">
            {preview.isTrial && <TrialBadge />}
            {!preview.answer && <NoAnswer worked={preview} />}
            {preview.answer?.checks.length === 0 && <KeyResults results={preview.answer.results} />}
            <KeyChecks checks={preview.answer?.checks ?? []} before={latest.checks} doubt={doubt} />
          </Card>
          <TextField {...field} />
        </>
      )}
    </ScrollBody>
  );
}
