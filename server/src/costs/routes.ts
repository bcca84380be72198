import { pageQuerySchema, pageSchema } from '@quoin/contract/common';
import {
  costBookSchema,
  costImportReportSchema,
  costImportSchema,
  costItemPageSchema,
  costSearchSchema,
  newCostBookSchema,
  projectCostBookSchema,
} from '@quoin/contract/costs';
import { importOptionsSchema } from '@quoin/contract/imports';
import { administrator, signedIn } from '../http/access';
import { route } from '../http/route';
import { IMPORT_LIMITS } from '../imports/limits';
import { readCostBook } from '../imports/readCostBook';
import { importInTurn } from '../imports/turns';
import { member } from '../projects/access';
import { createBook, listBooks, listBooksForProject, readBook, readProjectBook } from './books';
import { importItems, listImports, previewImport } from './imports';
import { searchItems } from './search/searchItems';

export const postCostBook = route({
  method: 'post',
  path: '/cost-books',
  summary: 'Create an empty cost book',
  access: administrator,
  body: newCostBookSchema,
  status: 201,
  reply: costBookSchema,
  handle: ({ body, store }) => store((transaction) => createBook(body, transaction)),
});

export const getCostBooks = route({
  method: 'get',
  path: '/cost-books',
  summary: 'List every cost book, by name',
  access: administrator,
  query: pageQuerySchema,
  reply: pageSchema(costBookSchema),
  handle: ({ query }) => listBooks(query),
});

export const getCostBook = route({
  method: 'get',
  path: '/cost-books/:id',
  summary: 'Read a cost book',
  access: administrator,
  reply: costBookSchema,
  handle: ({ params }) => readBook(params.id),
});

export const getBookItems = route({
  method: 'get',
  path: '/cost-books/:id/items',
  summary: 'Search a cost book, best match first',
  access: administrator,
  query: costSearchSchema,
  reply: costItemPageSchema,
  handle: async ({ services, params, query }) =>
    searchItems(services.db, { bookId: (await readBook(params.id)).id }, query),
});

export const postCostImport = route({
  method: 'post',
  path: '/cost-books/:id/imports',
  summary: 'Import a file’s items, updating those whose codes the book has',
  access: administrator,
  upload: { maxBytes: IMPORT_LIMITS.bytes },
  body: importOptionsSchema,
  reply: costImportReportSchema,
  async handle({ services: { db }, user, params, body, file, store }) {
    const book = await readBook(params.id);
    return importInTurn(file, async () => {
      const read = await readCostBook(file.path, body);
      if (body.dryRun) return previewImport(db, book.id, read);
      const source = { bookId: book.id, fileName: file.name, importedBy: user.id };
      return store((transaction) => importItems({ db, transaction }, source, read));
    });
  },
});

export const getCostImports = route({
  method: 'get',
  path: '/cost-books/:id/imports',
  summary: 'List a cost book’s imports, newest first',
  access: administrator,
  query: pageQuerySchema,
  reply: pageSchema(costImportSchema),
  handle: async ({ params, query }) => listImports((await readBook(params.id)).id, query),
});

export const getProjectCostBooks = route({
  method: 'get',
  path: '/projects/:id/cost-books',
  summary: 'List the cost books in a project’s currency, by name',
  access: member('approver'),
  query: pageQuerySchema,
  reply: pageSchema(costBookSchema),
  handle: ({ project, query }) => listBooksForProject(project.id, query),
});

export const getProjectCostBook = route({
  method: 'get',
  path: '/projects/:id/cost-book',
  summary: 'Read a project’s cost book, with its units and categories',
  access: member('viewer'),
  reply: projectCostBookSchema,
  handle: ({ project }) => readProjectBook(project.id),
});

export const getCostItems = route({
  method: 'get',
  path: '/projects/:id/cost-items',
  summary: 'Search a project’s cost book, best match first',
  // The search checks membership in its own statement, to save a round trip on every keystroke.
  access: { ...signedIn, needs: 'viewer' },
  query: costSearchSchema,
  reply: costItemPageSchema,
  handle: ({ services, params, user, query }) =>
    searchItems(services.db, { projectId: params.id, userId: user.id }, query),
});
