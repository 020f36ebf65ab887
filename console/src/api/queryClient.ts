import { getApiError } from '@klarzeit/common';
import { QueryClient } from '@tanstack/react-query';

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const isRefusal = (getApiError(error)?.status ?? 500) < 500;
  return !isRefusal && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  // With networkMode 'always', an offline request fails with a message instead of pausing.
  return new QueryClient({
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
}
