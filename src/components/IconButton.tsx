import { ActivityIndicator } from 'react-native';
import { defineStyles, RADIUS, SIZE, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'quiet';
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  busy,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const liveInk = variant === 'primary' ? 'onFill' : 'text';
  const ink = disabled ? 'neutral' : liveInk;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.off]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        <Icon name={icon} size={22} tone={ink} />
      )}
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  primary: { backgroundColor: palette.accent, borderColor: palette.accent },
  secondary: { backgroundColor: palette.field, borderColor: palette.outline },
  quiet: { borderColor: 'transparent' },
  off: { backgroundColor: palette.wash.neutral, borderColor: palette.hairline },
}));
