import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks';
import { CloudOff } from '../Icon/icons';
import { showToast } from '../Toast/Toast';

/** A sync that the user asked for. Unlike a background sync, it shows progress and failure. */
export function useManualSync() {
  const { t } = useTranslation();
  const { syncNow } = useSyncStatus();
  const [isPending, setIsPending] = useState(false);

  async function sync(): Promise<boolean> {
    setIsPending(true);
    const hasSucceeded = await syncNow();
    setIsPending(false);
    if (!hasSucceeded) showToast({ tone: 'paused', icon: CloudOff, message: t('sync.postponed') });
    return hasSucceeded;
  }

  return { sync, isPending };
}
