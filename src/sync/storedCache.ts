import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createTurns, ignore } from '@/lib/tasks';
import type { Documents } from '@/services/storage/documents';
import { cachePrefix, CACHES_PREFIX } from '@/services/storage/keys';
import { NO_PROJECT, type StoredQuery } from './storedQuery';

const CACHE_FORMAT = 1;

/** Counted at two bytes a character. The rest of the store is the queue's. */
export const CACHE_BUDGET_BYTES = 96 * 1024 * 1024;

const indexSchema = z.object({
  /** When all that the project needs offline was last stored. Null once any of it is missing. */
  readyAt: z.number().nullable(),
  entries: z.record(z.string(), z.object({ bytes: z.number(), fetchedAt: z.number() })),
});
type Index = z.infer<typeof indexSchema>;

type Place = Pick<StoredQuery<unknown>, 'projectId' | 'name'>;

export type StoredCache = Awaited<ReturnType<typeof openStoredCache>>;

/**
 * The cache on disk: a shelf a project, with one document a query and a small index of their sizes
 * and ages. Opening reads the indexes alone.
 */
export async function openStoredCache(documents: Documents, userId: string, budgetBytes: number) {
  const root = `${cachePrefix(userId)}${CACHE_FORMAT}/`;
  const indexKey = (projectId: string) => `${root}index/${projectId}`;
  const dataKey = ({ projectId, name }: Place) => `${root}data/${projectId}/${name}`;

  const indexes = new Map<string, Index>();
  const readiness = createStore<Record<string, number | null>>(() => ({}));
  const unwritten = new Map<string, { data: unknown; fetchedAt: number }>();
  /** react-query keeps the same object when a fetch changes nothing, and that needs no rewriting. */
  const entryHolding = new WeakMap<object, object>();
  const inTurn = createTurns();

  const entryAt = ({ projectId, name }: Place) => indexes.get(projectId)?.entries[name];

  function allEntries() {
    return [...indexes].flatMap(([projectId, { entries }]) =>
      Object.entries(entries).map(([name, entry]) => ({ projectId, name, ...entry })),
    );
  }

  async function changeIndex(projectId: string, change: (index: Index) => void) {
    const index = indexes.get(projectId) ?? { readyAt: null, entries: {} };
    indexes.set(projectId, index);
    change(index);
    readiness.setState({ [projectId]: index.readyAt });
    await documents.write(indexKey(projectId), JSON.stringify(index));
  }

  async function remove(projectId: string, names: string[]) {
    await Promise.all(names.map((name) => documents.remove(dataKey({ projectId, name }))));
    await changeIndex(projectId, (index) => {
      index.readyAt = null;
      for (const name of names) {
        usedBytes -= index.entries[name]?.bytes ?? 0;
        delete index.entries[name];
      }
    }).catch(ignore);
  }

  /** Other users' caches go first, then the project left alone longest, and the project list last. */
  async function evict(mayGo: (place: Place) => boolean = () => true) {
    const own = cachePrefix(userId);
    const foreign = documents.names(CACHES_PREFIX).filter((name) => !name.startsWith(own));
    await Promise.all(foreign.map(documents.remove));
    if (foreign.length > 0) return true;

    const entries = allEntries().sort((a, b) => a.fetchedAt - b.fetchedAt);
    const usedAt = new Map(entries.map((entry) => [entry.projectId, entry.fetchedAt]));
    usedAt.set(NO_PROJECT, Number.MAX_SAFE_INTEGER);
    const lastUse = ({ projectId }: Place) => usedAt.get(projectId) ?? 0;
    entries.sort((a, b) => lastUse(a) - lastUse(b) || a.fetchedAt - b.fetchedAt);
    const victim = entries.find(mayGo);
    if (victim) await remove(victim.projectId, [victim.name]);
    return victim !== undefined;
  }

  async function store(place: Place, data: unknown, fetchedAt: number) {
    const held = entryAt(place);
    if (held && held === entryHolding.get(Object(data))) {
      return changeIndex(place.projectId, () => Object.assign(held, { fetchedAt }));
    }

    const text = JSON.stringify(data);
    const entry = { bytes: 2 * text.length, fetchedAt };
    const growth = () => entry.bytes - (entryAt(place)?.bytes ?? 0);
    const fitsBudget = () => usedBytes + growth() <= budgetBytes;

    async function write() {
      await documents.write(dataKey(place), text);
      usedBytes += growth();
      entryHolding.set(Object(data), entry);
      await changeIndex(place.projectId, ({ entries }) => {
        entries[place.name] = entry;
      });
      return true;
    }

    // On a full phone, one long list must not cost its project the rest of its data.
    const isElsewhere = ({ projectId }: Place) =>
      ![place.projectId, NO_PROJECT].includes(projectId);
    if (entry.bytes <= budgetBytes) {
      do {
        if (fitsBudget() && (await write().catch(ignore))) return;
      } while (await evict(fitsBudget() ? isElsewhere : undefined));
    }
    await remove(place.projectId, [place.name]);
  }

  const onDisk = new Set(documents.names(cachePrefix(userId)));
  await Promise.all(
    documents.names(indexKey('')).map(async (key) => {
      const index = indexSchema.safeParse(await documents.read(key).catch(ignore)).data;
      if (!index) return;
      const projectId = key.slice(indexKey('').length);
      onDisk.delete(key);
      for (const name of Object.keys(index.entries)) {
        if (onDisk.delete(dataKey({ projectId, name }))) continue;
        delete index.entries[name];
        index.readyAt = null;
      }
      indexes.set(projectId, index);
      readiness.setState({ [projectId]: index.readyAt });
    }),
  );
  // What no index accounts for is of another format, or was being written when the app was killed.
  for (const stray of onDisk) documents.remove(stray).catch(ignore);
  let usedBytes = allEntries().reduce((sum, entry) => sum + entry.bytes, 0);

  return {
    /** For each project, when it last became ready for offline use. */
    readiness,
    projectIds: () => [...indexes.keys()],
    has: (place: Place) => entryAt(place) !== undefined,

    /** What cannot be read, or no longer has the query's shape, is dropped. */
    async read<Data>(query: StoredQuery<Data>) {
      const entry = entryAt(query);
      if (!entry) return undefined;
      const { data } = query.schema.safeParse(await documents.read(dataKey(query)).catch(ignore));
      if (data === undefined) {
        inTurn(() => remove(query.projectId, [query.name])).catch(ignore);
        return undefined;
      }
      entryHolding.set(Object(data), entry);
      return { data, fetchedAt: entry.fetchedAt };
    },

    /** Writes in the background. Of several versions that are waiting, only the last is written. */
    put(place: Place, data: unknown, fetchedAt: number) {
      const key = dataKey(place);
      unwritten.set(key, { data, fetchedAt });
      inTurn(async () => {
        const latest = unwritten.get(key);
        unwritten.delete(key);
        if (latest) await store(place, latest.data, latest.fetchedAt);
      }).catch(ignore);
    },

    /** Says whether it could be noted. */
    setReadyAt: (projectId: string, readyAt: number | null) =>
      inTurn(async () => {
        if (!indexes.has(projectId)) return false;
        await changeIndex(projectId, (index) => Object.assign(index, { readyAt }));
        return true;
      }).catch(() => false),

    dropProject: (projectId: string) =>
      inTurn(async () => {
        await remove(projectId, Object.keys(indexes.get(projectId)?.entries ?? {}));
        indexes.delete(projectId);
        await documents.remove(indexKey(projectId));
      }).catch(ignore),

    /** Gives up some data, and says whether there was any left to give. */
    makeRoom: () => inTurn(evict).catch(() => false),

    /** Resolves once all that was put so far is written. */
    written: () => inTurn(async () => {}),
  };
}
