import type { PageQuery } from '@quoin/contract/common';
import type { CostImport as CostImportReply, CostImportReport } from '@quoin/contract/costs';
import type { Sequelize } from 'sequelize';
import { withUserName } from '../auth/users';
import { runSql, type Connection } from '../db/sql';
import { pageBy } from '../http/paging';
import { PREVIEW_ROWS } from '../imports/limits';
import type { CostBookFile } from '../imports/types';
import { findChanges, saveChanges, type ItemChange } from './itemChanges';
import { CostBook, CostImport } from './models';
import { openIndexWriter } from './search/indexWriter';

const MOST_CHOICES = 5000;

type Counts = Pick<CostImportReport, 'added' | 'updated'>;

function toReport({ items, report }: CostBookFile, counts: Counts): CostImportReport {
  const firstRows = items.slice(0, PREVIEW_ROWS).map((item) => {
    const { code, description, unit, category, rate, rateDate } = item;
    return { code, description, unit, category, rate, rateDate };
  });
  return { ...report, ...counts, firstRows };
}

function tally(counts: Counts, changes: ItemChange[]) {
  for (const { was } of changes) counts[was ? 'updated' : 'added']++;
}

/** One spelling of each unit or category that the book uses. */
async function listChoices(connection: Connection, bookId: string, field: 'unit' | 'category') {
  const rows = await runSql<{ name: string }>(
    connection,
    `SELECT min(${field}) AS name FROM cost_items WHERE book_id = $bookId AND ${field} <> ''
     GROUP BY ${field}_key ORDER BY ${field === 'unit' ? 'count(*) DESC,' : ''} min(ordinal)
     LIMIT ${MOST_CHOICES}`,
    { bookId },
  );
  return rows.map(({ name }) => name);
}

export async function previewImport(db: Sequelize, bookId: string, file: CostBookFile) {
  const book = await CostBook.findByPk(bookId, { rejectOnEmpty: true });
  const counts = { added: 0, updated: 0 };
  for await (const changes of findChanges({ db }, book, file.items)) tally(counts, changes);
  return toReport(file, counts);
}

export async function importItems(
  connection: Required<Connection>,
  source: Pick<CostImport, 'bookId' | 'fileName' | 'importedBy'>,
  file: CostBookFile,
) {
  const { transaction } = connection;
  // Imports of one book take turns, while projects can still choose it.
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  const book = await CostBook.findByPk(source.bookId, { lock, rejectOnEmpty: true, transaction });

  const counts = { added: 0, updated: 0 };
  const index = await openIndexWriter(connection, book);
  for await (const changes of findChanges(connection, book, file.items)) {
    await saveChanges(connection, book, changes);
    await index.write(changes);
    tally(counts, changes);
  }

  const summary = {
    shelves: await index.finish(),
    units: await listChoices(connection, book.id, 'unit'),
    categories: await listChoices(connection, book.id, 'category'),
    itemCount: book.itemCount + counts.added,
    importedAt: new Date(),
  };
  await book.update(summary, { transaction });
  await CostImport.create(
    {
      ...source,
      ...counts,
      imported: file.report.imported,
      skipped: file.report.skipped.length,
      importedAt: summary.importedAt,
    },
    { transaction },
  );
  // Searches are planned for the book as it now is, without waiting for autovacuum.
  await runSql(
    connection,
    'ANALYZE cost_items (book_id, code_key, unit_key, category_key), cost_words',
  );
  return toReport(file, counts);
}

function present(row: CostImport): CostImportReply {
  const { id, fileName, imported, added, updated, skipped, importedBy } = row;
  const who = { importedBy, importedByName: row.importer.displayName };
  const importedAt = row.importedAt.toISOString();
  return { id, fileName, imported, added, updated, skipped, ...who, importedAt };
}

export async function listImports(bookId: string, query: PageQuery) {
  const page = pageBy('number', 'DESC', query);
  const rows = await CostImport.findAll({ ...withUserName('importer'), ...page.where({ bookId }) });
  return page.of(rows, present);
}
