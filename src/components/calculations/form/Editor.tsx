import { inputValues, withValues } from '@quoin/contract/calcInputs';
import type { CalcInput } from '@quoin/contract/calculations';
import { useRef, useState } from 'react';
import { draftSchema, withDraft, type Draft, type Opening } from '@/calculations/drafts';
import {
  editBetween,
  madeBy,
  shownTo,
  type QueuedEdit,
  type RevisionEdit,
  type Start,
} from '@/calculations/edits';
import { typedValues } from '@quoin/contract/calcForm';
import { calculationLink } from '@/calculations/links';
import { useCalculations } from '@/calculations/useCalculations';
import type { Subject } from '@/calculations/useEngine';
import { Notice } from '@/components/Notice';
import { useKeptTyping, type TypingDraft } from '@/components/sync/useKeptTyping';
import { toast } from '@/components/Toast';
import { useLeave } from '@/components/useLeave';
import { PHONE_LOCALE } from '@/lib/numbers';
import { useDraft } from '@/sync/useDraft';
import { useWorkspace } from '@/sync/useWorkspace';
import { useSaveEdit } from '../useSaveEdit';
import { InputsForm, type FormFrame } from './InputsForm';
import { useInputsForm, type Entered } from './useInputsForm';

interface EditorProps extends Pick<RevisionEdit, 'calculationId' | 'title' | 'note' | 'creates'> {
  frame: FormFrame;
  subject: Subject & { inputs: CalcInput[] };
  draftName: string;
  start: Start;
  /** An edit to reopen, which then takes the place of `start`. */
  failed?: QueuedEdit;
}

/** Creates or revises a calculation. Typing is kept as a draft until it is saved or discarded. */
export function Editor(props: EditorProps) {
  const draft = useDraft(props.draftName, draftSchema);
  return draft.isLoaded && <Opened {...props} draft={draft} />;
}

function freshOpening({ calculationId, subject, start, failed, ...words }: EditorProps): Opening {
  const { baseVersion, shown } = failed ? { ...failed, shown: shownTo(failed.payload) } : start;
  const whole = ({ values }: Start['shown']) => inputValues(withValues(subject.inputs, values));
  const entered = failed ? madeBy(failed.payload) : shown;
  const { title, note } = failed?.payload ?? words;
  return {
    calculationId,
    start: { baseVersion, shown: { ...shown, values: whole(shown) } },
    form: {
      typed: { ...typedValues(whole(entered), PHONE_LOCALE), title, note },
      links: entered.links,
    },
  };
}

function Opened({ draft, ...props }: EditorProps & { draft: TypingDraft<Draft> }) {
  const { frame, subject, failed } = props;
  const { projectId } = subject;
  const { queue } = useWorkspace();
  const calculations = useCalculations(projectId).data ?? [];

  // Fixed as the form opens, so that a revision which arrives meanwhile is met as a conflict.
  const [{ fresh, opening, creates }] = useState(() => {
    const opened = freshOpening(props);
    const restored = withDraft(opened, draft.initial);
    const isMade = calculations.some(({ id }) => id === restored.calculationId);
    // The app can be killed between queuing a new calculation and dropping its draft.
    const isSpent = isMade && restored.calculationId !== opened.calculationId;
    const kept = failed && draft.initial ? { ...restored, start: opened.start } : restored;
    return { fresh: opened, opening: isSpent ? opened : kept, creates: props.creates };
  });
  const { calculationId, start } = opening;
  const pendingIds = (calculations.find(({ id }) => id === calculationId)?.edits ?? [])
    .filter(({ state }) => state === 'pending')
    .map(({ id }) => id);
  const [pendingBefore] = useState(pendingIds);

  const saveEdit = useSaveEdit(failed?.id);
  const leave = useLeave(frame.back.href);
  const refusedItem = useRef<string>(undefined);

  async function save({ state, note, title }: Entered) {
    const payload = { calculationId, title, note, creates, ...editBetween(start.shown, state) };
    const isNew = frame.purpose === 'create' && !failed;
    const write = { projectId, baseVersion: start.baseVersion, payload };
    const refusal = await saveEdit(write, (conflict) => {
      release();
      leave(conflict ?? (isNew ? calculationLink(projectId, calculationId) : undefined));
    });
    if (refusal?.status === 'failed' && !failed) refusedItem.current = refusal.itemId;
    return refusal;
  }

  function discardRefused() {
    if (!refusedItem.current) return;
    queue.discard(refusedItem.current).catch(() => toast('It is still in Settings.', 'danger'));
  }

  const [startInputs] = useState(() => withValues(subject.inputs, start.shown.values));
  const editing = useInputsForm({
    purpose: frame.purpose,
    subject,
    calculationId,
    start: startInputs,
    initial: opening.form,
    refusal: failed && { ...failed, message: failed.lastError ?? '' },
    onSave: save,
  });

  // Once the queue holds what was typed, the form is only waiting for the reply.
  const isQueued = pendingIds.some((id) => !pendingBefore.includes(id));
  const isDirty = !isQueued && JSON.stringify(editing.form) !== JSON.stringify(fresh.form);
  const release: () => void = useKeptTyping(
    isDirty ? { kept: { ...opening, form: editing.form } } : undefined,
    draft,
    discardRefused,
  );

  return (
    <InputsForm {...frame} editing={editing}>
      {opening !== fresh && <Restored isOvertaken={start.baseVersion < fresh.start.baseVersion} />}
      {draft.problem && (
        <Notice
          tone="danger"
          title="Your typing would not survive a restart"
          message={draft.problem}
        />
      )}
    </InputsForm>
  );
}

function Restored({ isOvertaken }: { isOvertaken: boolean }) {
  const restored = 'Your unsaved changes have been restored.';
  if (!isOvertaken) return <Notice tone="accent" message={restored} />;
  const message = 'A newer revision has been saved since. Save will set the two side by side.';
  return <Notice tone="warning" title={restored} message={message} />;
}
