import { createStore } from 'zustand/vanilla';
import type { Clock } from '../clock';
import type { Cache } from './cache';
import type { Shelves } from './shelves';
import type { StoredQuery } from './storedQuery';

/** Leaves connections free for whatever the user is waiting for. */
const FETCHES_AT_ONCE = 3;

export interface Packer {
  /** Stores a query and gives its data, for finding out what else to store. */
  load<Data>(query: StoredQuery<Data>): Promise<Data>;
  /** Stores many, a few at a time, passing over the immutable ones that are already held. */
  loadAll(queries: StoredQuery<unknown>[]): Promise<void>;
}

/** Stores what one feature needs to show a project with no signal. */
export type OfflineList = (projectId: string, packer: Packer) => Promise<unknown>;

export type OfflinePacks = ReturnType<typeof createOfflinePacks>;

export function createOfflinePacks(
  lists: OfflineList[],
  cache: Cache,
  shelves: Shelves,
  clock: Clock,
) {
  const running = createStore<Record<string, Promise<boolean> | undefined>>(() => ({}));

  async function pack(projectId: string) {
    const needed: StoredQuery<unknown>[] = [];
    const packer: Packer = {
      load(query) {
        needed.push(query);
        return cache.load(query);
      },
      async loadAll(queries) {
        const waiting = [...queries].reverse();
        async function work() {
          for (let query = waiting.pop(); query; query = waiting.pop()) {
            if (query.immutable && shelves.has(query)) needed.push(query);
            else await packer.load(query);
          }
        }
        await Promise.all(Array.from({ length: FETCHES_AT_ONCE }, work));
      },
    };
    const results = await Promise.allSettled(lists.map((list) => list(projectId, packer)));
    if (results.some(({ status }) => status === 'rejected')) return false;
    return shelves.markReady(projectId, needed, clock.now());
  }

  return {
    running,
    readiness: shelves.readiness,

    /** Stores all of a project's lists, and says whether it is now ready for offline use. */
    store(projectId: string) {
      const run =
        running.getState()[projectId] ??
        pack(projectId).finally(() => running.setState({ [projectId]: undefined }));
      running.setState({ [projectId]: run });
      return run;
    },
  };
}
