import type { Schemas } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useApiMutation } from '../../../api/useApiMutation';
import { notifyError, notifySuccess } from '../../../components/notifications';
import { useFormatter } from '../../../hooks/useFormatter';
import { toAssignmentBody, toSeriesBody, type AssignmentValues } from './assignmentForm';

type Versioned = Pick<Schemas['Assignment'], 'id' | 'version'>;

/** Saves the form as an edit of `assignment` or `series`, or else as a new record. */
export function useSaveAssignment(assignment?: Versioned, series?: Versioned) {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormatter();

  async function saveSingle(body: Schemas['NewAssignment']) {
    const saved = assignment
      ? await api.patch('/assignments/{id}', {
          path: { id: assignment.id },
          body: { ...body, version: assignment.version },
        })
      : await api.post('/assignments', { body });
    const date = formatDate(saved.date, 'short');
    if (saved.overlapping) notifyError(t('form.savedWithOverlap', { date }));
    else notifySuccess(t('form.saved', { date }));
  }

  async function saveSeries(body: Schemas['AssignmentSeriesInput']) {
    const saved = series
      ? await api.put('/assignment-series/{id}', {
          path: { id: series.id },
          body: { ...body, version: series.version },
        })
      : await api.post('/assignment-series', { body });
    notifySuccess(t('series.saved', { date: formatDate(saved.firstDate, 'short') }));
  }

  return useApiMutation('plan_changed', (values: AssignmentValues) =>
    values.repeats ? saveSeries(toSeriesBody(values)) : saveSingle(toAssignmentBody(values)),
  );
}
