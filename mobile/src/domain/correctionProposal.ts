import { parseWallTime } from '@klarzeit/common';
import type { ViewContext } from './assignmentViews';
import { sortBy } from './collections';
import { addDays, dayMs, findInstants, hourMs, toLocalDate, toWallTime } from './companyTime';
import type { CorrectionReason, CorrectionTarget, Instant, UtcOffset, WallTime } from './types';
import { calculateWorkedSeconds } from './workedTime';

/** A proposed start may be on another date than the recorded or planned one only this close to it. */
const maxMidnightShiftMs = 6 * hourMs;

/** The times as typed. */
export type ProposalInput = { start: string; stop: string };

export type ProposalError =
  'invalid_start' | 'invalid_stop' | 'empty' | 'in_future' | 'too_long' | 'unchanged';

export type Proposal =
  | { error: ProposalError }
  | {
      error: null;
      startedAt: Instant;
      stoppedAt: Instant;
      workedSeconds: number;
      endsNextDay: boolean;
    };

function getKnownStart({ timeEntry, plannedTimes }: CorrectionTarget, now: Instant): Instant {
  return timeEntry?.startedAt ?? plannedTimes?.startsAt ?? now;
}

/** Returns the recorded times, with the planned time in place of the one that `reason` disputes. */
export function getDefaultProposal(
  target: CorrectionTarget,
  reason: CorrectionReason,
  { now, utcOffsets }: ViewContext,
): ProposalInput {
  const { plannedTimes, timeEntry } = target;
  const knownStart = getKnownStart(target, now);
  const plannedStop = plannedTimes && plannedTimes.endsAt > knownStart ? plannedTimes.endsAt : null;
  const recordedStop = timeEntry?.stoppedAt;
  const isStartDisputed = reason === 'forgot_start';
  const start = isStartDisputed ? Math.min(plannedTimes?.startsAt ?? now, knownStart) : knownStart;
  const stop = isStartDisputed ? (recordedStop ?? plannedStop) : (plannedStop ?? recordedStop);
  return {
    start: toWallTime(start, utcOffsets),
    stop: toWallTime(Math.min(stop ?? now, now), utcOffsets),
  };
}

function listInstantsAround(time: WallTime, anchor: Instant, utcOffsets: UtcOffset[]): Instant[] {
  const date = toLocalDate(anchor, utcOffsets);
  return [-1, 0, 1].flatMap(dayCount => findInstants(addDays(date, dayCount), time, utcOffsets));
}

function resolveStart(time: WallTime, knownStart: Instant, utcOffsets: UtcOffset[]): Instant {
  if (time === toWallTime(knownStart, utcOffsets)) return knownStart;
  const candidates = listInstantsAround(time, knownStart, utcOffsets).filter(
    instant =>
      toLocalDate(instant, utcOffsets) === toLocalDate(knownStart, utcOffsets) ||
      Math.abs(instant - knownStart) <= maxMidnightShiftMs,
  );
  return sortBy(candidates, instant => Math.abs(instant - knownStart))[0] ?? knownStart;
}

function resolveStop(
  time: WallTime,
  startedAt: Instant,
  recordedStop: Instant | null,
  utcOffsets: UtcOffset[],
): Instant {
  const isRecorded = recordedStop !== null && time === toWallTime(recordedStop, utcOffsets);
  if (isRecorded && startedAt < recordedStop && recordedStop - startedAt <= dayMs) {
    return recordedStop;
  }
  return listInstantsAround(time, startedAt, utcOffsets).find(at => at > startedAt) ?? startedAt;
}

/**
 * Turns typed wall times into instants. The stop is the next such time after the start, so a shift
 * may cross midnight. A time that was left as recorded keeps its exact instant.
 */
export function resolveProposal(
  target: CorrectionTarget,
  input: ProposalInput,
  { now, utcOffsets }: ViewContext,
): Proposal {
  const start = parseWallTime(input.start);
  const stop = parseWallTime(input.stop);
  if (start === null) return { error: 'invalid_start' };
  if (stop === null) return { error: 'invalid_stop' };
  if (start === stop) return { error: 'empty' };

  const entry = target.timeEntry;
  const startedAt = resolveStart(start, getKnownStart(target, now), utcOffsets);
  const stoppedAt = resolveStop(stop, startedAt, entry?.stoppedAt ?? null, utcOffsets);
  if (stoppedAt > now) return { error: 'in_future' };
  if (stoppedAt - startedAt > dayMs) return { error: 'too_long' };
  if (startedAt === entry?.startedAt && stoppedAt === entry.stoppedAt) {
    return { error: 'unchanged' };
  }
  const pauses = entry?.pauses ?? [];
  return {
    error: null,
    startedAt,
    stoppedAt,
    workedSeconds: calculateWorkedSeconds({ startedAt, stoppedAt, pauses }, now),
    endsNextDay: toLocalDate(stoppedAt, utcOffsets) !== toLocalDate(startedAt, utcOffsets),
  };
}
