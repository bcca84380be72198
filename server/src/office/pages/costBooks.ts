import {
  getBookItems,
  getCostBook,
  getCostBooks,
  getCostImports,
  getCostItems,
  getProjectCostBook,
  postCostBook,
  postCostImport,
} from '../../costs/routes';
import { administrators, members, PROJECT } from '../audiences';
import { CURRENCIES } from '../currencies';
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
  fields: ['code', 'description', 'unit', 'category', 'rate', 'rateDate'],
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
