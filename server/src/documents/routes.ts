import * as endpoints from '@quoin/contract/endpoints/documents';
import { writeBundle } from '@quoin/contract/tiles';
import { withNewFiles } from '../files/store';
import { route } from '../http/route';
import { member } from '../projects/access';
import { AS_SENT, findFile, readDocument } from './documents';
import { Document } from './models';
import { pageImagePath, pageOf, readTiles } from './pages';
import { addDocument, changeDocument } from './save';
import { listDocuments } from './search';

export const getDocuments = route(endpoints.getDocuments, {
  access: member('viewer'),
  handle: ({ services, project, query }) => listDocuments(services, project.id, query),
});

export const postDocument = route(endpoints.postDocument, {
  access: member('editor'),
  handle: ({ services, user, project, body, file, store }) =>
    withNewFiles(services, { [AS_SENT]: file }, (fileKey) =>
      store((transaction) =>
        addDocument(
          services,
          { db: services.db, transaction, projectId: project.id },
          { ...body, file, fileKey, uploadedBy: user.id },
        ),
      ),
    ),
});

export const getDocument = route(endpoints.getDocument, {
  access: member('viewer', Document),
  handle: ({ services, params }) => readDocument(services, params.id),
});

export const patchDocument = route(endpoints.patchDocument, {
  access: member('editor', Document),
  handle: ({ services: { db }, project, params, body, store }) =>
    store((transaction) =>
      changeDocument({ db, transaction, projectId: project.id }, params.id, body),
    ),
});

/** Always a download of plain bytes, so that no browser runs an HTML or SVG file as this site's. */
export const getDocumentFile = route(endpoints.getDocumentFile, {
  access: member('viewer', Document),
  handle: ({ services, params }) => findFile(services, params.id),
});

export const getPageImage = route(endpoints.getPageImage, {
  access: member('viewer', Document),
  handle: async ({ services, params }) => ({ path: await pageImagePath(services, pageOf(params)) }),
});

export const getPageThumbnail = route(endpoints.getPageThumbnail, {
  access: member('viewer', Document),
  async handle({ services, params }) {
    const [whole] = await readTiles(services, pageOf(params), { numbers: '0', maxBytes: 1 });
    return whole!;
  },
});

export const getTiles = route(endpoints.getTiles, {
  access: member('viewer', Document),
  handle: async ({ services, params, query }) => ({
    bytes: writeBundle(await readTiles(services, pageOf(params), query)),
  }),
});
