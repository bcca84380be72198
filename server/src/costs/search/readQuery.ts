import type { Connection } from '../sql';
import { canBeMended, respell, suggestWords } from './spelling';
import { namesFor } from './synonyms';
import { toTerms, type Term } from './terms';
import { toTiers } from './tiers';
import { completeWords, isInBook, type Completions } from './vocabulary';
import { isNumber } from './wordKinds';

/** With more unknown words than this, the text is not about this book at all. */
const MOST_MENDED = 4;
const MOST_READINGS = 4;

/** Reads a query in the light of a book's vocabulary. */
export async function readQuery(connection: Connection, bookId: string, query: string) {
  const names = toTerms(query).flatMap(({ typed, others }) => [typed, ...others]);
  const words = [...new Set(names.flatMap((name) => name.split(' ')))];
  const completions = await completeWords(
    connection,
    bookId,
    words.filter((word) => !isNumber(word)),
  );
  const terms = toTerms(query, completions);
  return { tiers: toTiers(terms, completions), unknown: unknownWords(terms, completions) };
}

function unknownWords(terms: Term[], completions: Completions) {
  const isKnown = (name: string) => isInBook(name, completions) || namesFor(name).length > 0;
  const words = terms
    .filter(({ typed, others }) => !completions.has(typed) && !others.some(isKnown))
    .map(({ typed }) => typed);
  return [...new Set(words)].filter(canBeMended);
}

/** The query with all its unknown words mended, likeliest first. */
export async function suggestQueries(
  connection: Connection,
  bookId: string,
  query: string,
  unknown: string[],
) {
  if (unknown.length > MOST_MENDED) return [];
  let queries = [query];
  for (const word of unknown) {
    const suggestions = await suggestWords(connection, bookId, word);
    queries = queries.flatMap((text) => suggestions.map((meant) => respell(text, word, meant)));
  }
  return queries.filter((text) => text !== query).slice(0, MOST_READINGS);
}
