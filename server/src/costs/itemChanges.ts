import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { CostItem } from '@quoin/contract/costs';
import { runSql, toColumns, type Connection } from '../db/sql';
import type { FileCostItem } from '../imports/types';
import { isChanged, mergeItem } from './mergeItem';
import { ITEM_COLUMNS, type CostBook } from './models';
import { bookKey, plainUnit } from './search/words';

/** Small enough that other requests get their turn, and that a batch is soon garbage collected. */
const BATCH_SIZE = 250;

export type BookItem = CostItem & { ordinal: number };

export interface ItemChange {
  was?: BookItem;
  now: BookItem;
}

async function findByCodes(connection: Connection, book: CostBook, codes: string[]) {
  if (book.itemCount === 0) return new Map<string, BookItem>();
  // LIMIT keeps this a look-up for each code while the table is outgrowing its statistics.
  const items = await runSql<BookItem>(
    connection,
    `SELECT ${ITEM_COLUMNS}, item.ordinal
     FROM unnest($keys::text[], $codes::text[]) sent (key, code), LATERAL (
       SELECT * FROM cost_items WHERE code_key = sent.key AND code = sent.code LIMIT 1
     ) item`,
    { codes, keys: codes.map((code) => bookKey(book.number, code)) },
  );
  return new Map(items.map((item) => [item.code, item]));
}

/** How a file differs from the book, a batch at a time. No batch is empty. */
export async function* findChanges(connection: Connection, book: CostBook, items: FileCostItem[]) {
  const today = new Date().toISOString().slice(0, 10);
  let lastOrdinal: number = book.itemCount;

  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    // A dry run into an empty book asks the database nothing, and would never give way.
    await setImmediate();
    const batch = items.slice(start, start + BATCH_SIZE);
    const codes = batch.map(({ code }) => code);
    const known = await findByCodes(connection, book, codes);
    const changes = batch.flatMap((sent): ItemChange[] => {
      const was = known.get(sent.code);
      const values = mergeItem(sent, was, today);
      if (!was) return [{ now: { id: randomUUID(), ordinal: ++lastOrdinal, ...values } }];
      return isChanged(was, values) ? [{ was, now: { ...was, ...values } }] : [];
    });
    if (changes.length > 0) yield changes;
  }
}

export async function saveChanges(connection: Connection, book: CostBook, changes: ItemChange[]) {
  const rows = changes.map(({ now }) => ({
    codeKey: bookKey(book.number, now.code),
    unitKey: bookKey(book.number, plainUnit(now.unit)),
    categoryKey: bookKey(book.number, now.category),
    ...now,
  }));
  await runSql(
    connection,
    `INSERT INTO cost_items (book_id, id, ordinal, code, description, unit, category, rate,
       rate_date, code_key, unit_key, category_key)
     SELECT $bookId, * FROM unnest($id::uuid[], $ordinal::integer[], $code::text[],
       $description::text[], $unit::text[], $category::text[], $rate::numeric[], $rateDate::date[],
       $codeKey::text[], $unitKey::text[], $categoryKey::text[])
     ON CONFLICT (book_id, ordinal) DO UPDATE SET
       description = excluded.description, rate = excluded.rate, rate_date = excluded.rate_date,
       unit = excluded.unit, unit_key = excluded.unit_key,
       category = excluded.category, category_key = excluded.category_key`,
    { bookId: book.id, ...toColumns(rows) },
  );
}
