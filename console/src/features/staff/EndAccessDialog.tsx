import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { notifySuccess } from '../../components/notifications';
import type { Employee } from './employee';

const requestsByAction = {
  revoke: (id: string) => api.delete('/employees/{id}/code', { path: { id } }),
  deactivate: (id: string) =>
    api.patch('/employees/{id}', { path: { id }, body: { active: false } }),
  delete: (id: string) => api.delete('/employees/{id}', { path: { id } }),
};

export type EndAccessAction = keyof typeof requestsByAction;

type EndAccessDialogProps = { employee: Employee; action: EndAccessAction; onClose: () => void };

/** Confirms one of the three actions that sign the employee's phone out. */
export function EndAccessDialog({ employee: { id, name }, action, onClose }: EndAccessDialogProps) {
  const { t } = useTranslation('staff');
  const mutation = useApiMutation('employees_changed', async () => {
    await requestsByAction[action](id);
    notifySuccess(t(`${action}.done`, { name }));
  });
  const preview = useQuery({
    queryKey: ['plan', 'employeeDeletion', id, action],
    queryFn: () => api.get('/employees/{id}/deletion-preview', { path: { id } }),
    enabled: action !== 'revoke' && mutation.isIdle,
    gcTime: 0,
  });
  const assignmentCount = preview.data?.upcomingAssignmentCount ?? 0;
  return (
    <ConfirmDialog
      title={t(`${action}.title`, { name })}
      confirmLabel={t(`${action}.action`)}
      destructive
      namespace="staff"
      onConfirm={mutation.mutateAsync}
      onClose={onClose}
    >
      {t(`${action}.message`)}
      {assignmentCount > 0 && (
        <Notice tone="paused" mt="sm">
          {t('needsCover', { number: assignmentCount })}
        </Notice>
      )}
    </ConfirmDialog>
  );
}
