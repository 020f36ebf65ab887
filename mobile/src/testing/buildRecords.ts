import { toInstant as toBerlinText } from '../../../dev/api-clients/companyTime';
import { listBerlinOffsets } from '../../../dev/fake-api/fakePlan';
import type { Assignment, Records, TimeEntry } from '../domain/types';

export const berlinOffsets = listBerlinOffsets(2026, 2028).map(offset => ({
  ...offset,
  from: Date.parse(offset.from),
}));

/** Returns the instant of a Berlin wall time: "08:00" on 2027-01-12, or "2027-03-28 01:49". */
export function parseBerlinTime(text: string): number {
  const [time, date = '2027-01-12'] = text.split(' ').reverse();
  return Date.parse(toBerlinText(date, time));
}

export function buildContext(now: string) {
  return { now: parseBerlinTime(now), utcOffsets: berlinOffsets };
}

const site = {
  id: 'site',
  name: 'Praxis',
  address: '',
  lat: null,
  lng: null,
  radiusM: 200,
  notes: '',
};

function getDate(text: string): string {
  return text.includes(' ') ? text.slice(0, 10) : '2027-01-12';
}

export function buildAssignment(id: string, start: string, end: string): Assignment {
  return {
    id,
    site,
    date: getDate(start),
    plannedStart: start.slice(-5),
    plannedEnd: end.slice(-5),
    startsAt: parseBerlinTime(start),
    endsAt: parseBerlinTime(end),
    notes: '',
    absence: null,
  };
}

export function buildTimeEntry(
  assignmentId: string | null,
  start: string,
  stop: string | null,
  overrides: Partial<TimeEntry> = {},
): TimeEntry {
  return {
    id: `entry ${start}`,
    assignmentId,
    site,
    date: getDate(start),
    startedAt: parseBerlinTime(start),
    stoppedAt: stop === null ? null : parseBerlinTime(stop),
    note: null,
    pauses: [],
    gpsFixes: [],
    corrections: [],
    isVoided: false,
    isRejected: false,
    isUnsent: false,
    ...overrides,
  };
}

export function buildRecords(assignments: Assignment[], timeEntries: TimeEntry[] = []): Records {
  return { assignments, timeEntries, correctionRequests: [] };
}
