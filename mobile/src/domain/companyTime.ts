import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';
import type { Instant, LocalDate, UtcOffset, WallTime } from './types';

// The timezone plugin returns wrong offsets on Hermes, so offsets come from the server instead.
dayjs.extend(utc);
dayjs.extend(isoWeek);

export const secondMs = 1000;
export const minuteMs = 60 * secondMs;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export function floorToSecond(instant: Instant): Instant {
  return Math.floor(instant / secondMs) * secondMs;
}

export function parseDate(date: LocalDate): Dayjs {
  return dayjs.utc(date);
}

export function formatDate(day: Dayjs): LocalDate {
  return day.format('YYYY-MM-DD');
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatDate(parseDate(date).add(dayCount, 'day'));
}

function getOffsetMs(instant: Instant, utcOffsets: UtcOffset[]): number {
  const offset = utcOffsets.filter(({ from }) => from <= instant).pop() ?? utcOffsets[0];
  return (offset?.offsetMinutes ?? 0) * minuteMs;
}

/** Returns a UTC-mode Dayjs whose fields are the company's wall time at `instant`. */
export function toCompanyDayjs(instant: Instant, utcOffsets: UtcOffset[]): Dayjs {
  return dayjs.utc(instant + getOffsetMs(instant, utcOffsets));
}

export function toLocalDate(instant: Instant, utcOffsets: UtcOffset[]): LocalDate {
  return formatDate(toCompanyDayjs(instant, utcOffsets));
}

export function toWallTime(instant: Instant, utcOffsets: UtcOffset[]): WallTime {
  return toCompanyDayjs(instant, utcOffsets).format('HH:mm');
}

/**
 * Returns the instants of a wall time in ascending order: two if a DST change repeats it, else one.
 * A time that a DST change skips moves forward.
 */
export function findInstants(
  date: LocalDate,
  time: WallTime,
  utcOffsets: UtcOffset[],
): [Instant, ...Instant[]] {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset = wallMs - getOffsetMs(wallMs - dayMs, utcOffsets);
  const withLaterOffset = wallMs - getOffsetMs(wallMs + dayMs, utcOffsets);
  const [first = withEarlierOffset, ...rest] = [
    ...new Set([withEarlierOffset, withLaterOffset]),
  ].filter(instant => instant + getOffsetMs(instant, utcOffsets) === wallMs);
  return [first, ...rest];
}

/** Returns the first instant of a wall time. */
export function toInstant(date: LocalDate, time: WallTime, utcOffsets: UtcOffset[]): Instant {
  return findInstants(date, time, utcOffsets)[0];
}
