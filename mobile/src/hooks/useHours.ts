import { useCallback } from 'react';
import { buildHoursView } from '../domain/hoursView';
import { getMinMonthOffset, getMonthRange } from '../domain/planRange';
import type { Records } from '../domain/types';
import { useCompanyTime } from './useCompanyTime';
import { useSessionQuery } from './useSessionQuery';

/** `monthOffset` is 0 for the current month and -1 for the previous one. */
export function useHours(monthOffset: number) {
  const { today } = useCompanyTime();
  const range = getMonthRange(today, monthOffset);
  const month = range.from.slice(0, 'YYYY-MM'.length);
  const query = useSessionQuery(
    ['hours', range],
    session => session.loadHoursRecords(range),
    useCallback((records: Records) => buildHoursView(month, records), [month]),
  );
  return {
    ...query,
    month,
    hasPrevious: monthOffset > getMinMonthOffset(today),
    hasNext: monthOffset < 0,
  };
}
