import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { QueryState } from '../../../components/QueryState';
import { useToday } from '../../../hooks/useNow';
import { isDate } from '../../../lib/calendar';
import { getScheduleOptions } from '../../plan/queries';
import type { NewEntryParams } from '../paths';
import { NewEntryForm } from './NewEntryForm';

/** A parameter that is absent from the URL is ''. */
type NewEntryModalProps = Required<NewEntryParams> & { onClose: () => void };

export function NewEntryModal({ assignmentId, employeeId, date, onClose }: NewEntryModalProps) {
  const { t } = useTranslation('timeEntries');
  // Fixed, so that midnight does not change the query and unmount the form.
  const [today] = useState(useToday());
  const initialDate = isDate(date) ? date : today;
  const query = useQuery({
    ...getScheduleOptions(initialDate, initialDate),
    enabled: assignmentId !== '',
  });

  if (assignmentId && !query.data) {
    return (
      <Dialog title={t('create.title')} onClose={onClose}>
        <QueryState query={query}>{() => null}</QueryState>
      </Dialog>
    );
  }
  return (
    <NewEntryForm
      initialAssignment={query.data?.assignments.find(({ id }) => id === assignmentId)}
      initialEmployeeId={employeeId}
      initialDate={initialDate}
      onClose={onClose}
    />
  );
}
