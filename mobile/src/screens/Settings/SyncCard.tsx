import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { InfoRow } from '../../components/Card/InfoRow';
import { CloudCheck, RefreshCw } from '../../components/Icon/icons';
import { useManualSync } from '../../components/Sync/useManualSync';
import { useSyncSummary } from '../../components/Sync/useSyncSummary';
import { showToast } from '../../components/Toast/Toast';
import { useSyncStatus } from '../../hooks';

export function SyncCard() {
  const { t } = useTranslation();
  const { icon, tone, lastSyncLabel } = useSyncSummary();
  const { pendingCount, isOffline } = useSyncStatus();
  const { sync, isPending } = useManualSync();

  async function syncAndConfirm() {
    if (await sync()) showToast({ tone: 'done', icon: CloudCheck, message: t('sync.succeeded') });
  }

  return (
    <Card>
      <InfoRow
        icon={icon}
        tone={tone}
        title={t('settings.pending', { pendingCount })}
        detail={isOffline ? `${t('sync.offline')} · ${lastSyncLabel}` : lastSyncLabel}
      />
      <Button
        label={t('sync.now')}
        icon={RefreshCw}
        variant="secondary"
        isCompact
        isBusy={isPending}
        onPress={syncAndConfirm}
      />
    </Card>
  );
}
