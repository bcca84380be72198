import type { Submitted } from '@/sync/queue';
import { SAVED_ON_PHONE, toast } from '../Toast';

/** Says what became of a write. A conflict is left to the screen that resolves it. */
export function announceSave<Reply>(result: Submitted<Reply>, synced: (reply: Reply) => string) {
  if (result.status === 'synced') toast(synced(result.reply));
  else if (result.status === 'queued') toast(SAVED_ON_PHONE);
  else if ('message' in result) toast(result.message, 'danger');
}
