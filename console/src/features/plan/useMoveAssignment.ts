import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { invalidateChanges } from '../../api/queryKeys';
import { useErrorText } from '../../api/useErrorText';
import { notifyError, notifyWithUndo } from '../../components/notifications';
import { useFormatter } from '../../hooks/useFormatter';
import type { getScheduleOptions } from './queries';
import type { Assignment, AssignmentMove, CellPosition } from './schedule';

const mutationKey = ['moveAssignment'];

/**
 * Moves assignments of the schedule at `queryKey`. Render `pendingMoves` over its data: a refetch
 * then can't revert a pending move, and a refused move needs no rollback.
 */
export function useMoveAssignment(queryKey: ReturnType<typeof getScheduleOptions>['queryKey']) {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormatter();
  const { getErrorMessage, getFieldErrors } = useErrorText('plan');
  const queryClient = useQueryClient();

  const { mutateAsync } = useMutation({
    mutationKey,
    // Moves run one at a time, so that each is based on the version that the previous one stored.
    scope: { id: 'moveAssignment' },
    async mutationFn({ id, employeeId, date, version }: AssignmentMove & { version?: number }) {
      const shown = queryClient.getQueryData(queryKey)?.assignments.find(item => item.id === id);
      const body = { employeeId, date, version: version ?? shown?.version };
      const saved = await api.patch('/assignments/{id}', { path: { id }, body });
      queryClient.setQueryData(
        queryKey,
        schedule =>
          schedule && {
            ...schedule,
            assignments: schedule.assignments.map(item => (item.id === id ? saved : item)),
          },
      );
      return saved;
    },
    onSettled: () => void invalidateChanges(queryClient, ['plan_changed']),
  });

  const pendingMoves = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as AssignmentMove,
  });

  async function moveAssignment(assignment: Assignment, target: CellPosition) {
    const { id, employeeId, date } = assignment;
    if (target.employeeId === employeeId && target.date === date) return;
    try {
      const saved = await mutateAsync({ id, employeeId: target.employeeId, date: target.date });
      const values = { site: assignment.site.name, date: formatDate(saved.date, 'short') };
      notifyWithUndo({
        message: saved.overlapping ? t('move.doneWithOverlap', values) : t('move.done', values),
        onUndo: () => mutateAsync({ id, employeeId, date, version: saved.version }),
        getErrorMessage,
      });
    } catch (error) {
      notifyError(getFieldErrors(error).employeeId ?? getErrorMessage(error));
    }
  }

  return { moveAssignment, pendingMoves };
}
