import { isListed } from '@quoin/contract/costs';
import { runSql, toColumns, type Connection } from '../../db/sql';
import { isReworded, type ItemChange } from '../itemChange';
import type { CostBook } from '../models';
import { addWordUses } from './bookWords';
import { toEntry } from './lexemes';

/** Keeps a book's search entries and vocabulary in step with the changes of one edition. */
export async function openIndexWriter(connection: Connection, book: CostBook) {
  const bands = new Set<string>(book.bands);
  const uses = new Map<string, number>();
  const unlisted: number[] = [];

  await runSql(connection, 'CREATE TEMPORARY TABLE new_entries (LIKE cost_entries) ON COMMIT DROP');

  function count(words: string[], step: number) {
    for (const word of words) uses.set(word, (uses.get(word) ?? 0) + step);
  }

  return {
    async write(changes: ItemChange[]) {
      const rows = [];
      for (const { was, now } of changes) {
        if (was && isListed(was)) {
          if (isListed(now) && !isReworded(was, now)) continue;
          count(toEntry(book.number, was).vocabulary, -1);
          if (!isListed(now)) unlisted.push(now.ordinal);
        }
        if (!isListed(now)) continue;
        const { band, wordCount, lexemes, vocabulary } = toEntry(book.number, now);
        count(vocabulary, 1);
        bands.add(band);
        rows.push({ ordinal: now.ordinal, wordCount, lexemes: band + lexemes.join(`\n${band}`) });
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

    /** Gives the book's bands. */
    async finish() {
      // Band by band, the index fills faster and a search reads fewer pages.
      await runSql(
        connection,
        `INSERT INTO cost_entries SELECT * FROM new_entries ORDER BY word_count, ordinal
         ON CONFLICT (book_id, ordinal)
         DO UPDATE SET word_count = excluded.word_count, lexemes = excluded.lexemes`,
      );
      await runSql(
        connection,
        'DELETE FROM cost_entries WHERE book_id = $bookId AND ordinal = ANY ($unlisted::integer[])',
        { bookId: book.id, unlisted },
      );
      await addWordUses(connection, book.id, uses);
      // Every search would otherwise read through the newest entries one by one.
      await runSql(connection, `SELECT gin_clean_pending_list('cost_entries_lexemes')`);
      return [...bands].sort();
    },
  };
}
