import { getTextDirection, type Language } from '@klarzeit/common';
import { countDaysBetween, getLocalDate, getWallTime } from './calendar';

const dateStyles = {
  /** 11 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 11 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 11 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** Mon 11 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Monday 11 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Monday, 11 January 2027 */
  full: { dateStyle: 'full' },
  /** Mon 11 */
  weekdayDay: { weekday: 'short', day: 'numeric' },
  /** Mon */
  weekdayShort: { weekday: 'short' },
  /** Monday */
  weekday: { weekday: 'long' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

const relativeUnits = [
  ['day', 86_400_000],
  ['hour', 3_600_000],
] as const;

/** The Intl locale of `language`: day-first dates, and Latin digits in Arabic too. */
function getLocale(language: Language): string {
  return `${language === 'en' ? 'en-GB' : language}-u-nu-latn`;
}

/** "in 15 minutes" or "in 23 hours", rounded up. */
export function formatDelay(seconds: number, language: Language): string {
  const format = new Intl.RelativeTimeFormat(getLocale(language));
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 60
    ? format.format(minutes, 'minute')
    : format.format(Math.ceil(minutes / 60), 'hour');
}

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(language: Language, timeZone: string) {
  const locale = getLocale(language);
  const comma = language === 'ar' ? '،' : ',';
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  const relativeFormat = new Intl.RelativeTimeFormat(locale, { numeric: 'auto' });
  const languageNames = new Intl.DisplayNames(locale, { type: 'language' });

  function getDateFormat(style: DateStyle): Intl.DateTimeFormat {
    const dateFormat =
      dateFormats.get(style) ??
      new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone: 'UTC' });
    dateFormats.set(style, dateFormat);
    return dateFormat;
  }

  /** Keeps `text` left-to-right inside right-to-left text. */
  function isolateLtr(text: string): string {
    if (getTextDirection(language) === 'ltr') return text;
    return `\u2066${text.replace(/\p{Bidi_Control}/gu, '')}\u2069`;
  }

  function formatDate(date: string, style: DateStyle = 'medium'): string {
    return getDateFormat(style).format(new Date(date));
  }

  function formatTime(instant: string | number): string {
    return getWallTime(instant, timeZone);
  }

  function getDate(instant: string | number): string {
    return getLocalDate(instant, timeZone);
  }

  function joinTimeRange(start: string, end: string, dayOffset: number): string {
    return isolateLtr(`${start}–${end}${dayOffset > 0 ? ` +${dayOffset}` : ''}`);
  }

  function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
    return value.toLocaleString(locale, options);
  }

  return {
    locale,
    timeZone,
    isolateLtr,
    /** The company-local date of an instant. */
    getDate,
    formatDate,
    formatTime,
    formatNumber,
    formatLanguage: (code: Language) => languageNames.of(code) ?? code,
    formatMonth: (month: string) => formatDate(`${month}-01`, 'month'),
    formatDateRange: (from: string, to: string, style: DateStyle = 'medium') =>
      getDateFormat(style).formatRange(new Date(from), new Date(to)),
    formatDateTime: (instant: string, style: DateStyle = 'medium') =>
      `${formatDate(getDate(instant), style)}${comma} ${formatTime(instant)}`,
    /** "22:00–02:00 +1" from two instants; an open end is "…". */
    formatTimeRange: (start: string, end?: string | null) =>
      end
        ? joinTimeRange(
            formatTime(start),
            formatTime(end),
            countDaysBetween(getDate(start), getDate(end)),
          )
        : joinTimeRange(formatTime(start), '…', 0),
    /** "22:00–02:00 +1" from two wall times. */
    formatWallTimeRange: (start: string, end: string) =>
      joinTimeRange(start, end, end < start ? 1 : 0),
    formatMoney: (cents: number) => isolateLtr(moneyFormat.format(cents / 100)),
    /** "5 minutes ago", "yesterday". */
    formatRelativeTime(instant: string, nowMs: number): string {
      const offsetMs = Date.parse(instant) - nowMs;
      const [unit, unitMs] = relativeUnits.find(([, ms]) => Math.abs(offsetMs) >= ms) ?? [
        'minute',
        60_000,
      ];
      const unitCount = Math.trunc(offsetMs / unitMs);
      return relativeFormat.format(unitCount, unitCount === 0 ? 'second' : unit);
    },
  };
}
