import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { notifySuccess } from '../../components/notifications';
import { addDays, getIsoWeekNumber } from '../../lib/calendar';

export function CopyWeekDialog({ weekStart, onClose }: { weekStart: string; onClose: () => void }) {
  const { t } = useTranslation('plan');
  const copying = useApiMutation('plan_changed', () =>
    api.post('/schedule/copy-previous-week', { body: { date: weekStart } }),
  );

  async function copyWeek() {
    const { createdCount, skippedCount } = await copying.mutateAsync();
    const outcome = createdCount > 0 ? t('copy.done', { number: createdCount }) : t('copy.nothing');
    const skipped = skippedCount > 0 ? t('copy.skipped', { number: skippedCount }) : '';
    notifySuccess(`${outcome} ${skipped}`.trim());
  }

  return (
    <ConfirmDialog
      title={t('copy.title', {
        source: getIsoWeekNumber(addDays(weekStart, -7)),
        target: getIsoWeekNumber(weekStart),
      })}
      confirmLabel={t('copy.confirm')}
      namespace="plan"
      onConfirm={copyWeek}
      onClose={onClose}
    >
      {t('copy.message')}
    </ConfirmDialog>
  );
}
