import { getViewId } from './assignmentViews';
import { sortBy, sumBy } from './collections';
import { getTimerStatus } from './timerState';
import type { HoursDayView, HoursView, LocalDate, LocalMonth, Records } from './types';
import { sumWorkedSeconds } from './workedTime';

function buildHoursDay(date: LocalDate, records: Records): HoursDayView {
  const entries = records.timeEntries.filter(entry => entry.date === date);
  const requests = records.correctionRequests.filter(request => request.date === date);
  return {
    date,
    timeEntries: sortBy(entries, entry => entry.startedAt).map(entry => ({
      ...entry,
      viewId: getViewId(entry),
      status: getTimerStatus(entry),
      workedSeconds: entry.stoppedAt === null ? null : sumWorkedSeconds([entry]),
      pauseSeconds: sumWorkedSeconds([{ ...entry, pauses: [] }]) - sumWorkedSeconds([entry]),
    })),
    correctionRequests: sortBy(requests, request => -request.createdAt),
    workedSeconds: sumWorkedSeconds(entries.filter(entry => !entry.isVoided && !entry.isRejected)),
  };
}

export function buildHoursView(month: LocalMonth, records: Records): HoursView {
  const monthRecords = [...records.timeEntries, ...records.correctionRequests].filter(record =>
    record.date.startsWith(month),
  );
  const dates = [...new Set(monthRecords.map(record => record.date))].sort().reverse();
  const days = dates.map(date => buildHoursDay(date, records));
  return {
    month,
    days,
    workedSeconds: sumBy(days, day => day.workedSeconds),
    hasUnsentRecords: monthRecords.some(record => record.isUnsent),
  };
}
