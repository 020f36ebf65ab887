import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useApiMutation } from '../../../api/useApiMutation';
import { useErrorText } from '../../../api/useErrorText';
import { notifyError, notifyWithUndo } from '../../../components/notifications';
import type { Assignment } from '../schedule';

/** Returns a function that deletes one assignment and offers to undo that. */
export function useDeleteAssignment() {
  const { t } = useTranslation('plan');
  const { getErrorMessage } = useErrorText('plan');
  const deletion = useApiMutation('plan_changed', ({ id, version }: Assignment) =>
    api.delete('/assignments/{id}', { path: { id }, query: { version } }),
  );
  const restoration = useApiMutation('plan_changed', (id: string) =>
    api.post('/assignments/{id}/restore', { path: { id } }),
  );

  return async function deleteAssignment(assignment: Assignment) {
    try {
      await deletion.mutateAsync(assignment);
      notifyWithUndo({
        message: t(assignment.timeEntry ? 'delete.doneWithEntry' : 'delete.done'),
        onUndo: () => restoration.mutateAsync(assignment.id),
        getErrorMessage,
      });
    } catch (error) {
      notifyError(getErrorMessage(error));
    }
  };
}
