import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import 'dayjs/locale/bg';
import 'dayjs/locale/de';
import 'dayjs/locale/pl';
import 'dayjs/locale/ro';
import 'dayjs/locale/ru';
import 'dayjs/locale/tr';
import 'dayjs/locale/uk';
import { useTranslation } from 'react-i18next';
import {
  useCompanyTime,
  type Assignment,
  type AssignmentView,
  type Instant,
  type LocalDate,
  type LocalMonth,
} from '../hooks';
import { useTheme } from '../theme';
import { isolateLeftToRight } from './bidi';
import type { Translation } from './translation';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns formatters for the app's language and the company's time zone. Requires a session. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { direction } = useTheme();
  const { today, toDayjs } = useCompanyTime();

  function formatDate(date: LocalDate, pattern: keyof Translation['format']): string {
    return dayjs
      .utc(date)
      .locale(i18n.language)
      .format(t(`format.${pattern}`));
  }

  function formatTime(instant: Instant): string {
    return toDayjs(instant).format('HH:mm');
  }

  function formatFullDay(date: LocalDate): string {
    return capitalize(formatDate(date, 'day'));
  }

  /** Names the weekday, or says "Today" in its place. */
  function formatDay(date: LocalDate): string {
    return date === today
      ? `${t('tabs.today')} · ${formatDate(date, 'dayAndMonth')}`
      : formatFullDay(date);
  }

  /** Fits on one line beside a time range. */
  function formatShortDay(date: LocalDate): string {
    return date === today ? t('tabs.today') : formatDate(date, 'dayAndMonth');
  }

  /** Adds the date unless `instant` is today. */
  function formatDateTime(instant: Instant): string {
    const date = toDayjs(instant).format('YYYY-MM-DD');
    const time = formatTime(instant);
    return date === today ? time : `${formatDate(date, 'dayAndShortMonth')}, ${time}`;
  }

  function formatDateRange(from: LocalDate, to: LocalDate): string {
    return dayjs.utc(from).isSame(dayjs.utc(to), 'month')
      ? `${formatDate(from, 'dayOfMonth')}–${formatDate(to, 'dayAndMonth')}`
      : `${formatDate(from, 'dayAndShortMonth')} – ${formatDate(to, 'dayAndShortMonth')}`;
  }

  function formatMonth(month: LocalMonth): string {
    return capitalize(formatDate(`${month}-01`, 'month'));
  }

  function formatPlannedRange({ plannedStart, plannedEnd }: Assignment): string {
    return isolateLeftToRight(`${plannedStart}–${plannedEnd}`, direction);
  }

  function formatTimeRange(from: Instant, to: Instant | null): string {
    return to === null
      ? t('assignment.since', { time: formatDateTime(from) })
      : isolateLeftToRight(`${formatTime(from)}–${formatTime(to)}`, direction);
  }

  /** Returns the planned times, or the recorded ones when the assignment is not in the plan. */
  function formatSchedule({ assignment, timeEntry }: AssignmentView): string {
    if (assignment) return formatPlannedRange(assignment);
    return timeEntry ? formatTimeRange(timeEntry.startedAt, timeEntry.stoppedAt) : '';
  }

  function formatDistance(meters: number): string {
    return meters < 1000
      ? t('common.meters', { meters: Math.round(meters) })
      : t('common.kilometers', {
          kilometers: (Math.round(meters / 100) / 10).toLocaleString(`${i18n.language}-u-nu-latn`),
        });
  }

  return {
    formatTime,
    formatFullDay,
    formatDay,
    formatShortDay,
    formatDateTime,
    formatDateRange,
    formatMonth,
    formatTimeRange,
    formatSchedule,
    formatDistance,
  };
}
