import type { Change } from '@quoin/contract/changes';
import type { RecordKind } from '@quoin/contract/records';
import type { QueryClient } from '@tanstack/react-query';
import type { Batch, Group } from './batches';
import { startedAgain, withTypes } from './feedState';
import type { KeptKind } from './keptKind';
import {
  checked,
  dueForMerging,
  fromStored,
  listOf,
  toStored,
  withEntries,
  type Entries,
  type Entry,
} from './recordLog';
import type { StoredProjects } from './storedProjects';

export const recordsKey = ({ projectId, type, id }: Group) =>
  [projectId, 'records', { type, id }] as const;

type Listener = (projectId: string, changes: Change[]) => void;

export type RecordStore = ReturnType<typeof createRecordStore>;

/**
 * The records of one user's projects. The disk holds them as batches of entries, of which the last
 * wins, and react-query holds the groups that have been read.
 */
export function createRecordStore(kinds: KeptKind[], stored: StoredProjects, client: QueryClient) {
  const { batches, inTurn } = stored;
  const listeners = new Set<Listener>();

  function keptOf(type: string) {
    const kept = kinds.find(({ kind }) => kind.type === type);
    if (!kept) throw new Error(`No area lists the kind ${type} among its records.`);
    return kept;
  }

  function groupOf({ type }: { type: string }, projectId: string, id?: string): Group {
    if (!keptOf(type).apart) return { projectId, type };
    if (id === undefined)
      throw new Error(`Each ${type} is stored apart, so they cannot be listed.`);
    return { projectId, type, id };
  }

  function noteUnreadable({ projectId, type }: Group, { fetchAgain }: { fetchAgain: boolean }) {
    const feed = stored.feedOf(projectId);
    const unreadableTypes = withTypes(feed.unreadableTypes, [type]);
    stored.setFeed(projectId, { ...(fetchAgain ? startedAgain(feed) : feed), unreadableTypes });
  }

  async function readBatch(batch: Batch, { limit = Infinity } = {}) {
    const found = fromStored(await batches.read(batch));
    const { schema } = keptOf(batch.type).kind;
    const { entries, isReadable } = checked(found?.slice(0, limit) ?? [], schema);
    const isBeingReplaced = batch.number < (stored.feedOf(batch.projectId).download?.from ?? 0);
    if (!(found && isReadable) && !isBeingReplaced) {
      noteUnreadable(batch, { fetchAgain: true });
      await stored.save(batch.projectId);
    }
    return found && entries;
  }

  async function readBatches(list: Batch[]) {
    let entries: Entry[] = [];
    for (const batch of list) {
      const later = await readBatch(batch);
      // There is no telling which of the records before it an unreadable batch had replaced.
      entries = later ? entries.concat(later) : [];
    }
    return withEntries(undefined, entries);
  }

  async function reload(group: Group) {
    const entries = await readBatches(batches.in(group));
    client.setQueryData(recordsKey(group), entries);
    return entries;
  }

  const load = async (group: Group) =>
    client.getQueryData<Entries>(recordsKey(group)) ?? reload(group);

  async function reloadShown(projectId: string) {
    const queryKey = [projectId, 'records'];
    client.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
    for (const query of client.getQueryCache().findAll({ queryKey })) {
      await reload({ projectId, ...(query.queryKey as ReturnType<typeof recordsKey>)[2] });
    }
  }

  /** Applies changes, whatever their kind or source. Unknown kinds are passed over. */
  async function apply(projectId: string, changes: Change[], position: number) {
    const isBase = stored.feedOf(projectId).download !== undefined;
    const replaced: Batch[] = [];

    for (const { kind, apart } of kinds) {
      const { entries, isReadable } = checked(
        changes.filter(({ type }) => type === kind.type).map((change) => ({ ...change, position })),
        kind.schema,
      );
      if (entries.length === 0) continue;
      // Asking again would only bring the same record.
      if (!isReadable) noteUnreadable({ projectId, type: kind.type }, { fetchAgain: false });

      for (const together of apart ? entries.map((entry) => [entry]) : [entries]) {
        const group = groupOf(kind, projectId, together[0]?.id);
        if (apart) replaced.push(...batches.in(group));
        batches.add({ ...group, format: kind.format, isBase }, toStored(together));
        client.setQueryData<Entries>(
          recordsKey(group),
          (held) => held && withEntries(held, together),
        );
      }
    }
    await stored.retire(projectId, replaced);
    await stored.save(projectId);
    if (changes.length > 0) for (const listener of listeners) listener(projectId, changes);
  }

  async function merge({ kind }: KeptKind, projectId: string) {
    const group = groupOf(kind, projectId);
    const all = batches.in(group);
    const due = dueForMerging(all);
    if (due.length < 2) return;
    const isBase = due.length === all.length;
    const entries = [...(await readBatches(due)).values()];
    const needed = isBase ? entries.filter(({ record }) => record !== null) : entries;
    batches.add({ ...group, format: kind.format, isBase }, toStored(needed));
    await stored.retire(projectId, due);
  }

  stored.onDropped((projectId) => void inTurn(() => reloadShown(projectId)));

  const entriesOf = <Shape>(kind: RecordKind<Shape>, projectId: string, id?: string) =>
    inTurn(() => load(groupOf(kind, projectId, id))) as Promise<Entries<Shape>>;

  return {
    types: kinds.map(({ kind }) => kind.type),
    groupOf,
    entriesOf,

    /** Like `get`, gives what the phone holds and never asks the server. */
    list: async <Shape>(kind: RecordKind<Shape>, projectId: string) =>
      listOf(await entriesOf(kind, projectId)),

    get: async <Shape>(kind: RecordKind<Shape>, projectId: string, id: string) =>
      (await entriesOf(kind, projectId, id)).get(id)?.record ?? undefined,

    /** Calls `listener` whenever records of this kind have changed in a project. */
    onChange({ type }: RecordKind, listener: (projectId: string) => void) {
      listeners.add((projectId, changes) => {
        if (changes.some((change) => change.type === type)) listener(projectId);
      });
    },

    /** Reads the oldest record of each kind, which is one that an earlier release would have left. */
    spotCheck: (projectId: string) =>
      inTurn(async () => {
        for (const { kind } of kinds) {
          const oldest = batches.of(projectId).find(({ type }) => type === kind.type);
          if (oldest) await readBatch(oldest, { limit: 1 });
        }
      }),

    /** For the feed and for upgrades, which call these `inTurn`. */
    writing: {
      apply,

      entryFor: async (projectId: string, change: Change) =>
        (await load(groupOf(change, projectId, change.id))).get(change.id),

      /** Drops the records that a download, which began at this batch, has not brought again. */
      async dropBefore(projectId: string, from: number) {
        const older = batches.of(projectId).filter(({ number }) => number < from);
        const stale = older.filter((batch) => kinds.some(({ kind }) => kind.type === batch.type));
        await stored.retire(projectId, stale);
        if (stale.length > 0) await reloadShown(projectId);
      },

      async tidy(projectId: string) {
        for (const kept of kinds) if (!kept.apart) await merge(kept, projectId);
      },
    },
  };
}
