import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { offlineStateOf } from './offlineState';

/** Undefined for the moment that it takes to see that the stored records can be read. */
export function useOfflineState(projectId: string) {
  const { stored, feed, records } = useWorkspace();
  const isFetching = useStore(feed.store, ({ [projectId]: activity }) =>
    Boolean(activity?.isFetching && !activity.error),
  );
  const state = useStore(
    stored,
    useShallow((projects) => offlineStateOf(projects[projectId], { isFetching })),
  );
  const { isPending } = useLive(
    [projectId, 'spot check'],
    () => records.spotCheck(projectId).then(() => null),
    { staleTime: Infinity, gcTime: Infinity },
  );
  return isPending ? undefined : state;
}
