import type { Estimate } from '@quoin/contract/estimates';
import { z } from 'zod';
import type { Write } from '@/sync/queueItem';
import { estimateEditSchema, movedOnTo, type EstimateEdit, type QueuedSave } from './estimateWrite';

export const draftSchema = z.object({
  projectId: z.string(),
  baseVersion: z.number(),
  payload: estimateEditSchema,
  editedAt: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

/** The work on one estimate that only this phone holds. Each part builds on the one before. */
export interface Unsynced {
  /** Oldest first. Only the first can be failed or in conflict, since it holds back the rest. */
  saves: QueuedSave[];
  draft: Draft | undefined;
}

export type SaveState = QueuedSave['state'] | 'draft' | 'synced';

export function stuckSave({ saves }: Pick<Unsynced, 'saves'>) {
  return saves.find(({ state }) => state !== 'pending');
}

export function saveStateOf({ saves, draft }: Unsynced): SaveState {
  return stuckSave({ saves })?.state ?? (draft ? 'draft' : (saves[0]?.state ?? 'synced'));
}

export function lastEditedAt({ saves, draft }: Unsynced) {
  return draft?.editedAt ?? saves.at(-1)?.createdAt;
}

/** The edit to send next. Behind a stuck save, that is all the work since that save's own base. */
export function latestEdit(unsynced: Unsynced): Write<EstimateEdit> | undefined {
  const last = unsynced.draft ?? unsynced.saves.at(-1);
  if (!last) return undefined;
  const stuck = stuckSave(unsynced);
  const { projectId, baseVersion, payload } =
    stuck && stuck.baseVersion >= last.baseVersion ? stuck : last;
  return { projectId, baseVersion, payload: { ...payload, content: last.payload.content } };
}

/** Whether there is work that will not reach the server unless the user acts. */
export function isUnsaved(saveState: SaveState) {
  return saveState !== 'synced' && saveState !== 'pending';
}

/** Whether someone has saved over the version that the draft started from. */
export function isOvertaken({ saves, draft }: Unsynced, saved: Estimate) {
  if (!draft || saves.length > 0) return false;
  return draft.baseVersion < saved.serverVersion && !movedOnTo(draft, saved);
}
