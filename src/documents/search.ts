import { documentName, type PageRef, type ProjectDocument } from '@quoin/contract/documents';
import { documentKind } from '@quoin/contract/records';
import { joined } from '@/lib/joined';
import type { Findable } from '@/sync/findable';
import { queuedIn } from '@/sync/queuedIn';
import type { Workspace } from '@/sync/workspace';
import { documentChangeWrite } from './changeWrite';
import { documentWrite } from './documentWrite';
import { documentLink } from './links';
import { mergeDocuments } from './listing';

async function heldDocuments({ records, queue, user }: Workspace, projectId: string) {
  return mergeDocuments(
    await records.list(documentKind, projectId),
    queuedIn(queue, documentWrite, projectId),
    queuedIn(queue, documentChangeWrite, projectId),
    user,
  );
}

const warningOf = ({ archived, supersededBy }: ProjectDocument) =>
  archived ? 'Archived' : supersededBy && 'Superseded';

export async function findableDocuments(workspace: Workspace, projectId: string) {
  const documents = await heldDocuments(workspace, projectId);
  return documents.map((document): Findable => ({
    code: document.number,
    title: document.title,
    detail: joined([document.revision && `Rev ${document.revision}`, warningOf(document)]),
    link: documentLink(projectId, document.id),
  }));
}

/** Gives the words that say which page something was found on. */
export async function pageNamer(workspace: Workspace, projectId: string) {
  const documents = await heldDocuments(workspace, projectId);
  const byId = new Map(documents.map((document) => [document.id, document]));
  return function namePage({ documentId, page }: PageRef) {
    const document = byId.get(documentId);
    if (!document) return undefined;
    return joined([
      documentName(document),
      document.pages.length > 1 && `Page ${page}`,
      warningOf(document),
    ]);
  };
}
