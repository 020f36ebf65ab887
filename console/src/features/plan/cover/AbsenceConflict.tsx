import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { addDays } from '../../../lib/calendar';
import { ConflictNotice } from '../ConflictNotice';
import { getScheduleOptions, maxScheduleDays } from '../queries';
import type { Absence } from '../schedule';

type AbsenceConflictProps = {
  /** The version that the refused edit was based on. */
  absence: Absence;
  onLoad: (latest: Absence) => void;
  /** `latest` is undefined when the newer version lies outside the searched dates. */
  onKeep: (latest?: Absence) => void;
};

export function AbsenceConflict({ absence, onLoad, onKeep }: AbsenceConflictProps) {
  const { t } = useTranslation('plan');
  const { formatDateRange } = useFormatter();
  // The API returns absences only as part of a schedule.
  const { data: schedule } = useQuery(
    getScheduleOptions(absence.firstDate, addDays(absence.firstDate, maxScheduleDays - 1)),
  );
  if (!schedule) return null;

  const latest = schedule.absences.find(({ id }) => id === absence.id);
  if (!latest)
    return <ConflictNotice message={t('conflict.absenceMoved')} onKeep={() => onKeep()} />;
  if (latest.version <= absence.version) return null;
  return (
    <ConflictNotice
      message={t('conflict.absenceMessage')}
      values={[
        schedule.employees.find(({ id }) => id === latest.employeeId)?.name,
        t(`absence.${latest.kind}`),
        formatDateRange(latest.firstDate, latest.lastDate),
      ]}
      onLoad={() => onLoad(latest)}
      onKeep={() => onKeep(latest)}
    />
  );
}
