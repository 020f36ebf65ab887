import { useCallback, useEffect, useState } from 'react';
import type { PermissionStatus } from '../device/Device';
import { useAppSelector, useDevice } from './useServices';

/** `status` is null until it has been read. */
export function usePermission(name: 'camera' | 'location') {
  const device = useDevice();
  const permission = device[name];
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  // A timer action may have shown the location dialog.
  const isLocating = useAppSelector(state => state.timer.locatingFixIds.length > 0);

  useEffect(() => {
    const readStatus = () => permission.getPermission().then(setStatus, () => setStatus('denied'));
    void readStatus();
    return device.appState.subscribe(isForeground => isForeground && void readStatus());
  }, [device, permission, isLocating]);

  const request = useCallback(async () => {
    const newStatus = await permission.requestPermission().catch(() => 'denied' as const);
    setStatus(newStatus);
    return newStatus;
  }, [permission]);

  return { status, request };
}
