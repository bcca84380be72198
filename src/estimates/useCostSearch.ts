import { costItemPageSchema, projectCostBookSchema } from '@quoin/contract/costs';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useOnline } from '@/services/useServices';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';

/** An empty string leaves that part out. */
export interface CostCriteria {
  q: string;
  unit: string;
  category: string;
}

/** Taking a letter back shows the results before it at once. */
const KEPT_MS = 60_000;

export function useCostBook(projectId: string) {
  const path = `/projects/${projectId}/cost-book`;
  return useLive([projectId, path], (api) => api.get(path, projectCostBookSchema), {
    enabled: useOnline(),
  });
}

export function useCostSearch(projectId: string, { q, unit, category }: CostCriteria) {
  const { api, cache } = useWorkspace();
  const path = `/projects/${projectId}/cost-items`;
  const params = { q, unit: unit || undefined, category: category || undefined };
  return useInfiniteQuery(
    {
      queryKey: [projectId, path, params],
      queryFn: ({ pageParam: cursor, signal }) =>
        api.get(path, costItemPageSchema, { params: { ...params, cursor }, signal }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      enabled: useOnline(),
      gcTime: KEPT_MS,
    },
    cache.client,
  );
}
