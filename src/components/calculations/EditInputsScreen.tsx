import { inputValues, withValues } from '@quoin/contract/calcInputs';
import { hasRole } from '@quoin/contract/projects';
import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import { changedEntries, typedInputs } from '@/calculations/inputsForm';
import { calculationLink } from '@/calculations/links';
import { inputsAfter } from '@/calculations/revisionWrite';
import { toast } from '@/components/Toast';
import { useLeave } from '@/components/useLeave';
import { PHONE_LOCALE } from '@/lib/numbers';
import { useWorkspace } from '@/sync/useWorkspace';
import { InputsForm } from './form/InputsForm';
import type { Entered } from './form/useInputsForm';
import { useSaveEdit } from './useSaveEdit';
import { WithCalculation, type CalculationParams, type OpenCalculation } from './WithCalculation';

/** `item` is a failed edit to reopen. */
export function EditInputsScreen({ item, ...params }: CalculationParams & { item?: string }) {
  return (
    <WithCalculation {...params}>
      {(open) =>
        item || hasRole(open.role, 'editor') ? (
          <Editor {...open} itemId={item} />
        ) : (
          <Redirect href={calculationLink(params.projectId, params.calculationId)} />
        )
      }
    </WithCalculation>
  );
}

function startingPoint({ revision, edits }: OpenCalculation, itemId: string | undefined) {
  const failed = edits.find(({ id, state }) => id === itemId && state === 'failed');
  if (!failed) return { baseVersion: revision.number, inputs: inputsAfter(revision, edits) };

  const { base, changes, note } = failed.payload;
  const inputs = withValues(revision.inputs, base);
  return {
    reopened: failed.id,
    baseVersion: failed.baseVersion,
    inputs,
    typed: { ...typedInputs(withValues(inputs, changes), PHONE_LOCALE), note },
    refusal: { message: failed.lastError ?? '', fields: failed.fields },
  };
}

const pendingIds = ({ edits }: OpenCalculation) =>
  edits.filter(({ state }) => state === 'pending').map(({ id }) => id);

function Editor({ itemId, ...open }: OpenCalculation & { itemId?: string }) {
  const { id, projectId, title } = open.calculation;
  const link = calculationLink(projectId, id);
  const { queue } = useWorkspace();
  // Fixed as the form opens, so that a revision which arrives meanwhile is met as a conflict.
  const [{ reopened, baseVersion, ...start }] = useState(() => startingPoint(open, itemId));
  const [pendingBefore] = useState(() => pendingIds(open));
  const saveEdit = useSaveEdit(reopened);
  const leave = useLeave(link);
  const refusedItem = useRef<string>(undefined);

  async function save({ inputs, note }: Entered, release: () => void) {
    const base = inputValues(start.inputs);
    const payload = { calculationId: id, title, base, changes: changedEntries(base, inputs), note };
    const refusal = await saveEdit({ projectId, baseVersion, payload }, (conflictLink) => {
      release();
      leave(conflictLink);
    });
    if (refusal?.status === 'failed' && !reopened) refusedItem.current = refusal.itemId;
    return refusal;
  }

  function discardRefused() {
    if (!refusedItem.current) return;
    queue.discard(refusedItem.current).catch(() => toast('It is still in Settings.', 'danger'));
  }

  return (
    <InputsForm
      {...start}
      purpose="revise"
      subtitle={title}
      back={{ label: 'Calculation', href: link }}
      trial={{ projectId, id }}
      savedChecks={open.revision.checks}
      isQueued={pendingIds(open).some((one) => !pendingBefore.includes(one))}
      onSave={save}
      onDiscard={discardRefused}
    />
  );
}
