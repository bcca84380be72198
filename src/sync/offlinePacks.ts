import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/lib/clock';
import { ignore } from '@/lib/tasks';
import type { Cache } from './cache';
import type { StoredCache } from './storedCache';
import type { StoredQuery } from './storedQuery';

/** Leaves connections free for whatever the user is waiting for. */
const FETCHES_AT_ONCE = 3;
const RETRY_MS = 60_000;

export interface Packer {
  /** Stores a query and gives its data, for finding out what else to store. */
  load<Data>(query: StoredQuery<Data>): Promise<Data>;
  /** Stores many, a few at a time, passing over held ones that are immutable or `isCurrent`. */
  loadAll<Data>(queries: StoredQuery<Data>[], isCurrent?: (held: Data) => boolean): Promise<void>;
}

/** Stores what one feature needs to show a project with no signal. */
export type OfflineList = (projectId: string, packer: Packer) => Promise<unknown>;

type Fetching = 'all' | 'missing';

export type OfflinePacks = ReturnType<typeof createOfflinePacks>;

export function createOfflinePacks(
  lists: OfflineList[],
  cache: Cache,
  storedCache: StoredCache,
  clock: Clock,
) {
  const running = createStore<Record<string, Promise<boolean> | undefined>>(() => ({}));

  async function pack(projectId: string, fetching: Fetching) {
    const needed: StoredQuery<unknown>[] = [];
    const isHeld = (query: StoredQuery<unknown>) =>
      (query.immutable || fetching === 'missing') && storedCache.has(query);

    const packer: Packer = {
      async load(query) {
        needed.push(query);
        return (isHeld(query) ? await cache.peek(query) : undefined) ?? cache.load(query);
      },
      async loadAll(queries, isCurrent) {
        needed.push(...queries);
        const waiting = [...queries].reverse();
        async function work() {
          for (let query = waiting.pop(); query; query = waiting.pop()) {
            const held = isCurrent && storedCache.has(query) ? await cache.peek(query) : undefined;
            const isKept = isCurrent ? held !== undefined && isCurrent(held) : isHeld(query);
            if (!isKept) await cache.load(query);
          }
        }
        await Promise.all(Array.from({ length: FETCHES_AT_ONCE }, work));
      },
    };
    const results = await Promise.allSettled(lists.map((list) => list(projectId, packer)));
    await storedCache.written();

    const isWhole = needed.every(storedCache.has);
    if (!isWhole) await storedCache.setReadyAt(projectId, null);
    if (!isWhole || results.some(({ status }) => status === 'rejected')) return false;
    return storedCache.setReadyAt(projectId, clock.now());
  }

  /** Stores a project's lists, and says whether all of that succeeded. */
  function store(projectId: string, fetching: Fetching = 'all') {
    const run =
      running.getState()[projectId] ??
      pack(projectId, fetching).finally(() => running.setState({ [projectId]: undefined }));
    running.setState({ [projectId]: run });
    return run;
  }

  /**
   * Stores a project and keeps it whole until told to stop: it tries again after a failure, and
   * fetches what a list newly points to, such as a colleague's revision.
   */
  function keep(projectId: string) {
    let cancelRetry = ignore;
    let stopped = false;

    async function run(fetching: Fetching) {
      const isStored = await store(projectId, fetching);
      cancelRetry();
      if (!isStored && !stopped) cancelRetry = clock.after(RETRY_MS, () => run('missing'));
    }

    const unsubscribe = cache.client.getQueryCache().subscribe((event) => {
      const isFetched =
        event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      const isOurs = event.query.queryKey[0] === projectId && event.query.meta?.stored;
      if (isFetched && isOurs) void run('missing');
    });
    void run('all');

    return () => {
      stopped = true;
      cancelRetry();
      unsubscribe();
    };
  }

  return { running, readiness: storedCache.readiness, store, keep };
}
