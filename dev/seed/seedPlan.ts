import type { Schemas } from '@klarzeit/common';
import { addDays, addMinutes, getStartablePlan } from '../api-clients/companyTime';
import {
  findCleaner,
  getSchedule,
  mainCleanerKey,
  type Cleaner,
  type SeedContext,
} from './context';
import { sampleSites } from './sampleSites';

const msPerMinute = 60_000;
const startWindowMinutes = 60;
const extraAssignmentMinutes = 120;

export async function seedSeries(context: SeedContext): Promise<void> {
  const { api, sites, historyStart, today } = context;
  const { assignments } = await getSchedule(api, historyStart, today);
  for (const sample of sampleSites) {
    const { crew, ...pattern } = sample.series;
    const siteId = sites.find(({ name }) => name === sample.site.name)?.id;
    const employeeIds = crew.flatMap(key => findCleaner(context, key)?.id ?? []);
    const hasSeries = assignments.some(
      assignment => assignment.siteId === siteId && assignment.seriesId,
    );
    if (!siteId || employeeIds.length === 0 || hasSeries) continue;
    await api.post('/assignment-series', {
      body: {
        ...pattern,
        employeeIds,
        siteId,
        firstDate: historyStart,
        intervalWeeks: 1,
        skipHolidays: !pattern.weekdays.includes(7),
      },
    });
  }
}

/** This cleaner works every day, so the absence needs cover on any weekday. */
export async function seedAbsence(context: SeedContext): Promise<void> {
  const { api, today } = context;
  const employeeId = findCleaner(context, 'agnieszka')?.id;
  const lastDate = addDays(today, 2);
  const { absences } = await getSchedule(api, today, lastDate);
  if (!employeeId || absences.some(absence => absence.employeeId === employeeId)) return;
  await api.post('/absences', { body: { employeeId, kind: 'sick', firstDate: today, lastDate } });
}

/** Returns the cleaner's assignments that end after now and have no finished entry, by start. */
async function listRemainingAssignments({ api, today, now }: SeedContext, cleaner: Cleaner) {
  const { assignments } = await getSchedule(api, addDays(today, -1), addDays(today, 1));
  return assignments.filter(
    ({ employeeId, endsAt, status }) =>
      employeeId === cleaner.id && new Date(endsAt) > now && status !== 'done',
  );
}

function roundUpToQuarterHour(instant: Date): Date {
  const quarterHourMs = 15 * msPerMinute;
  return new Date(Math.ceil(instant.getTime() / quarterHourMs) * quarterHourMs);
}

/** Plans an extra assignment from `start`, ending no later than `nextAssignment` starts. */
async function createExtraAssignment(
  { api, sites }: SeedContext,
  cleaner: Cleaner,
  siteName: string,
  start: Date,
  nextAssignment?: Schemas['Assignment'],
): Promise<void> {
  const site = sites.find(({ name }) => name === siteName) ?? sites[0];
  if (!site) return;
  const freeMinutes = nextAssignment
    ? (Date.parse(nextAssignment.startsAt) - start.getTime()) / msPerMinute
    : Infinity;
  const plan = getStartablePlan(start, Math.min(freeMinutes, extraAssignmentMinutes));
  await api.post('/assignments', {
    body: {
      ...plan,
      employeeId: cleaner.id,
      siteId: site.id,
      notes: 'Extra clean, ordered by phone.',
    },
  });
}

export async function seedStartableAssignment(context: SeedContext): Promise<void> {
  const cleaner = findCleaner(context, mainCleanerKey);
  if (!cleaner) return;
  const [nextAssignment] = await listRemainingAssignments(context, cleaner);
  if (nextAssignment && addMinutes(nextAssignment.startsAt, -startWindowMinutes) <= context.now)
    return;
  await createExtraAssignment(
    context,
    cleaner,
    'Praxis am Park',
    roundUpToQuarterHour(context.now),
    nextAssignment,
  );
}

/** This cleaner has no series. `seedShifts` starts the assignment, so that an entry is running. */
export async function seedCurrentAssignment(context: SeedContext): Promise<void> {
  const cleaner = findCleaner(context, 'jonas');
  if (!cleaner || (await listRemainingAssignments(context, cleaner)).length > 0) return;
  const start = roundUpToQuarterHour(addMinutes(context.now, -45));
  await createExtraAssignment(context, cleaner, 'Kranwerk Büro', start);
}
