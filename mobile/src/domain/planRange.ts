import { formatDate, parseDate } from './companyTime';
import type { DateRange, LocalDate } from './types';

export const minWeekOffset = -8;
export const maxWeekOffset = 4;

/** Returns Monday to Sunday of the ISO week `weekOffset` weeks from that of `today`. */
export function getWeekRange(today: LocalDate, weekOffset: number): DateRange {
  const monday = parseDate(today).startOf('isoWeek').add(weekOffset, 'week');
  return { from: formatDate(monday), to: formatDate(monday.add(6, 'day')) };
}

export function getMonthRange(today: LocalDate, monthOffset: number): DateRange {
  const firstDay = parseDate(today).startOf('month').add(monthOffset, 'month');
  return { from: formatDate(firstDay), to: formatDate(firstDay.endOf('month')) };
}

/** Returns the dates whose assignments the phone stores. */
export function getPlanRange(today: LocalDate): DateRange {
  return {
    from: getWeekRange(today, minWeekOffset).from,
    to: getWeekRange(today, maxWeekOffset).to,
  };
}

/** Returns the offset of the oldest month whose entries the phone stores. */
export function getMinMonthOffset(today: LocalDate): number {
  const oldestMonth = parseDate(getPlanRange(today).from).startOf('month');
  return oldestMonth.diff(parseDate(today).startOf('month'), 'month');
}
