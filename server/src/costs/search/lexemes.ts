import type { CostItem } from '@quoin/contract/costs';
import { neighbours } from './neighbours';
import { canBeSubject, isFiller, isNumber, isTelling, isUnit } from './wordKinds';
import { plainUnit, toKey, toWords } from './words';

/** Each band holds descriptions about this many times as long as the one before. */
const BAND_GROWTH = 1.25;

/** Keeps the lexemes of the longest description inside a tsvector's megabyte. */
const MOST_WORDS = 10_000;

const OPENING_WORDS = 3;

const INCH_MARK = /(?<=\p{N}) ?(?:["”″]|'')/gu;

/** What the index can say of an item. The first character keeps the kinds apart. */
export const lexeme = {
  word: (word: string) => `=${word}`,
  pair: (first: string, second: string) => `+${first} ${second}`,
  /** The first word that says what the item is. */
  subject: (word: string) => `^${word}`,
  /** One of the first few such words. */
  opening: (word: string) => `<${word}`,
  /** A word of the code or the unit. */
  label: (word: string) => `#${word}`,
  unit: (key: string) => `/${key}`,
  category: (key: string) => `@${key}`,
};

/**
 * A band is the part of the index for one book's descriptions of about one length. Its name
 * starts every lexeme, so a search can take the shortest matches without reading the others.
 * A book's bands sort by name, shortest first.
 */
function bandFor(bookNumber: number, wordCount: number) {
  const step = Math.floor(Math.log(Math.max(wordCount / 3, 1)) / Math.log(BAND_GROWTH));
  return `${bookNumber}${'abcdefghijklmno'[step] ?? 'p'}`;
}

/** "Reinforced concrete wall" opens with all three words, and "Insulation to wall" with one. */
function openingWords(words: string[]) {
  const rest = words.slice(words.findIndex((word) => canBeSubject(word) && !isFiller(word)));
  const end = rest.findIndex(isFiller);
  return (end < 0 ? rest : rest.slice(0, end)).filter(canBeSubject).slice(0, OPENING_WORDS);
}

/** Each number with its unit. In "47 x 150 mm", both numbers are millimetres. */
function sizes(words: string[]) {
  const pairs: string[] = [];
  for (const [at, unit] of words.entries()) {
    if (!isUnit(unit)) continue;
    for (let back = at - 1; isNumber(words[back] ?? ''); back -= 2) {
      pairs.push(lexeme.pair(words[back] ?? '', unit));
      if (words[back - 1] !== 'x' && words[back - 1] !== 'to') break;
    }
  }
  return pairs;
}

type Wording = Pick<CostItem, 'code' | 'description' | 'unit' | 'category'>;

export function toEntry(bookNumber: number, { code, description, unit, category }: Wording) {
  const words = toWords(description.replace(INCH_MARK, ' in ')).slice(0, MOST_WORDS);
  const labels = toWords(`${code} ${unit}`);
  const telling = words.filter((word, at) => isTelling(word, words[at + 1]));
  const opening = openingWords(words);
  const band = bandFor(bookNumber, telling.length);
  const lexemes = [
    ...words.map(lexeme.word),
    ...neighbours(telling).map(([first, second]) => lexeme.pair(first, second)),
    ...sizes(words),
    ...opening.slice(0, 1).map(lexeme.subject),
    ...opening.map(lexeme.opening),
    ...labels.map(lexeme.label),
    lexeme.unit(toKey(plainUnit(unit))),
    lexeme.category(toKey(category)),
  ];
  return {
    band,
    wordCount: telling.length,
    lexemes,
    vocabulary: [...words, ...labels].filter((word) => !isNumber(word)),
  };
}
