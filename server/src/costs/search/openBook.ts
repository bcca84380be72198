import { runSql, type Connection } from '../../db/sql';
import type { CostBook } from '../models';
import { toKey } from './words';

/** Sorts after every letter, so `start` to `start || this` spans all that begins with `start`. */
export const LAST_CHARACTER = "'\u{10FFFF}'";

/** A book by its own id, or as the one that a project uses. */
export type WhichBook = { bookId: string } | { projectId: string };

export interface SearchedBook extends Pick<CostBook, 'id' | 'number' | 'shelves' | 'importedAt'> {
  /** Some item's code starts with the query. */
  hasCode: boolean;
}

/** Gives nothing for a project that has no book. */
export async function openBook(connection: Connection, which: WhichBook, query: string) {
  const [book] = await runSql<SearchedBook>(
    connection,
    `SELECT id, number, shelves, imported_at AS "importedAt", (
       SELECT code_key FROM cost_items WHERE code_key BETWEEN key AND key || ${LAST_CHARACTER}
       ORDER BY code_key LIMIT 1
     ) IS NOT NULL AS "hasCode"
     FROM cost_books, concat(number, ':', $key::text) key
     WHERE id = coalesce($bookId, (SELECT cost_book_id FROM projects WHERE id = $projectId))`,
    { bookId: null, projectId: null, ...which, key: toKey(query) },
  );
  return book;
}
