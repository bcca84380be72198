import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { FieldFrame, useFieldBox, type FieldProps } from '../FieldFrame';
import { Icon } from '../Icon';
import type { Option } from '../option';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** For a picker that has more to find out once it opens. */
  renderPicker?: (picker: OptionSheetProps<Value>) => ReactNode;
}

export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  renderPicker = (picker) => <OptionSheet {...picker} />,
  ...field
}: ChoiceFieldProps<Value>) {
  const [isPicking, setPicking] = useState(false);
  const box = useFieldBox({ ...field, focused: isPicking });
  const chosen = options.find((option) => option.value === value)?.label ?? value;
  return (
    <FieldFrame {...field}>
      <Tappable
        aria-label={`${field.label}: ${chosen || 'not chosen'}`}
        accessibilityHint={field.error ?? field.help}
        onPress={() => setPicking(true)}
        style={box}
      >
        <Text tone={chosen ? 'text' : 'neutral'} style={styles.value}>
          {chosen || 'Choose…'}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
      {isPicking &&
        renderPicker({
          title: field.label,
          options,
          value,
          onChange,
          onClose: () => setPicking(false),
        })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACE.md } });
