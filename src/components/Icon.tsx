import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, useTextScale, type Tone } from '@/theme';
import type { Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

/** The shape that says what a tone's colour says. */
export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

const LARGEST_ICON_SCALE = 1.4;

export function useIconSize(size = 20) {
  return Math.round(size * Math.min(useTextScale(), LARGEST_ICON_SCALE));
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** Hidden from screen readers: the words beside an icon, or its button's label, speak for it. */
export function Icon({ name, size, tone = 'neutral' }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={useIconSize(size)} color={palette[tone]} />;
}
