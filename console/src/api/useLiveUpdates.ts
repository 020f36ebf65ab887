import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { connectLiveEvents } from './liveConnection';
import { invalidateChanges } from './queryKeys';

export function useLiveUpdates(enabled: boolean) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!enabled) return;
    return connectLiveEvents({
      onChanges: changes => void invalidateChanges(queryClient, changes),
      onReconnect: () => void queryClient.invalidateQueries(),
    });
  }, [enabled, queryClient]);
}
