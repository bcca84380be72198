import type { Connection } from '../sql';
import { canBeMended, mendWord, respell } from './spelling';
import { namesFor } from './synonyms';
import { toTerms, type Term } from './terms';
import { completeWords, isInBook, type Completions } from './vocabulary';
import { isNumber } from './words';

/** With more unknown words than this, the text is not about this book at all. */
const MOST_MENDED = 4;

export interface Reading {
  terms: Term[];
  completions: Completions;
  correctedQuery?: string;
}

async function readAsTyped(connection: Connection, bookId: string, query: string) {
  const names = toTerms(query).flatMap(({ typed, others }) => [typed, ...others]);
  const words = [...new Set(names.flatMap((name) => name.split(' ')))];
  const completions = await completeWords(
    connection,
    bookId,
    words.filter((word) => !isNumber(word)),
  );
  return { terms: toTerms(query, completions), completions };
}

function unknownWords({ terms, completions }: Reading) {
  const isKnown = (name: string) => isInBook(name, completions) || namesFor(name).length > 0;
  return terms
    .filter(({ typed, others }) => !completions.has(typed) && !others.some(isKnown))
    .map(({ typed }) => typed)
    .filter(canBeMended);
}

/** Reads a query in the light of a book's vocabulary, mending the words that it lacks. */
export async function readQuery(
  connection: Connection,
  bookId: string,
  query: string,
): Promise<Reading> {
  const asTyped = await readAsTyped(connection, bookId, query);
  const unknown = new Set(unknownWords(asTyped));
  if (unknown.size > MOST_MENDED) return asTyped;

  const mended = new Map<string, string>();
  for (const word of unknown) {
    const meant = await mendWord(connection, bookId, word);
    if (!meant) return asTyped;
    mended.set(word, meant);
  }
  const correctedQuery = respell(query, mended);
  if (correctedQuery === query) return asTyped;
  return { ...(await readAsTyped(connection, bookId, correctedQuery)), correctedQuery };
}
