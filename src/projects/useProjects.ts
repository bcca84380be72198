import type { Project } from '@quoin/contract/projects';
import { useMemo } from 'react';
import { projectsQuery } from '@/sync/storedQuery';
import { useStored } from '@/sync/useStored';

export function useProjects() {
  return useStored(projectsQuery);
}

/**
 * Undefined until the list is there, and for a project that is not on it. In an archived project
 * everyone is a viewer, so no screen offers a change that the server would refuse.
 */
export function useProject(projectId: string): Project | undefined {
  const project = useProjects().data?.find(({ id }) => id === projectId);
  return useMemo(
    () => (project?.archivedAt ? { ...project, myRole: 'viewer' } : project),
    [project],
  );
}
