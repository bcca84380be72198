import { LRUCache } from 'lru-cache';
import { runSql, type Connection } from '../../db/sql';
import { notFound } from '../../http/errors';
import { Project } from '../../projects/models';
import { findRole } from '../../projects/roles';

/** A book by its own id, or as the one that a member's project uses. */
export type WhichBook = { bookId: string } | { projectId: string; userId: string };

interface Edition {
  id: string;
  number: number;
  /** As PostgreSQL writes it, so that it compares exactly. Null before the first import. */
  importedAt: string | null;
}

/** A book as it was when it was opened, and whom it was opened for. */
export type OpenBook = Edition & { projectId: string | null; userId: string | null };

const opened = new LRUCache<string, OpenBook>({ max: 10_000 });

/** Refuses anyone who is no member, and gives nothing for a project that has no book. */
export async function openBook(connection: Connection, which: WhichBook) {
  const key = JSON.stringify(which);
  opened.delete(key);
  if ('projectId' in which) {
    const { userId, projectId } = which;
    if (!(await findRole(connection.db, userId, { model: Project, id: projectId })))
      throw notFound();
  }

  const asked = { bookId: null, projectId: null, userId: null, ...which };
  const [edition] = await runSql<Edition>(
    connection,
    `SELECT id, number, imported_at::text AS "importedAt" FROM cost_books
     WHERE id = coalesce($bookId, (SELECT cost_book_id FROM projects WHERE id = $projectId))`,
    asked,
  );
  const book: OpenBook | undefined = edition && { ...asked, ...edition };
  if (book?.importedAt) opened.set(key, book);
  return book;
}

/** It may be out of date, or its member removed. `findMatches` checks both as it searches. */
export function lastOpened(which: WhichBook) {
  return opened.get(JSON.stringify(which));
}
