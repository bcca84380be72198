import { MAX_CHANGES_BYTES, type Change, type ChangesPage } from '@quoin/contract/changes';
import { getChanges } from '@quoin/contract/endpoints/changes';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/lib/clock';
import type { Api } from '@/services/http/api';
import { isApiError } from '@/services/http/apiError';
import type { Connection } from '@/services/http/connection';
import { afterPage, startedAgain } from './feedState';
import type { RecordStore } from './recordStore';
import type { StoredProjects } from './storedProjects';

const SMALLEST_PAGE_BYTES = 30_000;
/** A page that came this quickly could have been twice as long. */
const QUICK_PAGE_MS = 5000;
/** While nothing changes, the time of the last look reaches the disk only this often. */
const CHECK_SAVED_EVERY_MS = 5 * 60_000;

interface FeedParts {
  records: RecordStore;
  stored: StoredProjects;
  api: Api;
  connection: Connection;
  clock: Clock;
  /** The server answers as it does to someone who has been taken off the project. */
  onNotFound(): void;
}

export interface FeedActivity {
  isFetching: boolean;
  /** Why the last look failed, until a later one succeeds. */
  error: Error | null;
}

interface Run {
  done: Promise<void>;
  request: AbortController;
  /** Someone has asked since the page on its way was sent for. */
  isAskedAgain: boolean;
  /** The positions of the records that replies have brought since then. */
  replied: Map<string, number>;
}

const keyOf = ({ type, id }: Change) => `${type}/${id}`;
const hasStatus = (error: unknown, status: number) =>
  isApiError(error, 'refused') && error.status === status;

export type Feed = ReturnType<typeof createFeed>;

/** Brings each project's records up to date, from its feed and from the replies to writes. */
export function createFeed({ records, stored, api, connection, clock, onNotFound }: FeedParts) {
  const { writing } = records;
  const store = createStore<Partial<Record<string, FeedActivity>>>(() => ({}));
  const runs = new Map<string, Run>();
  let maxBytes = MAX_CHANGES_BYTES;

  async function fetchPage(id: string, after: string | undefined, signal: AbortSignal) {
    connection.requireOnline();
    const startedAt = clock.now();
    try {
      const page = await api.call(getChanges, {
        params: { id },
        query: { after, maxBytes },
        signal,
      });
      if (clock.now() - startedAt < QUICK_PAGE_MS) {
        maxBytes = Math.min(2 * maxBytes, MAX_CHANGES_BYTES);
      }
      return page;
    } catch (error) {
      // On a weak signal the same page would time out again and again.
      if (clock.now() - startedAt > QUICK_PAGE_MS) {
        maxBytes = Math.max(Math.round(maxBytes / 4), SMALLEST_PAGE_BYTES);
      }
      throw error;
    }
  }

  async function enterPage(projectId: string, page: ChangesPage, { replied }: Run) {
    const { cursor, download, checkedAt = 0 } = stored.feedOf(projectId);
    const isNewest = (change: Change) => page.position >= (replied.get(keyOf(change)) ?? 0);
    await writing.apply(projectId, page.changes.filter(isNewest), page.position);
    if (download && !page.more) await writing.dropBefore(projectId, download.from);

    const now = clock.now();
    const period = (time: number) => Math.floor(time / CHECK_SAVED_EVERY_MS);
    const feed = afterPage(stored.feedOf(projectId), page, { types: records.types, now });
    const isWorthSaving = page.cursor !== cursor || period(now) !== period(checkedAt);
    stored.setFeed(projectId, feed, { isWorthSaving });
    await stored.save(projectId);
    if (!page.more && page.changes.length > 0) await writing.tidy(projectId);
  }

  /** Where the next page starts. With no cursor, a download starts here. */
  async function nextPlace(projectId: string, run: Run) {
    run.replied.clear();
    run.isAskedAgain = false;
    const feed = stored.feedOf(projectId);
    if (feed.cursor === undefined) {
      const download = { from: stored.batches.nextNumber(), received: 0, remaining: 0 };
      return { feed, begun: { ...feed, download, unreadableTypes: [] } };
    }
    return { feed };
  }

  /** Says whether there is more to fetch. */
  async function takePage(projectId: string, run: Run) {
    const { signal } = run.request;
    const { feed, begun } = await stored.inTurn(() => nextPlace(projectId, run));
    const page = await fetchPage(projectId, feed.cursor, signal).catch((error: unknown) => {
      if (!hasStatus(error, 410) || feed.cursor === undefined) throw error;
    });

    return stored.inTurn(async () => {
      if (signal.aborted) return false;
      // A stored record has proved unreadable meanwhile.
      if (stored.feedOf(projectId).cursor !== feed.cursor) return true;
      if (!page) {
        stored.setFeed(projectId, startedAgain(feed));
        return true;
      }
      if (begun) stored.setFeed(projectId, begun);
      await enterPage(projectId, page, run);
      return page.more;
    });
  }

  async function follow(projectId: string, run: Run) {
    const show = (isFetching: boolean, error: Error | null) =>
      store.setState({ [projectId]: { isFetching, error } });
    let failure: Error | null = null;
    show(true, store.getState()[projectId]?.error ?? null);
    try {
      while ((await takePage(projectId, run)) || run.isAskedAgain) show(true, null);
    } catch (error) {
      if (hasStatus(error, 404)) onNotFound();
      if (!run.request.signal.aborted) failure = error as Error;
    }
    runs.delete(projectId);
    show(false, failure);
  }

  /** Resolves once the phone holds all that had happened when it was called, or has failed to. */
  function catchUp(projectId: string) {
    const running = runs.get(projectId);
    if (running) {
      running.isAskedAgain = true;
      return running.done;
    }
    const request = new AbortController();
    const run: Run = { done: Promise.resolve(), request, isAskedAgain: false, replied: new Map() };
    runs.set(projectId, run);
    run.done = follow(projectId, run);
    return run.done;
  }

  return {
    store,
    catchUp,

    /** As `catchUp`, but shares a look that is already on its way. */
    look: (projectId: string) => runs.get(projectId)?.done ?? catchUp(projectId),

    /** As `catchUp`, but leaves alone a project that is neither stored nor being stored. */
    catchUpIfHeld(projectId: string) {
      if (runs.has(projectId) || stored.feedOf(projectId).cursor) void catchUp(projectId);
    },

    /** Applies what a reply holds, except where the feed or another reply has brought something newer. */
    enterReply: (projectId: string, changes: Change[], position: number) =>
      stored.inTurn(async () => {
        if (position <= stored.feedOf(projectId).position) return;
        const newer: Change[] = [];
        for (const change of changes) {
          const held = await writing.entryFor(projectId, change);
          if (held && held.position >= position) continue;
          newer.push({ order: held?.order, ...change });
          runs.get(projectId)?.replied.set(keyOf(change), position);
        }
        await writing.apply(projectId, newer, position);
      }),

    /** Removes a project from the phone. Its unsent work stays. */
    drop(projectId: string) {
      runs.get(projectId)?.request.abort();
      return stored.inTurn(() => stored.drop(projectId));
    },

    async close() {
      for (const { request } of runs.values()) request.abort();
    },
  };
}
