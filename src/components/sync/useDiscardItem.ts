import { useWorkspace } from '@/services/CoreProvider';
import type { QueueItem } from '@/sync/queueItem';
import { confirm } from '../dialogs/dialogs';
import { toast } from '../Toast';

/** Drops a queued item after asking, and says whether it has gone. */
export function useDiscardItem() {
  const { queue } = useWorkspace();
  return async function discardItem(item: QueueItem) {
    const isSure = await confirm({
      title: 'Discard this change?',
      message: `“${queue.describe(item).title}” has not synced. Once discarded, it cannot be brought back.`,
      confirmLabel: 'Discard',
      danger: true,
    });
    if (!isSure) return false;
    try {
      await queue.discard(item.id);
      return true;
    } catch {
      toast('It could not be discarded. Try again.', 'danger');
      return false;
    }
  };
}
