import type { CalcScope, Preview } from '@quoin/contract/calculations';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { typedValues, type Purpose } from '@quoin/contract/calcForm';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { failureTitle } from '@/components/sync/failureTitle';
import { TextField } from '@/components/TextField';
import type { Parent } from '@/components/TopBar';
import { PHONE_LOCALE } from '@/lib/numbers';
import { useLargeText } from '@/theme';
import { TrialBadge } from '../badges';
import { ScopeCard } from '../ScopeCard';
import { Fields } from './Fields';
import { PreviewStrip } from './PreviewStrip';
import { SOLVE_ACTION, Solver } from './Solver';
import type { Editing } from './useInputsForm';

const TITLES: Record<Purpose, string> = { revise: 'Edit inputs', create: 'New calculation' };

export interface FormFrame {
  purpose: Purpose;
  subtitle: string;
  back: Parent;
  scope?: CalcScope;
  /** The saved revision, to show beside the preview and until there is one. */
  saved?: Preview;
}

interface InputsFormProps extends FormFrame {
  editing: Editing;
  /** Notices, above the fields. */
  children: ReactNode;
}

export function InputsForm({ editing, children, ...frame }: InputsFormProps) {
  const { purpose, subtitle, back, scope, saved } = frame;
  const { form, errors, preview, refusal, sources } = editing;
  const largeText = useLargeText();
  const noteField = useRef<TextInput>(null);
  const [isSolving, setSolving] = useState(false);

  // The last drawing stays, dimmed, until the next is ready, so that the fields do not jump.
  const [last, setLast] = useState(saved);
  if (preview.answer && preview.answer !== last) setLast(preview.answer);
  const hasChecks = last?.checks.length !== 0;

  /** Their labels say that they are required, so an empty one is not scolded as well. */
  const words = (name: 'title' | 'note') => ({
    value: form.typed[name] ?? '',
    error: form.typed[name] ? errors[name] : undefined,
    onChangeText: (text: string) => editing.type({ [name]: text }),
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
      busy={editing.isSaving}
      disabled={!editing.canSave}
      onPress={editing.save}
    />
  );
  const toNote = (
    <Button variant="secondary" label="Add a note" onPress={() => noteField.current?.focus()} />
  );
  const strip = (
    <>
      {preview.isTrial && <TrialBadge />}
      <PreviewStrip
        preview={preview}
        problem={editing.problem}
        saved={saved?.checks}
        doubt={sources.doubt}
        onSolve={() => setSolving(true)}
      />
    </>
  );
  const refusalNotice = refusal && (
    <Notice tone="danger" title={failureTitle(refusal, 'Not saved')} message={refusal.message} />
  );

  // Large text would leave no room to type above a full bar, so there most of it scrolls, and
  // the bar leads to the note that Save is waiting for.
  const footer = (
    <>
      {refusalNotice || (!largeText && strip)}
      {largeText && (form.typed.note ? save : toNote)}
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
        hasChecks && (
          <IconButton
            {...SOLVE_ACTION}
            disabled={editing.problem !== undefined}
            onPress={() => setSolving(true)}
          />
        )
      }
    >
      <ScrollBody footer={footer}>
        {children}
        {purpose === 'create' && (
          <TextField
            label="Title (required)"
            placeholder="What and where it is"
            {...words('title')}
          />
        )}
        <Fields editing={editing} figure={last?.figures[0]} />
        {largeText && strip}
        {largeText && note}
        {scope && <ScopeCard scope={scope} />}
        {isSolving && (
          <Solver
            editing={editing}
            onClose={() => setSolving(false)}
            onUse={(values) => {
              editing.type(typedValues(values, PHONE_LOCALE));
              setSolving(false);
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
