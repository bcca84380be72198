import { defineStyles, RADIUS, SIZE, SPACE, useLargeText } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface FloatingActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** With large text it keeps to its icon, so that it does not cover the list. */
export function FloatingAction({ icon, label, onPress }: FloatingActionProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.action, largeText && styles.round]}
    >
      <Icon name={icon} size={22} tone="onFill" />
      {!largeText && (
        <Text variant="strong" tone="onFill">
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  action: {
    height: SIZE.mainTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
    boxShadow: `0 4px 14px ${palette.scrim}`,
  },
  round: { width: SIZE.mainTarget, paddingHorizontal: 0, justifyContent: 'center' },
}));
