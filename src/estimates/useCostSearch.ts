import { getCostItems, getProjectCostBook } from '@quoin/contract/endpoints/costs';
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
  const params = { id: projectId };
  return useLive([projectId, 'cost book'], (api) => api.call(getProjectCostBook, { params }), {
    enabled: useOnline(),
  });
}

export function useCostSearch(projectId: string, { q, unit, category }: CostCriteria) {
  const { api, cache } = useWorkspace();
  const params = { id: projectId };
  const query = { q, unit: unit || undefined, category: category || undefined };
  return useInfiniteQuery(
    {
      queryKey: [projectId, 'cost search', query],
      queryFn: ({ pageParam: cursor, signal }) =>
        api.call(getCostItems, { params, query: { ...query, cursor }, signal }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      enabled: useOnline(),
      gcTime: KEPT_MS,
    },
    cache.client,
  );
}
