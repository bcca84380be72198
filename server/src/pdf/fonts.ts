import { FONT_FILES } from '../paths';
import { openFont } from './openFont';

export type FontName = keyof typeof FONT_FILES;

/** Opened once, and shared by every document. */
const FONTS = {
  regular: openFont(FONT_FILES.regular),
  semibold: openFont(FONT_FILES.semibold),
  mono: openFont(FONT_FILES.mono, { monospaced: true }),
};

export function registerFonts(doc: PDFKit.PDFDocument) {
  for (const [name, font] of Object.entries(FONTS)) {
    // PDFKit takes a parsed font, which its separately published types do not know.
    doc.registerFont(name, font as unknown as PDFKit.Mixins.PDFFontSource);
  }
}

export function canDraw(font: FontName, text: string) {
  return [...text].every((sign) => FONTS[font].hasGlyphForCodePoint(sign.codePointAt(0)!));
}

function unicodeNumber(sign: string) {
  return `[U+${sign.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}]`;
}

export const SUBSTITUTION_NOTE =
  'A character that the font cannot draw is given by its Unicode number, in square brackets.';

/**
 * Text that can be drawn, and the font for it. PDFKit would print an empty box for a character
 * that a font lacks, so such a character is given by its number instead.
 */
export function drawable(original: string, wanted: FontName) {
  const tidy = original
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ');
  const font =
    wanted === 'mono' && !canDraw(wanted, tidy.replaceAll('\n', '')) ? 'regular' : wanted;
  const text = tidy.replace(/[^\n -~]/gu, (sign) =>
    canDraw(font, sign) ? sign : unicodeNumber(sign),
  );
  return { text, font, substituted: text !== tidy };
}
