import type { RecordKind } from '@quoin/contract/records';
import { createStore } from 'zustand/vanilla';
import { createTurns, ignore } from '@/lib/tasks';
import type { Device } from '@/services/device/device';
import {
  createFileStore,
  NoRoomError,
  type FileStore,
  type StoredFile,
} from '@/services/files/fileStore';
import type { Api } from '@/services/http/api';
import { isApiError } from '@/services/http/apiError';
import type { Feed } from './feed';
import { holdsAllOf } from './feedState';
import type { RecordStore } from './recordStore';
import type { StoredProjects } from './storedProjects';

/** Leaves connections free for whatever the user is waiting for. */
const DOWNLOADS_AT_ONCE = 3;

/** Files that belong to records, such as photos' thumbnails. Each kind has a budget of its own. */
export interface FileKind<Shape = unknown> {
  /** Names its folder, so it never changes. */
  name: string;
  budgetMb: number;
  records: RecordKind<Shape>;
  filesOf(record: Shape): StoredFile[];
  /** They are fetched unasked, and a project is not ready offline without them. */
  isNeededOffline: boolean;
}

/** How far a project has got with the files that it needs offline. */
export interface FilesState {
  needed: number;
  missing: number;
  isFetching?: boolean;
  isShortOfRoom?: boolean;
}

type RemoveProjects = (isUnwanted: (projectId: string) => boolean) => Promise<unknown>;

interface ProjectFilesParts {
  kinds: FileKind[];
  device: Device;
  userId: string;
  api: Api;
  records: RecordStore;
  stored: StoredProjects;
  feed: Feed;
}

export const folderOf = ({ name }: FileKind, device: Device, userId: string) =>
  device.openFolder('cache', `${name}-${userId}`);

export type ProjectFiles = ReturnType<typeof createProjectFiles>;

/** Keeps each project's files in step with its records. */
export function createProjectFiles(parts: ProjectFilesParts) {
  const { kinds, device, userId, api, records, stored, feed } = parts;
  const open = (kind: FileKind) =>
    createFileStore(folderOf(kind, device, userId), kind.budgetMb * 2 ** 20, api);
  const stores = new Map(kinds.map((kind) => [kind, open(kind)]));
  const inEach = <Result>(task: (files: FileStore) => Promise<Result>) =>
    Promise.all([...stores.values()].map(task));

  /** Holds no state for a project whose records have changed since its files were counted. */
  const store = createStore<Partial<Record<string, FilesState>>>(() => ({}));
  const changeCounts = new Map<string, number>();
  const fetching = new Set<string>();
  const inTurn = createTurns();

  function show(projectId: string, change: (state: FilesState) => Partial<FilesState>) {
    const state = store.getState()[projectId];
    if (state) store.setState({ [projectId]: { ...state, ...change(state) } });
  }

  /** Removes the files of records that are gone, and gives those that are needed and missing. */
  async function count(projectId: string): Promise<{ from: FileStore; file: StoredFile }[]> {
    const changesBefore = changeCounts.get(projectId);
    const missing = [];
    let needed = 0;
    for (const [kind, from] of stores) {
      const isWhole = holdsAllOf(kind.records.type, stored.feedOf(projectId));
      const files = (await records.list(kind.records, projectId)).flatMap(kind.filesOf);
      if (isWhole) await from.keepOnly(projectId, files);
      if (!kind.isNeededOffline) continue;
      needed += files.length;
      for (const file of await from.missing(files)) missing.push({ from, file });
    }
    if (changeCounts.get(projectId) !== changesBefore) return count(projectId);
    const isFetching = fetching.has(projectId);
    store.setState({ [projectId]: { needed, missing: missing.length, isFetching } });
    return missing;
  }

  async function fetchMissing(projectId: string) {
    const waiting = await inTurn(() => count(projectId));
    const changesBefore = changeCounts.get(projectId);
    const failures: unknown[] = [];

    async function work() {
      for (let next = waiting.pop(); next && fetching.has(projectId); next = waiting.pop()) {
        try {
          await next.from.uri(next.file);
          show(projectId, ({ missing }) => ({ missing: Math.max(missing - 1, 1) }));
        } catch (error) {
          failures.push(error);
          if (!isApiError(error, 'refused')) return;
        }
      }
    }
    if (waiting.length === 0) return;
    await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, work));

    const left = await inTurn(() => count(projectId));
    const isOverBudget = failures.length === 0 && changeCounts.get(projectId) === changesBefore;
    const isFull = failures.some((error) => error instanceof NoRoomError);
    show(projectId, () => ({ isShortOfRoom: left.length > 0 && (isOverBudget || isFull) }));
  }

  function noteChange(projectId: string) {
    changeCounts.set(projectId, (changeCounts.get(projectId) ?? 0) + 1);
    store.setState({ [projectId]: undefined });
  }
  for (const kind of new Set(kinds.map((one) => one.records))) {
    records.onChange(kind, (projectId) => {
      noteChange(projectId);
      inTurn(() => count(projectId)).catch(ignore);
    });
  }

  feed.onCaughtUp(async (projectId) => {
    const state = store.getState()[projectId];
    if (fetching.has(projectId) || state?.missing === 0 || state?.isShortOfRoom) return;
    fetching.add(projectId);
    await fetchMissing(projectId).catch(ignore);
    fetching.delete(projectId);
    show(projectId, () => ({ isFetching: false }));
  });

  const removers: RemoveProjects[] = [...stores.values()].map((files) => files.removeProjects);
  const removeProjects: RemoveProjects = (isUnwanted) =>
    Promise.allSettled(removers.map((remove) => remove(isUnwanted)));

  stored.onDropped((projectId) => {
    fetching.delete(projectId);
    noteChange(projectId);
    void removeProjects((id) => id === projectId);
  });

  return {
    store,
    of: (kind: FileKind) => stores.get(kind)!,
    removeProjects,
    /** For an area that keeps files in its own way, which must leave the phone with their project. */
    onRemoved: (remove: RemoveProjects) => void removers.push(remove),

    /** The system, or another project's files, may have pushed some out since the last count. */
    recount: (projectId: string) => inTurn(() => count(projectId)),

    bytesOf: async (projectId: string) =>
      (await inEach((files) => files.bytesOf(projectId))).reduce((a, b) => a + b, 0),

    async close() {
      fetching.clear();
      await inEach((files) => files.close());
    },
  };
}
