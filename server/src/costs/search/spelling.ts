import leven from 'leven';
import { neighbours } from './neighbours';
import { namesFor, ONE_WORD_NAMES } from './synonyms';
import { toTerms } from './terms';
import type { Vocabulary } from './vocabulary';
import { toKey } from './words';

const SHORTEST_MENDED = 3;
const SHORTEST_WITH_TWO_SLIPS = 7;
const SHORTEST_HALF = 3;
const MOST_SUGGESTIONS = 3;
const MOST_READINGS = 4;

/** With more unknown words than this, the text is not about this book at all. */
const MOST_MENDED = 4;

/** How far each kind of error counts as being from what was meant, in slips of one letter. */
const DISTANCE = { commonSlip: 0.5, missingSpace: 1.5, slipInStart: 3 };

function canBeMended(word: string) {
  return /^[\p{L}\p{M}]+$/u.test(word) && [...word].length >= SHORTEST_MENDED;
}

function unknownWords(query: string, vocabulary: Vocabulary) {
  const isKnown = (name: string) => vocabulary.has(name) || namesFor(name).length > 0;
  const words = toTerms(query, vocabulary)
    .filter(({ completions, others }) => completions.length === 0 && !others.some(isKnown))
    .map(({ typed }) => typed);
  return [...new Set(words)].filter(canBeMended);
}

/** The word with two neighbouring letters swapped, or made one where they are the same. */
function undoCommonSlips([...letters]: string) {
  return neighbours(letters).map(([a, b], at) =>
    letters.toSpliced(at, 2, a === b ? a : b + a).join(''),
  );
}

/** Three letters may be an abbreviation, so only a missing one or a swap counts as a slip there. */
function distanceFrom(typed: string) {
  const likeliest = new Set(undoCommonSlips(typed));
  const mostSlips = typed.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  const slipsTo = (word: string) =>
    Math.abs(word.length - typed.length) > mostSlips
      ? Infinity
      : leven(typed, word, { maxDistance: mostSlips + 1 });

  return (word: string) => {
    if (likeliest.has(word)) return DISTANCE.commonSlip;
    if (typed.length === SHORTEST_MENDED && word.length <= typed.length) return Infinity;
    const slips = slipsTo(word);
    if (slips <= mostSlips) return slips;
    if (mostSlips === 1) return Infinity;
    const start = word.slice(0, typed.length);
    return likeliest.has(start) || slipsTo(start) === 1 ? DISTANCE.slipInStart : Infinity;
  };
}

function halves([...letters]: string) {
  return letters
    .map((_, cut) => letters.toSpliced(cut, 0, ' ').join(''))
    .slice(SHORTEST_HALF, 1 - SHORTEST_HALF);
}

/**
 * What may have been meant by a word that the book lacks, likeliest first: one of its words or a
 * trade name, two words run together, or a longer word with a slip in its start.
 */
function suggestWords(typed: string, vocabulary: Vocabulary) {
  const names = ONE_WORD_NAMES.filter((name) => name[0] === typed[0]);
  const distanceTo = distanceFrom(typed);
  const near = [...vocabulary.resemble(typed), ...names].filter(
    (word) => distanceTo(word) < Infinity,
  );
  const distance = (meant: string) =>
    meant.includes(' ') ? DISTANCE.missingSpace : distanceTo(meant);

  return [...new Set(near), ...halves(typed).filter(vocabulary.has)]
    .sort((a, b) => distance(a) - distance(b) || vocabulary.rarity(a) - vocabulary.rarity(b))
    .slice(0, MOST_SUGGESTIONS);
}

/** The query with one word replaced, and all else just as it was typed. */
function respell(query: string, word: string, meant: string) {
  return query.replace(/[\p{L}\p{M}]+/gu, (typed) => (toKey(typed) === word ? meant : typed));
}

/** The query with all its unknown words mended, likeliest first. */
export function suggestQueries(query: string, vocabulary: Vocabulary) {
  const unknown = unknownWords(query, vocabulary);
  if (unknown.length > MOST_MENDED) return [];
  let queries = [query];
  for (const word of unknown) {
    const suggestions = suggestWords(word, vocabulary);
    queries = queries.flatMap((text) => suggestions.map((meant) => respell(text, word, meant)));
  }
  return queries.filter((text) => text !== query).slice(0, MOST_READINGS);
}
