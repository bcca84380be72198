import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createTurns, ignore } from '@/lib/tasks';
import type { Documents } from '@/services/storage/documents';
import { cachePrefix, CACHES_PREFIX } from '@/services/storage/keys';
import { lengthOf, openBatches, type Batch } from './batches';
import { feedStateSchema, NOT_FOLLOWED, startedAgain, type FeedState } from './feedState';
import type { KeptKind } from './keptKind';

const CACHE_FORMAT = 2;

/** The rest of the phone's store is the queue's. */
const CACHE_BUDGET_CHARACTERS = 48 * 1024 * 1024;

/** Stands for the project of data that has none, such as the list of projects itself. */
export const NO_PROJECT = 'account';

const storedStateSchema = z.object({ kinds: z.string(), feed: feedStateSchema });

export interface StoredProject {
  feed: FeedState;
  /** In characters. */
  length: number;
  /** The disk has had no room for some of it, which is held in memory for now. */
  isShortOfRoom: boolean;
}

export type StoredProjects = Awaited<ReturnType<typeof openStoredProjects>>;

/**
 * One user's projects on disk: each one's batches, how far they follow its feed, and which gives
 * way on a full phone. All but `makeRoom` must be called `inTurn`.
 */
export async function openStoredProjects(
  documents: Documents,
  userId: string,
  kept: KeptKind[],
  isOnScreen: (projectId: string) => boolean,
) {
  const root = `${cachePrefix(userId)}${CACHE_FORMAT}/`;
  const stateName = (projectId = '') => `${root}feed/${projectId}`;
  const kinds = kept.map(({ kind }) => `${kind.type} ${kind.format}`).join();

  const feeds = new Map<string, FeedState>();
  for (const name of documents.names(stateName())) {
    const { data } = storedStateSchema.safeParse(await documents.read(name).catch(ignore));
    if (!data) continue;
    // A release that knew other kinds or formats has passed over records that this one needs.
    const feed = data.kinds === kinds ? data.feed : startedAgain(data.feed);
    feeds.set(name.slice(stateName().length), feed);
  }

  const firstNumber = Math.max(...[...feeds.values()].map(({ download }) => download?.from ?? 0));
  const batches = openBatches(documents, `${root}records/`, firstNumber);
  const store = createStore<Partial<Record<string, StoredProject>>>(() => ({}));
  const unsavedFeeds = new Set<string>();
  const dropListeners: ((projectId: string) => void)[] = [];
  const inTurn = createTurns();

  const feedOf = (projectId: string) => feeds.get(projectId) ?? NOT_FOLLOWED;
  const onDisk = () => batches.list().filter(({ unwritten }) => !unwritten);
  const unwrittenOf = (projectId: string) =>
    batches.of(projectId).filter(({ unwritten }) => unwritten);

  /** The project left alone longest comes first, and the list of projects last. */
  function projectIds() {
    const usedAt = (id: string) =>
      id === NO_PROJECT ? Number.MAX_SAFE_INTEGER : (feedOf(id).checkedAt ?? 0);
    const ids = new Set([...feeds.keys(), ...batches.list().map(({ projectId }) => projectId)]);
    return [...ids].sort((a, b) => usedAt(a) - usedAt(b));
  }

  function show(projectId: string) {
    const length = lengthOf(batches.of(projectId));
    const isShortOfRoom = unwrittenOf(projectId).length > 0 || unsavedFeeds.has(projectId);
    store.setState({ [projectId]: { feed: feedOf(projectId), length, isShortOfRoom } });
  }

  async function drop(projectId: string) {
    await documents.remove(stateName(projectId));
    feeds.delete(projectId);
    unsavedFeeds.delete(projectId);
    await batches.remove(batches.of(projectId));
    store.setState({ [projectId]: undefined });
    for (const listener of dropListeners) listener(projectId);
  }

  async function dropOtherUsers() {
    const own = cachePrefix(userId);
    const foreign = documents.names(CACHES_PREFIX).filter((name) => !name.startsWith(own));
    // Each cursor goes before the records that it vouches for.
    for (const name of foreign.sort()) await documents.remove(name);
    return foreign.length > 0;
  }

  async function dropAnother(projectId: string) {
    const other = projectIds().find(
      (id) => id !== projectId && id !== NO_PROJECT && !isOnScreen(id),
    );
    if (other) await drop(other);
    return other !== undefined;
  }

  async function write(batch: Batch) {
    if (batch.length > CACHE_BUDGET_CHARACTERS) return false;
    do {
      const fits = lengthOf(onDisk()) + batch.length <= CACHE_BUDGET_CHARACTERS;
      if (fits) await batches.write(batch).catch(ignore);
    } while (batch.unwritten && ((await dropOtherUsers()) || (await dropAnother(batch.projectId))));
    return !batch.unwritten;
  }

  /** Writes what is only in memory. A cursor is never on disk before the records that it follows. */
  async function save(projectId: string) {
    let hasRoom = true;
    for (const batch of unwrittenOf(projectId)) hasRoom &&= await write(batch);
    if (hasRoom && unsavedFeeds.has(projectId)) {
      await documents
        .write(stateName(projectId), JSON.stringify({ kinds, feed: feedOf(projectId) }))
        .then(() => unsavedFeeds.delete(projectId), ignore);
    }
    show(projectId);
  }

  /** The disk is about to hold less than its cursor says. */
  async function withdrawCursor(projectId: string) {
    if (feeds.has(projectId)) unsavedFeeds.add(projectId);
    await documents.remove(stateName(projectId));
  }

  async function moveSomeToMemory() {
    const written = onDisk().sort((a, b) => b.length - a.length);
    const [largest] = projectIds().flatMap(
      (id) => written.find(({ projectId }) => projectId === id) ?? [],
    );
    if (!largest) return false;
    await withdrawCursor(largest.projectId);
    for (const batch of batches.in(largest)) await batches.moveToMemory(batch);
    show(largest.projectId);
    return true;
  }

  projectIds().forEach(show);

  return {
    store,
    batches,
    inTurn,
    feedOf,
    save,
    drop,
    onDropped: (listener: (projectId: string) => void) => void dropListeners.push(listener),

    /** Takes effect at once, and reaches the disk with the next `save` if it `isWorthSaving`. */
    setFeed(projectId: string, feed: FeedState, { isWorthSaving = true } = {}) {
      feeds.set(projectId, feed);
      if (isWorthSaving) unsavedFeeds.add(projectId);
    },

    /** Removes batches once those that replace them are on disk, or to make the room for them. */
    async retire(projectId: string, replaced: Batch[]) {
      if (replaced.length === 0) return;
      await save(projectId);
      if (unwrittenOf(projectId).length > 0) await withdrawCursor(projectId);
      await batches.remove(replaced);
      await save(projectId);
    },

    /** Frees some of the disk for unsent work, and says whether there was any left to free. */
    makeRoom: () =>
      inTurn(async () => (await dropOtherUsers()) || moveSomeToMemory()).catch(() => false),
  };
}
