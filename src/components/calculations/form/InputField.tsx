import { describeValue } from '@quoin/contract/calcInputs';
import type { CalcInput } from '@quoin/contract/calculations';
import { memo } from 'react';
import { ChoiceField } from '@/components/ChoiceField';
import { NumberField } from '@/components/NumberField';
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
  const { key, label, help, unit, options } = input;
  const field = {
    label,
    help,
    error,
    value: text,
    changed: isChanged && `Was ${valueText(input)}`,
  };
  const change = (next: string) => onChange(key, next);
  return options ? (
    <ChoiceField
      {...field}
      options={options.map((value) => ({ value, label: describeValue(input, value) }))}
      onChange={change}
    />
  ) : (
    <NumberField {...field} unit={unit} selectTextOnFocus onChangeText={change} />
  );
});
