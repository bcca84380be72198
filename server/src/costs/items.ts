import type { Page } from '@quoin/contract/common';
import type {
  CostItem,
  CostItemChange,
  CostItemHistory,
  MarkedItemsQuery,
} from '@quoin/contract/costs';
import { z } from 'zod';
import { runSql, type Connection } from '../db/sql';
import { conflict, notFound } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { toPlainDecimal } from '../money';
import { lockBook } from './books';
import { nextEdition, saveEdition } from './editions';
import { changesTo, today, withoutPlace, type BookItem } from './itemChange';
import { ITEM_COLUMNS, PAST_ITEM_COLUMNS } from './models';

const MOST_STATES_SHOWN = 200;

async function findItem(connection: Connection, id: string) {
  const [item] = await runSql<BookItem & { bookId: string }>(
    connection,
    `SELECT ${ITEM_COLUMNS}, ordinal, book_id AS "bookId" FROM cost_items item WHERE id = $id`,
    { id },
  );
  if (!item) throw notFound('That cost item does not exist.');
  return item;
}

export async function readItemHistory(
  connection: Connection,
  id: string,
): Promise<CostItemHistory> {
  const { ordinal, ...item } = await findItem(connection, id);
  const states = await runSql<CostItem & { madeByName: string; madeAt: Date }>(
    connection,
    `SELECT state.*, users.display_name AS "madeByName", made_at AS "madeAt" FROM (
       SELECT ${ITEM_COLUMNS} FROM cost_items item WHERE id = $id
       UNION
       SELECT ${PAST_ITEM_COLUMNS} FROM cost_items item, past_cost_items past
       WHERE id = $id AND past.book_id = $bookId AND past.ordinal = $ordinal
     ) state
     JOIN cost_editions ON book_id = $bookId AND number = state.edition
     JOIN users ON users.id = made_by
     ORDER BY state.edition DESC LIMIT ${MOST_STATES_SHOWN}`,
    { id, ordinal, bookId: item.bookId },
  );
  const history = states.map((state) => ({ ...state, madeAt: state.madeAt.toISOString() }));
  return { ...item, history };
}

/** A new rate that comes with no date of its own is dated today. */
export async function changeItem(
  connection: Required<Connection>,
  id: string,
  { baseEdition, ...change }: CostItemChange,
  madeBy: string,
) {
  const book = await lockBook((await findItem(connection, id)).bookId, connection.transaction);
  const item = await findItem(connection, id);
  if (item.edition !== baseEdition) {
    const message = 'This item has changed since you opened it.';
    throw conflict(message, await readItemHistory(connection, id));
  }

  const rate = toPlainDecimal(change.rate ?? item.rate);
  const rateDate = change.rateDate ?? (rate === item.rate ? item.rateDate : today());
  const changes = changesTo(item, { ...change, rate, rateDate }, nextEdition(book));
  if (changes.length > 0) await saveEdition(connection, book, { cause: 'edit', madeBy }, [changes]);
  return readItemHistory(connection, id);
}

/** The items whose rates cannot be used, most of which no search finds. */
export async function listMarkedItems(
  connection: Connection,
  bookId: string,
  { q = '', limit, cursor }: MarkedItemsQuery,
): Promise<Page<CostItem>> {
  const rows = await runSql<BookItem>(
    connection,
    `SELECT ${ITEM_COLUMNS}, ordinal FROM cost_items item
     WHERE book_id = $bookId AND ordinal > $after AND status IN ('poa', 'dropped', 'retired')
       AND strpos(lower(code || ' ' || description COLLATE "default"), lower($q)) > 0
     ORDER BY ordinal LIMIT $limit + 1`,
    { bookId, q, limit, after: readCursor(cursor, z.int32()) ?? 0 },
  );
  return toPage(rows, limit, ({ ordinal }) => ordinal, withoutPlace);
}
