import { LRUCache } from 'lru-cache';
import { runSql, type Connection } from '../../db/sql';

/** A book by its own id, or as the one that a project uses. */
export type WhichBook = { bookId: string } | { projectId: string };

/** A book as it was when it was opened, and the project that it was opened for. */
export interface OpenBook {
  id: string;
  number: number;
  /** 0 before the first import. */
  edition: number;
  projectId: string | null;
}

const opened = new LRUCache<string, OpenBook>({ max: 10_000 });

/** Gives nothing for a project that has no book. */
export async function openBook(connection: Connection, which: WhichBook) {
  const key = JSON.stringify(which);
  opened.delete(key);
  const [book] = await runSql<OpenBook>(
    connection,
    `SELECT id, number, edition, $projectId::uuid AS "projectId" FROM cost_books
     WHERE id = coalesce($bookId, (SELECT cost_book_id FROM projects WHERE id = $projectId))`,
    { bookId: null, projectId: null, ...which },
  );
  if (book?.edition) opened.set(key, book);
  return book;
}

/** It may be out of date, which `findMatches` checks as it searches. */
export function lastOpened(which: WhichBook) {
  return opened.get(JSON.stringify(which));
}
