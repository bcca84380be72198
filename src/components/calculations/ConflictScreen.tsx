import { inputChanges } from '@quoin/contract/calcChanges';
import { inputValues, withValues } from '@quoin/contract/calcInputs';
import type { Href } from 'expo-router';
import { useState } from 'react';
import { changedEntries } from '@/calculations/inputsForm';
import { calculationLink } from '@/calculations/links';
import { compareWithRevision, type QueuedEdit } from '@/calculations/revisionWrite';
import { Button, ButtonRow } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { CHANGED_BY } from '@/components/sync/changedBy';
import { useDiscardItem } from '@/components/sync/useDiscardItem';
import { toast } from '@/components/Toast';
import { useLeave } from '@/components/useLeave';
import { VersionComparison, type ComparedRow } from '@/components/VersionComparison';
import { mergeVersions, type Side } from '@/sync/merge';
import { useWorkspace } from '@/sync/useWorkspace';
import { InputChanges } from './Changes';
import { useSaveEdit } from './useSaveEdit';
import { WithCalculation, type CalculationParams, type OpenCalculation } from './WithCalculation';
import { valueText } from './wording';

export function ConflictScreen({ item, ...params }: CalculationParams & { item?: string }) {
  return (
    <WithCalculation {...params}>{(open) => <Conflict {...open} itemId={item} />}</WithCalculation>
  );
}

function Conflict({ itemId, ...open }: OpenCalculation & { itemId?: string }) {
  const { id, projectId, title } = open.calculation;
  const link = calculationLink(projectId, id);
  // Fixed as the screen opens: a pick must never come to mean a value that the user has not seen.
  const [{ edit, revision }] = useState(() => ({
    edit: open.edits.find((one) => one.id === itemId && one.state === 'conflict'),
    revision: open.revision,
  }));
  const leave = useLeave(link);

  return (
    <Screen title="Conflict" subtitle={title} back={{ label: 'Back', href: link }}>
      {edit ? (
        <Resolution edit={edit} revision={revision} leave={leave} />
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

interface ResolutionProps extends Pick<OpenCalculation, 'revision'> {
  edit: QueuedEdit;
  leave: (nextConflict?: Href) => void;
}

function Resolution({ edit, revision, leave }: ResolutionProps) {
  const { user } = useWorkspace();
  const saveEdit = useSaveEdit(edit.id);
  const discardItem = useDiscardItem();
  const [picks, setPicks] = useState<Record<string, Side>>({});
  const [isSending, setSending] = useState(false);

  const { current, payload, projectId } = edit;
  const latest = current && current.number > revision.number ? current : revision;
  const compared = compareWithRevision(payload, latest);
  const entries = mergeVersions(compared, picks);
  const merged = entries && withValues(latest.inputs, Object.fromEntries(entries));

  const rows = latest.inputs.flatMap((input): ComparedRow[] => {
    const row = compared.find(({ key }) => key === input.key);
    if (!row || row.change === 'none') return [];
    const [mine, theirs] = [
      valueText(withValues([input], { [input.key]: row.mine ?? input.value })[0]!),
      valueText(input),
    ];
    return [{ key: row.key, label: input.label, mine, theirs, changedBy: CHANGED_BY[row.change] }];
  });

  async function resubmit() {
    if (!merged) return;
    const base = inputValues(latest.inputs);
    const { calculationId, title, note } = payload;
    const changes = changedEntries(base, inputValues(merged));
    setSending(true);
    const refusal = await saveEdit(
      {
        projectId,
        baseVersion: latest.number,
        payload: { calculationId, title, note, base, changes },
      },
      leave,
    );
    setSending(false);
    if (refusal) toast(refusal.message, 'danger');
    // The merged edit is stored by now, and is mended in the form like any other that failed.
    if (refusal?.status === 'failed') leave();
  }

  async function discard() {
    if (await discardItem(edit)) leave();
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Discard mine" disabled={isSending} onPress={discard} />
      <Button label="Resubmit" busy={isSending} disabled={!merged} onPress={resubmit} />
    </ButtonRow>
  );

  return (
    <ScrollBody footer={footer}>
      <VersionComparison
        mine={{
          title: 'Your edit',
          who: user.displayName,
          when: edit.createdAt,
          note: payload.note,
        }}
        theirs={{
          title: `Revision ${latest.number}`,
          who: latest.authorName,
          when: latest.createdAt,
          note: latest.note,
        }}
        rows={rows}
        picks={picks}
        onPick={(key, side) => setPicks({ ...picks, [key]: side })}
      />
      <SectionLabel>{`To resubmit on top of revision ${latest.number}`}</SectionLabel>
      {merged ? (
        <InputChanges changes={inputChanges(latest.inputs, merged)} />
      ) : (
        <Notice tone="warning" message="Pick a value wherever you both changed an input." />
      )}
    </ScrollBody>
  );
}
