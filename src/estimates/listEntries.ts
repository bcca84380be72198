import type { EstimateSummary } from '@quoin/contract/estimates';
import type { QueuedSave } from './estimateWrite';
import { lastEditedAt, latestEdit, saveStateOf, type Draft, type SaveState } from './unsynced';

export interface ListEntry extends Pick<
  EstimateSummary,
  'id' | 'name' | 'lineCount' | 'updatedAt'
> {
  saveState: SaveState;
  /** Only where the server's version is the latest. */
  saved?: EstimateSummary;
}

/** A project's estimates with this phone's own work laid over them, last changed first. */
export function listEntries(summaries: EstimateSummary[], saves: QueuedSave[], drafts: Draft[]) {
  const entries = new Map<string, ListEntry>(
    summaries.map((saved) => [saved.id, { ...saved, saveState: 'synced', saved }]),
  );
  for (const id of new Set([...saves, ...drafts].map(({ payload }) => payload.estimateId))) {
    const isOfEstimate = ({ payload }: Draft | QueuedSave) => payload.estimateId === id;
    const work = { saves: saves.filter(isOfEstimate), draft: drafts.find(isOfEstimate) };
    const { name, lines } = latestEdit(work)!.payload.content;
    const updatedAt = lastEditedAt(work)!;
    entries.set(id, { id, name, lineCount: lines.length, updatedAt, saveState: saveStateOf(work) });
  }
  return [...entries.values()].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}
