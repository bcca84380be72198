import {
  DEFAULT_CHANGES_BYTES,
  MAX_CHANGES_BYTES,
  type Change,
  type ChangesPage,
} from '@quoin/contract/changes';
import { getChanges } from '@quoin/contract/endpoints/changes';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/lib/clock';
import { ignore } from '@/lib/tasks';
import type { Api } from '@/services/http/api';
import { isApiError } from '@/services/http/apiError';
import type { Connection } from '@/services/http/connection';
import { afterPage, downloading, startedAgain } from './feedState';
import type { RecordStore } from './recordStore';
import type { StoredProjects } from './storedProjects';

const SMALLEST_PAGE_BYTES = 30_000;
/** A page that came this quickly could have been twice as long. */
const QUICK_PAGE_MS = 5000;
/** Checking a whole page in one go would leave taps unanswered for seconds. */
const CHANGES_AT_ONCE = 500;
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
  /** The positions of the records that replies have brought during this run. */
  replied: Map<string, number>;
  /** The next page, which is sent for while the one before it is being stored. */
  ahead?: { after: string; page: Promise<ChangesPage> };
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
  const listeners: ((projectId: string) => void)[] = [];
  let maxBytes = DEFAULT_CHANGES_BYTES;

  async function fetchPage(id: string, after: string | undefined, run: Run) {
    const { signal } = run.request;
    run.isAskedAgain = false;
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
    const changes = page.changes.filter(isNewest);
    while (changes.length > 0) {
      await writing.apply(projectId, changes.splice(0, CHANGES_AT_ONCE), page.position);
    }
    if (download && !page.more) await writing.dropBefore(projectId, download.from);

    const now = clock.now();
    const period = (time: number) => Math.floor(time / CHECK_SAVED_EVERY_MS);
    const feed = afterPage(stored.feedOf(projectId), page, { types: records.types, now });
    const isWorthSaving = page.cursor !== cursor || period(now) !== period(checkedAt);
    stored.setFeed(projectId, feed, { isWorthSaving });
    await stored.save(projectId);
    if (!page.more && page.changes.length > 0) await writing.tidy(projectId);
  }

  /** Gives undefined where the server no longer knows the cursor. */
  async function pageAfter(projectId: string, cursor: string | undefined, run: Run) {
    const { ahead } = run;
    run.ahead = undefined;
    try {
      const page = await (ahead && ahead.after === cursor
        ? ahead.page
        : fetchPage(projectId, cursor, run));
      if (page.more)
        run.ahead = { after: page.cursor, page: fetchPage(projectId, page.cursor, run) };
      run.ahead?.page.catch(ignore);
      return page;
    } catch (error) {
      if (hasStatus(error, 410) && cursor !== undefined) return undefined;
      throw error;
    }
  }

  /** Says whether there is more to fetch. */
  async function takePage(projectId: string, run: Run) {
    const { cursor, from } = await stored.inTurn(async () => ({
      cursor: stored.feedOf(projectId).cursor,
      from: stored.batches.nextNumber(),
    }));
    const page = await pageAfter(projectId, cursor, run);

    return stored.inTurn(async () => {
      const feed = stored.feedOf(projectId);
      if (run.request.signal.aborted) return false;
      // A stored record has proved unreadable meanwhile.
      if (feed.cursor !== cursor) return true;
      if (!page) {
        run.replied.clear();
        stored.setFeed(projectId, startedAgain(feed));
        return true;
      }
      if (cursor === undefined) stored.setFeed(projectId, downloading(feed, from));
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
    if (!failure && !run.request.signal.aborted) {
      for (const listener of listeners) listener(projectId);
    }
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

  // Two projects that do not both fit would otherwise push each other out for ever.
  stored.onDropped((projectId) => runs.get(projectId)?.request.abort());

  return {
    store,
    catchUp,
    onCaughtUp: (listener: (projectId: string) => void) => void listeners.push(listener),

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
    drop: (projectId: string) => stored.inTurn(() => stored.drop(projectId)),

    async close() {
      for (const { request } of runs.values()) request.abort();
    },
  };
}
