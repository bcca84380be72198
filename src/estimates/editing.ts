import type { Estimate } from '@quoin/contract/estimates';
import { estimateKind } from '@quoin/contract/records';
import { createStore } from 'zustand/vanilla';
import { createTurns } from '@/lib/tasks';
import { STORAGE_FULL_MESSAGE } from '@/services/storage/unsentWork';
import type { Submitted } from '@/sync/queue';
import type { Write } from '@/sync/queueItem';
import type { Workspace } from '@/sync/workspace';
import { isOfKind } from '@/sync/writeKind';
import { choicesOf, contentOf, NO_CONTENT, sameChoices, type Content } from './content';
import { estimateWrite, movedOnTo, type EstimateEdit } from './estimateWrite';
import { draftSchema, latestEdit, stuckSave, type Draft, type Unsynced } from './unsynced';

const DRAFT_PREFIX = 'estimate/';

/** An estimate, with the server's version of it unless it is new. */
export interface Target {
  projectId: string;
  estimateId: string;
  saved?: Estimate;
}

interface EditingState {
  drafts: Record<string, Draft>;
  /** The last change could not be written, so it would not survive a restart. */
  isStorageFull: boolean;
}

export type Editing = Awaited<ReturnType<typeof openEditing>>;

function editOf({ projectId, estimateId, saved }: Target, content: Content): Write<EstimateEdit> {
  const payload = { estimateId, base: choicesOf(saved ?? NO_CONTENT), content };
  return { projectId, baseVersion: saved?.serverVersion ?? 0, payload };
}

/** One user's draft estimates, which every screen shares, and their way into the queue. */
export async function openEditing({ drafts: disk, queue, records, clock }: Workspace) {
  const store = createStore<EditingState>(() => ({ drafts: {}, isStorageFull: false }));
  const inTurn = createTurns();

  function unsynced(id: string, { items } = queue.store.getState()): Unsynced {
    const saves = items
      .filter((item) => isOfKind(item, estimateWrite))
      .filter(({ payload }) => payload.estimateId === id);
    return { saves, draft: store.getState().drafts[id] };
  }

  function show(draft: Draft) {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.payload.estimateId]: draft } }));
  }

  async function keep({ projectId, baseVersion, payload }: Write<EstimateEdit>) {
    const editedAt = new Date(clock.now()).toISOString();
    const draft = { projectId, baseVersion, payload, editedAt };
    show(draft);
    const [written] = await Promise.allSettled([
      disk.write(DRAFT_PREFIX + payload.estimateId, draft),
    ]);
    store.setState({ isStorageFull: written.status === 'rejected' });
  }

  function drop(id: string) {
    store.setState(({ drafts: { [id]: _dropped, ...drafts } }) => ({ drafts }));
    return disk.remove(DRAFT_PREFIX + id);
  }

  function dropIfQueued({ saves, draft }: Unsynced) {
    const queued = saves.at(-1);
    if (!draft || queued?.state !== 'pending') return;
    const [a, b] = [draft.payload.content, queued.payload.content];
    if (sameChoices(a, b) && a.reprice === b.reprice) void drop(draft.payload.estimateId);
  }

  /** An edit with no change in it yet, on top of whatever the editor shows. */
  function beginEdit(target: Target): Write<EstimateEdit> {
    const queued = unsynced(target.estimateId).saves.at(-1);
    if (!queued) return editOf(target, target.saved ? contentOf(target.saved) : NO_CONTENT);
    return { ...queued, payload: { ...queued.payload, base: choicesOf(queued.payload.content) } };
  }

  async function submit(edit: Write<EstimateEdit>): Promise<Submitted<Estimate>> {
    const id = edit.payload.estimateId;
    const { saves } = unsynced(id);
    const stuck = stuckSave({ saves });
    if (stuck) {
      // The draft holds the work of the saves behind it until the queue has taken the new one.
      await keep(edit);
      if (store.getState().isStorageFull) {
        return { status: 'notStored', message: STORAGE_FULL_MESSAGE };
      }
      for (const later of saves) if (later !== stuck) await queue.discard(later.id);
    }
    const saved = await records.get(estimateKind, edit.projectId, id);
    const stopWatching = queue.store.subscribe(() => dropIfQueued(unsynced(id)));
    const write = (saved && movedOnTo(edit, saved)) ?? edit;
    return queue.submit(estimateWrite, write, stuck?.id).finally(stopWatching);
  }

  // An app that was killed in the middle of a save finds the same work in both places.
  const queueAtStart = queue.store.getState();
  for (const name of disk.names(DRAFT_PREFIX)) {
    const draft = await disk.read(name, draftSchema);
    if (!draft) continue;
    show(draft);
    dropIfQueued(unsynced(draft.payload.estimateId, queueAtStart));
  }

  return {
    store,

    /** Changes the draft, starting one if need be. Undoing every change leaves no draft. */
    change(target: Target, changes: (content: Content) => Partial<Content>) {
      const edit = unsynced(target.estimateId).draft ?? beginEdit(target);
      const content = { ...edit.payload.content, ...changes(edit.payload.content) };
      return sameChoices(content, edit.payload.base) && !content.reprice
        ? drop(target.estimateId)
        : keep({ ...edit, payload: { ...edit.payload, content } });
    },

    /** Gives undefined where there is nothing left to save, as after a double tap. */
    save: (id: string) =>
      inTurn(async () => {
        const work = unsynced(id);
        const edit = (work.draft ?? stuckSave(work)) && latestEdit(work);
        return edit && submit(edit);
      }),

    /** Saves `merged` on top of `target.saved`, in place of all the work that conflicted with it. */
    resubmit: (target: Target, merged: Content) =>
      inTurn(async () => stuckSave(unsynced(target.estimateId)) && submit(editOf(target, merged))),

    /** Discards the draft and, where a save is stuck, that save and those behind it. */
    async discard(id: string) {
      const { saves } = unsynced(id);
      // Last first, or discarding the stuck one would let the next be sent.
      if (stuckSave({ saves })) for (const save of saves.reverse()) await queue.discard(save.id);
      await drop(id);
    },
  };
}
