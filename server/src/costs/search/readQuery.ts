import { runSql, type Connection } from '../../db/sql';
import type { CostBook } from '../models';
import { canBeMended, respell, suggestWords } from './spelling';
import { namesFor } from './synonyms';
import { toTerms, type Term } from './terms';
import { toTiers } from './tiers';
import { COMPLETIONS, isInBook, LAST_CHARACTER, type Completions } from './vocabulary';
import { isNumber } from './wordKinds';
import { toKey } from './words';

/** With more unknown words than this, the text is not about this book at all. */
const MOST_MENDED = 4;
const MOST_READINGS = 4;

/** A book by its own id, or as the one that a project uses. */
export type WhichBook = { bookId: string } | { projectId: string };

export type SearchedBook = Pick<CostBook, 'id' | 'number' | 'shelves'>;

interface BookRow extends SearchedBook {
  startsCode: boolean;
  completed: [string, string[]][];
}

/**
 * Reads a query in the light of a book's codes and vocabulary, where there is such a book. It is
 * one statement, since a search spends more on round trips than on the index.
 */
export async function readQuery(connection: Connection, which: WhichBook, query: string) {
  const names = toTerms(query).flatMap(({ typed, others }) => [typed, ...others]);
  const words = names.flatMap((name) => name.split(' ')).filter((word) => !isNumber(word));
  const [row] = await runSql<BookRow>(
    connection,
    `SELECT id, number, shelves, ${COMPLETIONS} AS completed, (
       SELECT code_key FROM cost_items WHERE code_key BETWEEN key AND key || ${LAST_CHARACTER}
       ORDER BY code_key LIMIT 1
     ) IS NOT NULL AS "startsCode"
     FROM cost_books book, concat(number, ':', $key::text) key
     WHERE id = coalesce($bookId, (SELECT cost_book_id FROM projects WHERE id = $projectId))`,
    { bookId: null, projectId: null, ...which, key: toKey(query), words: [...new Set(words)] },
  );
  if (!row) return undefined;

  const { startsCode, completed, ...book } = row;
  const completions = new Map(completed);
  const terms = toTerms(query, completions);
  return {
    book,
    startsCode,
    tiers: toTiers(terms, completions),
    unknown: unknownWords(terms, completions),
  };
}

export type Reading = NonNullable<Awaited<ReturnType<typeof readQuery>>>;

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
