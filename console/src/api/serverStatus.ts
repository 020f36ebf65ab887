import { getApiError } from '@klarzeit/common';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sessionQuery } from './session';

export const probeIntervalMs = 5_000;

/** Tells whether `error` is a failure other than a 4xx refusal, such as a timeout or a 502. */
export function isServerFailure(error: unknown): boolean {
  return Boolean(error) && (getApiError(error)?.status ?? 500) >= 500;
}

/** Refetches the session, whose result tells an outage from the failure of a single endpoint. */
export function probeServer(queryClient: QueryClient) {
  void queryClient.refetchQueries(
    { queryKey: sessionQuery.queryKey, type: 'active' },
    { cancelRefetch: false },
  );
}

/** True from a failed probe until a probe succeeds; the failed queries are then refetched. */
export function useIsServerDown(): boolean {
  const queryClient = useQueryClient();
  const { error } = useQuery({
    ...sessionQuery,
    refetchInterval: ({ state }) => isServerFailure(state.error) && probeIntervalMs,
  });
  const isServerDown = isServerFailure(error);

  useEffect(() => {
    if (isServerDown) return;
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => isServerFailure(state.error),
    });
  }, [isServerDown, queryClient]);

  return isServerDown;
}
