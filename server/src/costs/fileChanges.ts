import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { isListed } from '@quoin/contract/costs';
import type { ImportOptions } from '@quoin/contract/imports';
import { runSql, type Connection } from '../db/sql';
import { quoted, unreadable } from '../imports/refusals';
import type { CostBookFile } from '../imports/types';
import { isSameWording } from './alikeCodes';
import { nextEdition } from './editions';
import {
  BATCH_SIZE,
  changesTo,
  mergeItem,
  today,
  type BookItem,
  type ItemChange,
} from './itemChange';
import { matchCodes } from './matchCodes';
import { ITEM_COLUMNS, type CostBook } from './models';

type Named = Pick<BookItem, 'code' | 'description' | 'unit'>;

export type EditionOptions = Pick<ImportOptions, 'wholeEdition' | 'alikeCodes'>;

function askAboutCodes(inBook: Named, inFile: Named) {
  const name = ({ code, description, unit }: Named) =>
    `${quoted(code)} for ${quoted(description)}${unit && ` (${unit})`}`;
  return unreadable(
    `The file has the code ${name(inFile)}, and the book has ${name(inBook)}.`,
    {},
    {
      option: 'alikeCodes',
      prompt: 'Are items whose codes differ only like this the same items?',
      choices: [
        { value: 'same', label: 'The same items: update them' },
        { value: 'new', label: 'Other items: add them' },
      ],
    },
  );
}

/** Each row with the book's item at its ordinal, a batch at a time. */
async function* withItems<Row>(
  connection: Connection,
  book: CostBook,
  rows: Row[],
  ordinalOf: (row: Row) => number | undefined,
) {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    const ordinals = batch.flatMap((row) => ordinalOf(row) ?? []);
    // New items ask the database nothing, and would never give way to other requests.
    // LIMIT keeps this a look-up for each item while the table is outgrowing its statistics.
    const items = await (ordinals.length === 0
      ? setImmediate<BookItem[]>([])
      : runSql<BookItem>(
          connection,
          `SELECT ${ITEM_COLUMNS}, item.ordinal FROM unnest($ordinals::integer[]) wanted, LATERAL (
             SELECT * FROM cost_items WHERE book_id = $bookId AND ordinal = wanted LIMIT 1
           ) item`,
          { bookId: book.id, ordinals },
        ));
    const found = new Map<number | undefined, BookItem>(items.map((item) => [item.ordinal, item]));
    yield batch.map((row) => ({ row, item: found.get(ordinalOf(row)) }));
  }
}

/** How a file differs from the book, a batch at a time. */
export async function* findChanges(
  connection: Connection,
  book: CostBook,
  { items, unpriced, otherCodes }: CostBookFile,
  { wholeEdition, alikeCodes }: EditionOptions,
): AsyncGenerator<ItemChange[]> {
  const day = today();
  const edition = nextEdition(book);
  const codes = [...items, ...unpriced].map(({ code }) => code).concat(otherCodes);
  const matched = await matchCodes(connection, book.id, codes);
  const ordinalOf = ({ code }: Named) => matched.ordinals.get(code);
  let { lastOrdinal } = matched;

  function isSameItem(item: BookItem, row: Named) {
    if (item.code === row.code || isSameWording(item, row)) return true;
    if (!alikeCodes) throw askAboutCodes(item, row);
    return alikeCodes === 'same';
  }

  const drop = (item?: BookItem) =>
    wholeEdition && item && isListed(item) ? changesTo(item, { status: 'dropped' }, edition) : [];

  for await (const batch of withItems(connection, book, items, ordinalOf)) {
    yield batch.flatMap(({ row, item }): ItemChange[] => {
      if (item && isSameItem(item, row)) return changesTo(item, mergeItem(row, item, day), edition);
      const place = { id: randomUUID(), ordinal: ++lastOrdinal, edition };
      return [{ now: { ...place, ...mergeItem(row, undefined, day) } }, ...drop(item)];
    });
  }
  for await (const batch of withItems(connection, book, unpriced, ordinalOf)) {
    yield batch.flatMap(({ row, item }) => {
      if (!item || item.status === 'retired' || item.status === 'undone') return [];
      return isSameItem(item, row) ? changesTo(item, { status: 'poa' }, edition) : drop(item);
    });
  }
  if (!wholeEdition) return;
  for await (const batch of withItems(connection, book, matched.missing, (ordinal) => ordinal)) {
    yield batch.flatMap(({ item }) => drop(item));
  }
}
