import type { Surface } from '@quoin/contract/marks';
import { markKind } from '@quoin/contract/records';
import { useQueueState } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';
import { queuedOn, shownMarks } from './shownMarks';

/** A page's or a photo's marks, and the writes of them that the server does not have yet. */
export function useMarks(projectId: string, on: Surface) {
  const { user } = useWorkspace();
  const { data } = useRecords(markKind, projectId);
  const unsent = useQueueState(({ items }) => queuedOn(on, items));
  return { marks: shownMarks(on, data ?? [], unsent, user.id), unsent };
}
