export { figureWidth } from './figures';
export type { Palette, Tone } from './palettes';
export { defineStyles, usePalette } from './styles';
export { TextScaleContext, useBarTextScale, useLargeText, useTextScale } from './textScale';
export { DURATION_MS, LAYER, RADIUS, SIZE, SPACE } from './tokens';
export { FONT, typeStyle, type TextVariant } from './typeScale';
