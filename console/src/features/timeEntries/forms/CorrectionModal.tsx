import { getApiError, type Schemas } from '@klarzeit/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useApiMutation } from '../../../api/useApiMutation';
import { FormModal } from '../../../components/FormModal';
import { Notice } from '../../../components/Notice';
import { notifySuccess } from '../../../components/notifications';
import { useFormatter } from '../../../hooks/useFormatter';
import { TimesFields } from './TimesFields';
import { createTimesValues } from './timesForm';
import { useEntryForm } from './useEntryForm';

type CorrectionModalProps = { entry: Schemas['TimeEntry']; onClose: () => void };

export function CorrectionModal({ entry, onClose }: CorrectionModalProps) {
  const { t } = useTranslation('timeEntries');
  const { formatTimeRange, timeZone } = useFormatter();
  const { id, employeeId, siteId } = entry;
  const [initialVersion] = useState(entry.version);
  const entryForm = useEntryForm({
    ...createTimesValues(entry, timeZone),
    employeeId,
    siteId,
    reason: '',
  });
  const correction = useApiMutation('time_entries_changed', (body: Schemas['Correction']) =>
    api.post('/time-entries/{id}/corrections', { path: { id }, body }),
  );
  const isOpen = entry.status !== 'done';

  async function submitCorrection() {
    // After a refusal the form shows the current times, so the next submit may replace them.
    const wasRefusedAsStale = getApiError(correction.error)?.code === 'stale_version';
    const version = wasRefusedAsStale ? entry.version : initialVersion;
    await correction.mutateAsync({ ...entryForm.getCorrection(), version });
    notifySuccess(t('correct.done'));
  }

  return (
    <FormModal
      {...entryForm.modalProps}
      title={t(isOpen ? 'correct.closeAction' : 'correct.title')}
      onSubmit={submitCorrection}
      onClose={onClose}
    >
      {isOpen && <Notice tone="running">{t('correct.closesEntry')}</Notice>}
      {entry.invoiced && <Notice tone="paused">{t('correct.invoiced')}</Notice>}
      {entry.version !== initialVersion && !correction.isSuccess && (
        <Notice tone="paused">
          {t('correct.changedMeanwhile', {
            times: formatTimeRange(entry.startedAt, entry.stoppedAt),
            pauseCount: entry.pauses.length,
          })}
        </Notice>
      )}
      <TimesFields entryForm={entryForm} autoFocus={isOpen ? 'end' : 'start'} />
    </FormModal>
  );
}
