import { documentChangeSchema, type ProjectDocument } from '@quoin/contract/documents';
import { patchDocument } from '@quoin/contract/endpoints/documents';
import { documentKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { documentsLink } from './links';

const payload = z.object({
  id: z.string(),
  /** For the queue's list. */
  name: z.string().optional(),
  change: documentChangeSchema,
});
export type QueuedDocumentChange = z.infer<typeof payload>;

function verbOf({ archived, link, unlink }: QueuedDocumentChange['change']) {
  if (archived !== undefined) return archived ? 'Archive' : 'Restore';
  if (link || unlink) return link ? 'Link' : 'Unlink';
  return 'Rename';
}

export const documentChangeWrite: WriteKind<QueuedDocumentChange, ProjectDocument> = {
  name: 'documentChange',
  payload,
  records: ({ id }) => [id],
  send: ({ payload: { id, change } }, { call }) =>
    call(patchDocument, { params: { id }, body: change }),
  changes: (document) => [put(documentKind, document.id, document)],
  describe: ({ name = '', change }) => ({ title: `${verbOf(change)} a document`, detail: name }),
  route: ({ projectId }) => documentsLink(projectId),
};
