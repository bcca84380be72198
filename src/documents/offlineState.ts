import type { OfflineState } from '@/projects/offlineState';
import { NoRoomError } from '@/services/files/fileStore';
import type { Keeping, progressOf } from './wishes';

/** A project is not ready while it lacks any of what the user has asked it to keep. */
export function withKeptDocuments(
  state: OfflineState,
  { isWhole, held, bytes, error }: Keeping & ReturnType<typeof progressOf>,
): OfflineState {
  if (state.is !== 'ready' || isWhole) return state;
  if (error) return { is: error instanceof NoRoomError ? 'noRoom' : 'notReady' };
  return { is: 'storing', percent: held < bytes ? Math.floor((100 * held) / bytes) : undefined };
}
