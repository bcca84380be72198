import { documentName, type ProjectDocument } from '@quoin/contract/documents';
import { postDocument } from '@quoin/contract/endpoints/documents';
import { documentKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { documentFolders } from './folders';
import { documentsLink } from './links';

const payload = z.object({
  id: z.string(),
  title: z.string(),
  number: z.string(),
  revision: z.string(),
  supersedes: z.string().nullable(),
  fileName: z.string(),
  fileBytes: z.number(),
});
export type QueuedDocument = z.infer<typeof payload>;

export const documentWrite: WriteKind<QueuedDocument, ProjectDocument> = {
  name: 'document',
  payload,
  records: ({ id }) => [id],

  async send({ projectId, payload: { fileBytes, ...fields } }, { device, userId, upload }) {
    const { unsent } = documentFolders(device, userId);
    // A phone would report this as a network error, and the queue would try five times.
    if ((await unsent.facts(fields.id))?.bytes !== fileBytes) {
      throw new Error('This file is no longer on the phone.');
    }
    const body = { ...fields, supersedes: fields.supersedes ?? '' };
    return upload(postDocument, { params: { id: projectId }, body }, (form) =>
      unsent.attach(fields.id, form, 'bin'),
    );
  },

  changes: (document) => [put(documentKind, document.id, document)],

  release: ({ payload: { id } }, { device, userId }) =>
    documentFolders(device, userId).unsent.remove(id),

  describe: (document) => ({
    title: document.supersedes ? 'New revision' : 'New document',
    detail: documentName(document),
  }),

  route: ({ projectId }) => documentsLink(projectId),
};
