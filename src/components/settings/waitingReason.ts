import { formatTime } from '@/lib/dates';
import type { QueueItem } from '@/sync/queueItem';
import { MAX_ATTEMPTS } from '@/sync/queueRules';

interface Situation {
  online: boolean;
  /** An earlier item of the same record has failed or is in conflict. */
  isHeldBack: boolean;
  retryAt?: number;
}

/** Why an item that is not being sent is still in the queue. */
export function waitingReason(
  { state, attempts, lastError }: Pick<QueueItem, 'state' | 'attempts' | 'lastError'>,
  { online, isHeldBack, retryAt }: Situation,
) {
  if (state !== 'pending') return lastError;
  if (isHeldBack) return 'Waits until you settle an earlier change to the same record.';
  if (!online) return 'Will be sent when you are back online.';
  if (retryAt === undefined) return 'Waiting its turn.';
  return `Attempt ${attempts} of ${MAX_ATTEMPTS} did not get through. The next is at ${formatTime(retryAt)}.`;
}
