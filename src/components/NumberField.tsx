import { defineStyles, SIZE, SPACE } from '@/theme';
import type { InputBoxProps } from './InputBox';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TextField } from './TextField';

interface NumberFieldProps extends Omit<InputBoxProps, 'mono' | 'leading'> {
  unit?: string;
  /** Adds a key for the sign, which the iOS number pad lacks. */
  signed?: boolean;
}

/** Holds the text as typed; `readTypedNumber` reads it. */
export function NumberField({ unit, signed, trailing, ...props }: NumberFieldProps) {
  const styles = useStyles();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      mono
      inputMode="decimal"
      autoCorrect={false}
      autoComplete="off"
      aria-label={unit ? `${label} (${unit})` : label}
      leading={
        signed && (
          <Tappable
            aria-label="Change sign"
            onPress={() => onChangeText(value.startsWith('-') ? value.slice(1) : `-${value}`)}
            style={styles.sign}
          >
            <Text variant="heading" tone="accent">
              ±
            </Text>
          </Tappable>
        )
      }
      trailing={
        <>
          {unit ? (
            <Text tone="neutral" style={styles.unit}>
              {unit}
            </Text>
          ) : null}
          {trailing}
        </>
      }
      {...props}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  sign: {
    width: SIZE.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACE.md,
    marginRight: SPACE.xs,
    borderRightWidth: 1,
    borderColor: palette.outline,
  },
  unit: { maxWidth: '50%' },
}));
