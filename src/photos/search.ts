import { attachmentKind } from '@quoin/contract/records';
import { formatDateTime } from '@/lib/dates';
import type { Findable } from '@/sync/findable';
import { queuedIn } from '@/sync/queuedIn';
import type { Workspace } from '@/sync/workspace';
import { mergePhotos } from './gallery';
import { photoLink } from './links';
import { photoWrite } from './photoWrite';

export async function findablePhotos({ records, queue, user }: Workspace, projectId: string) {
  const stored = await records.list(attachmentKind, projectId);
  const photos = mergePhotos(stored, queuedIn(queue, photoWrite, projectId), user);
  return photos.map(({ id, caption, takenAt }): Findable => ({
    title: caption || 'Photo',
    detail: formatDateTime(takenAt),
    link: photoLink(projectId, id),
  }));
}
