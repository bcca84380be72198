import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette, type Tone } from '@/theme';
import { Icon, TONE_ICONS, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Success, warning and danger have an icon of their own unless given another. */
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const palette = usePalette();
  const shape = icon ?? (tone === 'neutral' || tone === 'accent' ? undefined : TONE_ICONS[tone]);
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: palette.wash[tone] }]}>
        {shape && <Icon name={shape} size={15} tone={tone} />}
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge to its own width in a column, without moving it off centre in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
