import { hashKey, QueryCache, QueryClient, queryOptions } from '@tanstack/react-query';
import { ignore } from '@/lib/tasks';
import type { Api } from '@/services/http/api';
import { ApiError, isApiError } from '@/services/http/apiError';
import type { Connection } from '@/services/http/connection';
import type { StoredCache } from './storedCache';
import { NO_PROJECT, projectsQuery, type StoredQuery } from './storedQuery';

/** Long enough that screens which open together share one fetch. */
const FRESH_MS = 5000;

const keyOf = ({ projectId, name }: StoredQuery<unknown>) => [projectId, name];

export type Cache = ReturnType<typeof createCache>;

/** One user's react-query client. A query shows what the disk holds while it asks the server. */
export function createCache(storedCache: StoredCache, api: Api, connection: Connection) {
  /** For each fetch under way, the changes made meanwhile, which its answer may be too old to hold. */
  const fetches = new Map<string, { query: StoredQuery<unknown>; changes: (() => void)[] }>();

  const client = new QueryClient({
    // The connection decides when to fetch again: react-query itself hears only a browser's events.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onSettled(_data, error, { queryHash }) {
        const fetch = fetches.get(queryHash);
        fetches.delete(queryHash);
        if (!fetch) return;
        const isProjectList = fetch.query === projectsQuery;
        if (!error) {
          for (const change of fetch.changes) change();
          persist(fetch.query);
          if (isProjectList) dropUnlistedProjects();
        } else if (isApiError(error, 'refused') && error.status === 404 && !isProjectList) {
          // This is also how the server answers someone who has been taken off the project.
          client.query({ ...options(projectsQuery), staleTime: 0 }).catch(ignore);
        }
      },
    }),
  });

  const stateOf = <Data>(query: StoredQuery<Data>) => client.getQueryState<Data>(keyOf(query));

  function persist(query: StoredQuery<unknown>) {
    const state = stateOf(query);
    if (state?.data !== undefined) storedCache.put(query, state.data, state.dataUpdatedAt);
  }

  function dropUnlistedProjects() {
    const listed = new Set<unknown>(stateOf(projectsQuery)?.data?.map(({ id }) => id));
    listed.add(NO_PROJECT);
    const inMemory = client
      .getQueryCache()
      .findAll({
        predicate: ({ meta, state }) => Boolean(meta?.stored) && state.data !== undefined,
      })
      .map(({ queryKey }) => String(queryKey[0]));
    for (const id of new Set([...storedCache.projectIds(), ...inMemory])) {
      if (listed.has(id)) continue;
      // The disk goes first, or a screen that is still open would read it back.
      void storedCache.dropProject(id).then(() => client.resetQueries({ queryKey: [id] }));
    }
  }

  /** What the phone holds, in memory or on disk. It never asks the server. */
  async function peek<Data>(query: StoredQuery<Data>) {
    if (stateOf(query)?.data === undefined) {
      const stored = await storedCache.read(query);
      if (stored && stateOf(query)?.data === undefined) {
        client.setQueryData(keyOf(query), stored.data, { updatedAt: stored.fetchedAt });
      }
    }
    return stateOf(query)?.data;
  }

  function options<Data>(query: StoredQuery<Data>) {
    return queryOptions<Data, ApiError>({
      queryKey: keyOf(query),
      meta: { stored: true },
      staleTime: query.immutable ? 'static' : FRESH_MS,
      async queryFn({ queryKey }) {
        const held = await peek(query);
        if (held !== undefined && query.immutable) return held;
        if (!connection.isOnline()) {
          void connection.check();
          throw new ApiError('unreachable');
        }
        fetches.set(hashKey(queryKey), { query, changes: [] });
        return query.fetch(api, held);
      },
    });
  }

  return {
    client,
    options,
    peek,
    written: storedCache.written,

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
      if (apply() !== undefined) persist(query);
    },

    /** Fetches again what is on screen, and the rest when it next shows: all, or one project's. */
    refresh: (projectId?: string) =>
      client.invalidateQueries({ queryKey: projectId ? [projectId] : [] }),
  };
}
