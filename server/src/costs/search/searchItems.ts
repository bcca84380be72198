import type { CostItem, CostItemPage, CostSearch } from '@quoin/contract/costs';
import type { Sequelize } from 'sequelize';
import { readCursor, toPage } from '../../http/paging';
import { runSql } from '../sql';
import {
  bookPlaceSchema,
  codePlaceSchema,
  findByCode,
  findByRank,
  findInOrder,
  rankPlaceSchema,
  type Found,
  type Scope,
} from './finders';
import { readQuery } from './readQuery';
import { toTiers } from './tiers';
import { clip, toKey } from './words';

const LONGEST_QUERY = 400;

function present({ id, code, description, unit, category, rate, rateDate }: Found): CostItem {
  return { id, code, description, unit, category, rate, rateDate };
}

/** Items whose code starts with the query, and after them the others that have its words. */
async function findMatches(scope: Scope, query: string, count: number, cursor?: string) {
  const key = toKey(query);
  const after = readCursor(cursor, codePlaceSchema.or(rankPlaceSchema));
  const found = after?.length === 4 ? [] : await findByCode(scope, key, count, after);
  if (found.length === count) return { found };

  const { terms, completions, correctedQuery } = await readQuery(
    scope.connection,
    scope.bookId,
    query,
  );
  const tiers = toTiers(terms, completions);
  if (tiers.length === 0) return { found };

  let place = after?.length === 4 ? after : undefined;
  do {
    const ranked = await findByRank(scope, tiers, count, place);
    found.push(...ranked.filter(({ codeKey }) => !codeKey.startsWith(key)));
    place = ranked[count - 1]?.place;
  } while (place && found.length < count);
  return { found, correctedQuery };
}

export async function searchItems(
  db: Sequelize,
  projectId: string,
  { q = '', unit = '', category = '', limit, cursor }: CostSearch,
): Promise<CostItemPage> {
  const connection = { db };
  const [book] = await runSql<Pick<Scope, 'bookId' | 'shelves'>>(
    connection,
    `SELECT id AS "bookId", shelves FROM cost_books
     WHERE id = (SELECT cost_book_id FROM projects WHERE id = $projectId)`,
    { projectId },
  );
  const costBookId = book?.bookId ?? null;
  if (!book?.shelves.length) return { items: [], nextCursor: null, costBookId };

  const scope = { connection, ...book, unitKey: toKey(unit), categoryKey: toKey(category) };
  const query = clip(q.trim(), LONGEST_QUERY);
  const { found, ...mending } = toKey(query)
    ? await findMatches(scope, query, limit + 1, cursor)
    : { found: await findInOrder(scope, limit + 1, readCursor(cursor, bookPlaceSchema)) };
  return { ...toPage(found, limit, ({ place }) => place, present), costBookId, ...mending };
}
