import { FONT_FILES } from '../paths';
import { canDraw, openFont } from './openFont';

export type FontName = keyof typeof FONT_FILES;

/** Opened once, and shared by every document. They have Latin, Greek and Cyrillic. */
export const FONTS = {
  regular: openFont(FONT_FILES.regular, { isPlain: true }),
  semibold: openFont(FONT_FILES.semibold, { isPlain: true }),
  mono: openFont(FONT_FILES.mono, { isPlain: true }),
};

/** The one of these fonts that has all of `text`, if any does. The mono font has the fewest signs. */
export function ownFontFor(text: string, wanted: FontName) {
  const choices = wanted === 'mono' ? [FONTS.mono, FONTS.regular] : [FONTS[wanted]];
  const beyondAscii = text.replace(/[\n -~]+/g, '');
  return choices.find((font) => canDraw(font, beyondAscii));
}
