export type { Palette, Tone } from './palettes';
export { defineStyles, usePalette } from './styles';
export { useLargeText, useTextScale } from './textScale';
export { DURATION_MS, RADIUS, SIZE, SPACE } from './tokens';
export { FONT, typeStyle, type TextVariant } from './typeScale';
