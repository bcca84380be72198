import type { CostItem } from '@quoin/contract/costs';
import { runSql, type Connection } from '../db/sql';
import { ITEM_COLUMNS, PAST_ITEM_COLUMNS } from './models';

export type SeenItem = CostItem & { bookId: string; currency: string };

/**
 * Each item as it stood in the edition that it was shown with, or as it is today where none is
 * named. Gives nothing in the place of an item, or an edition of one, that never was.
 */
export async function readItemsAsSeen(
  connection: Connection,
  seen: { id: string; edition?: number | null }[],
): Promise<(SeenItem | undefined)[]> {
  const rows = await runSql<SeenItem & { place: number }>(
    connection,
    `SELECT state.*, item.book_id AS "bookId", book.currency, seen.place::integer
     FROM unnest($ids::uuid[], $editions::integer[]) WITH ORDINALITY seen (id, edition, place)
     JOIN cost_items item ON item.id = seen.id
     JOIN cost_books book ON book.id = item.book_id, LATERAL (
       SELECT ${ITEM_COLUMNS} WHERE item.edition = coalesce(seen.edition, item.edition)
       UNION ALL
       SELECT ${PAST_ITEM_COLUMNS} FROM past_cost_items past
       WHERE (past.book_id, past.ordinal, past.edition) = (item.book_id, item.ordinal, seen.edition)
       LIMIT 1
     ) state`,
    { ids: seen.map(({ id }) => id), editions: seen.map(({ edition }) => edition ?? null) },
  );
  const byPlace = new Map(rows.map(({ place, ...item }) => [place, item]));
  return seen.map((_, index) => byPlace.get(index + 1));
}
