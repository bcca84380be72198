import { hasSubject, type LinkChange, type Subject } from '@quoin/contract/evidence';
import { attachmentKind, documentKind } from '@quoin/contract/records';
import { documentChangeWrite } from '@/documents/changeWrite';
import { photoChangeWrite } from '@/photos/changeWrite';
import type { QueueItem } from '@/sync/queueItem';
import { useQueueItems } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';

function countLinked(
  subject: Subject,
  changes: QueueItem<{ id: string; change: LinkChange }>[],
  stored: { id: string; links: Subject[] }[] = [],
) {
  const linked = new Set(
    stored.filter(({ links }) => hasSubject(links, subject)).map(({ id }) => id),
  );
  for (const { payload } of changes.filter(({ state }) => state === 'pending')) {
    const { link = [], unlink = [] } = payload.change;
    if (hasSubject(link, subject)) linked.add(payload.id);
    if (hasSubject(unlink, subject)) linked.delete(payload.id);
  }
  return linked.size;
}

/** It sorts and merges nothing, as each row of a bill asks. */
export function useEvidenceCount(projectId: string, subject: Subject) {
  const photoChanges = useQueueItems(photoChangeWrite, { projectId });
  const documentChanges = useQueueItems(documentChangeWrite, { projectId });
  return {
    photos: countLinked(subject, photoChanges, useRecords(attachmentKind, projectId).data),
    documents: countLinked(subject, documentChanges, useRecords(documentKind, projectId).data),
  };
}
