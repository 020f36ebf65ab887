import baseDayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

baseDayjs.extend(utc);
baseDayjs.extend(timezone);
baseDayjs.extend(isoWeek);

// A date is YYYY-MM-DD, a month YYYY-MM, a wall time HH:mm and an instant RFC 3339, as in the API.

export const dayjs = baseDayjs;

const dateFormat = 'YYYY-MM-DD';

/** Tells whether `text` is a date that exists, within the API's years 2000 to 2099. */
export function isDate(text: string): boolean {
  return /^20\d\d-\d\d-\d\d$/.test(text) && dayjs.utc(text).format(dateFormat) === text;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(dateFormat);
}

export function countDaysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** Returns the Monday of the ISO week of `date`. */
export function getWeekStart(date: string): string {
  return dayjs.utc(date).startOf('isoWeek').format(dateFormat);
}

export function getWeekDates(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(weekStart, dayIndex));
}

export function getIsoWeekNumber(date: string): number {
  return dayjs.utc(date).isoWeek();
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

export function getMonthRange(month: string): { from: string; to: string } {
  const from = `${month}-01`;
  return { from, to: dayjs.utc(from).endOf('month').format(dateFormat) };
}

export function getLocalDate(instant: string | number, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format(dateFormat);
}

export function getWallTime(instant: string | number, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format('HH:mm');
}
