import {
  buildAssignmentViews,
  hasOpenEntry,
  isStartWindowOpen,
  type ViewContext,
} from './assignmentViews';
import { sumBy } from './collections';
import { toLocalDate } from './companyTime';
import type { AbsenceKind, AssignmentView, Instant, Records, TimeEntry, TodayView } from './types';

function selectHero(items: AssignmentView[], now: Instant): AssignmentView | null {
  const remaining = items.filter(
    item =>
      item.status === 'planned' &&
      !item.correctionRequests.some(request => request.status === 'pending'),
  );
  const startable = remaining.filter(item => item.canStart);
  const current = startable.find(({ assignment }) => assignment && now < assignment.endsAt);
  return items.find(hasOpenEntry) ?? current ?? startable.at(-1) ?? remaining[0] ?? null;
}

function findAbsence(items: AssignmentView[]): AbsenceKind | null {
  const absence = items[0]?.assignment?.absence ?? null;
  return items.every(item => item.status === absence) ? absence : null;
}

export function buildTodayView(records: Records, context: ViewContext): TodayView {
  const date = toLocalDate(context.now, context.utcOffsets);
  const wasStoppedToday = ({ stoppedAt }: TimeEntry) =>
    stoppedAt !== null && toLocalDate(stoppedAt, context.utcOffsets) === date;
  const items = buildAssignmentViews(records, context).filter(
    item =>
      item.date === date ||
      hasOpenEntry(item) ||
      item.timeEntries.some(wasStoppedToday) ||
      (item.assignment && isStartWindowOpen(item.assignment, context)),
  );
  return {
    date,
    items,
    hero: selectHero(items, context.now),
    absence: findAbsence(items),
    doneCount: items.filter(item => item.status === 'done').length,
    workedSeconds: sumBy(items, item => item.workedSeconds),
  };
}
