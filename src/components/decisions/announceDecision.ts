import type { Submitted } from '@/sync/queue';
import { announceSave } from '../sync/announceSave';
import { toast } from '../Toast';

/** Tells the user how a decision went, and says whether it was kept, on the server or in the queue. */
export function announceDecision(result: Submitted<unknown>, done: string) {
  if (result.status === 'conflict') toast('Not applied: this has changed meanwhile', 'danger');
  else announceSave(result, () => done);
  return result.status !== 'notStored';
}
