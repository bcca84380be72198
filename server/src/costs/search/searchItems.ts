import type { CostItem, CostItemPage, CostSearch } from '@quoin/contract/costs';
import type { Sequelize } from 'sequelize';
import { readCursor, toPage } from '../../http/paging';
import { vocabularyOf } from './bookWords';
import type { Condition } from './conditions';
import {
  bookPlaceSchema,
  codePlaceSchema,
  findByCode,
  findByRank,
  findInOrder,
  rankPlaceSchema,
  type Found,
  type RankPlace,
  type Scope,
} from './finders';
import { openBook, type WhichBook } from './openBook';
import { suggestQueries } from './spelling';
import { toTiers } from './tiers';
import { clip, plainUnit, toKey } from './words';

const LONGEST_QUERY = 400;

const matchPlaceSchema = codePlaceSchema.or(rankPlaceSchema);

function present({ id, code, description, unit, category, rate, rateDate }: Found): CostItem {
  return { id, code, description, unit, category, rate, rateDate };
}

/** Leaves out items whose code starts with the query, since they have been given already. */
async function findByWords(
  scope: Scope,
  query: string,
  tiers: Condition[],
  count: number,
  after?: RankPlace,
) {
  if (tiers.length === 0) return [];
  const key = toKey(query);
  const found: Found[] = [];
  let place = after;
  do {
    const ranked = await findByRank(scope, tiers, count, place);
    found.push(...ranked.filter(({ code }) => !toKey(code).startsWith(key)));
    place = ranked[count - 1]?.place;
  } while (place && found.length < count);
  return found;
}

/** By code and then by words, or failing both, by the first mended spelling that finds anything. */
async function findMatches(scope: Scope, query: string, count: number, cursor?: string) {
  const { connection, book } = scope;
  const after = readCursor(cursor, matchPlaceSchema);
  const byCode =
    !book.hasCode || Array.isArray(after) ? [] : await findByCode(scope, query, count, after);
  if (byCode.length === count) return { found: byCode };

  const vocabulary = await vocabularyOf(connection, book);
  const place = Array.isArray(after) ? after : undefined;
  const findAs = (text: string) =>
    findByWords(scope, query, toTiers(text, vocabulary), count, place);

  const asTyped = [...byCode, ...(await findAs(query))];
  if (asTyped.length > 0) return { found: asTyped };

  for (const correctedQuery of suggestQueries(query, vocabulary)) {
    const found = await findAs(correctedQuery);
    if (found.length > 0) return { found, correctedQuery };
  }
  return { found: [] };
}

export async function searchItems(
  db: Sequelize,
  which: WhichBook,
  { q = '', unit = '', category = '', limit, cursor }: CostSearch,
): Promise<CostItemPage> {
  const connection = { db };
  const query = clip(q.trim(), LONGEST_QUERY);
  const book = await openBook(connection, which, query);
  const costBookId = book?.id ?? null;
  if (!book?.shelves.length) return { items: [], nextCursor: null, costBookId };

  const scope = { connection, book, unit: plainUnit(unit), category: category.trim() };
  const { found, ...mending } = toKey(query)
    ? await findMatches(scope, query, limit + 1, cursor)
    : { found: await findInOrder(scope, limit + 1, readCursor(cursor, bookPlaceSchema)) };
  return { ...toPage(found, limit, ({ place }) => place, present), costBookId, ...mending };
}
