import { DEFECT_NAMES } from '@quoin/contract/attachments';
import { attachmentKind } from '@quoin/contract/records';
import { formatDateTime } from '@/lib/dates';
import { joined } from '@/lib/joined';
import type { Findable } from '@/sync/findable';
import { queuedIn } from '@/sync/queuedIn';
import type { Workspace } from '@/sync/workspace';
import { photoTitle } from './categories';
import { photoChangeWrite } from './changeWrite';
import { deletionWrite } from './deletionWrite';
import { shownPhotos } from './gallery';
import { photoLink } from './links';
import { photoWrite } from './photoWrite';

export async function findablePhotos({ records, queue, user }: Workspace, projectId: string) {
  const stored = await records.list(attachmentKind, projectId);
  const queued = {
    uploads: queuedIn(queue, photoWrite, projectId),
    changes: queuedIn(queue, photoChangeWrite, projectId),
    deletions: queuedIn(queue, deletionWrite, projectId),
  };
  return shownPhotos(stored, queued, user).map((photo): Findable => ({
    title: photoTitle(photo),
    detail: joined([formatDateTime(photo.takenAt), photo.defect && DEFECT_NAMES[photo.defect]]),
    link: photoLink(projectId, photo.id),
  }));
}
