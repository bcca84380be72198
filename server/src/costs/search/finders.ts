import type { CostItem } from '@quoin/contract/costs';
import { z } from 'zod';
import { runSql, type Connection } from '../../db/sql';
import { ITEM_COLUMNS } from '../models';
import { allOf, has, SHELF_GAP, type Condition } from './conditions';
import { lexeme } from './lexemes';
import { LAST_CHARACTER, type SearchedBook } from './openBook';
import { bookKey, toKey } from './words';

/** The book and filters of one search. An empty filter lets everything through. */
export interface Scope {
  connection: Connection;
  book: SearchedBook;
  unit: string;
  category: string;
}

/** `place` is where the next page would start after this item. */
export type Found = CostItem & { place: unknown };

export const bookPlaceSchema = z.int32();
export const codePlaceSchema = z.string().refine((code) => !code.includes('\0'));
export const rankPlaceSchema = z.tuple([z.int32(), z.int32(), z.int32(), z.int32()]);
export type RankPlace = z.infer<typeof rankPlaceSchema>;

const PASSES_FILTERS = `($unitKey::text IS NULL OR unit_key = $unitKey)
  AND ($categoryKey::text IS NULL OR category_key = $categoryKey)`;

function filterKeys({ book, unit, category }: Scope) {
  const keyOf = (filter: string) => (filter ? bookKey(book.number, filter) : null);
  return { unitKey: keyOf(unit), categoryKey: keyOf(category) };
}

export function findInOrder(scope: Scope, count: number, after = 0) {
  return runSql<Found>(
    scope.connection,
    `SELECT ${ITEM_COLUMNS}, ordinal AS place FROM cost_items item
     WHERE book_id = $bookId AND ordinal > $after AND ${PASSES_FILTERS}
     ORDER BY ordinal LIMIT $count`,
    { ...filterKeys(scope), bookId: scope.book.id, count, after },
  );
}

/** Items whose code starts with `start`. A code that is just that sorts first. */
export function findByCode(scope: Scope, start: string, count: number, after = '') {
  const [key, afterKey] = [start, after].map((code) => bookKey(scope.book.number, code));
  return runSql<Found>(
    scope.connection,
    `SELECT ${ITEM_COLUMNS}, code AS place FROM cost_items item
     WHERE code_key BETWEEN $key AND $key || ${LAST_CHARACTER} AND ${PASSES_FILTERS}
       AND code_key >= $afterKey AND (code_key > $afterKey OR code > $after)
     ORDER BY code_key, code LIMIT $count`,
    { ...filterKeys(scope), key, count, afterKey, after },
  );
}

/** Items by tier, then by length, then in the book's order. */
export function findByRank(
  { connection, book: { id: bookId, shelves }, unit, category }: Scope,
  tiers: Condition[],
  count: number,
  [tier, shelf, wordCount, ordinal]: RankPlace = [0, 0, 0, 0],
) {
  const filters = [
    ...(unit ? [has(lexeme.unit(toKey(unit)))] : []),
    ...(category ? [has(lexeme.category(toKey(category)))] : []),
  ];
  const probes = tiers.map((condition) => allOf([condition, ...filters]));

  return runSql<CostItem & { place: RankPlace }>(
    connection,
    `SELECT ${ITEM_COLUMNS}, place FROM ranked_cost_items(
       $bookId, $probes, $gap, $shelves, $count, $tier, $shelf, $wordCount, $ordinal
     ) item`,
    { bookId, probes, gap: SHELF_GAP, shelves, count, tier, shelf, wordCount, ordinal },
  );
}
