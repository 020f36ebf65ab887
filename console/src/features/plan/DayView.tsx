import { formatDuration } from '@klarzeit/common';
import { ActionIcon, Group, Text, Title } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useHolidayName } from '../../hooks/useHolidayName';
import { useToday } from '../../hooks/useNow';
import { useUrlState } from '../../hooks/useUrlState';
import { AbsenceCard, AssignmentCard } from './cards';
import classes from './DayView.module.css';
import { EmployeeLabel } from './EmployeeLabel';
import type { OpenDialog } from './planDialog';
import { countCards, listDayAssignments, sumPlannedSeconds } from './schedule';
import type { PlanCell, PlanRow, Schedule } from './schedule';
import { useVirtualRows } from './useVirtualRows';

/** A card's height and the gap below it, as in DayView.module.css. */
const cardPitchPx = 54;
const rowPaddingPx = 14;

type DayRowProps = { row: PlanRow; cell: PlanCell; top: number; openDialog: OpenDialog };

function DayRow({ row, cell, top, openDialog }: DayRowProps) {
  const { t } = useTranslation(['plan', 'common']);
  const formatter = useFormatter();
  const { employeeId, date, absence } = cell;
  const day = formatter.formatDate(date, 'weekday');
  return (
    <div role="listitem" className={classes.row} style={{ top }}>
      <EmployeeLabel row={row} />
      <div className={classes.cards}>
        {absence && (
          <AbsenceCard absence={absence} onClick={() => openDialog({ type: 'absence', absence })} />
        )}
        {cell.assignments.map(assignment => (
          <AssignmentCard
            key={assignment.id}
            assignment={assignment}
            formatter={formatter}
            t={t}
            onClick={() => openDialog({ type: 'assignment', assignment })}
          />
        ))}
      </div>
      {row.employee.active && (
        <ActionIcon
          size={44}
          mt={3}
          aria-label={t('addFor', { name: row.employee.name, day })}
          onClick={() => openDialog({ type: 'newAssignment', employeeId, date })}
        >
          <Plus />
        </ActionIcon>
      )}
    </div>
  );
}

type DayViewProps = {
  rows: PlanRow[];
  dates: string[];
  /** The date that is shown. */
  defaultDate: string;
  holidays: Schedule['holidays'];
  openDialog: OpenDialog;
};

/** One day of the week as a list, those with something on that day first. */
export function DayView({ rows, dates, defaultDate: date, holidays, openDialog }: DayViewProps) {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormatter();
  const translateHolidayName = useHolidayName();
  const today = useToday();
  const [, updateUrlState] = useUrlState({ day: '' });
  const dayRows = useMemo(
    () =>
      rows
        .flatMap(row => row.cells.filter(cell => cell.date === date).map(cell => ({ row, cell })))
        .sort((a, b) => Math.sign(countCards(b.cell)) - Math.sign(countCards(a.cell))),
    [rows, date],
  );
  const rowHeights = useMemo(
    () => dayRows.map(({ cell }) => Math.max(1, countCards(cell)) * cardPitchPx + rowPaddingPx),
    [dayRows],
  );
  const { containerRef, totalHeight, virtualRows } = useVirtualRows(rowHeights);
  const daySeconds = sumPlannedSeconds(listDayAssignments(rows, dates.indexOf(date)));
  const holiday = holidays.find(candidate => candidate.date === date);

  return (
    <>
      <div className={classes.days}>
        {dates.map((day, dayIndex) => (
          <button
            key={day}
            type="button"
            className={classes.day}
            aria-label={formatDate(day, 'long')}
            aria-pressed={day === date}
            aria-current={day === today ? 'date' : undefined}
            data-needs-cover={
              listDayAssignments(rows, dayIndex).some(({ needsCover }) => needsCover) || undefined
            }
            onClick={() => updateUrlState({ day })}
          >
            <span className={classes.weekday}>{formatDate(day, 'weekdayShort')}</span>
            {Number(day.slice(-2))}
          </button>
        ))}
      </div>
      <Group justify="space-between" align="baseline" gap={4} py="sm">
        <Title order={2} size="h3">
          {formatDate(date, 'long')}
        </Title>
        <Text c="dimmed" size="xs">
          {[
            holiday && translateHolidayName(holiday.name),
            t('total', { duration: formatDuration(daySeconds) }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Group>
      <div ref={containerRef} role="list" style={{ position: 'relative', height: totalHeight }}>
        {virtualRows.map(({ index, top }) => {
          const dayRow = dayRows[index];
          return (
            dayRow && (
              <DayRow key={dayRow.row.employee.id} {...dayRow} top={top} openDialog={openDialog} />
            )
          );
        })}
      </div>
    </>
  );
}
