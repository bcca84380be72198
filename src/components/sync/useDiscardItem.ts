import type { QueueItem } from '@/sync/queueItem';
import { useWorkspace } from '@/sync/useWorkspace';
import { discardAfterAsking } from './discardAfterAsking';

/** Drops a queued item after asking, and says whether it has gone. */
export function useDiscardItem() {
  const { queue } = useWorkspace();
  return function discardItem(item: QueueItem) {
    const { title } = queue.describe(item);
    const message = queue.mayHaveArrived(item)
      ? `“${title}” will not be sent again. If it has already reached the server, it stays there.`
      : `“${title}” has not synced. Once discarded, it cannot be brought back.`;
    return discardAfterAsking({ title: 'Discard this change?', message }, () =>
      queue.discard(item.id),
    );
  };
}
