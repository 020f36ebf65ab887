import type { Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { CloudAlert, CloudCheck, CloudOff, CloudUpload } from '../Icon/icons';

type SyncState = { icon: LucideIcon; tone: Tone; label: string };

export function useSyncSummary(): SyncState & { lastSyncLabel: string } {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { pendingCount, lastSyncAt, isOffline, hasFailed } = useSyncStatus();

  function getSyncState(): SyncState {
    const countSuffix = pendingCount > 0 ? ` · ${pendingCount}` : '';
    if (isOffline)
      return { icon: CloudOff, tone: 'paused', label: t('sync.offline') + countSuffix };
    if (hasFailed)
      return { icon: CloudAlert, tone: 'paused', label: t('sync.failed') + countSuffix };
    if (pendingCount > 0) {
      return { icon: CloudUpload, tone: 'running', label: t('sync.waiting', { pendingCount }) };
    }
    return { icon: CloudCheck, tone: 'done', label: t('sync.allSent') };
  }

  return {
    ...getSyncState(),
    lastSyncLabel:
      lastSyncAt === null
        ? t('sync.never')
        : t('sync.lastSync', { time: formatDateTime(lastSyncAt) }),
  };
}
