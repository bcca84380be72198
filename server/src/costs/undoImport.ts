import { runSql, type Connection } from '../db/sql';
import { notFound, refused } from '../http/errors';
import { lockBook } from './books';
import { nextEdition, saveEdition } from './editions';
import { BATCH_SIZE, type BookItem, type ItemChange } from './itemChange';
import { CostImport, ITEM_COLUMNS, PAST_ITEM_COLUMNS, type CostBook } from './models';

/** The newest import that stands. Only it can be undone, and then the one before it. */
export function findLastImport({ transaction }: Connection, bookId: string) {
  const order: [string, string][] = [['number', 'DESC']];
  return CostImport.findOne({ where: { bookId, undoneAt: null }, order, transaction });
}

/** Takes each item that is still as `edition` left it back to what it was before. */
async function* reversals(connection: Connection, book: CostBook, edition: number) {
  const undone = { status: 'undone', edition: nextEdition(book) } as const;
  for (let after = 0; ; after += BATCH_SIZE) {
    const range = { bookId: book.id, after };
    const inRange = `item.book_id = $bookId AND ordinal > $after AND ordinal <= $after + ${BATCH_SIZE}`;
    const items = await runSql<BookItem>(
      connection,
      `SELECT ${ITEM_COLUMNS}, ordinal FROM cost_items item WHERE ${inRange}`,
      range,
    );
    if (items.length === 0) return;
    const replaced = await runSql<BookItem>(
      connection,
      `SELECT ${PAST_ITEM_COLUMNS}, ordinal
       FROM cost_items item JOIN past_cost_items past USING (book_id, ordinal)
       WHERE ${inRange} AND past.ordinal BETWEEN $after AND $after + ${BATCH_SIZE}
         AND past.replaced_in = $edition`,
      { ...range, edition },
    );
    const before = new Map(replaced.map((item) => [item.id, item]));
    yield items
      .filter((item) => item.edition === edition)
      .map((was): ItemChange => ({ was, now: before.get(was.id) ?? { ...was, ...undone } }));
  }
}

/** An item that the office has edited since keeps that edit. */
export async function undoImport(connection: Required<Connection>, id: string, madeBy: string) {
  const { transaction } = connection;
  const wanted = await CostImport.findByPk(id, { transaction });
  if (!wanted) throw notFound('That import does not exist.');
  const book = await lockBook(wanted.bookId, transaction);

  await wanted.reload({ transaction });
  if (wanted.undoneAt) return;
  const last = await findLastImport(connection, book.id);
  if (last && last.id !== id) {
    throw refused(`${last.fileName} was imported after this file. Undo that import first.`);
  }
  if (wanted.edition === null) {
    throw refused('This import is from before Quoin kept past rates, so it cannot be undone.');
  }

  const changes = reversals(connection, book, wanted.edition);
  const { madeAt } = await saveEdition(connection, book, { cause: 'undo', madeBy }, changes);
  await wanted.update({ undoneAt: madeAt }, { transaction });
  const standing = await findLastImport(connection, book.id);
  await book.update({ importedAt: standing?.importedAt ?? null }, { transaction });
}
