import {
  MutationCache,
  QueryCache,
  QueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import type { AppContext } from '../services/services';

export function createQueryClient({ crashReporter }: AppContext): QueryClient {
  const onError = (error: Error) => crashReporter.reportError(error);
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // The data is local: it is available offline, and becomes stale only through `refreshQueries`.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Resolves when the visible screens have their new data. Hidden ones refetch when they are shown.
 * `queryKey` limits the refresh to one query.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  const filters = { queryKey, predicate: (query: Query) => !query.isStatic() };
  // Invalidation alone would let a first fetch that began before the change complete as fresh.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
