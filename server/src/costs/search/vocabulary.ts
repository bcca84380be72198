import { runSql, type Connection } from '../sql';
import { isNumber } from './wordKinds';

/** The book's words that start with a typed one: itself first, then the commonest. */
export type Completions = Map<string, string[]>;

/** So many are tried by name. A list holds one more only to show that there are others. */
export const FEW_COMPLETIONS = 5;

/** Sorts after every letter, so `start` to `start || this` spans all that begins with `start`. */
export const LAST_CHARACTER = 'chr(1114111)';

/** Whether the book uses each word of a name. It keeps no list of its numbers. */
export function isInBook(name: string, completions: Completions) {
  return name.split(' ').every((word) => isNumber(word) || completions.get(word)?.[0] === word);
}

export async function completeWords(
  connection: Connection,
  bookId: string,
  words: string[],
): Promise<Completions> {
  if (words.length === 0) return new Map();
  const rows = await runSql<{ typed: string; found: string[] }>(
    connection,
    `SELECT typed, ARRAY(
       SELECT word FROM cost_words
       WHERE book_id = $bookId AND word BETWEEN typed AND typed || ${LAST_CHARACTER}
       ORDER BY word <> typed, uses DESC, word LIMIT ${FEW_COMPLETIONS + 1}
     ) AS found FROM unnest($words::text[]) typed`,
    { bookId, words },
  );
  return new Map(rows.filter(({ found }) => found.length > 0).map((row) => [row.typed, row.found]));
}

/** Adds to the count of each word, or takes from it, and forgets words no longer used. */
export async function addWordUses(
  connection: Connection,
  bookId: string,
  uses: Map<string, number>,
) {
  await runSql(
    connection,
    `INSERT INTO cost_words (book_id, word, uses)
     SELECT $bookId, * FROM unnest($words::text[], $uses::integer[])
     ON CONFLICT (book_id, word) DO UPDATE SET uses = cost_words.uses + excluded.uses`,
    { bookId, words: [...uses.keys()], uses: [...uses.values()] },
  );
  await runSql(connection, 'DELETE FROM cost_words WHERE book_id = $bookId AND uses <= 0', {
    bookId,
  });
}
