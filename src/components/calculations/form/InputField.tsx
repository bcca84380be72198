import { describeValue } from '@quoin/contract/calcInputs';
import type { CalcInput } from '@quoin/contract/calculations';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import type { Typed } from '@quoin/contract/calcForm';
import type { FieldProps } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { NumberField } from '@/components/NumberField';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { TextField } from '@/components/TextField';

export interface FieldState extends Pick<FieldProps, 'error' | 'changed'> {
  field: CalcInput;
}

interface InputFieldProps extends FieldState {
  text: string;
  onType: (typed: Typed) => void;
  /** Offers to take the value from another calculation. */
  onLink?: (key: string) => void;
}

function Field({ field, text, onType, onLink, ...state }: InputFieldProps) {
  const { key, label, help, unit, options, min = -Infinity } = field;
  const frame = { label, help, value: text, ...state };
  const change = (next: string) => onType({ [key]: next });
  if (options) {
    const choices = options.map((value) => ({ value, label: describeValue(field, value) }));
    return <ChoiceField {...frame} options={choices} onChange={change} />;
  }
  if (typeof field.value === 'string') return <TextField {...frame} onChangeText={change} />;
  return (
    <NumberField
      {...frame}
      unit={unit}
      signed={min < 0}
      selectTextOnFocus
      onChangeText={change}
      trailing={
        onLink && (
          <IconButton variant="quiet" icon="link" label="Add a link" onPress={() => onLink(key)} />
        )
      }
    />
  );
}

/** Memoised, so that a keystroke draws one field again and not twenty. */
export const InputField = memo(
  Field,
  ({ field: was, ...before }, { field, ...after }) => shallow(was, field) && shallow(before, after),
);
