import type { CostItem } from '@quoin/contract/costs';
import { neighbours } from './neighbours';
import { isFiller, isNumber, toKey, toWords } from './words';

/** Each shelf holds descriptions about this many times as long as the one before. */
const SHELF_GROWTH = 1.25;

/** Keeps the lexemes of the longest description inside a tsvector's megabyte. */
const MOST_WORDS = 10_000;

/** What the index can say of an item. The first character keeps the kinds apart. */
export const lexeme = {
  word: (word: string) => `=${word}`,
  pair: (first: string, second: string) => `+${first} ${second}`,
  subject: (word: string) => `^${word}`,
  /** A word of the code or the unit. */
  label: (word: string) => `#${word}`,
  unit: (key: string) => `/${key}`,
  category: (key: string) => `@${key}`,
};

/** Whether a word can name a thing, as a size or its unit cannot. */
export function canBeSubject(word: string) {
  return !isNumber(word) && !/^[a-z]{1,2}\d?$/.test(word);
}

/**
 * A shelf is the part of the index for one book's descriptions of about one length. Its name
 * starts every lexeme, so a search can take the shortest matches without reading the others.
 * A book's shelves sort by name, shortest first.
 */
function shelfFor(bookNumber: number, wordCount: number) {
  const step = Math.floor(Math.log(Math.max(wordCount / 3, 1)) / Math.log(SHELF_GROWTH));
  return `${bookNumber}${'abcdefghijklmno'[step] ?? 'p'}`;
}

type Wording = Pick<CostItem, 'code' | 'description' | 'unit' | 'category'>;

export function toEntry(bookNumber: number, { code, description, unit, category }: Wording) {
  const words = toWords(description).slice(0, MOST_WORDS);
  const labels = toWords(`${code} ${unit}`);
  const telling = words.filter((word, at) => !isFiller(word, words[at - 1]));
  const shelf = shelfFor(bookNumber, telling.length);
  const lexemes = [
    ...words.map(lexeme.word),
    ...neighbours(telling).map((pair) => lexeme.pair(...pair)),
    lexeme.subject(telling.find(canBeSubject) ?? ''),
    ...labels.map(lexeme.label),
    lexeme.unit(toKey(unit)),
    lexeme.category(toKey(category)),
  ];
  return {
    shelf,
    wordCount: telling.length,
    lexemes: lexemes.map((text) => shelf + text),
    vocabulary: [...words, ...labels].filter((word) => !isNumber(word)),
  };
}
