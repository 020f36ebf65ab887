import { addDays, dayjs, getLocalDate, getWallTime } from '../../../lib/calendar';

export const minuteMs = 60_000;

/** A time of day in a form. */
export type Moment = {
  time: string;
  /** Picks the later instant when the end of DST repeats `time`. */
  isSecondOccurrence: boolean;
  /** The stored instant with its seconds; null once the user has edited this moment. */
  recordedAt: string | null;
};

export function createMoment(time = ''): Moment {
  return { time, isSecondOccurrence: false, recordedAt: null };
}

export function floorToMinute(instantMs: number): number {
  return instantMs - (instantMs % minuteMs);
}

/** Returns the instants of `time` on `date`: none if DST skips it, two if DST repeats it. */
function findInstants(date: string, time: string, timeZone: string): number[] {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const offsets = [-1, 2].map(dayCount =>
    dayjs.utc(addDays(date, dayCount)).tz(timeZone).utcOffset(),
  );
  return [...new Set(offsets)]
    .map(offsetMinutes => wallMs - offsetMinutes * minuteMs)
    .filter(instantMs => getWallTime(instantMs, timeZone) === time);
}

/** Returns the instants that share the date and wall time of `instantMs`, in ascending order. */
export function findOccurrences(instantMs: number, timeZone: string): number[] {
  const date = getLocalDate(instantMs, timeZone);
  return findInstants(date, getWallTime(instantMs, timeZone), timeZone);
}

export function createRecordedMoment(instant: string | null, timeZone: string): Moment {
  if (!instant) return createMoment();
  const instantMs = floorToMinute(Date.parse(instant));
  return {
    time: getWallTime(instant, timeZone),
    isSecondOccurrence: findOccurrences(instantMs, timeZone).indexOf(instantMs) === 1,
    recordedAt: instant,
  };
}

function findMomentInstants(moment: Moment, date: string, timeZone: string): number[] {
  const instants = findInstants(date, moment.time, timeZone);
  return moment.isSecondOccurrence ? instants.slice(-1) : instants;
}

/** Returns the instant of `moment` on `date`, or null if DST skips it. */
export function resolveOnDate(moment: Moment, date: string, timeZone: string): number | null {
  return findMomentInstants(moment, date, timeZone)[0] ?? null;
}

/** Returns the first instant of `moment` from `earliestMs` on, or null if DST skips it. */
export function resolveFrom(moment: Moment, earliestMs: number, timeZone: string): number | null {
  const date = getLocalDate(earliestMs, timeZone);
  const sameDayMs = findMomentInstants(moment, date, timeZone).find(
    instantMs => instantMs >= floorToMinute(earliestMs),
  );
  if (sameDayMs !== undefined) return Math.max(sameDayMs, earliestMs);
  const isOnNextDay = moment.time < getWallTime(earliestMs, timeZone);
  return isOnNextDay ? resolveOnDate(moment, addDays(date, 1), timeZone) : null;
}
