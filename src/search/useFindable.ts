import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { AREAS } from '@/areas';
import { useQueueCount } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';
import { gatherRecords } from './findRecords';

/** Gathered again whenever more of the project is stored or queued. */
export function useFindable(projectId: string) {
  const workspace = useWorkspace();
  const stored = useStore(workspace.stored, (projects) => projects[projectId]?.length);
  return useQuery(
    {
      queryKey: [projectId, 'findable', stored, useQueueCount(projectId).count],
      queryFn: () => gatherRecords(AREAS, workspace, projectId),
      placeholderData: keepPreviousData,
      structuralSharing: false,
      gcTime: 0,
    },
    workspace.cache.client,
  );
}
