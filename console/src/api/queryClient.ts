import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isServerFailure, probeServer } from './serverStatus';

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  return isServerFailure(error) && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  // With networkMode 'always', an offline request fails with a message instead of pausing.
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (isServerFailure(error) && query.queryKey[0] !== 'session') probeServer(queryClient);
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        staleTime: 15_000,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
