import { projectsQuery } from '@/sync/storedQuery';
import { useStored } from '@/sync/useStored';

export function useProjects() {
  return useStored(projectsQuery);
}

/** Undefined until the list is there, and for a project that is not on it. */
export function useProject(projectId: string) {
  return useProjects().data?.find(({ id }) => id === projectId);
}
