import { secondMs } from './companyTime';
import type { Instant, Pause, TimeEntry } from './types';

type Interval = { start: Instant; end: Instant };

type RecordedTimes = Pick<TimeEntry, 'startedAt' | 'stoppedAt'> & { pauses: Omit<Pause, 'id'>[] };

function listWorkedIntervals(times: RecordedTimes, end: Instant): Interval[] {
  const pauses = times.pauses
    .map(pause => ({ start: pause.startedAt, end: pause.endedAt ?? end }))
    .filter(pause => pause.start < pause.end)
    .sort((a, b) => a.start - b.start);
  const intervals: Interval[] = [];
  let start = times.startedAt;
  for (const pause of pauses) {
    intervals.push({ start, end: Math.min(pause.start, end) });
    start = Math.max(start, pause.end);
  }
  return [...intervals, { start, end }].filter(interval => interval.start < interval.end);
}

function measureUnionSeconds(intervals: Interval[]): number {
  let totalMs = 0;
  let coveredUntil = -Infinity;
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    totalMs += Math.max(0, end - Math.max(start, coveredUntil));
    coveredUntil = Math.max(coveredUntil, end);
  }
  return Math.floor(totalMs / secondMs);
}

/** Returns the time outside pauses, up to the stop or, while the entry is open, up to `now`. */
export function calculateWorkedSeconds(times: RecordedTimes, now: Instant): number {
  return measureUnionSeconds(listWorkedIntervals(times, times.stoppedAt ?? now));
}

/** Returns the total of the stopped entries. Overlapping time counts once, as on a timesheet. */
export function sumWorkedSeconds(timeEntries: RecordedTimes[]): number {
  return measureUnionSeconds(
    timeEntries.flatMap(times =>
      times.stoppedAt === null ? [] : listWorkedIntervals(times, times.stoppedAt),
    ),
  );
}
