import { formatDuration } from '@klarzeit/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHolidayName } from '../../../hooks/useHolidayName';
import { listDayAssignments, sumPlannedSeconds, type PlanRow, type Schedule } from '../schedule';
import type { DayKind } from './GridRow';
import classes from './PlanGrid.module.css';

type HeaderRowProps = { dates: string[]; dayKinds: DayKind[]; holidays: Schedule['holidays'] };

export const HeaderRow = memo(function HeaderRow({ dates, dayKinds, holidays }: HeaderRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const translateHolidayName = useHolidayName();
  return (
    <div role="rowgroup" className={classes.head}>
      <div role="row" aria-rowindex={1} className={classes.summaryRow}>
        <div role="columnheader">{t('navigation.staff')}</div>
        {dates.map((date, dayIndex) => {
          const holiday = holidays.find(candidate => candidate.date === date);
          const holidayName = holiday && translateHolidayName(holiday.name);
          return (
            <div key={date} role="columnheader" data-day={dayKinds[dayIndex]} title={holidayName}>
              {formatDate(date, 'weekdayDay')}
              {holidayName && <span className={classes.holiday}>{holidayName}</span>}
            </div>
          );
        })}
      </div>
    </div>
  );
});

type TotalsRowProps = { rows: PlanRow[]; dayKinds: DayKind[] };

export const TotalsRow = memo(function TotalsRow({ rows, dayKinds }: TotalsRowProps) {
  const { t } = useTranslation('plan');
  const daySeconds = dayKinds.map((_, index) => sumPlannedSeconds(listDayAssignments(rows, index)));
  const weekSeconds = daySeconds.reduce((total, seconds) => total + seconds);
  return (
    <div role="row" aria-rowindex={rows.length + 2} className={classes.summaryRow}>
      <div role="rowheader">{t('total', { duration: formatDuration(weekSeconds) })}</div>
      {daySeconds.map((seconds, dayIndex) => (
        <div key={dayIndex} role="cell" className="kz-numeric" data-day={dayKinds[dayIndex]}>
          {seconds > 0 ? formatDuration(seconds) : '–'}
        </div>
      ))}
    </div>
  );
});
