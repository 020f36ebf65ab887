import type { Schemas } from '@klarzeit/common';
import { v4 as createUuid } from 'uuid';
import { addDays, toInstant } from '../api-clients/companyTime';
import { defaultPosition } from '../fake-device/fakeState';
import { deriveEntryFields, type FakeRecords } from './fakeRecords';

export type AssignmentInput = {
  siteName: string;
  date: string;
  plannedStart: string;
  plannedEnd: string;
  notes?: string;
  absence?: Schemas['AbsenceKind'];
  /** Overrides fields of a new site, which by default lies at the fake device's position. */
  site?: Partial<Schemas['PlanSite']>;
};

/** Berlin changes its offset at 01:00 UTC on the last Sundays of March and October. */
export function listBerlinOffsets(firstYear: number, lastYear: number): Schemas['UtcOffset'][] {
  function getChange(year: number, month: number, offsetMinutes: number) {
    const lastDay = new Date(Date.UTC(year, month, 0, 1));
    lastDay.setUTCDate(lastDay.getUTCDate() - lastDay.getUTCDay());
    return { from: lastDay.toISOString(), offsetMinutes };
  }
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
  return years.flatMap(year => [getChange(year, 3, 120), getChange(year, 10, 60)]);
}

export function addAssignment(
  records: FakeRecords,
  {
    siteName,
    date,
    plannedStart,
    plannedEnd,
    notes = '',
    absence,
    site: siteFields,
  }: AssignmentInput,
): Schemas['PlanAssignment'] {
  let site = records.sites.find(({ name }) => name === siteName);
  if (!site) {
    const { lat, lng } = defaultPosition;
    const address = 'Hohe Straße 41, 50667 Köln';
    site = { id: createUuid(), name: siteName, address, lat, lng, radiusM: 200, notes: '' };
    records.sites.push(Object.assign(site, siteFields));
  }
  const assignment = {
    id: createUuid(),
    siteId: site.id,
    date,
    plannedStart,
    plannedEnd,
    startsAt: toInstant(date, plannedStart),
    endsAt: toInstant(plannedEnd < plannedStart ? addDays(date, 1) : date, plannedEnd),
    notes,
    absence,
  };
  records.assignments.push(assignment);
  return assignment;
}

export type CorrectionInput = { startedAt?: string; stoppedAt: string; reason: string };

export function correctTimeEntry(
  entry: Schemas['PlanTimeEntry'],
  { startedAt = entry.startedAt, stoppedAt, reason }: CorrectionInput,
): void {
  const previousWorkedSeconds = entry.stoppedAt === null ? null : entry.workedSeconds;
  Object.assign(entry, { startedAt, stoppedAt, corrected: true, correctionReason: reason });
  deriveEntryFields(entry);
  const { workedSeconds } = entry;
  entry.corrections.push({ createdAt: stoppedAt, reason, previousWorkedSeconds, workedSeconds });
}
