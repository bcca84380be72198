import type { CostItem, CostItemPage, CostSearch } from '@quoin/contract/costs';
import type { Sequelize } from 'sequelize';
import type { Connection } from '../../db/sql';
import { toPage } from '../../http/paging';
import { vocabularyOf } from './bookWords';
import { findInOrder, findMatches, type Found, type Search } from './finders';
import { nearQueries } from './nearQueries';
import { lastOpened, openBook, type OpenBook, type WhichBook } from './openBook';
import { suggestQueries } from './spelling';
import { toTiers } from './tiers';
import type { Vocabulary } from './vocabulary';
import { clip, plainUnit, toKey } from './words';

const LONGEST_QUERY = 400;

interface Result {
  book: OpenBook | undefined;
  found: Found[];
  correctedQuery?: string;
}

function present({ place: _, ...item }: Found): CostItem {
  return item;
}

async function browse(connection: Connection, which: WhichBook, search: Search): Promise<Result> {
  const book = await openBook(connection, which);
  return { book, found: book ? await findInOrder(connection, book, search) : [] };
}

/** The query as typed or, where the book lacks one of its words, each way to mend it. Then near ones. */
function* readings(query: string, vocabulary: Vocabulary) {
  const tiers = toTiers(query, vocabulary);
  const mended = tiers.length === 0 ? suggestQueries(query, vocabulary) : [];
  if (mended.length === 0) yield { tiers };
  for (const correctedQuery of [...mended, ...nearQueries(query, vocabulary)]) {
    yield { tiers: toTiers(correctedQuery, vocabulary), correctedQuery };
  }
}

async function match(
  connection: Connection,
  which: WhichBook,
  search: Search,
  expected?: OpenBook,
): Promise<Result> {
  const book = expected ?? (await openBook(connection, which));
  if (!book?.edition) return { book, found: [] };

  const vocabulary = await vocabularyOf(connection, book);
  for (const { tiers, correctedQuery } of readings(search.query, vocabulary)) {
    const found = await findMatches(connection, book, search, tiers);
    if (!found) return match(connection, which, search);
    if (found.length > 0) return { book, found, correctedQuery };
  }
  return { book, found: [] };
}

export async function searchItems(
  db: Sequelize,
  which: WhichBook,
  { q = '', unit = '', category = '', limit, cursor }: CostSearch,
): Promise<CostItemPage> {
  const search = {
    query: clip(q.trim(), LONGEST_QUERY),
    unit: plainUnit(unit),
    category: category.trim(),
    count: limit + 1,
    cursor,
  };
  const { book, found, correctedQuery } = toKey(search.query)
    ? await match({ db }, which, search, lastOpened(which))
    : await browse({ db }, which, search);
  const page = toPage(found, limit, ({ place }) => place, present);
  return { ...page, costBookId: book?.id ?? null, correctedQuery };
}
