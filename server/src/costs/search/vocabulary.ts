import { runSql, type Connection } from '../../db/sql';
import { isNumber } from './wordKinds';

/** The book's words that start with a typed one: itself first, then the commonest. */
export type Completions = Map<string, string[]>;

/** So many are tried by name. A list holds one more only to show that there are others. */
export const FEW_COMPLETIONS = 5;

/** Sorts after every letter, so `start` to `start || this` spans all that begins with `start`. */
export const LAST_CHARACTER = "'\u{10FFFF}'";

/** Whether the book uses each word of a name. It keeps no list of its numbers. */
export function isInBook(name: string, completions: Completions) {
  return name.split(' ').every((word) => isNumber(word) || completions.get(word)?.[0] === word);
}

/** The entries of `Completions` for `$words`, as JSON, from `cost_books book`. */
export const COMPLETIONS = `(
  SELECT coalesce(json_agg(json_build_array(typed, found)), '[]')
  FROM unnest($words::text[]) typed, LATERAL (
    SELECT array_agg(word ORDER BY word <> typed, uses DESC, word) AS found FROM (
      SELECT word, uses FROM cost_words
      WHERE book_id = book.id AND word BETWEEN typed AND typed || ${LAST_CHARACTER}
      ORDER BY word <> typed, uses DESC, word LIMIT ${FEW_COMPLETIONS + 1}
    ) commonest
  ) completed WHERE found IS NOT NULL
)`;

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
