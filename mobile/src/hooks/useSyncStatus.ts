import { useCallback } from 'react';
import { useAppSelector, useServices } from './useServices';
import { useSessionQuery } from './useSessionQuery';

export function useSyncStatus() {
  const services = useServices();
  const { isOnline, failure } = useAppSelector(state => state.sync);
  const { data } = useSessionQuery(['queueStatus'], session => session.loadQueueStatus());
  const syncNow = useCallback(
    async () => (await services.getSession()?.syncNow()) ?? false,
    [services],
  );
  return {
    pendingCount: data?.pendingCount ?? 0,
    /** Null until the plan has been pulled once. */
    lastSyncAt: data?.lastSyncAt ?? null,
    isOffline: !isOnline || failure === 'unreachable',
    hasFailed: failure === 'server' || failure === 'storage',
    syncNow,
  };
}
