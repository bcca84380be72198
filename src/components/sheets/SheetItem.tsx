import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/theme';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';

interface SheetItemProps extends Pick<TappableProps, 'role' | 'aria-selected'> {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  /** Disables the item, and says why in place of its detail. */
  disabledReason?: string;
  onPress: () => void;
}

export function SheetItem({
  icon,
  label,
  detail,
  danger,
  disabledReason,
  onPress,
  ...props
}: SheetItemProps) {
  const liveTone = danger ? 'danger' : undefined;
  const tone = disabledReason ? 'neutral' : liveTone;
  const note = disabledReason ?? detail;
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={note}
      disabled={Boolean(disabledReason)}
      onPress={() => onPress()}
      style={styles.item}
      {...props}
    >
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="none">
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
