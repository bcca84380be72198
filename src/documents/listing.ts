import type { User } from '@quoin/contract/accounts';
import { documentName, type ProjectDocument } from '@quoin/contract/documents';
import { changedLinks } from '@quoin/contract/evidence';
import type { QueueItem } from '@/sync/queueItem';
import type { QueuedDocumentChange } from './changeWrite';
import type { QueuedDocument } from './documentWrite';

/** A document as the screens show it, whether the server or only the queue has it. */
export interface ShownDocument extends ProjectDocument {
  /** Absent once the server has it. */
  upload?: QueueItem<QueuedDocument>;
}

export type Standing = 'current' | 'superseded' | 'archived';

export function standingOf({ archived, supersededBy }: ProjectDocument): Standing {
  if (archived) return 'archived';
  return supersededBy ? 'superseded' : 'current';
}

export const canBeRevised = (document: ProjectDocument) =>
  standingOf(document) === 'current' && document.state !== 'failed';

const unsentDocument = (upload: QueueItem<QueuedDocument>, user: User): ShownDocument => ({
  ...upload.payload,
  projectId: upload.projectId,
  format: 'other',
  state: 'preparing',
  failure: null,
  pages: [],
  supersededBy: null,
  archived: false,
  links: [],
  uploadedBy: user.id,
  uploaderName: user.displayName,
  uploadedAt: upload.createdAt,
  upload,
});

/** A-2 comes before A-10. */
const { compare } = new Intl.Collator('en', { numeric: true });

const inRegisterOrder = (a: ProjectDocument, b: ProjectDocument) =>
  Number(!a.number) - Number(!b.number) || compare(documentName(a), documentName(b));

/** By number and title, as they will be once the queue has been sent. */
export function mergeDocuments(
  stored: ProjectDocument[],
  uploads: QueueItem<QueuedDocument>[],
  changes: QueueItem<QueuedDocumentChange>[],
  user: User,
) {
  const all = [...uploads.map((upload) => unsentDocument(upload, user)), ...stored];
  const byId = new Map<string, ShownDocument>(all.map((document) => [document.id, document]));
  for (const { state, payload } of uploads) {
    const before = byId.get(payload.supersedes ?? '');
    if (before && state === 'pending')
      byId.set(before.id, { ...before, supersededBy: before.supersededBy ?? payload.id });
  }
  for (const { state, payload } of changes) {
    const document = byId.get(payload.id);
    if (!document || state !== 'pending') continue;
    const { link, unlink, ...fields } = payload.change;
    const links = changedLinks(document.links, { link, unlink });
    byId.set(document.id, { ...document, ...fields, links });
  }
  return [...byId.values()].sort(inRegisterOrder);
}

/** The revisions that came before a document or after it, nearest first. */
export function revisionsFrom<Listed extends ProjectDocument>(
  start: Listed,
  way: 'supersedes' | 'supersededBy',
  documents: Listed[],
) {
  const chain = new Set([start]);
  for (const document of chain) {
    const next = document[way] && documents.find(({ id }) => id === document[way]);
    if (next) chain.add(next);
  }
  return [...chain].slice(1);
}
