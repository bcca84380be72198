import { isListed } from '@quoin/contract/costs';
import { runSql, toColumns, type Connection } from '../db/sql';
import { logItemChanges } from './bookUsers';
import type { ItemChange } from './itemChange';
import { CostEdition, type CostBook } from './models';
import { openIndexWriter } from './search/indexWriter';
import { bookKey, plainUnit } from './search/words';

const MOST_CHOICES = 5000;

/** Fewer changes than this leave the planner's statistics good enough. */
const CHANGES_WORTH_ANALYSING = 100;

async function saveBatch(connection: Connection, book: CostBook, changes: ItemChange[]) {
  const replaced = changes.flatMap(({ was }) => was ?? []);
  if (replaced.length > 0) {
    await runSql(
      connection,
      `INSERT INTO past_cost_items (book_id, replaced_in, ordinal, edition, description, unit,
         category, rate, rate_date, status)
       SELECT $bookId, $replacedIn, * FROM unnest($ordinal::integer[], $edition::integer[],
         $description::text[], $unit::text[], $category::text[], $rate::numeric[],
         $rateDate::date[], $status::text[])
       ON CONFLICT (book_id, ordinal, edition) DO UPDATE SET replaced_in = excluded.replaced_in`,
      { ...toColumns(replaced), bookId: book.id, replacedIn: nextEdition(book) },
    );
  }

  const rows = changes.map(({ now }) => ({
    codeKey: bookKey(book.number, now.code),
    unitKey: bookKey(book.number, plainUnit(now.unit)),
    categoryKey: bookKey(book.number, now.category),
    ...now,
  }));
  await runSql(
    connection,
    `INSERT INTO cost_items (book_id, id, ordinal, code, description, unit, category, rate,
       rate_date, status, edition, code_key, unit_key, category_key)
     SELECT $bookId, * FROM unnest($id::uuid[], $ordinal::integer[], $code::text[],
       $description::text[], $unit::text[], $category::text[], $rate::numeric[], $rateDate::date[],
       $status::text[], $edition::integer[], $codeKey::text[], $unitKey::text[],
       $categoryKey::text[])
     ON CONFLICT (book_id, ordinal) DO UPDATE SET
       description = excluded.description, rate = excluded.rate, rate_date = excluded.rate_date,
       status = excluded.status, edition = excluded.edition,
       unit = excluded.unit, unit_key = excluded.unit_key,
       category = excluded.category, category_key = excluded.category_key`,
    { ...toColumns(rows), bookId: book.id },
  );
}

/** One spelling of each unit or category that the book uses. */
async function listChoices(connection: Connection, bookId: string, field: 'unit' | 'category') {
  const rows = await runSql<{ name: string }>(
    connection,
    `SELECT min(${field}) AS name FROM cost_items
     WHERE book_id = $bookId AND ${field} <> '' AND status IN ('priced', 'poa')
     GROUP BY ${field}_key ORDER BY ${field === 'unit' ? 'count(*) DESC,' : ''} min(ordinal)
     LIMIT ${MOST_CHOICES}`,
    { bookId },
  );
  return rows.map(({ name }) => name);
}

export function nextEdition(book: CostBook) {
  return book.edition + 1;
}

/**
 * The one way that a book's items change. It keeps what each item was, and brings the search and
 * the book's summary into step. The caller holds the book, by `lockBook`.
 */
export async function saveEdition(
  connection: Required<Connection>,
  book: CostBook,
  origin: Pick<CostEdition, 'cause' | 'madeBy'>,
  batches: AsyncIterable<ItemChange[]> | ItemChange[][],
) {
  const { transaction } = connection;
  const index = await openIndexWriter(connection, book);
  let itemCount: number = book.itemCount;
  const codes: string[] = [];
  for await (const changes of batches) {
    if (changes.length === 0) continue;
    await saveBatch(connection, book, changes);
    await index.write(changes);
    for (const { was, now } of changes) {
      codes.push(now.code);
      itemCount += Number(isListed(now)) - Number(was !== undefined && isListed(was));
    }
  }

  const summary = {
    edition: nextEdition(book),
    itemCount,
    bands: await index.finish(),
    units: await listChoices(connection, book.id, 'unit'),
    categories: await listChoices(connection, book.id, 'category'),
  };
  await book.update(summary, { transaction });
  if (codes.length >= CHANGES_WORTH_ANALYSING) {
    // Searches are planned for the book as it now is, without waiting for autovacuum.
    await runSql(
      connection,
      'ANALYZE cost_items (book_id, code_key, unit_key, category_key, status), cost_words',
    );
  }
  await logItemChanges(connection, book.id, codes);
  const edition = { ...origin, bookId: book.id, number: book.edition, madeAt: new Date() };
  return CostEdition.create(edition, { transaction });
}
