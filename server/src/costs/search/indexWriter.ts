import { runSql, toColumns, type Connection } from '../../db/sql';
import type { ItemChange } from '../itemChanges';
import { isReworded } from '../mergeItem';
import type { CostBook } from '../models';
import { addWordUses } from './bookWords';
import { toEntry } from './lexemes';

/** Keeps a book's search entries and vocabulary in step with the changes of one import. */
export async function openIndexWriter(connection: Connection, book: CostBook) {
  const shelves = new Set<string>(book.shelves);
  const uses = new Map<string, number>();

  await runSql(connection, 'CREATE TEMPORARY TABLE new_entries (LIKE cost_entries) ON COMMIT DROP');

  function count(words: string[], step: number) {
    for (const word of words) uses.set(word, (uses.get(word) ?? 0) + step);
  }

  return {
    async write(changes: ItemChange[]) {
      const rows = [];
      for (const { was, now } of changes) {
        if (was && !isReworded(was, now)) continue;
        if (was) count(toEntry(book.number, was).vocabulary, -1);
        const { shelf, wordCount, lexemes, vocabulary } = toEntry(book.number, now);
        count(vocabulary, 1);
        shelves.add(shelf);
        rows.push({ ordinal: now.ordinal, wordCount, lexemes: shelf + lexemes.join(`\n${shelf}`) });
      }
      if (rows.length === 0) return;
      await runSql(
        connection,
        `INSERT INTO new_entries (book_id, ordinal, word_count, lexemes)
         SELECT $bookId, ordinal, word_count, array_to_tsvector(string_to_array(lines, chr(10)))
         FROM unnest($ordinal::integer[], $wordCount::integer[], $lexemes::text[])
           sent (ordinal, word_count, lines)`,
        { bookId: book.id, ...toColumns(rows) },
      );
    },

    /** Gives the book's shelves. */
    async finish() {
      // Shelf by shelf, the index fills faster and a search reads fewer pages.
      await runSql(
        connection,
        `INSERT INTO cost_entries SELECT * FROM new_entries ORDER BY word_count, ordinal
         ON CONFLICT (book_id, ordinal)
         DO UPDATE SET word_count = excluded.word_count, lexemes = excluded.lexemes`,
      );
      await addWordUses(connection, book.id, uses);
      // Every search would otherwise read through the newest entries one by one.
      await runSql(connection, `SELECT gin_clean_pending_list('cost_entries_lexemes')`);
      return [...shelves].sort();
    },
  };
}
