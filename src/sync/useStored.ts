import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Api } from '@/services/http/api';
import type { ApiError } from '@/services/http/apiError';
import type { StoredQuery } from './storedQuery';
import { useWorkspace } from './useWorkspace';

/**
 * Shows what the phone holds, then what the server says. A failed fetch keeps `data`, so look at
 * `error` only where there is none.
 */
export function useStored<Data>(query: StoredQuery<Data>, { enabled = true } = {}) {
  const { cache } = useWorkspace();
  return useQuery({ ...cache.options(query), enabled }, cache.client);
}

const ASK_AGAIN_MS = 4000;

/**
 * For an answer that needs a connection and is not kept, such as a search or a preview. After any
 * failure but a refusal, it asks again for as long as its screen is open.
 */
export function useLive<Data>(
  queryKey: [projectId: string, ...rest: unknown[]],
  fetch: (api: Api, signal: AbortSignal) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data, ApiError>, 'queryKey' | 'queryFn'>,
) {
  const { api, cache } = useWorkspace();
  return useQuery<Data, ApiError>(
    {
      refetchInterval: ({ state: { error } }) =>
        error !== null && error.kind !== 'refused' && ASK_AGAIN_MS,
      ...options,
      queryKey,
      queryFn: ({ signal }) => fetch(api, signal),
    },
    cache.client,
  );
}
