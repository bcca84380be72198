import {
  documentName,
  FILE_NAME_PATTERNS,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_MB,
  MAX_DOCUMENT_PAGES,
  type ProjectDocument,
} from '@quoin/contract/documents';
import * as routes from '../../documents/routes';
import { notFound } from '../../http/errors';
import { getMarkedPage } from '../../marks/routes';
import { editors, members, PROJECT, type ProjectVisit } from '../audiences';
import { download } from '../download';
import { page } from '../page';
import { filtersOf } from '../paging';
import { openedWith, typedOver } from '../typedOver';

export const file = download(routes.getDocumentFile);
export const pageImage = download(routes.getPageImage);
export const markedPage = download(getMarkedPage);

async function readOwn({ call, params, project }: ProjectVisit) {
  const document = await call(routes.getDocument, params.id);
  if (document.projectId !== project.id) throw notFound();
  return document;
}

/** Those that a document can supersede, by name. */
async function listCurrent({ listAll, project }: ProjectVisit, own?: ProjectDocument) {
  const all = await listAll(routes.getDocuments, project.id);
  return all
    .filter(
      ({ id, supersededBy, state }) =>
        id === own?.supersedes || (id !== own?.id && !supersededBy && state !== 'failed'),
    )
    .map((document) => ({ ...document, name: documentName(document) }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
}

export const documents = page({
  path: `${PROJECT}/documents`,
  audience: members,
  view: 'documents/list',
  load: async ({ call, project, query }) => ({
    list: await call(routes.getDocuments, project.id, { query: filtersOf(query) }),
    values: query,
  }),
});

export const newDocuments = page({
  path: `${PROJECT}/new-documents`,
  audience: editors,
  view: 'documents/add',
  load: async (visit, typed) => ({
    current: await listCurrent(visit),
    patterns: FILE_NAME_PATTERNS,
    limits: { megabytes: MAX_DOCUMENT_MB, pages: MAX_DOCUMENT_PAGES },
    values: typed ?? visit.query,
  }),
  upload: {
    maxBytes: MAX_DOCUMENT_BYTES,
    async submit({ call, project, home }, fields, file) {
      const added = await call(routes.postDocument, project.id, {
        receive: async () => ({ file, fields }),
      });
      return { to: `${home}/documents/${added.id}`, notice: 'The document is added.' };
    },
  },
});

export const document = page({
  path: `${PROJECT}/documents/:id`,
  audience: members,
  view: 'documents/document',
  async load(visit) {
    const shown = await readOwn(visit);
    const [older, newer] = await Promise.all(
      [shown.supersedes, shown.supersededBy].map((id) => id && visit.call(routes.getDocument, id)),
    );
    const asked = Number(visit.query.page);
    return {
      document: shown,
      older,
      newer,
      number: shown.pages[asked - 1] ? asked : 1,
      documentName,
    };
  },
  async submit(visit, { intent }) {
    const archived = intent === 'archive';
    await visit.call(routes.patchDocument, (await readOwn(visit)).id, { body: { archived } });
    return { to: visit.address, notice: archived ? undefined : 'The document is restored.' };
  },
});

export const editDocument = page({
  path: `${PROJECT}/documents/:id/edit`,
  audience: editors,
  view: 'documents/edit',
  async load(visit, typed) {
    const shown = await readOwn(visit);
    const { title, number, revision, supersedes } = shown;
    const values = typed ?? openedWith({ title, number, revision, supersedes });
    return { document: shown, current: await listCurrent(visit, shown), values };
  },
  async submit(visit, typed) {
    const { title, number, revision, supersedes } = typedOver(typed);
    const body = { title, number, revision, supersedes: supersedes === '' ? null : supersedes };
    const { id } = await visit.call(routes.patchDocument, (await readOwn(visit)).id, { body });
    return { to: `${visit.home}/documents/${id}`, notice: 'The document is saved.' };
  },
});
