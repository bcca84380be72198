import { isListed } from '@quoin/contract/costs';
import { writeForTyping } from '@quoin/contract/decimalText';
import {
  getBookItems,
  getCostBook,
  getCostBooks,
  getCostImports,
  getCostItem,
  getCostItems,
  getMarkedItems,
  getProjectCostBook,
  patchCostBook,
  patchCostItem,
  postCostBook,
  postCostImport,
  postCostImportUndo,
} from '../../costs/routes';
import { notFound } from '../../http/errors';
import { administrators, members, PROJECT } from '../audiences';
import { CURRENCIES } from '../currencies';
import { readNumbers } from '../forms';
import { importPages } from '../imports/importPages';
import { numberWriter } from '../numbers';
import { page } from '../page';
import { OFFICE, type Visit } from '../visit';

async function inBook(visit: Visit) {
  const book = await visit.call(getCostBook, visit.params.bookId);
  const write = numberWriter(visit.locale, book.currency);
  return { ...visit, book, write, bookAddress: `${OFFICE}/cost-books/${book.id}` };
}

function aboutBook({ book, bookAddress }: Awaited<ReturnType<typeof inBook>>) {
  return { book, bookAddress };
}

export const costBooks = page({
  path: '/cost-books',
  audience: administrators,
  view: 'costBooks',
  load: async ({ call, query }) => ({ list: await call(getCostBooks, undefined, { query }) }),
});

export const newCostBook = page({
  path: '/new-cost-book',
  audience: administrators,
  view: 'newCostBook',
  load: () => ({ currencies: CURRENCIES }),
  async submit({ call }, body) {
    const { id, name } = await call(postCostBook, undefined, { body });
    return { to: `${OFFICE}/cost-books/${id}/import`, notice: `${name} is created.` };
  },
});

export const costBook = page({
  path: '/cost-books/:bookId',
  audience: inBook,
  view: 'costBook',
  load: async (visit) => ({
    ...aboutBook(visit),
    list: await visit.call(getBookItems, visit.book.id, { query: visit.query }),
  }),
});

export const markedItems = page({
  path: '/cost-books/:bookId/marked',
  audience: inBook,
  view: 'markedCostItems',
  load: async (visit) => ({
    ...aboutBook(visit),
    list: await visit.call(getMarkedItems, visit.book.id, { query: visit.query }),
  }),
});

export const bookSettings = page({
  path: '/cost-books/:bookId/settings',
  audience: inBook,
  view: 'costBookSettings',
  load: (visit, typed) => ({ ...aboutBook(visit), values: typed ?? { name: visit.book.name } }),
  async submit({ call, book, bookAddress }, { name, intent }) {
    const body = intent ? { archived: intent === 'archive' } : { name };
    const saved = await call(patchCostBook, book.id, { body });
    const done = !intent ? 'saved' : saved.archived ? 'archived' : 'restored';
    return { to: bookAddress, notice: `${saved.name} is ${done}.` };
  },
});

export const costItem = page({
  path: '/cost-books/:bookId/items/:itemId',
  audience: inBook,
  view: 'costItem',
  async load(visit, typed) {
    const item = await visit.call(getCostItem, visit.params.itemId);
    if (item.bookId !== visit.book.id) throw notFound('That cost item is not in this book.');
    const { description, unit, category } = item;
    const status = isListed(item) ? item.status : 'retired';
    const stored = {
      description,
      unit,
      category,
      status,
      rate: writeForTyping(item.rate, visit.locale),
    };
    // After a conflict the page lists the other change, so the next save is made knowing it.
    const values = { ...(typed ?? stored), baseEdition: String(item.edition) };
    return { ...aboutBook(visit), item, values };
  },
  async submit({ call, params, locale, book, bookAddress }, typed) {
    const body = {
      ...typed,
      ...readNumbers(typed, ['rate'], locale, book.currency),
      rateDate: typed.rateDate || undefined,
      baseEdition: Number(typed.baseEdition),
    };
    const { id, code } = await call(patchCostItem, params.itemId, { body });
    return { to: `${bookAddress}/items/${id}`, notice: `${code} is saved.` };
  },
});

export const undoImport = page({
  path: '/cost-books/:bookId/imports/:importId/undo',
  audience: inBook,
  view: 'confirm',
  async load({ listAll, book, bookAddress, params, write: { count } }) {
    const imports = await listAll(getCostImports, book.id);
    const wanted = imports.find(({ id }) => id === params.importId);
    if (!wanted) throw notFound('That import does not exist.');
    const { fileName, added, updated, marked } = wanted;
    const confirm = {
      question: `Undo the import of ${fileName}?`,
      consequence: `This takes ${count(added, 'new item')} out of the book, and puts ${count(updated + marked, 'changed item')} back as before. An item that was edited since stays as it is, and saved estimates keep their rates.`,
      button: 'Undo import',
      from: 'cost-books',
    };
    return { confirm, back: `${bookAddress}/history` };
  },
  async submit({ call, params, bookAddress }) {
    await call(postCostImportUndo, params.importId);
    return { to: `${bookAddress}/history`, notice: 'The import is undone.' };
  },
});

export const importHistory = page({
  path: '/cost-books/:bookId/history',
  audience: inBook,
  view: 'costBookHistory',
  load: async (visit) => ({
    ...aboutBook(visit),
    list: await visit.call(getCostImports, visit.book.id, { query: visit.query }),
  }),
});

export const importRates = importPages({
  path: '/cost-books/:bookId/import',
  audience: inBook,
  view: 'costBook',
  route: postCostImport,
  fields: ['code', 'description', 'unit', 'category', 'rate', 'per', 'rateDate'],
  target: ({ book }) => book.id,
  load: aboutBook,
  outcome({ bookAddress, write: { count, decimal } }, { imported, added, updated }) {
    const notice = `${count(imported, 'item')} imported: ${decimal(added)} new, ${decimal(updated)} changed.`;
    return { to: bookAddress, notice };
  },
});

export const projectCostBook = page({
  path: `${PROJECT}/cost-book`,
  audience: members,
  view: 'projectCostBook',
  load: async ({ call, project, query }) => ({
    book: (await call(getProjectCostBook, project.id)).book,
    list: await call(getCostItems, project.id, { query }),
  }),
});
