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

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** Hidden from screen readers: the words beside an icon, or its button's label, speak for it. */
export function Icon({ name, size = 20, tone = 'neutral' }: IconProps) {
  const palette = usePalette();
  const scale = Math.min(useTextScale(), LARGEST_ICON_SCALE);
  return <Ionicons aria-hidden name={name} size={Math.round(size * scale)} color={palette[tone]} />;
}
