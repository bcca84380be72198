import { LONGEST_NAME, namesFor, ONE_WORD_NAMES } from './synonyms';
import type { Vocabulary } from './vocabulary';
import { isFiller, isNumber, isTelling } from './wordKinds';
import { toTypedWords } from './words';

const MOST_WORDS = 32;
const SHORTEST_START_OF_NAME = 4;

/** One thing that an item must mention. */
export interface Term {
  /** One word, or the several of a trade name such as "gypsum board". */
  typed: string;
  /** The book's words that start with it. Without any, it may be the start of a trade name. */
  completions: string[];
  /** Other ways to write it: its singular or plural, and its synonyms. */
  others: string[];
  /** It must come straight after the term before, as the 30 of "C30" must. */
  isJoined: boolean;
}

/** A name, and what its singular or plural might be. The book's vocabulary settles which. */
function inflect(name: string) {
  if (!/[a-z]{3}$/.test(name)) return [name];
  if (name.endsWith('ies')) return [name, name.slice(0, -1), `${name.slice(0, -3)}y`];
  if (/(s|x|ch|sh)es$/.test(name)) return [name, name.slice(0, -1), name.slice(0, -2)];
  if (/..[^s]s$/.test(name)) return [name, name.slice(0, -1)];
  if (/[^aeiou]y$/.test(name)) return [name, `${name.slice(0, -1)}ies`];
  return [name, /(s|x|ch|sh)$/.test(name) ? `${name}es` : `${name}s`];
}

function synonymsOf(name: string) {
  return inflect(name).flatMap(namesFor);
}

function otherForms(typed: string, isInBook: boolean) {
  const isUnfinished = !isInBook && typed.length >= SHORTEST_START_OF_NAME;
  const meant = isUnfinished ? ONE_WORD_NAMES.filter((name) => name.startsWith(typed)) : [];
  const names = [typed, ...[typed, ...meant].flatMap(synonymsOf)];
  return [...new Set(names.flatMap(inflect))].filter((name) => name !== typed);
}

function tellingWords(query: string) {
  return toTypedWords(query).flatMap(({ text, touches }, at, all) => {
    const before = all[at - 1]?.text ?? '';
    const next = all[at + 1]?.text;
    // The last word may be unfinished: "for" is on the way to "formwork".
    if (next && !isTelling(text, next)) return [];
    return { text, isJoined: touches && !isNumber(before) && !isFiller(before) };
  });
}

export function toTerms(query: string, vocabulary: Vocabulary) {
  const words = tellingWords(query).slice(0, MOST_WORDS);
  const terms: Term[] = [];
  while (words[0]) {
    const name = words.slice(0, LONGEST_NAME).map(({ text }) => text);
    while (name.length > 1 && synonymsOf(name.join(' ')).length === 0) name.pop();
    const typed = name.join(' ');
    const completions = vocabulary.complete(typed);
    const others = otherForms(typed, completions.length > 0);
    terms.push({ typed, completions, others, isJoined: words[0].isJoined });
    words.splice(0, name.length);
  }
  return terms;
}
