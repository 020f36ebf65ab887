import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useEmployees } from '../../../api/lists';
import { useFormatter } from '../../../hooks/useFormatter';
import { ConflictNotice } from '../ConflictNotice';
import type { Absence } from '../schedule';

type AbsenceConflictProps = {
  /** The version that the refused edit was based on. */
  absence: Absence;
  onLoad: (latest: Absence) => void;
  onKeep: (latest: Absence) => void;
};

export function AbsenceConflict({ absence, onLoad, onKeep }: AbsenceConflictProps) {
  const { t } = useTranslation('plan');
  const { formatDateRange } = useFormatter();
  const { data: employees = [] } = useEmployees({ includeDeleted: true });
  const { data: latest } = useQuery({
    queryKey: ['plan', 'absence', absence.id],
    queryFn: () => api.get('/absences/{id}', { path: { id: absence.id } }),
  });
  if (!latest || latest.version <= absence.version) return null;

  return (
    <ConflictNotice
      message={t('conflict.absenceMessage')}
      values={[
        employees.find(({ id }) => id === latest.employeeId)?.name,
        t(`absence.${latest.kind}`),
        formatDateRange(latest.firstDate, latest.lastDate),
      ]}
      onLoad={() => onLoad(latest)}
      onKeep={() => onKeep(latest)}
    />
  );
}
