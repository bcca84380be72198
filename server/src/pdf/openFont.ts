import { readFileSync } from 'node:fs';
import { create, type Font, type GlyphRun } from 'fontkit';

/** Left on, contextual alternates would redraw a typed `->` as an arrow, and `3x4` with a `×`. */
const AS_TYPED = { calt: false };

const MOST_WORDS_KEPT = 5000;
const LONGEST_WORD_KEPT = 40;

export type OpenFont = Font & { isRightToLeft: boolean };

interface Options {
  monospaced?: boolean;
  isRightToLeft?: boolean;
  /** One weight of a variable font. */
  instance?: { name: string; weight: number };
}

function readFont(path: string, instance: Options['instance']) {
  const font = create(readFileSync(path)) as Font;
  if (!instance) return font;
  // Every weight bears its file's name, and PDFKit would take them for one font.
  const varied = font.getVariation({ wght: instance.weight });
  return Object.defineProperty(varied, 'postscriptName', { value: instance.name });
}

type Shaped = Pick<GlyphRun, 'glyphs' | 'positions'>;

/**
 * A font that remembers the words it has shaped. Shaping is three quarters of the work of a
 * report, most words recur in the next one, and PDFKit keeps them for one document only.
 */
export function openFont(path: string, options: Options = {}): OpenFont {
  const { monospaced, isRightToLeft = false, instance } = options;
  const font = readFont(path, instance);
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  const shape = font.layout.bind(font);
  const known = new Map<string, Shaped>();

  function learn(word: string): Shaped {
    const { glyphs, positions } = shape(word, { ...AS_TYPED }, null, null, direction);
    if (known.size >= MOST_WORDS_KEPT) known.clear();
    if (word.length <= LONGEST_WORD_KEPT) known.set(word, { glyphs, positions });
    return { glyphs, positions };
  }

  const recall = (word: string) => known.get(word) ?? learn(word);

  /** Figures seldom recur, but with no kerning each is only its characters in a row. */
  function spell(word: string): Shaped {
    const characters = [...word].map(recall);
    return {
      glyphs: characters.flatMap(({ glyphs }) => glyphs),
      positions: characters.flatMap(({ positions }) => positions),
    };
  }

  function layout(word: string) {
    const shaped = monospaced && /^[ -~]+$/.test(word) ? spell(word) : recall(word);
    // PDFKit scales the positions in place, and then asks for their sum.
    const positions = shaped.positions.map((position) => ({ ...position }));
    return {
      glyphs: shaped.glyphs,
      positions,
      get advanceWidth() {
        return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
      },
    };
  }

  return Object.assign(font, { layout, isRightToLeft });
}

export function canDraw(font: Font, text: string) {
  return [...text].every((sign) => font.hasGlyphForCodePoint(sign.codePointAt(0)!));
}
