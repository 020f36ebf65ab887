import { Button } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useApiMutation } from '../../../api/useApiMutation';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { notifySuccess } from '../../../components/notifications';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Assignment } from '../schedule';
import { useDeleteAssignment } from './useDeleteAssignment';

export function DeleteButton({ onClick }: { onClick: () => void }) {
  const { t } = useTranslation();
  return (
    <Button variant="subtle" color="red" px={8} leftSection={<Trash2 />} onClick={onClick}>
      {t('actions.delete')}
    </Button>
  );
}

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
  const ending = useApiMutation('plan_changed', () =>
    api.delete('/assignment-series/{id}', { path: { id: seriesId }, query: { from } }),
  );

  function handleClick() {
    if (includesFollowing) return setIsConfirming(true);
    void deleteAssignment(assignment);
    onDeleted();
  }

  async function endSeries() {
    await ending.mutateAsync();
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
