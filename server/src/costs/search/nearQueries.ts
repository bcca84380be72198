import type { Vocabulary } from './vocabulary';
import { isFiller, isUnit } from './wordKinds';
import { toKey, toWords } from './words';

/** With fewer words than this, what is left after one is taken out is another search. */
const FEWEST_WORDS = 3;
const MOST_WORDS_TRIED = 4;
const ENDING = /(?<=.{3})(ing|ed|er|ion|ment|al)s?$/;

/** Sizes, grades and codes are never changed or left out. */
const isPlainWord = (word: string) =>
  /^\p{L}{3,}$/u.test(word) && !toWords(word).some((each) => isFiller(each) || isUnit(each));

/** The book's commonest other word of the same stem: "relocate" for "relocating". */
function relative(word: string, vocabulary: Vocabulary) {
  if (!ENDING.test(word)) return undefined;
  const stem = word.replace(ENDING, '');
  return vocabulary
    .complete(stem)
    .find(
      (other) =>
        other !== word && [other.replace(ENDING, ''), other.replace(/e?s?$/, '')].includes(stem),
    );
}

/**
 * What to try where no item has every word: one of them with another ending, and then one of them
 * left out. The words that the book uses least are the likeliest to be the user's own.
 */
export function nearQueries(query: string, vocabulary: Vocabulary): string[] {
  const typed = query.split(/\s+/);
  const words = typed
    .map((text, at) => ({ word: toKey(text.replace(/,$/, '')), at }))
    .filter(({ word }) => isPlainWord(word))
    .sort((a, b) => vocabulary.rarity(b.word) - vocabulary.rarity(a.word))
    .slice(0, MOST_WORDS_TRIED);
  const reworded = words.flatMap(({ word, at }) => {
    const other = relative(word, vocabulary);
    return other ? typed.with(at, other).join(' ') : [];
  });
  const isLongEnough =
    words.length > 1 &&
    typed.filter((text) => !toWords(text).every((word) => isFiller(word) || isUnit(word))).length >=
      FEWEST_WORDS;
  return [
    ...reworded,
    ...(isLongEnough ? words.map(({ at }) => typed.toSpliced(at, 1).join(' ')) : []),
  ];
}
