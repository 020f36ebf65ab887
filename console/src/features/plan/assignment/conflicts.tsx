import type { Schemas } from '@klarzeit/common';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useEmployees, useSites } from '../../../api/lists';
import { useFormatter } from '../../../hooks/useFormatter';
import { getWeekDates, getWeekStart } from '../../../lib/calendar';
import { ConflictNotice } from '../ConflictNotice';
import type { Assignment } from '../schedule';

type Series = Schemas['AssignmentSeries'];

type AssignmentConflictProps = { latest: Assignment; onLoad: () => void; onKeep: () => void };

export function AssignmentConflict({ latest, onLoad, onKeep }: AssignmentConflictProps) {
  const { t } = useTranslation('plan');
  const { formatDate, formatWallTimeRange } = useFormatter();
  const values = [
    latest.employee.name,
    latest.site.name,
    formatDate(latest.date, 'short'),
    formatWallTimeRange(latest.plannedStart, latest.plannedEnd),
    latest.notes,
  ];
  return <ConflictNotice message={t('conflict.message')} {...{ values, onLoad, onKeep }} />;
}

type SeriesConflictProps = {
  /** The version that the refused edit was based on. */
  series: Series;
  onLoad: (latest: Series) => void;
  onKeep: (latest: Series) => void;
};

export function SeriesConflict({ series: { id, version }, onLoad, onKeep }: SeriesConflictProps) {
  const { t } = useTranslation('plan');
  const { formatDate, formatWallTimeRange } = useFormatter();
  const { data: employees = [] } = useEmployees();
  const { data: sites = [] } = useSites();
  const { data: latest } = useQuery({
    queryKey: ['plan', 'series', id],
    queryFn: () => api.get('/assignment-series/{id}', { path: { id } }),
  });
  if (!latest || latest.version <= version) return null;

  const crew = employees.filter(employee => latest.employeeIds.includes(employee.id));
  const weekdayNames = getWeekDates(getWeekStart(latest.firstDate))
    .filter((_, dayIndex) => latest.weekdays.includes(dayIndex + 1))
    .map(date => formatDate(date, 'weekdayShort'));
  const values = [
    crew.map(employee => employee.name).join(', '),
    sites.find(site => site.id === latest.siteId)?.name,
    weekdayNames.join(', '),
    t(`series.interval.${latest.intervalWeeks as 1 | 2 | 3 | 4}`),
    formatWallTimeRange(latest.plannedStart, latest.plannedEnd),
    `${t('firstDay')}: ${formatDate(latest.firstDate)}`,
    latest.lastDate && `${t('lastDay')}: ${formatDate(latest.lastDate)}`,
    latest.skipHolidays && t('series.skipHolidays'),
    latest.notes,
  ];
  return (
    <ConflictNotice
      message={t('conflict.message')}
      values={values}
      onLoad={() => onLoad(latest)}
      onKeep={() => onKeep(latest)}
    />
  );
}
