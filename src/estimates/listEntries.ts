import { MAX_ESTIMATE_NAME, type EstimateSummary } from '@quoin/contract/estimates';
import type { QueuedSave } from './estimateWrite';
import { marksOf, type Marks, type QueuedMark } from './markWrite';
import { lastEditedAt, latestEdit, saveStateOf, type Draft, type SaveState } from './unsynced';

export interface ListEntry
  extends Marks, Pick<EstimateSummary, 'id' | 'name' | 'lineCount' | 'updatedAt'> {
  saveState: SaveState;
  /** Only where the server's version is the latest. */
  saved?: EstimateSummary;
}

interface OwnWork {
  saves: QueuedSave[];
  drafts: Draft[];
  marks: QueuedMark[];
}

/** A project's estimates with this phone's own work laid over them, last changed first. */
export function listEntries(summaries: EstimateSummary[], { saves, drafts, marks }: OwnWork) {
  const listed = new Map(summaries.map((saved) => [saved.id, saved]));
  const edited = [...saves, ...drafts].map(({ payload }) => payload.estimateId);

  function entryOf(id: string): ListEntry {
    const isOwn = ({ payload }: Draft | QueuedSave | QueuedMark) => payload.estimateId === id;
    const work = { saves: saves.filter(isOwn), draft: drafts.find(isOwn) };
    const saved = listed.get(id);
    const known = { id, saveState: saveStateOf(work), ...marksOf(saved, marks.filter(isOwn)) };
    const edit = latestEdit(work);
    if (!edit) return { ...saved!, ...known, saved };
    const { name, lines } = edit.payload.content;
    return { ...known, name, lineCount: lines.length, updatedAt: lastEditedAt(work)! };
  }

  return [...new Set([...listed.keys(), ...edited])]
    .map(entryOf)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}

/** A new estimate is named after its project, with a number if that name is taken. */
export function nameForNew(projectName: string, entries: Pick<ListEntry, 'name'>[]) {
  const taken = new Set(entries.map(({ name }) => name));
  const stem = [...projectName]
    .slice(0, MAX_ESTIMATE_NAME - ' (1000)'.length)
    .join('')
    .trim();
  let name = stem;
  for (let number = 2; taken.has(name); number++) name = `${stem} (${number})`;
  return name;
}
