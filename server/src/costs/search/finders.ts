import type { CostItem } from '@quoin/contract/costs';
import { z } from 'zod';
import { ITEM_COLUMNS, runSql, type Connection } from '../sql';
import { allOf, has, onShelf, type Condition } from './conditions';
import { lexeme } from './lexemes';
import { LAST_CHARACTER } from './vocabulary';

/** The book and filters of one search. An empty key is no filter. */
export interface Scope {
  connection: Connection;
  bookId: string;
  shelves: string[];
  unitKey: string;
  categoryKey: string;
}

/** `place` is where the next page would start after this item. */
export type Found = CostItem & { place: unknown };

const storedText = z.string().refine((text) => !text.includes('\0'));

export const bookPlaceSchema = z.int32();
export const codePlaceSchema = z.tuple([storedText, storedText]);
export const rankPlaceSchema = z.tuple([z.int32(), z.int32(), z.int32(), z.int32()]);
export type RankPlace = z.infer<typeof rankPlaceSchema>;

const IN_SCOPE = `book_id = $bookId
  AND ($unitKey = '' OR unit_key = $unitKey)
  AND ($categoryKey = '' OR category_key = $categoryKey)`;

export function findInOrder({ connection, ...scope }: Scope, count: number, after = 0) {
  return runSql<Found>(
    connection,
    `SELECT ${ITEM_COLUMNS}, ordinal AS place FROM cost_items item
     WHERE ${IN_SCOPE} AND ordinal > $after ORDER BY ordinal LIMIT $count`,
    { ...scope, count, after },
  );
}

/** Items whose code starts with `key`. A code that is just the key sorts first. */
export function findByCode(
  { connection, ...scope }: Scope,
  key: string,
  count: number,
  [afterKey, afterCode] = [key, ''],
) {
  return runSql<Found>(
    connection,
    `SELECT ${ITEM_COLUMNS}, json_build_array(code_key, code) AS place FROM cost_items item
     WHERE ${IN_SCOPE} AND code_key BETWEEN $afterKey AND $key || ${LAST_CHARACTER}
       AND (code_key > $afterKey OR code > $afterCode)
     ORDER BY code_key, code LIMIT $count`,
    { ...scope, key, count, afterKey, afterCode },
  );
}

/** Items by tier, then by length, then in the book's order. */
export function findByRank(
  { connection, bookId, shelves, unitKey, categoryKey }: Scope,
  tiers: Condition[],
  count: number,
  [tier, shelf, wordCount, ordinal]: RankPlace = [0, 0, 0, 0],
) {
  const filters = [
    ...(unitKey ? [has(lexeme.unit(unitKey))] : []),
    ...(categoryKey ? [has(lexeme.category(categoryKey))] : []),
  ];
  const probes = tiers
    .map((condition) => allOf([condition, ...filters]))
    .map((condition) => shelves.map((name) => onShelf(condition, name)));

  return runSql<CostItem & { codeKey: string; place: RankPlace }>(
    connection,
    `SELECT ${ITEM_COLUMNS}, code_key AS "codeKey",
       json_build_array(tier, shelf, word_count, entry.ordinal) AS place
     FROM first_cost_entries($probes, $count, $tier, $shelf, $wordCount, $ordinal) entry, LATERAL (
       SELECT * FROM cost_items WHERE book_id = $bookId AND ordinal = entry.ordinal LIMIT 1
     ) item
     ORDER BY tier, word_count, entry.ordinal`,
    { bookId, probes, count, tier, shelf, wordCount, ordinal },
  );
}
