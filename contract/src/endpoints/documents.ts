import { pageSchema } from '../common';
import {
  documentChangeSchema,
  documentSchema,
  documentsQuerySchema,
  foundDocumentSchema,
  MAX_DOCUMENT_BYTES,
  newDocumentSchema,
  pageNumberField,
} from '../documents';
import { endpoint, idParams } from '../endpoint';
import { BUNDLE_TYPE, tilesQuerySchema } from '../tiles';

export const pageParams = idParams.extend({ page: pageNumberField });

export const getDocuments = endpoint({
  method: 'get',
  path: '/projects/:id/documents',
  summary: 'List or search a project’s documents, newest first',
  query: documentsQuerySchema,
  reply: pageSchema(foundDocumentSchema),
});

export const postDocument = endpoint({
  method: 'post',
  path: '/projects/:id/documents',
  summary: 'Add a document, or a new revision of one',
  upload: { maxBytes: MAX_DOCUMENT_BYTES },
  body: newDocumentSchema,
  status: 201,
  reply: documentSchema,
});

export const getDocument = endpoint({
  method: 'get',
  path: '/documents/:id',
  summary: 'Read a document, and how far it has been prepared',
  reply: documentSchema,
});

export const patchDocument = endpoint({
  method: 'patch',
  path: '/documents/:id',
  summary: 'Rename, link, archive or restore a document',
  body: documentChangeSchema,
  reply: documentSchema,
});

export const getDocumentFile = endpoint({
  method: 'get',
  path: '/documents/:id/file',
  summary: 'Download a document as it was sent',
  reply: 'application/octet-stream',
});

export const getPageImage = endpoint({
  method: 'get',
  path: '/documents/:id/pages/:page/image',
  summary: 'Fetch a whole page at screen size',
  params: pageParams,
  reply: 'image/webp',
});

export const getPageThumbnail = endpoint({
  method: 'get',
  path: '/documents/:id/pages/:page/thumbnail',
  summary: 'Fetch a whole page at up to 512 pixels, which is its tile 0',
  params: pageParams,
  reply: 'image/webp',
});

export const getTiles = endpoint({
  method: 'get',
  path: '/documents/:id/pages/:page/tiles',
  summary: 'Fetch many of a page’s tiles as one bundle',
  params: pageParams,
  query: tilesQuerySchema,
  reply: BUNDLE_TYPE,
});
