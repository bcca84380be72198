import { hashKey, queryOptions, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { ignore } from '@/lib/tasks';
import type { Api } from '@/services/http/api';
import type { ApiError } from '@/services/http/apiError';
import type { Connection } from '@/services/http/connection';
import type { StoredProjects } from './storedProjects';
import type { StoredQuery } from './storedQuery';

/** Long enough that screens which open together share one fetch. */
export const FRESH_MS = 5000;

/** Stands where a batch names its kind of record. */
export const REPLY_TYPE = 'reply';

const storedSchema = z.object({ data: z.unknown(), fetchedAt: z.number() });

type Place = Pick<StoredQuery<unknown>, 'projectId' | 'name'>;

const keyOf = ({ projectId, name }: Place) => [projectId, REPLY_TYPE, name];
const groupOf = ({ projectId, name }: Place) => ({ projectId, type: REPLY_TYPE, id: name });

export async function storeReply(
  { batches, retire, save }: StoredProjects,
  place: Place,
  reply: z.infer<typeof storedSchema>,
) {
  const replaced = batches.in(groupOf(place));
  const added = batches.add({ ...groupOf(place), format: 1, isBase: true }, reply);
  await save(place.projectId);
  // On a full phone, an older reply is worth more after a restart than none.
  await retire(
    place.projectId,
    replaced.filter(({ unwritten }) => unwritten || !added.unwritten),
  );
}

export type Cache = ReturnType<typeof createCache>;

/** The stored queries. Each shows what the disk holds while it asks the server. */
export function createCache(
  stored: StoredProjects,
  client: QueryClient,
  api: Api,
  connection: Connection,
) {
  /** For each fetch under way, the changes made meanwhile, which its answer may be too old to hold. */
  const fetches = new Map<string, { query: StoredQuery<unknown>; changes: (() => void)[] }>();
  const listeners: { query: StoredQuery<unknown>; listener(data: unknown): void }[] = [];

  const stateOf = <Data>(query: StoredQuery<Data>) => client.getQueryState<Data>(keyOf(query));

  async function persist(query: StoredQuery<unknown>) {
    const { data, dataUpdatedAt: fetchedAt = 0 } = stateOf(query) ?? {};
    if (data === undefined) return;
    await stored.inTurn(() => storeReply(stored, query, { data, fetchedAt })).catch(ignore);
  }

  client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
    const fetch = fetches.get(event.query.queryHash);
    if (!fetch) return;
    fetches.delete(event.query.queryHash);
    for (const change of fetch.changes) change();
    void persist(fetch.query);
    for (const { query, listener } of listeners) {
      if (query === fetch.query) listener(stateOf(query)?.data);
    }
  });

  function read(query: Place) {
    return stored.inTurn(async () => {
      const batch = stored.batches.in(groupOf(query)).at(-1);
      return batch && storedSchema.safeParse(await stored.batches.read(batch)).data;
    });
  }

  /** What the phone holds, in memory or on disk. It never asks the server. */
  async function peek<Data>(query: StoredQuery<Data>) {
    const held = stateOf(query)?.data === undefined ? await read(query) : undefined;
    if (held && stateOf(query)?.data === undefined) {
      const { data } = query.schema.safeParse(held.data);
      client.setQueryData(keyOf(query), data, { updatedAt: held.fetchedAt });
    }
    return stateOf(query)?.data;
  }

  function options<Data>(query: StoredQuery<Data>) {
    return queryOptions<Data, ApiError>({
      queryKey: keyOf(query),
      staleTime: FRESH_MS,
      async queryFn({ queryKey }) {
        await peek(query);
        connection.requireOnline();
        fetches.set(hashKey(queryKey), { query, changes: [] });
        return query.fetch(api);
      },
    });
  }

  return {
    client,
    options,
    peek,

    /** Fresh data, from the server unless it has just been fetched. Rejects when that fails. */
    load: <Data>(query: StoredQuery<Data>) => client.query(options(query)),

    /**
     * Puts what the server has answered into a query, in memory and on disk. Returning undefined
     * changes nothing. `change` may run again on newer data, so it must add nothing twice and
     * never replace a later version.
     */
    async update<Data>(
      query: StoredQuery<Data>,
      change: (held: NoInfer<Data> | undefined) => NoInfer<Data> | undefined,
    ) {
      await peek(query);
      const apply = () =>
        client.setQueryData<Data>(keyOf(query), change(stateOf(query)?.data), {
          updatedAt: stateOf(query)?.dataUpdatedAt || undefined,
        });
      fetches.get(hashKey(keyOf(query)))?.changes.push(apply);
      if (apply() !== undefined) await persist(query);
    },

    onFetched<Data>(query: StoredQuery<Data>, listener: (data: Data) => void) {
      listeners.push({ query, listener });
    },

    /** Fetches a project's queries again: those on screen now, and the rest when they next show. */
    refresh: (projectId: string) => client.invalidateQueries({ queryKey: [projectId, REPLY_TYPE] }),

    forget: (projectId: string) => void client.resetQueries({ queryKey: [projectId, REPLY_TYPE] }),
  };
}
