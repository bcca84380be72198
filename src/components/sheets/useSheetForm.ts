import type { NumberLocale } from '@quoin/contract/numberLocale';
import { useFormik } from 'formik';
import { useState } from 'react';
import type { TextInput } from 'react-native';
import { useDebounce } from 'use-debounce';
import type { Reading } from '@/lib/reading';
import { feel } from '@/lib/haptics';
import { PHONE_LOCALE } from '@/lib/numbers';

/** The 0 on the way to 0.5 is no mistake. */
const ERROR_DELAY_MS = 700;

type TextName<Values> = {
  [Name in keyof Values & string]: string extends Values[Name] ? Name : never;
}[keyof Values & string];

export type SheetForm<Values extends object> = ReturnType<typeof useSheetForm<Values, unknown>>;

/** A short form whose errors show once typing pauses, or on an attempt to finish. */
export function useSheetForm<Values extends object, Value>(
  firstValues: Values,
  read: (values: Values, locale: NumberLocale) => Reading<Value>,
  onDone: (value: Value, values: Values) => void,
) {
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const { values, initialValues, dirty, submitCount, setValues, submitForm } = useFormik({
    initialValues: firstValues,
    onSubmit(typed) {
      const { value, errors } = read(typed, PHONE_LOCALE);
      if (value !== undefined) return onDone(value, typed);
      feel('refused');
      // In a long sheet, the field at fault may be out of sight.
      Object.keys(errors)
        .map((name) => inputs.get(name))
        .find(Boolean)
        ?.focus();
    },
  });
  const [settled] = useDebounce(values, ERROR_DELAY_MS);
  const { value, errors } = read(values, PHONE_LOCALE);

  function errorOf(name: keyof Values & string) {
    const isTyped = values[name] !== initialValues[name] && values[name] === settled[name];
    return submitCount > 0 || (isTyped && typeof values[name] === 'string')
      ? errors[name]
      : undefined;
  }

  const set = (changes: Partial<Values>) => void setValues((all) => ({ ...all, ...changes }));
  const submit = () => void submitForm();

  return {
    values,
    value,
    dirty,
    errorOf,
    set,
    submit,
    /** The return key goes on to `next`, or else finishes the form. */
    field: (name: TextName<Values>, next?: TextName<Values>) =>
      ({
        ref: (input: TextInput | null) => void inputs.set(name, input),
        value: values[name] as string,
        error: errorOf(name),
        onChangeText: (text: string) => set({ [name]: text } as Partial<Values>),
        enterKeyHint: next ? 'next' : undefined,
        submitBehavior: next ? 'submit' : undefined,
        onSubmitEditing: next ? () => inputs.get(next)?.focus() : submit,
      }) as const,
  };
}
