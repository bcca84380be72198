import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SIZE, SPACE, typeStyle, usePalette, useTextScale } from '@/theme';
import { useFieldBox, type FieldProps } from './FieldFrame';
import { useSheetKeyboard } from './useSheetKeyboard';
import { useTypedText } from './useTypedText';

export interface InputBoxProps extends FieldProps, Omit<TextInputProps, 'style' | 'children'> {
  value: string;
  onChangeText: (text: string) => void;
  mono?: boolean;
  /** A multiline box keeps to one line until there is text in it. */
  startsSmall?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The one text input. Its label is only spoken; `TextField` also shows it. */
export function InputBox({
  label,
  help,
  error,
  changed,
  value,
  onChangeText,
  onFocus,
  onBlur,
  mono,
  startsSmall,
  leading,
  trailing,
  ...props
}: InputBoxProps) {
  const palette = usePalette();
  const { lineHeight, ...type } = typeStyle(mono ? 'figure' : 'body', useTextScale());
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ focused, error, changed });
  const sheetKeyboard = useSheetKeyboard();
  const [text, showAtOnce] = useTypedText(value);
  const minHeight = (startsSmall ? 1 : 2) * lineHeight + 2 * SPACE.md;

  return (
    <View style={box}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? help}
        allowFontScaling={false}
        placeholderTextColor={palette.neutral}
        cursorColor={palette.accent}
        value={text}
        onChangeText={(typed) => {
          showAtOnce(typed);
          onChangeText(typed);
        }}
        onFocus={(event) => {
          setFocused(true);
          sheetKeyboard.claim(event.nativeEvent.target);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          sheetKeyboard.release(event.nativeEvent.target);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          type,
          { color: palette.text },
          props.multiline && {
            lineHeight,
            minHeight,
            maxHeight: startsSmall && !text ? minHeight : 6 * lineHeight,
            textAlignVertical: 'top',
          },
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
