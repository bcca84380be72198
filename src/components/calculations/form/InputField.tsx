import { describeValue } from '@quoin/contract/calcInputs';
import type { CalcInput } from '@quoin/contract/calculations';
import { memo } from 'react';
import { NumberField } from '@/components/NumberField';
import { TextField } from '@/components/TextField';
import { ChoiceField } from '../../sheets/ChoiceField';
import { valueText } from '../wording';

interface InputFieldProps {
  /** Holds the value that the form started from. */
  input: CalcInput;
  text: string;
  isChanged: boolean;
  error: string | undefined;
  onChange: (key: string, text: string) => void;
}

/** Memoised, so that a keystroke draws one field again and not twenty. */
export const InputField = memo(function InputField({
  input,
  text,
  isChanged,
  error,
  onChange,
}: InputFieldProps) {
  const { key, label, help, unit, options, min = -Infinity } = input;
  const field = {
    label,
    help,
    error,
    value: text,
    changed: isChanged && `Was ${valueText(input)}`,
  };
  const change = (next: string) => onChange(key, next);
  if (options) {
    const choices = options.map((value) => ({ value, label: describeValue(input, value) }));
    return <ChoiceField {...field} options={choices} onChange={change} />;
  }
  if (typeof input.value === 'string') return <TextField {...field} onChangeText={change} />;
  return (
    <NumberField {...field} unit={unit} signed={min < 0} selectTextOnFocus onChangeText={change} />
  );
});
