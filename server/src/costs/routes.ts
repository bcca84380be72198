import * as endpoints from '@quoin/contract/endpoints/costs';
import { administrator } from '../http/access';
import { route } from '../http/route';
import { readInPool } from '../imports/readInPool';
import * as readers from '../imports/tasks';
import { importOnThread } from '../imports/turns';
import { member } from '../projects/access';
import {
  changeBook,
  createBook,
  listBooks,
  listBooksForProject,
  readBook,
  readProjectBook,
} from './books';
import { importItems, listImports, previewImport } from './imports';
import { changeItem, listMarkedItems, readItemHistory } from './items';
import { searchItems } from './search/searchItems';
import { undoImport } from './undoImport';

export const postCostBook = route(endpoints.postCostBook, {
  access: administrator,
  handle: ({ services: { db }, body, store }) =>
    store((transaction) => createBook({ db, transaction }, body)),
});

export const getCostBooks = route(endpoints.getCostBooks, {
  access: administrator,
  handle: ({ query }) => listBooks(query),
});

export const getCostBook = route(endpoints.getCostBook, {
  access: administrator,
  handle: ({ params }) => readBook(params.id),
});

export const patchCostBook = route(endpoints.patchCostBook, {
  access: administrator,
  handle: ({ services: { db }, params, body, store }) =>
    store((transaction) => changeBook({ db, transaction }, params.id, body)),
});

export const getBookItems = route(endpoints.getBookItems, {
  access: administrator,
  handle: async ({ services, params, query }) =>
    searchItems(services.db, { bookId: (await readBook(params.id)).id }, query),
});

export const getMarkedItems = route(endpoints.getMarkedItems, {
  access: administrator,
  handle: async ({ services: { db }, params, query }) =>
    listMarkedItems({ db }, (await readBook(params.id)).id, query),
});

export const getCostItem = route(endpoints.getCostItem, {
  access: administrator,
  handle: ({ services: { db }, params }) => readItemHistory({ db }, params.id),
});

export const patchCostItem = route(endpoints.patchCostItem, {
  access: administrator,
  handle: ({ services: { db }, user, params, body, store }) =>
    store((transaction) => changeItem({ db, transaction }, params.id, body, user.id)),
});

export const postCostImport = route(endpoints.postCostImport, {
  access: administrator,
  async handle(call) {
    const { user, params, body, file, store } = call;
    const { db } = call.services;
    const book = await readBook(params.id);
    return importOnThread(call, async () => {
      const read = await readInPool(call, readers.costBook, file.path, {
        ...body,
        currency: book.currency,
      });
      if (body.dryRun) return previewImport(db, book.id, read, body);
      const source = { bookId: book.id, fileName: file.name, importedBy: user.id };
      return store((transaction) => importItems({ db, transaction }, source, read, body));
    });
  },
});

export const getCostImports = route(endpoints.getCostImports, {
  access: administrator,
  handle: async ({ services, params, query }) =>
    listImports(services.db, (await readBook(params.id)).id, query),
});

export const postCostImportUndo = route(endpoints.postCostImportUndo, {
  access: administrator,
  handle: ({ services: { db }, user, params, store }) =>
    store((transaction) => undoImport({ db, transaction }, params.id, user.id)),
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
  access: member('viewer'),
  handle: ({ services, project, query }) =>
    searchItems(services.db, { projectId: project.id }, query),
});
