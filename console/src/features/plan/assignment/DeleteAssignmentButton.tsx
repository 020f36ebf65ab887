import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useApiMutation } from '../../../api/useApiMutation';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { notifySuccess } from '../../../components/notifications';
import { useFormatter } from '../../../hooks/useFormatter';
import { DeleteButton } from '../DeleteButton';
import type { Assignment } from '../schedule';
import { useDeleteAssignment } from './useDeleteAssignment';

type DeleteAssignmentButtonProps = {
  assignment: Assignment;
  /** Also deletes the later occurrences of its series, which asks first as it has no undo. */
  includesFollowing: boolean;
  onDeleted: () => void;
};

export function DeleteAssignmentButton(props: DeleteAssignmentButtonProps) {
  const { assignment, includesFollowing, onDeleted } = props;
  const { seriesId = '', seriesDate: from = '' } = assignment;
  const { t } = useTranslation(['plan', 'common']);
  const { formatDate } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAssignment = useDeleteAssignment();
  const seriesDeletion = useApiMutation('plan_changed', () =>
    api.delete('/assignment-series/{id}', { path: { id: seriesId }, query: { from } }),
  );

  function handleClick() {
    if (includesFollowing) return setIsConfirming(true);
    void deleteAssignment(assignment);
    onDeleted();
  }

  async function endSeries() {
    await seriesDeletion.mutateAsync();
    notifySuccess(t('series.ended'));
    onDeleted();
  }

  return (
    <>
      <DeleteButton onClick={handleClick} />
      {isConfirming && (
        <ConfirmDialog
          title={t('series.endTitle')}
          confirmLabel={t('common:actions.delete')}
          destructive
          namespace="plan"
          onConfirm={endSeries}
          onClose={() => setIsConfirming(false)}
        >
          {t('series.endMessage', { date: formatDate(from, 'long') })}
        </ConfirmDialog>
      )}
    </>
  );
}
