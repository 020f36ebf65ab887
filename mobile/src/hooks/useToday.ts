import { useCallback } from 'react';
import { addDays } from '../domain/companyTime';
import { buildTodayView } from '../domain/todayView';
import type { Records, TodayView } from '../domain/types';
import { useCompanyTime, useViewContext } from './useCompanyTime';
import { useSessionQuery, type QueryResult } from './useSessionQuery';

export function useToday(): QueryResult<TodayView> {
  const context = useViewContext();
  const { today } = useCompanyTime();
  // A start window can reach into the previous and the next day.
  const range = { from: addDays(today, -1), to: addDays(today, 1) };
  return useSessionQuery(
    ['range', range],
    session => session.loadRangeRecords(range),
    useCallback((records: Records) => buildTodayView(records, context), [context]),
    // A loading state at midnight would unmount an open Stop sheet with its note.
    { keepsPreviousData: true },
  );
}
