import type { CostItem } from '@quoin/contract/costs';
import { z } from 'zod';
import { runSql, type Connection } from '../../db/sql';
import { readCursor } from '../../http/paging';
import { ITEM_COLUMNS } from '../models';
import { allOf, has, BAND_GAP, type Condition } from './conditions';
import { lexeme } from './lexemes';
import type { OpenBook } from './openBook';
import { bookKey, toKey } from './words';

/** One page's worth of a search. An empty filter lets everything through. */
export interface Search {
  query: string;
  unit: string;
  category: string;
  count: number;
  cursor?: string;
}

/** `place` is where the next page would start after this item. */
export type Found = CostItem & { place: unknown };

const bookPlaceSchema = z.int32();
const matchPlaceSchema = z.union([
  z.string().refine((code) => !code.includes('\0')),
  z.tuple([z.int32().positive(), z.int32(), z.int32(), z.int32()]),
]);

function filterKeys({ number }: OpenBook, { unit, category }: Search) {
  const keyOf = (filter: string) => (filter ? bookKey(number, filter) : null);
  return { unitKey: keyOf(unit), categoryKey: keyOf(category) };
}

export function findInOrder(connection: Connection, book: OpenBook, search: Search) {
  const after = readCursor(search.cursor, bookPlaceSchema) ?? 0;
  return runSql<Found>(
    connection,
    `SELECT ${ITEM_COLUMNS}, ordinal AS place FROM cost_items item
     WHERE book_id = $bookId AND ordinal > $after AND status IN ('priced', 'poa')
       AND ($unitKey::text IS NULL OR unit_key = $unitKey)
       AND ($categoryKey::text IS NULL OR category_key = $categoryKey)
     ORDER BY ordinal LIMIT $count`,
    { ...filterKeys(book, search), bookId: book.id, count: search.count, after },
  );
}

/**
 * Items whose code starts with the query, then others by tier, by length and in the book's order.
 * It is one statement, since a round trip costs about as much as the index does. Gives null where
 * the book must be opened again.
 */
export async function findMatches(
  connection: Connection,
  book: OpenBook,
  search: Search,
  tiers: Condition[],
) {
  const { query, unit, category, count, cursor } = search;
  const after = readCursor(cursor, matchPlaceSchema) ?? '';
  const code = typeof after === 'string' ? after : '';
  const [tier, band, wordCount, ordinal] = typeof after === 'string' ? [0, 0, 0, 0] : after;
  const filters = [
    ...(unit ? [has(lexeme.unit(toKey(unit)))] : []),
    ...(category ? [has(lexeme.category(toKey(category)))] : []),
  ];

  const [row] = await runSql<{ found: Found[] | null }>(
    connection,
    `SELECT search_cost_items(
       $projectId, $id, $edition, $count,
       $start, $unitKey, $categoryKey, $codeKey, $code,
       $tiers, $gap, $tier, $band, $wordCount, $ordinal
     ) AS found`,
    {
      ...book,
      ...filterKeys(book, search),
      count,
      start: bookKey(book.number, query),
      codeKey: bookKey(book.number, code),
      code,
      tiers: tiers.map((condition) => allOf([condition, ...filters])),
      gap: BAND_GAP,
      tier,
      band,
      wordCount,
      ordinal,
    },
  );
  return row?.found;
}
