import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { notifySuccess } from '../../components/notifications';
import type { Site } from './site';

export function DeleteSiteDialog({ site, onClose }: { site: Site; onClose: () => void }) {
  const { id, name } = site;
  const { t } = useTranslation(['sites', 'common']);
  const deletion = useApiMutation('sites_changed', async () => {
    await api.delete('/sites/{id}', { path: { id } });
    notifySuccess(t('delete.done', { name }));
  });
  const preview = useQuery({
    queryKey: ['plan', 'siteDeletion', id],
    queryFn: () => api.get('/sites/{id}/deletion-preview', { path: { id } }),
    enabled: deletion.isIdle,
    gcTime: 0,
  });
  const assignmentCount = preview.data?.upcomingAssignmentCount ?? 0;
  return (
    <ConfirmDialog
      title={t('delete.title', { name })}
      confirmLabel={t('common:actions.delete')}
      destructive
      onConfirm={deletion.mutateAsync}
      onClose={onClose}
    >
      {t('delete.message')}
      {assignmentCount > 0 && (
        <Notice tone="paused" mt="sm">
          {t('delete.assignmentCount', { number: assignmentCount })}
        </Notice>
      )}
    </ConfirmDialog>
  );
}
