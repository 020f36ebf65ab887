import { formatDuration, type Schemas } from '@klarzeit/common';

type Entry = Schemas['TimeEntrySummary'];

/** The duration above which the server flags an entry as max_duration_exceeded. */
export const maxUsualDurationMs = 14 * 3_600_000;

export function getPlannedSeconds({ startsAt, endsAt }: Schemas['PlannedInterval']): number {
  return (Date.parse(endsAt) - Date.parse(startsAt)) / 1000;
}

export function hasWorkedTime(entry: Entry): boolean {
  return entry.status === 'done' && !entry.voided;
}

export function formatWorkedTime(entry: Entry): string {
  return hasWorkedTime(entry) ? formatDuration(entry.workedSeconds) : '–';
}

/** Worked minus planned time, such as "+0:15", or '' where they are equal or one is unknown. */
export function getPlanDeviation(entry: Entry): string {
  if (!entry.planned || !hasWorkedTime(entry)) return '';
  // Whole minutes, so that it matches the difference of the two durations on screen.
  const seconds = Math.floor(entry.workedSeconds / 60) * 60 - getPlannedSeconds(entry.planned);
  if (seconds === 0) return '';
  return `${seconds > 0 ? '+' : '−'}${formatDuration(Math.abs(seconds))}`;
}
