import type { CalcInput, InputValues } from '@quoin/contract/calculations';
import type { FieldMessages } from '@quoin/contract/common';
import { useFormik } from 'formik';
import { useState } from 'react';
import { readForm, type Purpose, type Typed } from '@/calculations/inputsForm';
import { usePreview, type Trial } from '@/calculations/useCalculations';
import { feel } from '@/lib/haptics';
import { PHONE_LOCALE } from '@/lib/numbers';

export interface Refusal {
  message: string;
  fields?: FieldMessages;
}

export interface Entered {
  inputs: InputValues;
  note: string;
  title: string;
}

interface InputsFormOptions {
  purpose: Purpose;
  trial: Trial;
  inputs: CalcInput[];
  initial: Typed;
  /** Why the server refused `initial`, where the form reopens a failed edit. */
  refusal?: Refusal;
  onSave: (entered: Entered) => Promise<Refusal | undefined>;
}

/** The form's text, its faults from all three sources, and the server's preview of it. */
export function useInputsForm({
  purpose,
  trial,
  inputs,
  initial,
  refusal,
  onSave,
}: InputsFormOptions) {
  const read = (typed: Typed) => readForm(purpose, inputs, typed, PHONE_LOCALE);
  const [refused, setRefused] = useState({ refusal, of: JSON.stringify(initial) });

  const formik = useFormik({
    initialValues: initial,
    validate: (typed) => read(typed).errors,
    async onSubmit(typed) {
      const { note = '', title = '' } = typed;
      const answer = await onSave({
        inputs: read(typed).values,
        note: note.trim(),
        title: title.trim(),
      });
      setRefused({ refusal: answer, of: JSON.stringify(typed) });
      if (answer) feel('refused');
    },
  });

  // Formik validates a moment after each change, and Save must never be a moment out of date.
  const { values, errors, isComplete } = read(formik.values);
  const preview = usePreview(trial, isComplete ? values : undefined);
  const blocking = { ...preview.error?.fields, ...errors };
  const currentRefusal = refused.of === JSON.stringify(formik.values) ? refused.refusal : undefined;

  return {
    formik,
    values,
    isComplete,
    preview,
    refusal: currentRefusal,
    errors: { ...currentRefusal?.fields, ...blocking },
    canSave: Object.keys(blocking).length === 0,
  };
}
