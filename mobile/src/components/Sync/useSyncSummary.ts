import type { Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useIsDemo, useSyncStatus } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { Check, CloudAlert, CloudCheck, CloudOff, CloudUpload } from '../Icon/icons';

type SyncState = { icon: LucideIcon; tone: Tone; label: string };

export function useSyncSummary(): SyncState & { lastSyncLabel: string } {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isDemo = useIsDemo();
  const { pendingCount, lastSyncAt, isOffline, hasFailed } = useSyncStatus();

  function getSyncState(): SyncState {
    if (isDemo) return { icon: Check, tone: 'done', label: t('demo.saved') };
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
