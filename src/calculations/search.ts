import { calculationKind } from '@quoin/contract/records';
import { joined } from '@/lib/joined';
import type { Findable } from '@/sync/findable';
import { queuedIn } from '@/sync/queuedIn';
import type { Workspace } from '@/sync/workspace';
import { changeWrite } from './changeWrite';
import { calculationLink } from './links';
import { listCalculations } from './listing';
import { revisionWrite } from './revisionWrite';

export async function findableCalculations({ records, queue }: Workspace, projectId: string) {
  return listCalculations(
    await records.list(calculationKind, projectId),
    queuedIn(queue, revisionWrite, projectId),
    queuedIn(queue, changeWrite, projectId),
  ).map(({ id, title, type, typeName, member, archived }): Findable => ({
    title,
    type,
    detail: joined([typeName, member, archived && 'Archived']),
    link: calculationLink(projectId, id),
  }));
}
