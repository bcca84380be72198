import type { Page } from '@quoin/contract/common';
import type { z } from 'zod';
import { malformed } from './errors';

/** The position that `toPage` put in a cursor, or undefined for the first page. */
export function readCursor<Schema extends z.ZodType>(cursor: string | undefined, position: Schema) {
  if (!cursor) return undefined;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const message = 'cursor must be the nextCursor of the page before.';
    throw malformed(message, { cursor: message });
  }
}

/** Read `limit + 1` rows: the extra one only shows that there is another page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  };
}
