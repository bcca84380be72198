import { wordsOf } from '@quoin/contract/rowSearch';

const EXCERPT = { wordsBefore: 6, words: 24, longestWord: 40 };

/** What a search looks in. It is stored, so a change here needs a migration. */
export const searchedWords = (text: string) => ` ${wordsOf(text).join(' ')}`;

/** Scripts that put no space between words. */
const UNSPACED = /^ (?=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}])/u;

/** What `searchedWords` must hold. A term begins a word, and "A-101" keeps its parts together. */
export function termsOf(search: string) {
  const terms = search.split(/\s+/).map((term) => searchedWords(term).replace(UNSPACED, ''));
  return [...new Set(terms)].filter((term) => term.trim());
}

export const patternsOf = (terms: string[]) =>
  terms.map((term) => `%${term.replaceAll('%', '\\%')}%`);

/** A few words of a page, around the first place where the longest of the terms stands. */
export function excerptOf(text: string, terms: string[]) {
  const [longest = ''] = terms.toSorted((a, b) => b.length - a.length);
  const words = text.match(new RegExp(`\\S{1,${EXCERPT.longestWord}}`, 'gu')) ?? [];
  const found = words.findIndex((word) => searchedWords(word).includes(longest));
  const start = Math.max(0, found - EXCERPT.wordsBefore);
  const end = start + EXCERPT.words;
  return (
    (start > 0 ? '…' : '') + words.slice(start, end).join(' ') + (end < words.length ? '…' : '')
  );
}
