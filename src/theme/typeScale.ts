export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const LARGEST_TEXT_SCALE = 2;

/** `growth` is the share of the user's scale that applies: type that starts large needs less. */
const VARIANTS = {
  title: { font: FONT.bold, size: 30, line: 36, growth: 0.25 },
  heading: { font: FONT.semibold, size: 20, line: 26, growth: 0.7 },
  strong: { font: FONT.semibold, size: 16, line: 22, growth: 1 },
  body: { font: FONT.regular, size: 16, line: 23, growth: 1 },
  label: { font: FONT.semibold, size: 14, line: 19, growth: 1 },
  caption: { font: FONT.regular, size: 14, line: 20, growth: 1 },
  tag: { font: FONT.semibold, size: 13, line: 18, growth: 1 },
  tab: { font: FONT.semibold, size: 12, line: 16, growth: 1 },
  figureLarge: { font: FONT.mono, size: 26, line: 34, growth: 0.25 },
  figure: { font: FONT.mono, size: 16, line: 22, growth: 1 },
  code: { font: FONT.mono, size: 14, line: 20, growth: 1 },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export function typeStyle(variant: TextVariant, textScale: number) {
  const { font, size, line, growth } = VARIANTS[variant];
  const factor = 1 + (textScale - 1) * growth;
  return {
    fontFamily: font,
    fontSize: Math.round(size * factor),
    lineHeight: Math.round(line * factor),
  };
}

const LETTER_WIDTH = 0.55;

/** A semibold label's width, on average. It is known before layout, so that a bar never jumps. */
export const widthOfWords = (words: string, fontSize: number) =>
  words.length * fontSize * LETTER_WIDTH;
