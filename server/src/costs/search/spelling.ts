import { runSql, type Connection } from '../../db/sql';
import { neighbours } from './neighbours';
import { ONE_WORD_NAMES } from './synonyms';
import { LAST_CHARACTER } from './vocabulary';
import { toKey } from './words';

const SHORTEST_MENDED = 3;
const SHORTEST_WITH_TWO_SLIPS = 7;
const SHORTEST_HALF = 3;
const MOST_SUGGESTIONS = 3;

export function canBeMended(word: string) {
  return /^[\p{L}\p{M}]+$/u.test(word) && [...word].length >= SHORTEST_MENDED;
}

/** The word with two neighbouring letters swapped, or made one where they are the same. */
function undoCommonSlips(letters: string[]) {
  return neighbours(letters).map(([a, b], at) =>
    letters.toSpliced(at, 2, a === b ? a : b + a).join(''),
  );
}

/**
 * What may have been meant by a word that the book lacks, likeliest first: one of its words or a
 * trade name, two words run together, or a longer word with a slip in its start. Only words that
 * share the first letter or the last two are compared. Three letters may be an abbreviation, so
 * they are mended only where one is missing or two are swapped.
 */
export async function suggestWords(connection: Connection, bookId: string, typed: string) {
  const letters = [...typed];
  const [first = ''] = letters;
  const rows = await runSql<{ word: string }>(
    connection,
    `WITH candidate AS (
       SELECT word, uses FROM cost_words
       WHERE book_id = $bookId AND word BETWEEN $first AND $first || ${LAST_CHARACTER}
       UNION ALL
       SELECT word, uses FROM cost_words
       WHERE book_id = $bookId AND right(word, 2) = right($typed, 2)
       UNION ALL
       SELECT unnest($names::text[]), 0
     ), scored AS (
       SELECT word, uses, CASE
         WHEN word = ANY ($likeliest::text[]) THEN 0.5
         WHEN length($typed) = ${SHORTEST_MENDED} AND length(word) <= length($typed) THEN NULL
         WHEN levenshtein_less_equal(word, $typed, $slips) <= $slips THEN levenshtein(word, $typed)
         WHEN $slips = 1 THEN NULL
         WHEN left(word, length($typed)) = ANY ($likeliest::text[]) THEN 3
         WHEN levenshtein_less_equal(left(word, length($typed)), $typed, 1) = 1 THEN 3
       END AS distance FROM candidate
       UNION ALL
       SELECT left($typed, cut) || ' ' || substr($typed, cut + 1), 0, 1.5
       FROM generate_series(${SHORTEST_HALF}, length($typed) - ${SHORTEST_HALF}) cut
       WHERE 2 = (
         SELECT count(*) FROM cost_words
         WHERE book_id = $bookId AND word IN (left($typed, cut), substr($typed, cut + 1))
       )
     )
     SELECT word FROM scored WHERE distance IS NOT NULL
     GROUP BY word ORDER BY min(distance), max(uses) DESC, word LIMIT ${MOST_SUGGESTIONS}`,
    {
      bookId,
      typed,
      first,
      likeliest: undoCommonSlips(letters),
      names: ONE_WORD_NAMES.filter((name) => name.startsWith(first)),
      slips: letters.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2,
    },
  );
  return rows.map(({ word }) => word);
}

/** The query with one word replaced, and all else just as it was typed. */
export function respell(query: string, word: string, meant: string) {
  return query.replace(/[\p{L}\p{M}]+/gu, (typed) => (toKey(typed) === word ? meant : typed));
}
