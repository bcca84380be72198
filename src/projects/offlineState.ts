import { holdsEverything } from '@/sync/feedState';
import type { StoredProject } from '@/sync/storedProjects';

export interface OfflineState {
  is: 'ready' | 'storing' | 'noRoom' | 'notReady';
  /** How much of a download has come. */
  percent?: number;
}

export function offlineStateOf(
  stored: StoredProject | undefined,
  { isFetching }: { isFetching: boolean },
): OfflineState {
  if (stored?.isShortOfRoom) return { is: 'noRoom' };
  if (stored && holdsEverything(stored.feed)) return { is: 'ready' };
  const { cursor, download } = stored?.feed ?? {};
  if (!isFetching || (cursor && !download)) return { is: 'notReady' };
  const { received = 0, remaining = 0 } = download ?? {};
  return {
    is: 'storing',
    percent: received && Math.floor((100 * received) / (received + remaining)),
  };
}
