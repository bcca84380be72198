import { createContext, useContext, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { defineStyles, RADIUS, SIZE, SPACE, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text, type Ink } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'quiet';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why beneath it. */
  disabledReason?: string;
  /** For a screen reader, where several buttons share a label. */
  spokenLabel?: string;
}

const INKS: Record<ButtonVariant, Ink> = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'danger',
  quiet: 'accent',
};

/** The one height of the buttons in a row. */
const RowHeightContext = createContext<number | undefined>(undefined);

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  disabledReason,
  spokenLabel,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const rowHeight = useContext(RowHeightContext);
  const minHeight = rowHeight ?? (variant === 'primary' ? SIZE.mainTarget : SIZE.target);
  const isOff = disabled || Boolean(disabledReason);
  const ink = isOff ? 'neutral' : INKS[variant];
  return (
    <View style={[styles.frame, rowHeight !== undefined && styles.shared]}>
      <Tappable
        aria-label={spokenLabel ?? label}
        aria-busy={busy}
        accessibilityHint={disabledReason}
        disabled={isOff || busy}
        onPress={() => onPress()}
        style={[
          styles.button,
          styles[variant],
          { minHeight },
          isOff && variant !== 'quiet' && styles.off,
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
        {!busy && icon && <Icon name={icon} tone={ink} />}
        <Text variant="strong" tone={ink} align="center">
          {label}
        </Text>
      </Tappable>
      {disabledReason ? (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

interface ButtonRowProps {
  /** For buttons inside a card or a list row, which are not the screen's main action. */
  compact?: boolean;
  children: ReactNode;
}

/** Buttons that share a line, and take a line each once they no longer fit. */
export function ButtonRow({ compact, children }: ButtonRowProps) {
  const styles = useStyles();
  return (
    <RowHeightContext value={compact ? SIZE.target : SIZE.mainTarget}>
      <View style={styles.row}>{children}</View>
    </RowHeightContext>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  shared: { flexGrow: 1 },
  frame: { gap: SPACE.xs, maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  primary: { backgroundColor: palette.accent, borderColor: palette.accent },
  secondary: { backgroundColor: palette.field, borderColor: palette.outline },
  danger: { backgroundColor: palette.wash.danger, borderColor: palette.danger },
  quiet: { borderColor: 'transparent', paddingHorizontal: SPACE.md },
  off: { backgroundColor: palette.wash.neutral, borderColor: palette.hairline },
}));
