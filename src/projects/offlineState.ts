import { holdsEverything } from '@/sync/feedState';
import type { FilesState } from '@/sync/projectFiles';
import type { StoredProject } from '@/sync/storedProjects';

export interface OfflineState {
  is: 'ready' | 'storing' | 'storingFiles' | 'noRoom' | 'notReady';
  /** How much has come of what is being stored. */
  percent?: number;
}

const percentOf = (done: number, left: number) => done && Math.floor((100 * done) / (done + left));

function filesState({ needed, missing, isFetching, isShortOfRoom }: FilesState): OfflineState {
  if (missing === 0) return { is: 'ready' };
  if (isFetching) return { is: 'storingFiles', percent: percentOf(needed - missing, missing) };
  return { is: isShortOfRoom ? 'noRoom' : 'notReady' };
}

/** A project is ready when all its records are on disk and can be read, and so are its thumbnails. */
export function offlineStateOf(
  stored: StoredProject | undefined,
  files: FilesState | undefined,
  { isFetching }: { isFetching: boolean },
): OfflineState {
  if (stored?.isShortOfRoom) return { is: 'noRoom' };
  if (stored && holdsEverything(stored.feed)) return files ? filesState(files) : { is: 'storing' };
  const { cursor, download, isPartWay } = stored?.feed ?? {};
  if (!isFetching || (cursor && !isPartWay)) return { is: 'notReady' };
  return { is: 'storing', percent: download && percentOf(download.received, download.remaining) };
}
