import * as endpoints from '@quoin/contract/endpoints/costs';
import { administrator, signedIn } from '../http/access';
import { route } from '../http/route';
import { readCostBook } from '../imports/readCostBook';
import { importInTurn } from '../imports/turns';
import { member } from '../projects/access';
import { createBook, listBooks, listBooksForProject, readBook, readProjectBook } from './books';
import { importItems, listImports, previewImport } from './imports';
import { searchItems } from './search/searchItems';

export const postCostBook = route(endpoints.postCostBook, {
  access: administrator,
  handle: ({ body, store }) => store((transaction) => createBook(body, transaction)),
});

export const getCostBooks = route(endpoints.getCostBooks, {
  access: administrator,
  handle: ({ query }) => listBooks(query),
});

export const getCostBook = route(endpoints.getCostBook, {
  access: administrator,
  handle: ({ params }) => readBook(params.id),
});

export const getBookItems = route(endpoints.getBookItems, {
  access: administrator,
  handle: async ({ services, params, query }) =>
    searchItems(services.db, { bookId: (await readBook(params.id)).id }, query),
});

export const postCostImport = route(endpoints.postCostImport, {
  access: administrator,
  async handle({ services: { db }, user, params, body, file, store }) {
    const book = await readBook(params.id);
    return importInTurn(file, async () => {
      const read = await readCostBook(file.path, { ...body, currency: book.currency });
      if (body.dryRun) return previewImport(db, book.id, read);
      const source = { bookId: book.id, fileName: file.name, importedBy: user.id };
      return store((transaction) => importItems({ db, transaction }, source, read));
    });
  },
});

export const getCostImports = route(endpoints.getCostImports, {
  access: administrator,
  handle: async ({ params, query }) => listImports((await readBook(params.id)).id, query),
});

export const getProjectCostBooks = route(endpoints.getProjectCostBooks, {
  access: member('approver'),
  handle: ({ project, query }) => listBooksForProject(project.id, query),
});

export const getProjectCostBook = route(endpoints.getProjectCostBook, {
  access: member('viewer'),
  handle: ({ project }) => readProjectBook(project.id),
});

export const getCostItems = route(endpoints.getCostItems, {
  // The search checks membership in its own statement, to save a round trip on every keystroke.
  access: { ...signedIn, needs: 'viewer' },
  handle: ({ services, params, user, query }) =>
    searchItems(services.db, { projectId: params.id, userId: user.id }, query),
});
