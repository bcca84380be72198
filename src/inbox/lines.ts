import type { InboxItem } from '@quoin/contract/inbox';
import type { QueueItem } from '@/sync/queueItem';

/** One of the user's own writes that is failed or in conflict, which only this phone knows of. */
export interface StuckLine extends Pick<QueueItem, 'id' | 'projectId'> {
  kind: 'stuck';
  write: QueueItem;
}

export type InboxLine = InboxItem | StuckLine;

export function stuckLines(queue: QueueItem[]) {
  return queue
    .filter(({ state }) => state !== 'pending')
    .map((write): StuckLine => ({
      kind: 'stuck',
      id: write.id,
      projectId: write.projectId,
      write,
    }));
}

export const keyOf = ({ kind, projectId, id }: InboxLine) => [kind, projectId, id].join();
