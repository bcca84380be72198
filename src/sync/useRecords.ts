import type { RecordKind } from '@quoin/contract/records';
import { queryOptions, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Api } from '@/services/http/api';
import { useOnline } from '@/services/useServices';
import { FRESH_MS } from './cache';
import { holdsAllOf, NOT_FOLLOWED } from './feedState';
import { feedKey } from './onScreen';
import { listOf, type Entries } from './recordLog';
import { recordsKey } from './recordStore';
import { useWorkspace } from './useWorkspace';

/** With a slow reply, a colleague's change still shows within 10 s. */
const LOOK_EVERY_MS = 8000;

/** What a screen knows of some records. Look at `error` only where there is no `data`. */
export interface Held<Data> {
  data: Data | undefined;
  /** The phone has been given every record of this kind, so one that it lacks does not exist. */
  isWhole: boolean;
  /** The server has yet to answer since this screen opened. */
  isFetching: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Follows a project's feed while the screen is open and the app is in front. */
export function useFeed(projectId: string) {
  const { feed, cache, refresh } = useWorkspace();
  const { isFetchedAfterMount, isFetching } = useQuery(
    {
      queryKey: feedKey(projectId),
      queryFn: () => feed.look(projectId).then(() => null),
      staleTime: FRESH_MS,
      refetchInterval: useOnline() && LOOK_EVERY_MS,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      notifyOnChangeProps: ['isFetchedAfterMount'],
    },
    cache.client,
  );
  return {
    isFetching: isFetching && !isFetchedAfterMount,
    error: useStore(feed.store, (activity) => activity[projectId]?.error ?? null),
    refetch: () => refresh(projectId),
  };
}

function useHeldEntries<Shape>(
  kind: RecordKind<Shape>,
  projectId: string,
  id?: string,
  enabled = true,
) {
  const { records, cache } = useWorkspace();
  const { data: entries } = useQuery<Entries<Shape>>(
    { queryKey: recordsKey(records.groupOf(kind, projectId, id)), queryFn: skipToken },
    cache.client,
  );
  useEffect(() => {
    if (enabled) void records.entriesOf(kind, projectId, id);
  }, [records, kind, projectId, id, enabled]);
  return entries;
}

/** What the phone holds of a kind. It asks the server for nothing. */
export function useHeldRecords<Shape>(kind: RecordKind<Shape>, projectId: string) {
  const entries = useHeldEntries(kind, projectId);
  return useMemo(() => entries && listOf(entries), [entries]);
}

function useEntries<Shape>(
  kind: RecordKind<Shape>,
  projectId: string,
  id?: string,
  enabled = true,
) {
  const entries = useHeldEntries(kind, projectId, id, enabled);
  const holdsAll = useStore(useWorkspace().stored, (projects) =>
    holdsAllOf(kind.type, projects[projectId]?.feed ?? NOT_FOLLOWED),
  );
  const { error, ...feed } = useFeed(projectId);
  // Until the disk has been read, a failure to reach the server says nothing of what there is to show.
  const state = entries ? { isWhole: holdsAll, error } : { isWhole: false, error: null };
  return { entries, ...feed, ...state };
}

/**
 * A project's records of one kind, in their order. During a first download it is those so far. Until
 * it is `enabled`, they are not read from the disk.
 */
export function useRecords<Shape>(
  kind: RecordKind<Shape>,
  projectId: string,
  { enabled = true } = {},
): Held<Shape[]> {
  const { entries, ...held } = useEntries(kind, projectId, undefined, enabled);
  const list = useMemo(() => entries && listOf(entries), [entries]);
  return { ...held, data: held.isWhole || list?.length ? list : undefined };
}

/** Given `fetchAhead`, it does not wait for a first download to reach the record. */
export function useRecord<Shape>(
  kind: RecordKind<Shape>,
  projectId: string,
  id: string,
  fetchAhead?: (api: Api) => Promise<Shape>,
): Held<Shape> {
  const { entries, ...held } = useEntries(kind, projectId, id);
  const entry = entries?.get(id);
  const isAwaited = entries !== undefined && !entry && !held.isWhole;
  const { api, cache } = useWorkspace();
  const ahead = useQuery(
    {
      queryKey: [projectId, 'ahead', fetchAhead && kind.type, id],
      queryFn: isAwaited && fetchAhead ? () => fetchAhead(api) : skipToken,
      gcTime: 0,
    },
    cache.client,
  );
  return { ...held, data: entry ? (entry.record ?? undefined) : ahead.data };
}

/** Several records of a kind that is kept apart, in the order of `ids`. */
export function useRecordsById<Shape>(kind: RecordKind<Shape>, projectId: string, ids: string[]) {
  const { records, cache } = useWorkspace();
  useEffect(() => {
    for (const id of ids) void records.entriesOf(kind, projectId, id);
  }, [records, kind, projectId, ids]);

  return useQueries(
    {
      queries: ids.map((id) =>
        queryOptions<Entries<Shape>>({
          queryKey: recordsKey(records.groupOf(kind, projectId, id)),
          queryFn: skipToken,
        }),
      ),
      combine: (all) => ids.map((id, place) => all[place]?.data?.get(id)?.record ?? undefined),
    },
    cache.client,
  );
}
