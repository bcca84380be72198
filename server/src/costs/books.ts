import { idField, type PageQuery } from '@quoin/contract/common';
import {
  newCostBookSchema,
  type CostBook as CostBookReply,
  type NewCostBook,
  type ProjectCostBook,
} from '@quoin/contract/costs';
import { Op, type Transaction } from 'sequelize';
import { z } from 'zod';
import { notFound, refusedField } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { Project } from '../projects/models';
import { CostBook } from './models';

const SHOWN = ['id', 'name', 'currency', 'itemCount', 'importedAt'];
const positionSchema = z.object({ name: newCostBookSchema.shape.name, id: idField() });

function present({ id, name, currency, itemCount, importedAt }: CostBook): CostBookReply {
  return { id, name, currency, itemCount, importedAt: importedAt?.toISOString() ?? null };
}

export async function createBook(values: NewCostBook, transaction: Transaction) {
  return present(await CostBook.create(values, { transaction }));
}

export async function readBook(id: string) {
  const book = await CostBook.findByPk(id, { attributes: SHOWN, raw: true });
  if (!book) throw notFound('That cost book does not exist.');
  return present(book);
}

export async function listBooks({ limit, cursor }: PageQuery, only: { currency?: string } = {}) {
  const after = readCursor(cursor, positionSchema);
  const later = after && {
    [Op.or]: [{ name: { [Op.gt]: after.name } }, { name: after.name, id: { [Op.gt]: after.id } }],
  };
  const rows = await CostBook.findAll({
    attributes: SHOWN,
    where: { ...only, ...later },
    order: ['name', 'id'],
    limit: limit + 1,
    raw: true,
  });
  return toPage(rows, limit, ({ name, id }) => ({ name, id }), present);
}

export async function listBooksForProject(projectId: string, query: PageQuery) {
  const { currency } = await Project.findByPk(projectId, { raw: true, rejectOnEmpty: true });
  return listBooks(query, { currency });
}

export async function readProjectBook(projectId: string): Promise<ProjectCostBook> {
  const { costBookId } = await Project.findByPk(projectId, { raw: true, rejectOnEmpty: true });
  if (!costBookId) return { book: null, units: [], categories: [] };
  const book = await CostBook.findByPk(costBookId, { raw: true, rejectOnEmpty: true });
  return { book: present(book), units: book.units, categories: book.categories };
}

/** Refuses a book that a project in this currency cannot use. */
export async function checkBookChoice(
  { costBookId, currency }: { costBookId?: string | null; currency: string },
  transaction: Transaction,
) {
  if (!costBookId) return;
  const book = await CostBook.findByPk(costBookId, { attributes: SHOWN, raw: true, transaction });
  if (!book) throw refusedField('costBookId', 'That cost book does not exist.');
  if (book.currency !== currency) {
    throw refusedField(
      'costBookId',
      `${book.name} is priced in ${book.currency}. Choose a cost book in the project’s currency, ${currency}.`,
    );
  }
}
