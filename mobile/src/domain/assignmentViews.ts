import { sortBy } from './collections';
import { addDays, hourMs, secondMs, toInstant } from './companyTime';
import { listCorrectionTargets } from './correctionTargets';
import { listReminders } from './reminders';
import { getTimerStatus, isOpen } from './timerState';
import type { Assignment, AssignmentView, Instant, Records, TimeEntry, UtcOffset } from './types';
import { sumWorkedSeconds } from './workedTime';

/** The current time and the company's offsets, which every view depends on. */
export type ViewContext = { now: Instant; utcOffsets: UtcOffset[] };

export function getViewId(entry: Pick<TimeEntry, 'id' | 'assignmentId'>): string {
  return entry.assignmentId ?? entry.id;
}

/** The window opens an hour early, and closes at midnight or at a later planned end. */
function getStartWindow(assignment: Assignment, utcOffsets: UtcOffset[]) {
  const endOfDay = toInstant(addDays(assignment.date, 1), '00:00', utcOffsets);
  return { opensAt: assignment.startsAt - hourMs, closesAt: Math.max(endOfDay, assignment.endsAt) };
}

export function isStartWindowOpen(assignment: Assignment, context: ViewContext): boolean {
  const { opensAt, closesAt } = getStartWindow(assignment, context.utcOffsets);
  return opensAt <= context.now && context.now < closesAt;
}

type ViewState = Pick<
  AssignmentView,
  'date' | 'site' | 'status' | 'canStart' | 'startOpensAt' | 'dueReminder' | 'isOverdue'
>;

function getUnstartedState(assignment: Assignment, context: ViewContext): ViewState {
  const { opensAt, closesAt } = getStartWindow(assignment, context.utcOffsets);
  return {
    date: assignment.date,
    site: assignment.site,
    status: assignment.absence ?? (context.now < closesAt ? 'planned' : 'missed'),
    canStart: isStartWindowOpen(assignment, context),
    startOpensAt: context.now < opensAt ? opensAt : null,
    dueReminder: null,
    isOverdue: assignment.endsAt <= context.now,
  };
}

function getStartedState(entry: TimeEntry, assignment: Assignment | null, now: Instant): ViewState {
  const reminders = isOpen(entry) ? listReminders(entry, assignment) : [];
  const dueReminder = reminders.find(reminder => reminder.triggerAt <= now)?.kind ?? null;
  return {
    date: assignment?.date ?? entry.date,
    site: entry.site,
    status: getTimerStatus(entry),
    canStart: false,
    startOpensAt: null,
    dueReminder,
    isOverdue: dueReminder !== null,
  };
}

/** Returns the view with the id `viewId`, or null when `records` hold nothing for it. */
export function buildAssignmentView(
  viewId: string,
  records: Records,
  context: ViewContext,
): AssignmentView | null {
  const assignment = records.assignments.find(({ id }) => id === viewId) ?? null;
  const entries = sortBy(
    records.timeEntries.filter(entry => getViewId(entry) === viewId && !entry.isVoided),
    entry => entry.startedAt,
  );
  const timeEntry = entries.find(isOpen) ?? entries.at(-1) ?? null;
  const state = timeEntry
    ? getStartedState(timeEntry, assignment, context.now)
    : assignment && getUnstartedState(assignment, context);
  if (!state) return null;

  const correctionRequests = sortBy(
    records.correctionRequests.filter(
      request =>
        request.assignmentId === viewId || entries.some(({ id }) => id === request.timeEntryId),
    ),
    request => -request.createdAt,
  );
  const viewRecords = { assignment, timeEntries: entries, correctionRequests };
  return {
    ...state,
    id: viewId,
    ...viewRecords,
    timeEntry,
    correctionTargets: listCorrectionTargets(viewId, viewRecords, context.now),
    plannedSeconds: assignment ? (assignment.endsAt - assignment.startsAt) / secondMs : 0,
    workedSeconds: sumWorkedSeconds(entries),
  };
}

/** Returns a view for everything in `records`, sorted by planned start. */
export function buildAssignmentViews(records: Records, context: ViewContext): AssignmentView[] {
  const viewIds = new Set([
    ...records.assignments.map(({ id }) => id),
    ...records.timeEntries.map(getViewId),
  ]);
  const views = [...viewIds].flatMap(id => buildAssignmentView(id, records, context) ?? []);
  return sortBy(views, view => view.assignment?.startsAt ?? view.timeEntry?.startedAt ?? 0);
}

export function hasOpenEntry(view: AssignmentView): boolean {
  return view.status === 'running' || view.status === 'paused';
}
