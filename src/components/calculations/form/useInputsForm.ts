import type { CalcLink } from '@quoin/contract/calcLinks';
import type { CalcState } from '@quoin/contract/calcParts';
import type { CalcInput } from '@quoin/contract/calculations';
import type { FieldMessages } from '@quoin/contract/common';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { readForm, type Form, type Purpose, type Typed } from '@quoin/contract/calcForm';
import { usePreview, type Subject } from '@/calculations/useEngine';
import { feel } from '@/lib/haptics';
import { PHONE_LOCALE } from '@/lib/numbers';
import { useSources } from './useSources';

export interface Refusal {
  isOutcomeUnknown?: boolean;
  message: string;
  fields?: FieldMessages;
}

export interface Entered {
  state: CalcState;
  note: string;
  title: string;
}

interface InputsFormOptions {
  purpose: Purpose;
  subject: Subject;
  calculationId: string;
  /** Holding the values that the form was opened on. */
  start: CalcInput[];
  initial: Form;
  /** Why the server refused `initial`, where the form reopens a failed edit. */
  refusal?: Refusal;
  onSave: (entered: Entered) => Promise<Refusal | undefined>;
}

/** The form's text and links, its faults from all three sources, and the preview of it. */
export function useInputsForm(options: InputsFormOptions) {
  const { purpose, subject, calculationId, start, initial, refusal, onSave } = options;
  const read = (form: Form) => readForm(purpose, start, form, PHONE_LOCALE);
  const [refused, setRefused] = useState({ refusal, of: JSON.stringify(initial) });

  const formik = useFormik({
    initialValues: initial,
    validate: (form) => read(form).errors,
    // Formik would validate a moment after each change, and Save must never be a moment out of date.
    validateOnChange: false,
    async onSubmit(form) {
      const { note = '', title = '' } = form.typed;
      const answer = await onSave({
        state: read(form).state,
        note: note.trim(),
        title: title.trim(),
      });
      setRefused({ refusal: answer, of: JSON.stringify(form) });
      if (answer) feel('refused');
    },
  });

  const { values: form, setFieldValue } = formik;
  const actions = useMemo(
    () => ({
      type(typed: Typed) {
        for (const [key, text] of Object.entries(typed))
          void setFieldValue(`typed["${key}"]`, text);
      },
      setLinks: (links: CalcLink[]) => void setFieldValue('links', links),
    }),
    [setFieldValue],
  );

  const { inputs, state, errors, problem } = read(form);
  const preview = usePreview(subject, problem ? undefined : state.values);
  const sources = useSources(subject.projectId, calculationId, state.links);
  const blocking = { ...preview.error?.fields, ...errors };
  const currentRefusal = refused.of === JSON.stringify(form) ? refused.refusal : undefined;

  return {
    ...actions,
    subject,
    sources,
    start,
    form,
    inputs,
    state,
    problem,
    preview,
    refusal: currentRefusal,
    errors: { ...currentRefusal?.fields, ...blocking },
    canSave: Object.keys(blocking).length === 0,
    isSaving: formik.isSubmitting,
    save: () => formik.handleSubmit(),
  };
}

export type Editing = ReturnType<typeof useInputsForm>;
