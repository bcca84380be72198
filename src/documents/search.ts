import { documentKind } from '@quoin/contract/records';
import type { Findable } from '@/sync/findable';
import type { Workspace } from '@/sync/workspace';
import { documentLink } from './links';

export async function findableDocuments({ records }: Workspace, projectId: string) {
  const documents = await records.list(documentKind, projectId);
  return documents.map(({ id, title, number, revision, supersededBy }): Findable => ({
    code: number,
    title,
    detail: [revision && `Rev ${revision}`, supersededBy && 'Superseded']
      .filter(Boolean)
      .join(' · '),
    link: documentLink(projectId, id),
  }));
}
