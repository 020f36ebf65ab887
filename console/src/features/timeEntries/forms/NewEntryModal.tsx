import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { QueryState } from '../../../components/QueryState';
import { useToday } from '../../../hooks/useNow';
import { addDays, isDate } from '../../../lib/calendar';
import { createScheduleQuery, NewEntryForm } from './NewEntryForm';

/** The longest range that GET /schedule serves. */
const maxScheduleDayCount = 42;

type NewEntryModalProps = {
  /** The assignment whose entry was forgotten, or ''. */
  assignmentId: string;
  /** The employee to preselect when there is no assignment, or ''. */
  employeeId: string;
  /** The assignment's date; without it, the last weeks are searched. */
  date: string;
  onClose: () => void;
};

export function NewEntryModal({ assignmentId, employeeId, date, onClose }: NewEntryModalProps) {
  const { t } = useTranslation('timeEntries');
  // Fixed, so that midnight does not change the query and unmount the form.
  const [today] = useState(useToday());
  const query = useQuery({
    ...(isDate(date)
      ? createScheduleQuery(date, date)
      : createScheduleQuery(addDays(today, 1 - maxScheduleDayCount), today)),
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
      initialDate={isDate(date) ? date : today}
      onClose={onClose}
    />
  );
}
