import { archiveQuerySchema, pageQuerySchema, pageSchema } from '../common';
import {
  costBookChangeSchema,
  costBookSchema,
  costImportReportSchema,
  costImportSchema,
  costItemChangeSchema,
  costItemHistorySchema,
  costItemPageSchema,
  costItemSchema,
  costSearchSchema,
  markedItemsQuerySchema,
  newCostBookSchema,
  projectCostBookSchema,
} from '../costs';
import { endpoint } from '../endpoint';
import { importOptionsSchema, MAX_IMPORT_BYTES } from '../imports';

export const postCostBook = endpoint({
  method: 'post',
  path: '/cost-books',
  summary: 'Create an empty cost book',
  body: newCostBookSchema,
  status: 201,
  reply: costBookSchema,
});

export const getCostBooks = endpoint({
  method: 'get',
  path: '/cost-books',
  summary: 'List the cost books, by name',
  query: archiveQuerySchema,
  reply: pageSchema(costBookSchema),
});

export const getCostBook = endpoint({
  method: 'get',
  path: '/cost-books/:id',
  summary: 'Read a cost book',
  reply: costBookSchema,
});

export const patchCostBook = endpoint({
  method: 'patch',
  path: '/cost-books/:id',
  summary: 'Rename, archive or restore a cost book',
  body: costBookChangeSchema,
  reply: costBookSchema,
});

export const getBookItems = endpoint({
  method: 'get',
  path: '/cost-books/:id/items',
  summary: 'Search a cost book, best match first',
  query: costSearchSchema,
  reply: costItemPageSchema,
});

export const getMarkedItems = endpoint({
  method: 'get',
  path: '/cost-books/:id/marked-items',
  summary: 'List a book’s items that are on application, dropped or retired',
  query: markedItemsQuerySchema,
  reply: pageSchema(costItemSchema),
});

export const getCostItem = endpoint({
  method: 'get',
  path: '/cost-items/:id',
  summary: 'Read a cost item, with its past rates',
  reply: costItemHistorySchema,
});

export const patchCostItem = endpoint({
  method: 'patch',
  path: '/cost-items/:id',
  summary: 'Edit, retire or bring back a cost item',
  body: costItemChangeSchema,
  reply: costItemHistorySchema,
});

export const postCostImport = endpoint({
  method: 'post',
  path: '/cost-books/:id/imports',
  summary: 'Import a file’s items, updating those whose codes the book has',
  upload: { maxBytes: MAX_IMPORT_BYTES },
  body: importOptionsSchema,
  reply: costImportReportSchema,
});

export const getCostImports = endpoint({
  method: 'get',
  path: '/cost-books/:id/imports',
  summary: 'List a cost book’s imports, newest first',
  query: pageQuerySchema,
  reply: pageSchema(costImportSchema),
});

export const postCostImportUndo = endpoint({
  method: 'post',
  path: '/cost-imports/:id/undo',
  summary: 'Undo a cost book’s last import',
});

export const getProjectCostBooks = endpoint({
  method: 'get',
  path: '/projects/:id/cost-books',
  summary: 'List the cost books in a project’s currency, by name',
  query: pageQuerySchema,
  reply: pageSchema(costBookSchema),
});

export const getProjectCostBook = endpoint({
  method: 'get',
  path: '/projects/:id/cost-book',
  summary: 'Read a project’s cost book, with its units and categories',
  reply: projectCostBookSchema,
});

export const getCostItems = endpoint({
  method: 'get',
  path: '/projects/:id/cost-items',
  summary: 'Search a project’s cost book, best match first',
  query: costSearchSchema,
  reply: costItemPageSchema,
});
