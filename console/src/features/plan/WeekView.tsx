import { Button } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { Users } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { NoMatches } from '../../components/NoMatches';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../hooks/useFormatter';
import { addDays, getWeekDates } from '../../lib/calendar';
import { CoverBanner } from './cover/CoverBanner';
import { DayView } from './DayView';
import { PlanGrid } from './grid/PlanGrid';
import type { OpenDialog } from './planDialog';
import { buildRows, filterRows } from './schedule';
import type { Assignment, CellPosition, Schedule } from './schedule';

const dayViewQuery = '(max-width: 61.99em)';

type WeekViewProps = {
  schedule: Schedule;
  assignments: Assignment[];
  weekStart: string;
  defaultDate: string;
  search: string;
  onResetSearch: () => void;
  onMove: (assignment: Assignment, target: CellPosition) => void;
  openDialog: OpenDialog;
};

/** A loaded week: its notices, and the grid or, on a narrow screen, one day of it. */
export function WeekView(props: WeekViewProps) {
  const { schedule, assignments, weekStart, defaultDate, search, openDialog } = props;
  const { t } = useTranslation(['plan', 'common']);
  const { locale, formatDate } = useFormatter();
  const showsDayView = useMediaQuery(dayViewQuery, false, { getInitialValueInEffect: false });
  const dates = useMemo(() => getWeekDates(weekStart), [weekStart]);
  const allRows = useMemo(
    () => buildRows(schedule, assignments, dates, locale),
    [schedule, assignments, dates, locale],
  );
  const rows = useMemo(() => filterRows(allRows, search), [allRows, search]);
  const viewProps = { rows, dates, defaultDate, holidays: schedule.holidays, openDialog };

  if (allRows.length === 0) {
    const action = (
      <Button component={Link} to="/staff?new=1" variant="light">
        {t('empty.addEmployee')}
      </Button>
    );
    const texts = { title: t('empty.noStaffTitle'), description: t('empty.noStaffMessage') };
    return <EmptyState icon={Users} action={action} {...texts} />;
  }
  return (
    <>
      <CoverBanner
        assignments={assignments}
        absences={schedule.absences}
        onFindCover={() =>
          openDialog({ type: 'cover', from: weekStart, to: addDays(weekStart, 6) })
        }
      />
      {weekStart > schedule.seriesLimitDate ? (
        <Notice tone="planned" mb="md">
          {t('seriesLimit', { date: formatDate(schedule.seriesLimitDate) })}
        </Notice>
      ) : (
        assignments.length === 0 && (
          <Notice tone="planned" mb="md">
            {t('empty.week')}
          </Notice>
        )
      )}
      {rows.length === 0 ? (
        <NoMatches onResetFilters={props.onResetSearch} />
      ) : showsDayView ? (
        <DayView {...viewProps} />
      ) : (
        <PlanGrid {...viewProps} onMove={props.onMove} />
      )}
    </>
  );
}
