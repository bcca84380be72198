import { readFileSync } from 'node:fs';
import { create, type Font, type GlyphRun } from 'fontkit';

const FEATURES = {
  // Contextual alternates would redraw a typed `->` as an arrow, and `3x4` with a `×`.
  calt: false,
  // Inter's l with a tail, so that a length l cannot be read as a second moment I.
  cv05: true,
};

const MOST_WORDS_KEPT = 5000;
const LONGEST_WORD_KEPT = 40;

export type OpenFont = Font & {
  isRightToLeft: boolean;
  /** Of one word, at a size of one point. */
  widthOf(word: string): number;
};

interface Options {
  /** It draws each ASCII character as one glyph, and kerns only pairs of them. */
  isPlain?: boolean;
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

/** Kerned, a decimal point hides under a 7, and a 1 touches its unit. */
const UNKERNED = /[\d\s]/;

/** Kerning is kept to a hundredth of an em, since a PDF spells out that of every pair. */
function trimKerning({ glyphs, positions }: Shaped, unitsPerEm: number) {
  const step = unitsPerEm / 100;
  const signs = glyphs.map(({ codePoints }) => String.fromCodePoint(...codePoints));
  positions.forEach((position, at) => {
    const { advanceWidth } = glyphs[at]!;
    const isKerned = !UNKERNED.test(signs.slice(at, at + 2).join(''));
    const steps = isKerned ? Math.round((position.xAdvance - advanceWidth) / step) : 0;
    position.xAdvance = advanceWidth + steps * step;
  });
}

/**
 * A font that remembers the words it has shaped. Shaping is three quarters of the work of a
 * report, most words recur in the next one, and PDFKit keeps them for one document only.
 */
export function openFont(path: string, options: Options = {}): OpenFont {
  const { isPlain, isRightToLeft = false, instance } = options;
  const font = readFont(path, instance);
  const { unitsPerEm } = font;
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  const shape = font.layout.bind(font);
  const known = new Map<string, Shaped>();

  function learn(word: string): Shaped {
    const { glyphs, positions } = shape(word, { ...FEATURES }, null, null, direction);
    if (isPlain) trimKerning({ glyphs, positions }, unitsPerEm);
    if (known.size >= MOST_WORDS_KEPT) known.clear();
    if (word.length <= LONGEST_WORD_KEPT) known.set(word, { glyphs, positions });
    return { glyphs, positions };
  }

  const recall = (word: string) => known.get(word) ?? learn(word);

  const pairs = Array<Shaped>(128 * 128);

  /** A character, shaped with the one after it. */
  function pairAt(word: string, at: number) {
    const key = 128 * word.charCodeAt(at) + (word.charCodeAt(at + 1) || 0);
    return (pairs[key] ??= learn(word.slice(at, at + 2)));
  }

  /** Figures and names seldom recur, but their pairs of characters do. */
  function spell(word: string) {
    const spelt: Shaped = { glyphs: [], positions: [] };
    for (let at = 0; at < word.length; at++) {
      const { glyphs, positions } = pairAt(word, at);
      spelt.glyphs.push(glyphs[0]!);
      spelt.positions.push(positions[0]!);
    }
    return spelt;
  }

  const shaped = (word: string) => (isPlain && /^[ -~]*$/.test(word) ? spell(word) : recall(word));
  const emsOf = ({ positions }: Shaped) =>
    positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) / unitsPerEm;

  /** PDFKit scales the positions in place to thousandths of an em, and expects their sum. */
  function layout(word: string) {
    const run = shaped(word);
    const positions =
      unitsPerEm === 1000 ? run.positions : run.positions.map((each) => ({ ...each }));
    return { glyphs: run.glyphs, positions, advanceWidth: 1000 * emsOf(run) };
  }

  const widths = new Map<string, number>();

  function widthOf(word: string) {
    if (widths.size >= MOST_WORDS_KEPT) widths.clear();
    if (!widths.has(word)) widths.set(word, emsOf(shaped(word)));
    return widths.get(word)!;
  }

  return Object.assign(font, { layout, widthOf, isRightToLeft });
}

export function canDraw(font: Font, text: string) {
  return [...text].every((sign) => font.hasGlyphForCodePoint(sign.codePointAt(0)!));
}
