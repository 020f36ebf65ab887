import { getLocalDate } from '../../../lib/calendar';
import {
  createRecordedMoment,
  floorToMinute,
  resolveFrom,
  resolveOnDate,
  type Moment,
} from './wallClock';

export type RecordedTimes = {
  startedAt: string;
  stoppedAt: string | null;
  pauses: { startedAt: string; endedAt: string | null }[];
};

/** `date` is the day of `start`; the other moments follow it, across midnight too. */
export type TimesValues = {
  date: string;
  /** The stored date of an existing entry. */
  recordedDate?: string;
  start: Moment;
  end: Moment;
  pauses: { start: Moment; end: Moment }[];
};

export type TimesProblem =
  'required' | 'skipped_time' | 'before_start' | 'outside_entry' | 'overlapping';

export type ResolvedTimes = {
  /** Epoch milliseconds by the form path of each moment that could be resolved. */
  instants: Record<string, number>;
  /** By the form path of each faulty field. */
  problems: Record<string, TimesProblem>;
  /** Null while there are problems. */
  times: {
    startedAt: string;
    stoppedAt: string;
    pauses: { startedAt: string; endedAt: string }[];
  } | null;
  workedSeconds: number;
};

type Interval = { path: string; startMs: number; endMs: number };

export function createTimesValues(times: RecordedTimes, timeZone: string): TimesValues {
  const date = getLocalDate(times.startedAt, timeZone);
  return {
    date,
    recordedDate: date,
    start: createRecordedMoment(times.startedAt, timeZone),
    end: createRecordedMoment(times.stoppedAt, timeZone),
    pauses: times.pauses.map(pause => ({
      start: createRecordedMoment(pause.startedAt, timeZone),
      end: createRecordedMoment(pause.endedAt ?? times.stoppedAt, timeZone),
    })),
  };
}

function findPauseProblems(pauses: Interval[], entryEndMs: number) {
  const problems: Record<string, TimesProblem> = {};
  for (const pause of pauses) {
    const overlapsAnother = pauses.some(
      other => other !== pause && other.startMs <= pause.startMs && pause.startMs < other.endMs,
    );
    if (pause.startMs > entryEndMs) problems[`${pause.path}.start.time`] = 'outside_entry';
    else if (pause.endMs > entryEndMs) problems[`${pause.path}.end.time`] = 'outside_entry';
    else if (overlapsAnother) problems[`${pause.path}.start.time`] = 'overlapping';
  }
  return problems;
}

function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

/**
 * Turns the form's wall times into instants. A moment that was not edited keeps its stored instant
 * to the second, unless a changed date moves it.
 */
export function resolveTimes(values: TimesValues, timeZone: string): ResolvedTimes {
  const instants: ResolvedTimes['instants'] = {};
  const problems: ResolvedTimes['problems'] = values.date ? {} : { date: 'required' };

  /** `earliestMs` is null when the preceding moment has a problem, and absent for the start. */
  function resolveMoment(path: string, moment: Moment, earliestMs?: number | null): number | null {
    if (!moment.time) problems[`${path}.time`] = 'required';
    if (!moment.time || !values.date || earliestMs === null) return null;
    const typedMs =
      earliestMs === undefined
        ? resolveOnDate(moment, values.date, timeZone)
        : resolveFrom(moment, earliestMs, timeZone);
    const recordedMs = moment.recordedAt === null ? null : Date.parse(moment.recordedAt);
    const keepsRecorded =
      recordedMs !== null &&
      recordedMs >= (earliestMs ?? 0) &&
      (values.date === values.recordedDate || floorToMinute(recordedMs) === typedMs);
    const instantMs = keepsRecorded ? recordedMs : typedMs;
    if (instantMs === null) problems[`${path}.time`] = 'skipped_time';
    else instants[path] = instantMs;
    return instantMs;
  }

  const startMs = resolveMoment('start', values.start);
  const endMs = resolveMoment('end', values.end, startMs);
  const pauses = values.pauses.flatMap((pause, index): Interval[] => {
    const path = `pauses.${index}`;
    const pauseStartMs = resolveMoment(`${path}.start`, pause.start, startMs);
    const pauseEndMs = resolveMoment(`${path}.end`, pause.end, pauseStartMs);
    if (pauseStartMs === null || pauseEndMs === null) return [];
    return [{ path, startMs: pauseStartMs, endMs: pauseEndMs }];
  });

  const unresolved = { instants, problems, times: null, workedSeconds: 0 };
  if (startMs === null || endMs === null) return unresolved;
  if (endMs === startMs) problems['end.time'] = 'before_start';
  Object.assign(problems, findPauseProblems(pauses, endMs));
  if (Object.keys(problems).length > 0) return unresolved;

  const pausedMs = pauses.reduce((sum, pause) => sum + pause.endMs - pause.startMs, 0);
  return {
    ...unresolved,
    workedSeconds: (endMs - startMs - pausedMs) / 1000,
    times: {
      startedAt: formatInstant(startMs),
      stoppedAt: formatInstant(endMs),
      pauses: pauses.map(pause => ({
        startedAt: formatInstant(pause.startMs),
        endedAt: formatInstant(pause.endMs),
      })),
    },
  };
}
