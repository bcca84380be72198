import type { ProjectDocument } from '@quoin/contract/documents';
import { documentKind } from '@quoin/contract/records';
import { tileCount } from '@quoin/contract/tiles';
import { createStore } from 'zustand/vanilla';
import { NoRoomError } from '@/services/files/fileStore';
import { isApiError } from '@/services/http/apiError';
import { holdsAllOf, NOT_FOLLOWED } from '@/sync/feedState';
import type { Workspace } from '@/sync/workspace';
import { openDocumentFiles } from './documentFiles';
import { documentFolders } from './folders';
import type { Shelf } from './shelf';
import { KEEPING_NOTHING, offlineBytes, wishedDocuments, type Keeping } from './wishes';

const RETRY_MS = 15_000;

/** How many of a document's bytes a shelf holds, and the way to fetch the next of the rest. */
async function stockOf(shelf: Shelf, document: ProjectDocument) {
  let fetchMore: ((signal: AbortSignal) => Promise<unknown>) | undefined;
  let held = offlineBytes(document);

  if (document.format === 'other' && !(await shelf.originalUri(document))) {
    held = 0;
    fetchMore = (signal) => shelf.fetchOriginal(document, signal);
  }
  for (const [index, { tiles }] of document.pages.entries()) {
    if (!tiles) continue;
    const page = { projectId: document.projectId, documentId: document.id, page: index + 1 };
    const [count, numbers] = [tileCount(tiles), await shelf.heldNumbers(page)];
    if (numbers.size >= count) continue;
    held -= Math.ceil(tiles.bytes * (1 - numbers.size / count));
    fetchMore ??= async (signal) => {
      const missing = [...Array(count).keys()].filter((number) => !numbers.has(number));
      if (!(await shelf.fetchTiles(page, missing, signal)).isStored) throw new NoRoomError();
    };
  }
  return { held, fetchMore };
}

/** Keeps on the phone the documents that the user has asked for, and no others. */
export async function openKeeper(workspace: Workspace) {
  const { device, user, records, stored, feed, files, http, clock } = workspace;
  const { kept } = workspace.part(openDocumentFiles);
  const wishFolder = documentFolders(device, user.id).wishes;
  const store = createStore<Partial<Record<string, Keeping>>>(() => ({}));
  const runs = new Map<string, { request: AbortController; done: Promise<void> }>();

  const stateOf = (projectId: string) => store.getState()[projectId] ?? KEEPING_NOTHING;
  const show = (projectId: string, change: Partial<Keeping>) =>
    store.setState({ [projectId]: { ...stateOf(projectId), ...change } });

  /** Removes what is no longer wished for, and counts the rest. */
  async function takeStock(projectId: string) {
    const { wishes } = stateOf(projectId);
    const followed = stored.getState()[projectId]?.feed ?? NOT_FOLLOWED;
    const wished = wishedDocuments(await records.list(documentKind, projectId), wishes);
    if (wishes.length === 0 || holdsAllOf(documentKind.type, followed)) {
      const ids = new Set(wished.map(({ id }) => id));
      await kept.removeWhere((project, id) => project === projectId && !ids.has(id));
    }
    const heldBytes: Keeping['heldBytes'] = {};
    for (const document of wished) heldBytes[document.id] = (await stockOf(kept, document)).held;
    show(projectId, { heldBytes });
    return wished;
  }

  async function fetchRest(document: ProjectDocument, signal: AbortSignal) {
    const { projectId, id } = document;
    while (!signal.aborted) {
      const { held, fetchMore } = await stockOf(kept, document);
      show(projectId, { heldBytes: { ...stateOf(projectId).heldBytes, [id]: held } });
      if (!fetchMore) return;
      http.connection.requireOnline();
      await fetchMore(signal);
    }
  }

  async function fetchWished(projectId: string, signal: AbortSignal) {
    let failure: Error | undefined;
    for (const document of await takeStock(projectId)) {
      // One document that the server cannot give must not hold back the others.
      await fetchRest(document, signal).catch((error: Error) => {
        if (error instanceof NoRoomError || isApiError(error, 'unreachable')) throw error;
        failure = error;
      });
    }
    if (failure) throw failure;
  }

  /** Starts again from what the disk holds, so a download that was cut goes on where it stopped. */
  function resume(projectId: string) {
    const before = runs.get(projectId);
    before?.request.abort();
    const request = new AbortController();
    show(projectId, { isFetching: true });

    async function run() {
      await before?.done;
      if (request.signal.aborted) return;
      const error = await fetchWished(projectId, request.signal).catch((cause: Error) => cause);
      if (request.signal.aborted) return;
      show(projectId, { isFetching: false, error: error ?? undefined });
      // A weak signal can cut a download without ever counting as offline.
      if (error && http.connection.isOnline()) {
        clock.after(RETRY_MS, () => request.signal.aborted || resumeIfCut(projectId));
      }
    }
    const done = run();
    runs.set(projectId, { request, done });
    return done;
  }

  function resumeIfCut(projectId: string) {
    const { error, isFetching } = stateOf(projectId);
    if (isApiError(error, 'unreachable') && !isFetching) void resume(projectId);
  }

  async function drop(projectId: string, unwanted = stateOf(projectId).wishes) {
    for (const wish of unwanted) await wishFolder.remove(`${projectId}_${wish}`);
    show(projectId, { wishes: stateOf(projectId).wishes.filter((id) => !unwanted.includes(id)) });
    void resume(projectId);
  }

  const wishing = () =>
    Object.keys(store.getState()).filter((projectId) => stateOf(projectId).wishes.length > 0);

  for (const name of await wishFolder.names().catch(() => [])) {
    const [projectId = '', wish = ''] = name.split('_');
    show(projectId, { wishes: [...stateOf(projectId).wishes, wish], heldBytes: undefined });
  }
  void kept.removeWhere((projectId) => stateOf(projectId).wishes.length === 0);
  wishing().forEach(resume);

  records.onChange(documentKind, (projectId) => wishing().includes(projectId) && resume(projectId));
  feed.onCaughtUp(resumeIfCut);
  files.onRemoved((isUnwanted) =>
    Promise.all(
      wishing()
        .filter(isUnwanted)
        .map((id) => drop(id)),
    ),
  );
  const unsubscribe = http.connection.store.subscribe(() => {
    if (http.connection.isOnline()) wishing().forEach(resumeIfCut);
  });

  return {
    store,
    resume,
    /** Left without `unwanted`, it drops all of a project's. */
    drop,

    /** `wish` is a document's id, or `ALL_CURRENT`. */
    async keep(projectId: string, wish: string) {
      await wishFolder.write(`${projectId}_${wish}`, new Uint8Array());
      show(projectId, { wishes: [...new Set([...stateOf(projectId).wishes, wish])] });
      void resume(projectId);
    },

    async close() {
      unsubscribe();
      for (const { request } of runs.values()) request.abort();
    },
  };
}
