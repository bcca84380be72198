import { runSql, type Connection } from '../db/sql';
import { looseCode } from './alikeCodes';
import type { BookItem } from './itemChange';

const CODES_AT_ONCE = 5000;

type StoredCode = Pick<BookItem, 'ordinal' | 'code' | 'status'>;

async function* storedCodes(connection: Connection, bookId: string) {
  for (let after = 0; ; after += CODES_AT_ONCE) {
    const rows = await runSql<StoredCode>(
      connection,
      `SELECT ordinal, code, status FROM cost_items
       WHERE book_id = $bookId AND ordinal > $after AND ordinal <= $after + ${CODES_AT_ONCE}`,
      { bookId, after },
    );
    if (rows.length === 0) return;
    yield rows;
  }
}

/**
 * Pairs a file's codes with a book's items, by their ordinals. An item that the file does not name
 * exactly goes to the first new code that is like its own.
 */
export async function matchCodes(connection: Connection, bookId: string, codes: string[]) {
  const unknown = new Set(codes);
  const ordinals = new Map<string, number>();
  const unnamed = new Map<string, number[]>();
  let lastOrdinal = 0;

  for await (const rows of storedCodes(connection, bookId)) {
    lastOrdinal += rows.length;
    for (const { ordinal, code, status } of rows) {
      if (unknown.delete(code)) ordinals.set(code, ordinal);
      else if (status !== 'undone') {
        const key = looseCode(code);
        unnamed.set(key, [...(unnamed.get(key) ?? []), ordinal]);
      }
    }
  }
  for (const code of unnamed.size > 0 ? unknown : []) {
    const ordinal = unnamed.get(looseCode(code))?.shift();
    if (ordinal) ordinals.set(code, ordinal);
  }
  return { ordinals, missing: [...unnamed.values()].flat(), lastOrdinal };
}
