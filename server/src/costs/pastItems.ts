import type { CostItem } from '@quoin/contract/costs';
import { runSql, toColumns, type Connection } from '../db/sql';
import { ITEM_COLUMNS, PAST_ITEM_COLUMNS } from './models';

export type SeenItem = CostItem & { bookId: string; currency: string };

/**
 * Each item as it stood in the edition that it was shown with. With no edition it is as it last was
 * in `unit`, or as it is today. Gives nothing in the place of a state that never was.
 */
export async function readItemsAsSeen(
  connection: Connection,
  seen: { id: string; edition?: number | null; unit?: string }[],
): Promise<(SeenItem | undefined)[]> {
  if (seen.length === 0) return [];
  const rows = await runSql<SeenItem & { place: number }>(
    connection,
    `SELECT state.*, item.book_id AS "bookId", book.currency, seen.place::integer
     FROM unnest($id::uuid[], $edition::integer[], $unit::text[])
       WITH ORDINALITY seen (id, edition, unit, place)
     JOIN cost_items item ON item.id = seen.id
     JOIN cost_books book ON book.id = item.book_id, LATERAL (
       SELECT * FROM (
         SELECT ${ITEM_COLUMNS}
         UNION ALL
         SELECT ${PAST_ITEM_COLUMNS} FROM past_cost_items past
         WHERE (past.book_id, past.ordinal) = (item.book_id, item.ordinal)
       ) known
       WHERE coalesce(known.edition = seen.edition, known.unit = seen.unit, true)
       ORDER BY known.edition = item.edition DESC, known.edition DESC LIMIT 1
     ) state`,
    toColumns(seen.map(({ id, edition = null, unit = null }) => ({ id, edition, unit }))),
  );
  const byPlace = new Map(rows.map(({ place, ...item }) => [place, item]));
  return seen.map((_, index) => byPlace.get(index + 1));
}
