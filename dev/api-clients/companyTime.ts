import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** The zone of the seeded company and of every test company. */
export const companyTimeZone = 'Europe/Berlin';

const dateFormat = 'YYYY-MM-DD';

export function getCompanyDateTime(instant: Date): { date: string; time: string } {
  const localTime = dayjs(instant).tz(companyTimeZone);
  return { date: localTime.format(dateFormat), time: localTime.format('HH:mm') };
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(dateFormat);
}

export function addMinutes(instant: Date | string, minuteCount: number): Date {
  return dayjs(instant).add(minuteCount, 'minute').toDate();
}

/** Returns the company's date `dayOffset` days from today. */
export function getCompanyDate(dayOffset = 0): string {
  return addDays(getCompanyDateTime(new Date()).date, dayOffset);
}

/** Returns 1 for a Monday, up to 7 for a Sunday. */
export function getIsoWeekday(date: string): number {
  return dayjs.utc(date).day() || 7;
}

export function getMonthStart(date: string): string {
  return dayjs.utc(date).startOf('month').format(dateFormat);
}

export function getWeekStart(date: string): string {
  return addDays(date, 1 - getIsoWeekday(date));
}

/** Returns the RFC 3339 instant of the company's wall `time` (HH:mm) on `date`. */
export function toInstant(date: string, time: string): string {
  return dayjs.tz(`${date} ${time}`, companyTimeZone).toISOString();
}

/** Returns the planned times of an assignment that begins at `instant`. */
export function getStartablePlan(instant = new Date(), durationMinutes = 120) {
  const start = getCompanyDateTime(instant);
  // Wall-clock arithmetic in UTC keeps the two times different across a DST change.
  const plannedEnd = dayjs
    .utc(`${start.date} ${start.time}`)
    .add(durationMinutes, 'minute')
    .format('HH:mm');
  return { date: start.date, plannedStart: start.time, plannedEnd };
}
