import { idField, type ArchiveQuery, type PageQuery } from '@quoin/contract/common';
import {
  newCostBookSchema,
  type CostBook as CostBookReply,
  type CostBookChange,
  type NewCostBook,
  type ProjectCostBook,
} from '@quoin/contract/costs';
import { Op, type Transaction, type WhereOptions } from 'sequelize';
import { z } from 'zod';
import { lockName, type Connection } from '../db/sql';
import { notFound, refused, refusedField } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { Project } from '../projects/models';
import { CostBook } from './models';
import { toKey } from './search/words';

const NO_SUCH_BOOK = 'That cost book does not exist.';
const SHOWN = ['id', 'name', 'currency', 'itemCount', 'importedAt', 'archivedAt'];
const positionSchema = z.object({ name: newCostBookSchema.shape.name, id: idField() });

function present(book: CostBook): CostBookReply {
  const { id, name, currency, itemCount } = book;
  const importedAt = book.importedAt?.toISOString() ?? null;
  return { id, name, currency, itemCount, importedAt, archived: Boolean(book.archivedAt) };
}

/** Books that already share a name keep it, so no constraint can do this. */
async function claimName(connection: Required<Connection>, name: string, ownId?: string) {
  await lockName(connection, 'cost book names');
  const { transaction } = connection;
  const books = await CostBook.findAll({ attributes: SHOWN, raw: true, transaction });
  const holder = books.find((book) => book.id !== ownId && toKey(book.name) === toKey(name));
  if (!holder) return;
  const which = holder.archivedAt ? 'An archived cost book' : 'Another cost book';
  throw refusedField('name', `${which} is called ${holder.name}. Choose another name.`);
}

export async function createBook(connection: Required<Connection>, values: NewCostBook) {
  await claimName(connection, values.name);
  return present(await CostBook.create(values, { transaction: connection.transaction }));
}

/** Changes to one book take turns, while projects can still choose it. */
async function holdBook(id: string, transaction: Transaction) {
  const book = await CostBook.findByPk(id, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
  if (!book) throw notFound(NO_SUCH_BOOK);
  return book;
}

/** Holds a book whose items are about to change. */
export async function lockBook(id: string, transaction: Transaction) {
  const book = await holdBook(id, transaction);
  if (book.archivedAt) throw refused(`${book.name} is archived. Restore it first.`);
  return book;
}

export async function changeBook(
  connection: Required<Connection>,
  id: string,
  { name, archived }: CostBookChange,
) {
  const book = await holdBook(id, connection.transaction);
  if (name !== undefined && name !== book.name) {
    await claimName(connection, name, id);
    book.name = name;
  }
  if (archived !== undefined) book.archivedAt = archived ? (book.archivedAt ?? new Date()) : null;
  return present(await book.save({ transaction: connection.transaction }));
}

export async function readBook(id: string) {
  const book = await CostBook.findByPk(id, { attributes: SHOWN, raw: true });
  if (!book) throw notFound(NO_SUCH_BOOK);
  return present(book);
}

async function pageOfBooks({ limit, cursor }: PageQuery, only: WhereOptions<CostBook>) {
  const after = readCursor(cursor, positionSchema);
  const later = after && {
    [Op.or]: [{ name: { [Op.gt]: after.name } }, { name: after.name, id: { [Op.gt]: after.id } }],
  };
  const rows = await CostBook.findAll({
    attributes: SHOWN,
    where: { [Op.and]: [only, later ?? {}] },
    order: ['name', 'id'],
    limit: limit + 1,
    raw: true,
  });
  return toPage(rows, limit, ({ name, id }) => ({ name, id }), present);
}

export function listBooks(query: ArchiveQuery) {
  return pageOfBooks(query, { archivedAt: query.archived ? { [Op.not]: null } : null });
}

/** Those that it could choose, and the one that it has, even if that is archived. */
export async function listBooksForProject(projectId: string, query: PageQuery) {
  const project = await Project.findByPk(projectId, { raw: true, rejectOnEmpty: true });
  const own = project.costBookId ? [{ id: project.costBookId }] : [];
  return pageOfBooks(query, {
    [Op.or]: [{ currency: project.currency, archivedAt: null }, ...own],
  });
}

export async function readProjectBook(projectId: string): Promise<ProjectCostBook> {
  const { costBookId } = await Project.findByPk(projectId, { raw: true, rejectOnEmpty: true });
  if (!costBookId) return { book: null, units: [], categories: [] };
  const book = await CostBook.findByPk(costBookId, { raw: true, rejectOnEmpty: true });
  return { book: present(book), units: book.units, categories: book.categories };
}
