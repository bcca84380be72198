import type { QueueItem } from '@/sync/queueItem';
import { useWorkspace } from '@/sync/useWorkspace';
import { discardAfterAsking } from './discardAfterAsking';

/** Drops a queued item after asking, and says whether it has gone. */
export function useDiscardItem() {
  const { queue } = useWorkspace();
  return function discardItem(item: QueueItem) {
    const message = `“${queue.describe(item).title}” has not synced. Once discarded, it cannot be brought back.`;
    return discardAfterAsking({ title: 'Discard this change?', message }, () =>
      queue.discard(item.id),
    );
  };
}
