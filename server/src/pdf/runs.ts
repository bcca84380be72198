import { LineBreaker } from 'linebreak';
import { facing, levelsOf, runsRightToLeft } from './direction';
import { FONTS, ownFontFor, type FontName } from './fonts';
import { canDraw, type OpenFont } from './openFont';
import { scriptFontFinder, type HanFamily } from './scriptFonts';

/** Text of one font and one direction, within one word. */
export interface Run {
  text: string;
  font: OpenFont;
  level: number;
  /** Whether a line may end after it. */
  endsWord: boolean;
  /** The Unicode number of a character that no font has, which PDFKit would print as a box. */
  isSubstitute?: boolean;
}

export const SUBSTITUTION_NOTE =
  'A character that the font cannot draw is given by its Unicode number, in square brackets.';

/** A line may end after a space or a line feed, or after a formula's multiplication dot. */
const BREAK = /(?<=[ \n·])/;
const ENDS_WORD = /[ \n·]$/;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** They decide which letters join, as in Persian and Hindi. */
const JOINER = /\p{Join_Control}/u;

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });
const thaiWords = new Intl.Segmenter('th', { granularity: 'word' });

function unicodeNumber(sign: string) {
  return `[U+${sign.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}]`;
}

/** Thai has no spaces between its words, so Unicode's rules leave it to a dictionary. */
function wordEnds(text: string) {
  const ends = new Set(Array.from(new LineBreaker(text), ({ position }) => position));
  for (const thai of text.matchAll(/\p{sc=Thai}+/gu)) {
    for (const { index } of thaiWords.segment(thai[0])) if (index > 0) ends.add(thai.index + index);
  }
  return ends;
}

/**
 * Whether two neighbours can be drawn as one. A font lays text out in its own direction only, so
 * signs that run against it, such as Arabic digits, are placed one at a time.
 */
export function canJoin(first: Run, second: Run) {
  return (
    first.font === second.font &&
    first.level === second.level &&
    first.font.isRightToLeft === runsRightToLeft(first.level) &&
    !first.isSubstitute &&
    !second.isSubstitute
  );
}

function runsOfAnyScript(text: string, wanted: FontName, hanFamily: HanFamily) {
  const scriptFontFor = scriptFontFinder(text, wanted, hanFamily);
  const levels = levelsOf(text);
  const ends = wordEnds(text);

  function runsOfLetter(letter: string, level: number): Run[] {
    const place = { level, endsWord: false };
    const visible = facing(letter.replace(INVISIBLE, ''), level);
    if (!visible) return [];
    const own = ownFontFor(visible, wanted);
    if (own) return [{ ...place, text: visible, font: own }];
    const font = scriptFontFor(visible);
    if (font) {
      const keepsJoiner = JOINER.test(letter) && canDraw(font, letter);
      return [{ ...place, text: keepsJoiner ? letter : visible, font }];
    }
    const signs = [...visible];
    if (signs.length > 1) return signs.flatMap((sign) => runsOfLetter(sign, level));
    return [{ ...place, text: unicodeNumber(visible), font: FONTS[wanted], isSubstitute: true }];
  }

  const runs: Run[] = [];
  for (const { segment, index } of graphemes.segment(text)) {
    for (const run of runsOfLetter(segment, levels[index]!)) {
      const last = runs.at(-1);
      if (last && !last.endsWord && canJoin(last, run)) last.text += run.text;
      else runs.push(run);
    }
    if (runs.length > 0 && ends.has(index + segment.length)) runs.at(-1)!.endsWord = true;
  }
  return runs;
}

/** In the order in which they are read. */
export function runsOf(original: string, wanted: FontName, hanFamily: HanFamily): Run[] {
  const tidy = original
    .normalize()
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ');
  const visible = tidy.replace(INVISIBLE, '');
  const font = ownFontFor(visible, wanted);
  if (!font) return runsOfAnyScript(tidy, wanted, hanFamily);
  return visible
    .split(BREAK)
    .filter(Boolean)
    .map((text) => ({ text, font, level: 0, endsWord: ENDS_WORD.test(text) }));
}

/** Where a run that is too wide for its column may be cut. */
export function lettersOf({ text, isSubstitute }: Run) {
  return isSubstitute ? [text] : Array.from(graphemes.segment(text), ({ segment }) => segment);
}
