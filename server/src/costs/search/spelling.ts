import { runSql, type Connection } from '../sql';
import { neighbours } from './neighbours';
import { ONE_WORD_NAMES } from './synonyms';
import { LAST_CHARACTER } from './vocabulary';
import { toWords } from './words';

const SHORTEST_MENDED = 4;
const SHORTEST_WITH_TWO_SLIPS = 7;
const SHORTEST_HALF = 3;

export function canBeMended(word: string) {
  return /^[\p{L}\p{M}]+$/u.test(word) && [...word].length >= SHORTEST_MENDED;
}

/**
 * What was probably meant by a word that the book lacks: the nearest and then the commonest of
 * its words and the trade names, two words run together, or a word with a slip in its start.
 * Only words that share the first letter or the last two are compared.
 */
export async function mendWord(connection: Connection, bookId: string, typed: string) {
  const letters = [...typed];
  const [first = ''] = letters;
  const swaps = neighbours(letters).map(([a, b], at) => letters.toSpliced(at, 2, b, a).join(''));

  const [best] = await runSql<{ word: string }>(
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
         WHEN word = ANY ($swaps::text[]) THEN 1
         WHEN levenshtein_less_equal(word, $typed, $slips) <= $slips THEN levenshtein(word, $typed)
         WHEN left(word, length($typed)) = ANY ($swaps::text[]) THEN 3
         WHEN $slips > 1 AND levenshtein_less_equal(left(word, length($typed)), $typed, 1) = 1 THEN 3
       END AS distance FROM candidate
       UNION ALL
       SELECT left($typed, cut) || ' ' || substr($typed, cut + 1), 0, 1.5
       FROM generate_series(${SHORTEST_HALF}, length($typed) - ${SHORTEST_HALF}) cut
       WHERE 2 = (
         SELECT count(*) FROM cost_words
         WHERE book_id = $bookId AND word IN (left($typed, cut), substr($typed, cut + 1))
       )
     )
     SELECT word FROM scored WHERE distance IS NOT NULL ORDER BY distance, uses DESC, word LIMIT 1`,
    {
      bookId,
      typed,
      swaps,
      first,
      names: ONE_WORD_NAMES.filter((name) => name.startsWith(first)),
      slips: letters.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2,
    },
  );
  return best?.word;
}

/** The query with its mended words replaced, and all else just as it was typed. */
export function respell(query: string, mended: Map<string, string>) {
  return query.replace(/[\p{L}\p{M}]+/gu, (typed) => mended.get(toWords(typed).join()) ?? typed);
}
