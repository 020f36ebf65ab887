import { useCallback, useMemo } from 'react';
import { getWeekRange, maxWeekOffset, minWeekOffset } from '../domain/planRange';
import type { Records } from '../domain/types';
import { buildWeekView } from '../domain/weekView';
import { useCompanyTime, useViewContext } from './useCompanyTime';
import { useSessionQuery } from './useSessionQuery';

/** `weekOffset` is 0 for the current week. */
export function useWeek(weekOffset: number) {
  const context = useViewContext();
  const { today } = useCompanyTime();
  const range = useMemo(() => getWeekRange(today, weekOffset), [today, weekOffset]);
  const query = useSessionQuery(
    ['range', range],
    session => session.loadRangeRecords(range),
    useCallback((records: Records) => buildWeekView(range, records, context), [range, context]),
  );
  return {
    ...query,
    range,
    hasPrevious: weekOffset > minWeekOffset,
    hasNext: weekOffset < maxWeekOffset,
  };
}
