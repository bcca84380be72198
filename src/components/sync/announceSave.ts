import type { Submitted } from '@/sync/queue';
import { toast } from '../Toast';

/** Says what became of a write. A conflict is left to the screen that resolves it. */
export function announceSave<Reply>(result: Submitted<Reply>, synced: (reply: Reply) => string) {
  if (result.status === 'synced') toast(synced(result.reply));
  else if (result.status === 'queued') toast('Saved on this phone');
  else if ('message' in result) toast(result.message, 'danger');
}
