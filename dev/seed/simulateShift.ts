import { createHash } from 'node:crypto';
import type { Schemas } from '@klarzeit/common';
import { v5 as createNameBasedUuid } from 'uuid';
import { addMinutes } from '../api-clients/companyTime';
import { getPositionNorthOf, type Position, type Shift } from '../api-clients/shifts';

export type Incident = 'far' | 'no_location' | 'low_accuracy' | 'missed';

const incidents: Incident[] = ['far', 'no_location', 'low_accuracy', 'missed', 'far'];
const notes = [
  'Paper towels are running out.',
  'Vacuum cleaner bag replaced.',
  'Back door was unlocked.',
];
const msPerHour = 3_600_000;

/** Gives each element of `incidents` to one of 12 cleaners every fifth day. */
export function getIncident(date: string, cleanerIndex: number): Incident | undefined {
  const dayNumber = Date.parse(date) / (24 * msPerHour);
  return incidents[(dayNumber + 5 * cleanerIndex) % 60];
}

export function getSeededEntryId({ id, employeeId }: Schemas['Assignment']): string {
  return createNameBasedUuid(employeeId, id);
}

function getPosition(
  { lat, lng }: Schemas['Site'],
  distanceM: number,
  incident?: Incident,
): Position {
  if (lat === null || lng === null || incident === 'no_location') return {};
  const position = getPositionNorthOf({ lat, lng }, incident === 'far' ? 640 : distanceM);
  return incident === 'low_accuracy' ? { ...position, accuracyM: 180 } : position;
}

/**
 * Returns what the cleaner's phone has recorded by `now`, or null if nothing. The result depends
 * only on the arguments, so a later run continues the same entry.
 */
export function simulateShift(
  assignment: Schemas['Assignment'],
  site: Schemas['Site'],
  now: Date,
  incident?: Incident,
): Shift | null {
  const randomBytes = createHash('sha256').update(assignment.id).digest();
  const getRandomBelow = (limit: number, byteIndex: number) =>
    randomBytes.readUInt8(byteIndex) % limit;
  const getIfPast = (instant: Date) => (instant <= now ? instant.toISOString() : undefined);

  const start = new Date(
    assignment.timeEntry?.startedAt ?? addMinutes(assignment.startsAt, getRandomBelow(10, 0) - 4),
  );
  const stop = addMinutes(assignment.endsAt, getRandomBelow(14, 1) - 7);
  const startedAt = getIfPast(start);
  if (!startedAt || incident === 'missed') return null;

  const hourCount = (stop.getTime() - start.getTime()) / msPerHour;
  const pauseStart = addMinutes(start, 120 + getRandomBelow(30, 2));
  const pauseStartedAt = hourCount > 3.5 ? getIfPast(pauseStart) : undefined;
  const pauseEndedAt = getIfPast(addMinutes(pauseStart, hourCount > 6 ? 30 : 15));
  const stoppedAt = getIfPast(stop);
  return {
    timeEntryId: getSeededEntryId(assignment),
    assignmentId: assignment.id,
    startedAt,
    stoppedAt,
    // Most shifts have no note: the index is usually past the end.
    note: stoppedAt && notes[getRandomBelow(40, 3)],
    pauses: pauseStartedAt ? [{ startedAt: pauseStartedAt, endedAt: pauseEndedAt }] : [],
    position: getPosition(site, 5 + getRandomBelow(60, 4), incident),
  };
}
