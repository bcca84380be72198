import type { Project } from '@quoin/contract/projects';
import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import { useQuery } from '@tanstack/react-query';
import { useProjects } from '@/projects/useProjects';
import { useWorkspace } from '@/sync/useWorkspace';
import type { HeldEstimate } from './usedBefore';

/** Draws on every estimate in the project's currency that this phone holds. It needs no signal. */
export function useHeldEstimates<Found>(project: Project, select: (held: HeldEstimate[]) => Found) {
  const { records, cache } = useWorkspace();
  const projects = (useProjects().data ?? []).filter(
    ({ currency }) => currency === project.currency,
  );

  async function readAll() {
    const held: HeldEstimate[] = [];
    for (const { id: projectId, code: projectCode } of projects) {
      for (const { id } of await records.list(estimateSummaryKind, projectId)) {
        const estimate = await records.get(estimateKind, projectId, id);
        if (estimate) held.push({ projectCode, estimate });
      }
    }
    return held;
  }

  return useQuery(
    {
      queryKey: [project.id, 'held estimates'],
      queryFn: readAll,
      select,
      structuralSharing: false,
      gcTime: 0,
    },
    cache.client,
  );
}
