import { inputGroups, withValues } from '@quoin/contract/calcInputs';
import type { CalcCheck, CalcInput, CalcScope } from '@quoin/contract/calculations';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import {
  changedEntries,
  typedInputs,
  typedSchema,
  type Purpose,
  type Typed,
} from '@/calculations/inputsForm';
import { draftNameOf, type Trial } from '@/calculations/useCalculations';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { TextField } from '@/components/TextField';
import type { Parent } from '@/components/TopBar';
import { PHONE_LOCALE } from '@/lib/numbers';
import { useDraft } from '@/sync/useDraft';
import { useLargeText } from '@/theme';
import { ScopeCard } from '../ScopeCard';
import { InputField } from './InputField';
import { PreviewStrip } from './PreviewStrip';
import { SOLVE_ACTION, Solver } from './Solver';
import { useInputsForm, type Entered, type Refusal } from './useInputsForm';
import { useKeptTyping, type TypingDraft } from './useKeptTyping';

const TITLES: Record<Purpose, string> = { revise: 'Edit inputs', create: 'New calculation' };

interface InputsFormProps {
  purpose: Purpose;
  subtitle: string;
  back: Parent;
  trial: Trial;
  scope?: CalcScope;
  /** Holding the values that changes are marked against. */
  inputs: CalcInput[];
  savedChecks?: CalcCheck[];
  /** Text that the form starts with in place of those values. */
  typed?: Typed;
  refusal?: Refusal;
  /** The queue holds what was typed, and the form is only waiting for the reply. */
  isQueued?: boolean;
  /** Gives a refusal to show, or calls `release` and leaves once the values are safe. */
  onSave: (entered: Entered, release: () => void) => Promise<Refusal | undefined>;
  onDiscard?: () => void;
}

/** Typing outlives the app: it is kept as a draft until it is saved or discarded. */
export function InputsForm(props: InputsFormProps) {
  const draft = useDraft(draftNameOf(props.trial), typedSchema);
  return draft.isLoaded && <Form {...props} draft={draft} />;
}

function Form({
  subtitle,
  back,
  scope,
  savedChecks = [],
  typed,
  draft,
  isQueued,
  onSave,
  onDiscard,
  ...options
}: InputsFormProps & { draft: TypingDraft }) {
  const { purpose, trial, inputs } = options;
  const largeText = useLargeText();
  const noteField = useRef<TextInput>(null);
  const [isSolving, setSolving] = useState(false);
  const [opening] = useState<Typed>({
    ...typedInputs(inputs, PHONE_LOCALE),
    note: '',
    title: '',
    ...typed,
  });
  const { formik, values, errors, isComplete, canSave, preview, refusal } = useInputsForm({
    ...options,
    initial: { ...opening, ...draft.initial },
    onSave: (entered) => onSave(entered, () => release()),
  });
  const release: () => void = useKeptTyping(
    isQueued ? {} : changedEntries(opening, formik.values),
    draft,
    onDiscard,
  );
  const { setFieldValue } = formik;

  /** Their labels say that they are required, so an empty one is not scolded as well. */
  const words = (name: 'title' | 'note') => ({
    value: formik.values[name] ?? '',
    error: formik.values[name] ? errors[name] : undefined,
    onChangeText: (text: string) => void setFieldValue(name, text),
  });
  const note = (
    <TextField
      ref={noteField}
      label="Revision note (required)"
      placeholder="Why it changed"
      {...words('note')}
    />
  );
  const save = (
    <Button
      label="Save"
      busy={formik.isSubmitting}
      disabled={!canSave}
      onPress={formik.handleSubmit}
    />
  );
  const toNote = (
    <Button variant="secondary" label="Add a note" onPress={() => noteField.current?.focus()} />
  );
  const strip = (
    <PreviewStrip
      outcome={preview.outcome}
      problem={inputs.map(({ key }) => errors[key]).find(Boolean) ?? preview.error?.message}
      saved={savedChecks}
      onSolve={() => setSolving(true)}
    />
  );
  const refusalNotice = refusal && (
    <Notice tone="danger" title="Not saved" message={refusal.message} />
  );

  // Large text would leave no room to type above a full bar, so there most of it scrolls, and
  // the bar leads to the note that Save is waiting for.
  const footer = (
    <>
      {refusalNotice || (!largeText && strip)}
      {largeText && (formik.values.note ? save : toNote)}
      {!largeText && (
        <Row align="flex-end">
          <Column fill>{note}</Column>
          {save}
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title={TITLES[purpose]}
      subtitle={subtitle}
      back={back}
      actions={
        <IconButton {...SOLVE_ACTION} disabled={!isComplete} onPress={() => setSolving(true)} />
      }
    >
      <ScrollBody footer={footer}>
        {draft.initial && (
          <Notice tone="accent" message="Your unsaved changes have been restored." />
        )}
        {draft.problem && (
          <Notice
            tone="danger"
            title="Your typing would not survive a restart"
            message={draft.problem}
          />
        )}
        {purpose === 'create' && (
          <TextField
            label="Title (required)"
            placeholder="What and where it is"
            {...words('title')}
          />
        )}
        {inputGroups(inputs).map((group) => (
          <Column key={group.title} gap="lg">
            <SectionLabel>{group.title}</SectionLabel>
            {group.inputs.map((input) => (
              <InputField
                key={input.key}
                input={input}
                text={formik.values[input.key] ?? ''}
                isChanged={values[input.key] !== input.value}
                error={errors[input.key]}
                onChange={setFieldValue}
              />
            ))}
          </Column>
        ))}
        {largeText && strip}
        {largeText && note}
        {scope && <ScopeCard scope={scope} />}
        {isSolving && (
          <Solver
            trial={trial}
            inputs={withValues(inputs, values)}
            onClose={() => setSolving(false)}
            onUse={(solved) => {
              void formik.setValues({ ...formik.values, ...typedInputs([solved], PHONE_LOCALE) });
              setSolving(false);
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
