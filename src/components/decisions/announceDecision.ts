import type { Submitted } from '@/sync/queue';
import { toast } from '../Toast';

/** Tells the user how a decision went, and says whether it was kept, on the server or in the queue. */
export function announceDecision(result: Submitted<unknown>, done: string) {
  if ('message' in result) toast(result.message, 'danger');
  else if (result.status === 'conflict') toast('Not applied: this has changed meanwhile', 'danger');
  else if (result.status === 'queued') toast('Decision saved. It is waiting to sync.', 'accent');
  else toast(done);
  return result.status !== 'notStored';
}
