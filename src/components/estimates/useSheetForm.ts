import { useFormik } from 'formik';
import { useDebounce } from 'use-debounce';
import type { Reading } from '@/estimates/forms';
import { feel } from '@/lib/haptics';

/** The 0 on the way to 0.5 is no mistake. */
const ERROR_DELAY_MS = 700;

/** A short form whose errors show once typing pauses, or on an attempt to finish. */
export function useSheetForm<Values extends Record<string, string>, Value>(
  initialValues: Values,
  read: (values: Values) => Reading<Value>,
  onDone: (value: Value, values: Values) => void,
) {
  const { values, dirty, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues,
    onSubmit(typed) {
      const { value } = read(typed);
      if (value === undefined) feel('refused');
      else onDone(value, typed);
    },
  });
  const [settled] = useDebounce(values, ERROR_DELAY_MS);
  const { value, errors } = read(values);

  function errorOf(name: string) {
    const isTyped = values[name] !== initialValues[name] && values[name] === settled[name];
    return submitCount > 0 || isTyped ? errors[name] : undefined;
  }

  const set = (name: keyof Values & string, text: string) => void setFieldValue(name, text);
  const submit = () => void submitForm();

  return {
    values,
    value,
    dirty,
    errorOf,
    set,
    submit,
    field: (name: keyof Values & string) => ({
      value: values[name] ?? '',
      error: errorOf(name),
      onChangeText: (text: string) => set(name, text),
      onSubmitEditing: submit,
    }),
  };
}
