import { getCostItems, getProjectCostBook } from '@quoin/contract/endpoints/costs';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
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

const TYPING_PAUSE_MS = 200;

/** A pasted page would make an address too long for a server to read. */
const LONGEST_SEARCH = 500;

/** A search field's text, and as `q` what it held when typing last paused. */
export function useSearchText() {
  const [value, onChangeText] = useState('');
  const [q] = useDebounce(value.trim(), TYPING_PAUSE_MS);
  return { q, field: { value, onChangeText, maxLength: LONGEST_SEARCH } };
}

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
