import type { Estimate } from '@quoin/contract/estimates';
import { estimateKind } from '@quoin/contract/records';
import { createStore } from 'zustand/vanilla';
import { createTurns } from '@/lib/tasks';
import { STORAGE_FULL_MESSAGE } from '@/services/storage/unsentWork';
import type { Submitted } from '@/sync/queue';
import type { Write } from '@/sync/queueItem';
import type { Workspace } from '@/sync/workspace';
import { isOfKind } from '@/sync/writeKind';
import { contentOf, NO_CONTENT, sameContent, type Content } from './content';
import { estimateWrite, movedOnTo, type EstimateEdit, type QueuedSave } from './estimateWrite';
import { draftSchema, latestEdit, stuckSave, type Draft, type Unsynced } from './unsynced';

const DRAFT_PREFIX = 'estimate/';
const UNDO_STEPS = 50;

/** An estimate as a screen showed it: the server's version unless it is new, and any save behind. */
export interface Target {
  projectId: string;
  estimateId: string;
  saved?: Estimate;
  queued?: QueuedSave;
}

interface EditingState {
  drafts: Record<string, Draft>;
  /** What each draft was before its latest changes, oldest first. A save or a restart ends it. */
  earlier: Partial<Record<string, (Draft | undefined)[]>>;
  /** The last change could not be written, so it would not survive a restart. */
  isStorageFull: boolean;
}

export type Editing = Awaited<ReturnType<typeof openEditing>>;

function editOf({ projectId, estimateId, saved }: Target, content: Content): Write<EstimateEdit> {
  const payload = { estimateId, base: saved ? contentOf(saved) : NO_CONTENT, content };
  return { projectId, baseVersion: saved?.serverVersion ?? 0, payload };
}

/** Work from release 1.1.0 may ask for rates that nobody has seen. Reprice offers them again. */
function atShownRates<Edit extends Write<EstimateEdit>>(edit: Edit): Edit {
  const { content } = edit.payload;
  if (!content.reprice) return edit;
  return { ...edit, payload: { ...edit.payload, content: { ...content, reprice: false } } };
}

/** One user's draft estimates, which every screen shares, and their way into the queue. */
export async function openEditing({ drafts: disk, queue, records, clock }: Workspace) {
  const store = createStore<EditingState>(() => ({
    drafts: {},
    earlier: {},
    isStorageFull: false,
  }));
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
    if (sameContent(draft.payload.content, queued.payload.content))
      void drop(draft.payload.estimateId);
  }

  const earlierOf = (id: string) => store.getState().earlier[id] ?? [];

  function setEarlier(id: string, drafts: (Draft | undefined)[]) {
    store.setState(({ earlier }) => ({ earlier: { ...earlier, [id]: drafts.slice(-UNDO_STEPS) } }));
  }

  /** An edit with no change in it yet, on top of whatever the editor shows. */
  function beginEdit(target: Target): Write<EstimateEdit> {
    const queued = unsynced(target.estimateId).saves.at(-1) ?? target.queued;
    if (!queued) return editOf(target, target.saved ? contentOf(target.saved) : NO_CONTENT);
    return { ...queued, payload: { ...queued.payload, base: queued.payload.content } };
  }

  async function submit(edit: Write<EstimateEdit>): Promise<Submitted<Estimate>> {
    const id = edit.payload.estimateId;
    const { saves } = unsynced(id);
    const stuck = stuckSave({ saves });
    setEarlier(id, []);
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
    show(atShownRates(draft));
    dropIfQueued({ ...unsynced(draft.payload.estimateId, queueAtStart), draft });
  }

  return {
    store,

    /** Changes the draft, starting one if need be. Undoing every change leaves no draft. */
    change(target: Target, changes: (content: Content) => Partial<Content>) {
      const id = target.estimateId;
      const { draft } = unsynced(id);
      const edit = atShownRates(draft ?? beginEdit(target));
      const content = { ...edit.payload.content, ...changes(edit.payload.content) };
      setEarlier(id, [...earlierOf(id), draft]);
      return sameContent(content, edit.payload.base)
        ? drop(id)
        : keep({ ...edit, payload: { ...edit.payload, content } });
    },

    async undo(id: string) {
      const earlier = earlierOf(id);
      if (earlier.length === 0) return;
      const draft = earlier.at(-1);
      setEarlier(id, earlier.slice(0, -1));
      await (draft ? keep(draft) : drop(id));
    },

    /** Gives undefined where there is nothing left to save, as after a double tap. */
    save: (id: string) =>
      inTurn(async () => {
        const work = unsynced(id);
        const edit = (work.draft ?? stuckSave(work)) && latestEdit(work);
        return edit && submit(atShownRates(edit));
      }),

    /** Saves `merged` on top of `target.saved`, in place of all the work that conflicted with it. */
    resubmit: (target: Target, merged: Content) =>
      inTurn(async () => stuckSave(unsynced(target.estimateId)) && submit(editOf(target, merged))),

    /** Discards the draft and, where a save is stuck, that save and those behind it. */
    async discard(id: string) {
      const { saves } = unsynced(id);
      // Last first, or discarding the stuck one would let the next be sent.
      if (stuckSave({ saves })) for (const save of saves.reverse()) await queue.discard(save.id);
      setEarlier(id, []);
      await drop(id);
    },
  };
}
