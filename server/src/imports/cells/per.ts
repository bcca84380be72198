import { remembered } from './remembered';

const COUNTS = '10{1,3}|1[,. ]000|hundred|thousand|mil|milheiro|millar|cento';
const PER = new RegExp(
  `(?:\\bper\\b|\\bje\\b|\\bpor\\b|/) ?(${COUNTS})(?![\\d.,]\\d|\\d|\\p{L}{4})`,
  'iu',
);
const BARE = new RegExp(`^(${COUNTS})(?![\\d.,]|\\p{L}{4})`, 'iu');
const WORDS: Record<string, number> = { hundred: 100, cento: 100 };

export interface Per {
  /** How many units one rate buys. */
  count: number;
  /** The text without it. */
  rest: string;
  /** The text up to it. */
  before: string;
}

function found(pattern: RegExp, text: string): Per | undefined {
  const [whole, count] = pattern.exec(text) ?? [];
  if (!whole || !count) return undefined;
  return {
    count: Number(count.replace(/\D/g, '')) || (WORDS[count.toLowerCase()] ?? 1000),
    rest: text
      .replace(whole, '')
      .replace(/\(\s*\)/, '')
      .trim(),
    before: text.slice(0, text.indexOf(whole)).trim(),
  };
}

/** From "650 per 1000", "12.50/100" or "nr (per thousand)". */
export const perSaid = remembered((text) => found(PER, text));

/** As `perSaid`, and also from "1000 nr". */
export const perMeant = remembered((text) => perSaid(text) ?? found(BARE, text));
