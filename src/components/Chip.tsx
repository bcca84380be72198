import { feel } from '@/lib/haptics';
import { defineStyles, SIZE, SPACE } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set on a filter, whether true or false; left out on a suggestion. */
  selected?: boolean;
  /** The chip opens a picker, rather than switching on and off. */
  picker?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, picker, icon, disabled }: ChipProps) {
  const styles = useStyles();
  const isToggle = selected !== undefined && !picker;
  const restingTone = disabled ? 'neutral' : 'text';
  const tone = selected ? 'accent' : restingTone;
  const shape = selected ? 'checkmark' : icon;
  return (
    <Tappable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? selected : undefined}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        feel('chosen');
        onPress();
      }}
      style={[styles.chip, selected && styles.selected, disabled && styles.off]}
    >
      {shape && <Icon name={shape} size={18} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {picker && <Icon name="chevron-down" size={16} tone={tone} />}
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  chip: {
    minHeight: SIZE.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: SIZE.target / 2,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.wash.accent },
  off: { borderColor: palette.hairline, backgroundColor: palette.wash.neutral },
}));
