import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette, type Tone } from '@/theme';
import { Icon, TONE_ICONS, useIconSize, type IconName } from './Icon';
import { Narrower } from './Room';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Success, warning and danger have an icon of their own unless given another. */
  icon?: IconName;
}

const ICON_SIZE = 15;

/** True in the top bar, which has no room for a badge's frame. */
export const BareBadgesContext = createContext(false);

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const palette = usePalette();
  const frame = !useContext(BareBadgesContext) && [
    styles.frame,
    { backgroundColor: palette.wash[tone] },
  ];
  const shape = icon ?? (tone === 'neutral' || tone === 'accent' ? undefined : TONE_ICONS[tone]);
  const frameWidth = useIconSize(ICON_SIZE) + SPACE.xs + 2 * SPACE.sm;
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, frame]}>
        {shape && <Icon name={shape} size={ICON_SIZE} tone={tone} />}
        <Narrower by={frameWidth}>
          <Text variant="tag" tone={tone}>
            {label}
          </Text>
        </Narrower>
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
  },
  frame: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
