import { getLocalDate } from '../../../lib/calendar';
import {
  createRecordedMoment,
  floorToMinute,
  minuteMs,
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
  /** The stored start of an existing entry. */
  recordedStart?: { date: string; instantMs: number };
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

const hourMs = 60 * minuteMs;
/** The length of the day on which DST begins. */
const shortestDayMs = 23 * hourMs;

type Interval = { path: string; startMs: number; endMs: number };

export function createTimesValues(times: RecordedTimes, timeZone: string): TimesValues {
  const date = getLocalDate(times.startedAt, timeZone);
  return {
    date,
    recordedStart: { date, instantMs: Date.parse(times.startedAt) },
    start: createRecordedMoment(times.startedAt, timeZone),
    end: createRecordedMoment(times.stoppedAt, timeZone),
    pauses: times.pauses.map(pause => ({
      start: createRecordedMoment(pause.startedAt, timeZone),
      end: createRecordedMoment(pause.endedAt ?? times.stoppedAt, timeZone),
    })),
  };
}

function findPauseProblems(pauses: Interval[], entryStartMs: number, entryEndMs: number) {
  const problems: Record<string, TimesProblem> = {};
  for (const pause of pauses) {
    const overlapsAnother = pauses.some(
      other => other !== pause && other.startMs <= pause.startMs && pause.startMs < other.endMs,
    );
    const [startPath, endPath] = [`${pause.path}.start.time`, `${pause.path}.end.time`];
    if (pause.startMs < entryStartMs || pause.startMs > entryEndMs)
      problems[startPath] = 'outside_entry';
    else if (pause.endMs < pause.startMs) problems[endPath] = 'before_start';
    else if (pause.endMs > entryEndMs) problems[endPath] = 'outside_entry';
    else if (overlapsAnother) problems[startPath] = 'overlapping';
  }
  return problems;
}

function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

/**
 * Returns the instant from which to search for the wall time of `moment`. A wall time recurs daily,
 * so for a moment recorded a day or more after the start, the search covers the 24 hours around its
 * recorded offset from `startMs`.
 */
function getSearchStartMs(moment: Moment, { recordedStart }: TimesValues, startMs: number): number {
  if (!moment.recordedAt || !recordedStart) return startMs;
  const offsetMs = Date.parse(moment.recordedAt) - recordedStart.instantMs;
  return offsetMs < shortestDayMs ? startMs : startMs + offsetMs - 12 * hourMs;
}

/**
 * Returns the instant of `moment`, or null if DST skips it. An unedited moment keeps its stored
 * instant or, after a change of `values.date`, its seconds.
 */
function resolveInstant(
  moment: Moment,
  values: TimesValues,
  timeZone: string,
  earliestMs?: number,
): number | null {
  const recordedMs = moment.recordedAt === null ? null : Date.parse(moment.recordedAt);
  if (recordedMs !== null && values.date === values.recordedStart?.date) return recordedMs;
  const typedMs =
    earliestMs === undefined
      ? resolveOnDate(moment, values.date, timeZone)
      : resolveFrom(moment, earliestMs, timeZone);
  if (typedMs === null || recordedMs === null) return typedMs;
  return Math.max(typedMs, floorToMinute(typedMs) + (recordedMs % minuteMs));
}

/** Converts the form's wall times to instants and validates their order. */
export function resolveTimes(values: TimesValues, timeZone: string): ResolvedTimes {
  const instants: ResolvedTimes['instants'] = {};
  const problems: ResolvedTimes['problems'] = values.date ? {} : { date: 'required' };

  /** `earliestMs` is null when the preceding moment has a problem, and absent for the start. */
  function resolveMoment(path: string, moment: Moment, earliestMs?: number | null): number | null {
    if (!moment.time) problems[`${path}.time`] = 'required';
    if (!moment.time || !values.date || earliestMs === null) return null;
    const searchStartMs =
      earliestMs &&
      Math.max(earliestMs, getSearchStartMs(moment, values, instants.start ?? earliestMs));
    const instantMs = resolveInstant(moment, values, timeZone, searchStartMs);
    if (instantMs === null) problems[`${path}.time`] = 'skipped_time';
    else instants[path] = instantMs;
    return instantMs;
  }

  const startMs = resolveMoment('start', values.start);
  const enteredEndMs = resolveMoment('end', values.end, startMs);
  const pauses = values.pauses.flatMap((pause, index): Interval[] => {
    const path = `pauses.${index}`;
    const pauseStartMs = resolveMoment(`${path}.start`, pause.start, startMs);
    const pauseEndMs = resolveMoment(`${path}.end`, pause.end, pauseStartMs);
    if (pauseStartMs === null || pauseEndMs === null) return [];
    return [{ path, startMs: pauseStartMs, endMs: pauseEndMs }];
  });

  const unresolved = { instants, problems, times: null, workedSeconds: 0 };
  if (startMs === null || enteredEndMs === null) return unresolved;
  // The form hides seconds, so an end typed as 10:00 includes a pause that ended at 10:00:41.
  const pauseEndsMs = pauses.map(pause => pause.endMs);
  const endMs = Math.max(
    enteredEndMs,
    ...pauseEndsMs.filter(ms => floorToMinute(ms) === enteredEndMs),
  );
  if (endMs <= startMs) problems['end.time'] = 'before_start';
  else Object.assign(problems, findPauseProblems(pauses, startMs, endMs));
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
