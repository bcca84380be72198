import type { Page, PageQuery } from '@quoin/contract/common';
import { Op, type Order } from 'sequelize';
import { z } from 'zod';
import { malformed } from './errors';

/** A page ends before the item that would take it past this, unless that is its first. */
export const MAX_PAGE_BYTES = 1024 * 1024;

export function writeCursor(position: unknown) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** The position that was put in a cursor, or undefined for the first page. */
export function readCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  position: Schema,
  { parameter, field } = { parameter: 'cursor', field: 'nextCursor' },
) {
  if (!cursor) return undefined;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const message = `${parameter} must be the ${field} of the page before.`;
    throw malformed(message, { [parameter]: message });
  }
}

/** Read `limit + 1` rows: the extra one only shows that there is another page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const items: Item[] = [];
  let bytes = 0;
  for (const row of rows.slice(0, limit)) {
    const item = present(row);
    bytes += Buffer.byteLength(JSON.stringify(item)) + 1;
    if (bytes > MAX_PAGE_BYTES && items.length > 0) break;
    items.push(item);
  }
  const last = rows.length > items.length ? rows[items.length - 1] : undefined;
  return { items, nextCursor: last ? writeCursor(positionOf(last)) : null };
}

/** Pages by a whole-number column that no two of the listed rows share. */
export function pageBy<Column extends string>(
  column: Column,
  direction: 'ASC' | 'DESC',
  { limit, cursor }: PageQuery,
) {
  const last = readCursor(cursor, z.int());
  const beyond =
    last === undefined ? {} : { [column]: { [direction === 'ASC' ? Op.gt : Op.lt]: last } };
  const order: Order = [[column, direction]];
  return {
    /** The options for `findAll`. */
    where: (where: object) => ({
      where: { ...where, ...beyond },
      order,
      limit: limit + 1,
      raw: true,
    }),
    of: <Row extends Record<Column, number | string>, Item>(
      rows: Row[],
      present: (row: Row) => Item,
    ) => toPage(rows, limit, (row) => Number(row[column]), present),
  };
}
