import type { PageQuery } from '@quoin/contract/common';
import type { CostImport as CostImportReply, CostImportReport } from '@quoin/contract/costs';
import type { ImportOptions } from '@quoin/contract/imports';
import type { Sequelize } from 'sequelize';
import { withUserName } from '../auth/users';
import type { Connection } from '../db/sql';
import { requireAsPreviewed } from '../http/confirmation';
import { pageBy } from '../http/paging';
import { PREVIEW_ROWS } from '../imports/limits';
import type { CostBookFile } from '../imports/types';
import { lockBook } from './books';
import { saveEdition } from './editions';
import { findChanges } from './fileChanges';
import { watchEffect } from './importEffect';
import { CostBook, CostImport } from './models';
import { findLastImport } from './undoImport';

function toReport(
  { items, report }: CostBookFile,
  effect: ReturnType<typeof watchEffect>,
): CostImportReport {
  const firstRows = items.slice(0, PREVIEW_ROWS).map((item) => {
    const { code, description, unit, category, rate, rateDate } = item;
    return { code, description, unit, category, rate, rateDate };
  });
  return { ...report, ...effect.summary(), firstRows };
}

export async function previewImport(
  db: Sequelize,
  bookId: string,
  file: CostBookFile,
  options: ImportOptions,
) {
  const book = await CostBook.findByPk(bookId, { rejectOnEmpty: true });
  const effect = watchEffect();
  for await (const changes of findChanges({ db }, book, file, options)) effect.note(changes);
  return toReport(file, effect);
}

export async function importItems(
  connection: Required<Connection>,
  source: Pick<CostImport, 'bookId' | 'fileName' | 'importedBy'>,
  file: CostBookFile,
  options: ImportOptions,
) {
  const { transaction } = connection;
  const book = await lockBook(source.bookId, transaction);
  const effect = watchEffect();
  async function* watched() {
    for await (const changes of findChanges(connection, book, file, options)) {
      effect.note(changes);
      yield changes;
    }
  }
  const origin = { cause: 'import', madeBy: source.importedBy } as const;
  const { number: edition, madeAt: importedAt } = await saveEdition(
    connection,
    book,
    origin,
    watched(),
  );

  const report = toReport(file, effect);
  requireAsPreviewed(
    options.confirm,
    () => report,
    'The book has changed since this preview, so nothing was imported.',
  );
  const { imported, added, updated, marked, skipped } = report;
  const counts = { imported, added, updated, marked, skipped: skipped.length };
  await book.update({ importedAt }, { transaction });
  await CostImport.create({ ...source, ...counts, edition, importedAt }, { transaction });
  return report;
}

export async function listImports(db: Sequelize, bookId: string, query: PageQuery) {
  const page = pageBy('number', 'DESC', query);
  const rows = await CostImport.findAll({ ...withUserName('importer'), ...page.where({ bookId }) });
  const last = await findLastImport({ db }, bookId);
  return page.of(rows, (row): CostImportReply => {
    const { id, fileName, imported, added, updated, marked, skipped, importedBy } = row;
    return {
      id,
      fileName,
      imported,
      added,
      updated,
      marked,
      skipped,
      importedBy,
      importedByName: row.importer.displayName,
      importedAt: row.importedAt.toISOString(),
      undoneAt: row.undoneAt?.toISOString() ?? null,
      canUndo: id === last?.id && row.edition !== null,
    };
  });
}
