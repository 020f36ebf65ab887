import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { connectLiveEvents } from './liveConnection';
import { invalidateChanges } from './queryKeys';
import { probeServer } from './serverStatus';

/** Refetches on the live events of `companyId`. Without it, no socket is open. */
export function useLiveUpdates(companyId: string | undefined) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!companyId) return;
    return connectLiveEvents({
      onChanges: changes => void invalidateChanges(queryClient, changes),
      onReconnect: () => void queryClient.invalidateQueries(),
      onRetryFailure: () => probeServer(queryClient),
    });
  }, [companyId, queryClient]);
}
