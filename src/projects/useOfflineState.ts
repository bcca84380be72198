import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { offlineStateOf } from './offlineState';

/** Undefined for the moment that it takes to check what the disk holds. */
export function useOfflineState(projectId: string) {
  const { stored, feed, records, files } = useWorkspace();
  const isFetching = useStore(feed.store, ({ [projectId]: activity }) =>
    Boolean(activity?.isFetching && !activity.error),
  );
  const filesState = useStore(files.store, (projects) => projects[projectId]);
  const state = useStore(
    stored,
    useShallow((projects) => offlineStateOf(projects[projectId], filesState, { isFetching })),
  );

  const recordCheck = useLive(
    [projectId, 'record check'],
    () => records.spotCheck(projectId).then(() => null),
    { staleTime: Infinity, gcTime: Infinity },
  );
  const fileCount = useLive([projectId, 'file count'], () =>
    files.recount(projectId).then(() => null),
  );
  return recordCheck.isPending || fileCount.isPending ? undefined : state;
}

/** Roughly how many bytes a project takes on the phone. */
export function useStoredBytes(projectId: string) {
  const { stored, files } = useWorkspace();
  const records = useStore(stored, (projects) => projects[projectId]?.length ?? 0);
  const missing = useStore(files.store, (projects) => projects[projectId]?.missing);
  const { data } = useLive([projectId, 'file bytes', missing], () => files.bytesOf(projectId), {
    placeholderData: (before) => before,
    gcTime: 0,
  });
  return { records, files: data ?? 0 };
}
