import type { Write } from '@/sync/queueItem';
import { useWorkspace } from '@/sync/useWorkspace';
import type { WriteKind } from '@/sync/writeKind';
import { toast } from '../Toast';

/** Stores a write without waiting for the server, and says whether the phone could keep it. */
export function useAddToQueue() {
  const { queue } = useWorkspace();
  return async function addToQueue<Payload>(
    kind: WriteKind<Payload>,
    write: Write<NoInfer<Payload>>,
  ) {
    const result = await queue.add(kind, write);
    if ('message' in result) toast(result.message, 'danger');
    return result.status === 'queued';
  };
}
