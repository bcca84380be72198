import { LRUCache } from 'lru-cache';
import { runSql, type Connection } from '../../db/sql';
import type { OpenBook } from './openBook';
import { toVocabulary, type Vocabulary } from './vocabulary';

/** Across all books. One book with more than this is held alone. */
const MOST_WORDS_HELD = 500_000;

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

async function readVocabulary(connection: Connection, bookId: string) {
  const [row] = await runSql<{ words: string[] | null }>(
    connection,
    'SELECT json_agg(word ORDER BY uses DESC, word) AS words FROM cost_words WHERE book_id = $bookId',
    { bookId },
  );
  return toVocabulary(row?.words ?? []);
}

const held = new LRUCache<string, Vocabulary, () => Promise<Vocabulary>>({
  maxSize: MOST_WORDS_HELD,
  sizeCalculation: ({ size }) => Math.min(size + 1, MOST_WORDS_HELD),
  fetchMethod: (_edition, _stale, { context: read }) => read(),
  ignoreFetchAbort: true,
});

/** A book's words are read once for each edition, whichever copy of the server made it. */
export function vocabularyOf(connection: Connection, { id, edition }: OpenBook) {
  return held.forceFetch(`${id} ${edition}`, {
    context: () => readVocabulary(connection, id),
  });
}
