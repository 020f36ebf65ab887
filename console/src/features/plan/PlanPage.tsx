import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { QueryState } from '../../components/QueryState';
import { useToday } from '../../hooks/useNow';
import { useUrlState, useWeekParam } from '../../hooks/useUrlState';
import { addDays, getWeekDates } from '../../lib/calendar';
import type { PlanDialog } from './planDialog';
import { PlanDialogs } from './PlanDialogs';
import { PlanHeader } from './PlanHeader';
import { getScheduleOptions } from './queries';
import { resolveAssignments } from './schedule';
import { useMoveAssignment } from './useMoveAssignment';
import { WeekView } from './WeekView';

export function PlanPage() {
  const today = useToday();
  const [weekStart, setWeekStart] = useWeekParam();
  const [urlState, updateUrlState] = useUrlState({ q: '', new: '', day: '' });
  const weekDates = getWeekDates(weekStart);
  const defaultDate = [urlState.day, today].find(date => weekDates.includes(date)) ?? weekStart;
  const [dialog, setDialog] = useState<PlanDialog | null>(
    urlState.new ? { type: 'newAssignment', date: defaultDate } : null,
  );
  useEffect(() => {
    if (urlState.new) updateUrlState({ new: null });
  });

  const scheduleOptions = getScheduleOptions(weekStart, addDays(weekStart, 6));
  const query = useQuery(scheduleOptions);
  const { moveAssignment, pendingMoves } = useMoveAssignment(scheduleOptions.queryKey);
  const assignments = useMemo(
    () => (query.data ? resolveAssignments(query.data, pendingMoves) : []),
    [query.data, pendingMoves],
  );

  return (
    <>
      <PlanHeader
        weekStart={weekStart}
        defaultDate={defaultDate}
        search={urlState.q}
        onWeekChange={setWeekStart}
        onSearchChange={q => updateUrlState({ q })}
        openDialog={setDialog}
      />
      <QueryState query={query} namespace="plan">
        {schedule => (
          <WeekView
            key={weekStart}
            schedule={schedule}
            assignments={assignments}
            weekStart={weekStart}
            defaultDate={defaultDate}
            search={urlState.q}
            onResetSearch={() => updateUrlState({ q: null })}
            onMove={moveAssignment}
            openDialog={setDialog}
          />
        )}
      </QueryState>
      <PlanDialogs dialog={dialog} setDialog={setDialog} assignments={assignments} />
    </>
  );
}
