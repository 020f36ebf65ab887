import type { Schemas } from '@klarzeit/common';
import { Button, Text } from '@mantine/core';
import { CheckCheck, Pencil, Square } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useApiMutation } from '../../../api/useApiMutation';
import { useErrorText } from '../../../api/useErrorText';
import { DialogFooter } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { notifyError, notifySuccess } from '../../../components/notifications';
import { CorrectionModal } from '../forms/CorrectionModal';
import { ReasonModal } from '../forms/ReasonModal';

export function EntryActions({ entry }: { entry: Schemas['TimeEntry'] }) {
  const { t } = useTranslation('timeEntries');
  const { getErrorMessage } = useErrorText('timeEntries');
  const [openModal, setOpenModal] = useState<'correct' | 'void' | null>(null);
  const closeModal = () => setOpenModal(null);
  const { id, version } = entry;
  const isOpen = entry.status !== 'done';
  // Reviewing a forgotten timer takes it off the list, but its time still counts nowhere.
  const isReviewPrimary = entry.needsReview && (!isOpen || entry.voided);

  const review = useApiMutation('time_entries_changed', () =>
    api.post('/time-entries/{id}/review', { path: { id }, body: { version } }),
  );
  const voiding = useApiMutation('time_entries_changed', async (reason: string) => {
    await api.post('/time-entries/{id}/void', { path: { id }, body: { reason, version } });
    notifySuccess(t('void.done'));
  });

  function markReviewed() {
    review.mutate(undefined, { onError: error => notifyError(getErrorMessage(error)) });
  }

  return (
    <>
      <DialogFooter>
        {!entry.voided && (
          <>
            <Button variant="subtle" color="red" me="auto" onClick={() => setOpenModal('void')}>
              {t('void.action')}
            </Button>
            <Button
              variant={isReviewPrimary ? 'default' : 'filled'}
              leftSection={isOpen ? <Square /> : <Pencil />}
              onClick={() => setOpenModal('correct')}
            >
              {t(isOpen ? 'correct.closeAction' : 'correct.action')}
            </Button>
          </>
        )}
        {entry.needsReview && (
          <Button
            variant={isReviewPrimary ? 'filled' : 'default'}
            leftSection={<CheckCheck />}
            loading={review.isPending}
            onClick={markReviewed}
          >
            {t('markReviewed')}
          </Button>
        )}
      </DialogFooter>
      {openModal === 'correct' && <CorrectionModal entry={entry} onClose={closeModal} />}
      {openModal === 'void' && (
        <ReasonModal
          title={t('void.title')}
          submitLabel={t('void.action')}
          destructive
          onSubmit={voiding.mutateAsync}
          onClose={closeModal}
        >
          <Text>{t('void.message')}</Text>
          {entry.invoiced && <Notice tone="paused">{t('correct.invoiced')}</Notice>}
        </ReasonModal>
      )}
    </>
  );
}
