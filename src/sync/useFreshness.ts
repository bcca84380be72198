import { notifyManager, type QueryState } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { NO_PROJECT } from './storedQuery';
import { useWorkspace } from './useWorkspace';

/** Sums up the stored data that is on show and can go out of date. */
function useShownData<Summary>(projectId: string, sumUp: (states: QueryState[]) => Summary) {
  const queries = useWorkspace().cache.client.getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => queries.subscribe(notifyManager.batchCalls(onChange)),
    [queries],
  );

  return useSyncExternalStore(subscribe, () =>
    sumUp(
      queries
        .findAll({ queryKey: [projectId], type: 'active' })
        .filter(
          (query) => query.meta?.stored && query.state.data !== undefined && !query.isStatic(),
        )
        .map((query) => query.state),
    ),
  );
}

/** When the oldest data on show was fetched, in ms: a project's, or else the project list's. */
export function useFetchedAt(projectId = NO_PROJECT) {
  return useShownData(projectId, (states) =>
    states.length > 0 ? Math.min(...states.map((state) => state.dataUpdatedAt)) : undefined,
  );
}

/** Whether any of that data is on show only because fetching it again has failed. */
export function useRefreshFailed(projectId = NO_PROJECT) {
  return useShownData(projectId, (states) =>
    states.some(({ status, fetchStatus }) => status === 'error' && fetchStatus === 'idle'),
  );
}
