import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { feel } from '@/lib/haptics';
import { defineStyles, RADIUS, SIZE, SPACE, useLargeText } from '@/theme';
import { QUICK_TIMING } from '@/theme/easing';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const KNOB_TRAVEL = 20;

/** The whole row is the switch, since the system's own is too small for a glove. */
export function ToggleRow({ title, subtitle, icon, value, onChange, disabled }: ToggleRowProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, QUICK_TIMING) }],
  }));

  function flip() {
    feel('switched');
    onChange(!value);
  }

  return (
    <Tappable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={flip}
      style={styles.row}
    >
      {icon && !largeText && <IconTile icon={icon} tone={disabled ? 'neutral' : 'accent'} />}
      <Column fill gap="none">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.off]}>
        <Animated.View style={[styles.knob, value && styles.knobOn, slide]} />
      </View>
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: {
    width: 52,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  trackOn: { borderColor: palette.accent, backgroundColor: palette.accent },
  knob: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  knobOn: { backgroundColor: palette.onFill },
  off: { opacity: 0.4 },
}));
