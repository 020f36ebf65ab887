import { randomUUID } from 'node:crypto';
import type { Schemas } from '@klarzeit/common';
import { addDays, addMinutes } from '../api-clients/companyTime';
import { createShiftOps, createSyncOp, pushSyncOps } from '../api-clients/shifts';
import {
  findCleaner,
  getSchedule,
  mainCleanerKey,
  type Cleaner,
  type SeedContext,
} from './context';
import { getIncident, getSeededEntryId, simulateShift } from './simulateShift';

const unreviewedDayCount = 10;

/** Records each cleaner's shifts up to now, and lets their phones receive the plan. */
export async function seedShifts(context: SeedContext): Promise<void> {
  const { api, cleaners, sites, historyStart, today, now } = context;
  const { assignments, absences } = await getSchedule(api, historyStart, today);

  function isSimulated(assignment: Schemas['Assignment'], cleaner: Cleaner): boolean {
    const { date, timeEntry } = assignment;
    const isAbsent = absences.some(
      ({ employeeId, firstDate, lastDate }) =>
        employeeId === cleaner.id && firstDate <= date && date <= lastDate,
    );
    if (timeEntry)
      return timeEntry.status !== 'done' && timeEntry.id === getSeededEntryId(assignment);
    // The margin keeps the main cleaner free of an entry that runs a few minutes over.
    const isLeftToDeveloper =
      cleaner.key === mainCleanerKey && addMinutes(assignment.endsAt, 10) > now;
    return !isAbsent && !isLeftToDeveloper;
  }

  for (const [cleanerIndex, cleaner] of cleaners.entries()) {
    const ops = assignments
      .filter(
        assignment => assignment.employeeId === cleaner.id && isSimulated(assignment, cleaner),
      )
      .flatMap(assignment => {
        const site = sites.find(({ id }) => id === assignment.siteId);
        const incident = assignment.seriesId
          ? getIncident(assignment.date, cleanerIndex)
          : undefined;
        const shift = site && simulateShift(assignment, site, now, incident);
        return shift ? createShiftOps(shift) : [];
      });
    await pushSyncOps(cleaner.phoneApi, ops);
    await cleaner.phoneApi.get('/plan', { query: { from: today, to: addDays(today, 28) } });
  }
}

export async function reviewOlderFlags({ api, today }: SeedContext): Promise<void> {
  const query = { needsReview: true, to: addDays(today, -unreviewedDayCount) };
  for (const { id } of (await api.get('/time-entries', { query })).items) {
    await api.post('/time-entries/{id}/review', { path: { id }, body: {} });
  }
}

/** Returns the cleaner's finished entries before today, newest first. */
async function listPastEntries({ api, historyStart, today }: SeedContext, cleaner: Cleaner) {
  const query = { employeeId: cleaner.id, from: historyStart, to: addDays(today, -1), limit: 500 };
  const { items } = await api.get('/time-entries', { query });
  return items.flatMap(({ stoppedAt, ...entry }) => (stoppedAt ? [{ ...entry, stoppedAt }] : []));
}

export async function seedCorrection(context: SeedContext): Promise<void> {
  const cleaner = findCleaner(context, mainCleanerKey);
  const entries = cleaner ? await listPastEntries(context, cleaner) : [];
  const [entry] = entries;
  if (!entry || entries.some(({ corrected }) => corrected)) return;
  await context.api.post('/time-entries/{id}/corrections', {
    path: { id: entry.id },
    body: {
      startedAt: addMinutes(entry.startedAt, -15).toISOString(),
      stoppedAt: entry.stoppedAt,
      pauses: entry.pauses.map(({ startedAt, endedAt }) => ({
        startedAt,
        endedAt: endedAt ?? entry.stoppedAt,
      })),
      reason: 'Started 15 minutes before tapping Start. Confirmed by the client.',
    },
  });
}

export async function seedCorrectionRequest(context: SeedContext): Promise<void> {
  const cleaner = findCleaner(context, 'ioana');
  if (!cleaner || (await context.api.get('/review-counts')).correctionRequests > 0) return;
  const entry = (await listPastEntries(context, cleaner)).find(({ corrected }) => !corrected);
  if (!entry) return;
  const op = createSyncOp('correction_requests', randomUUID(), {
    timeEntryId: entry.id,
    reason: 'stopped_by_mistake',
    startedAt: entry.startedAt,
    stoppedAt: addMinutes(entry.stoppedAt, 40).toISOString(),
    note: 'I still did rooms 21 to 24.',
  });
  await pushSyncOps(cleaner.phoneApi, [op]);
}
