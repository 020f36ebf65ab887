import { isOpen } from './timerState';
import type {
  Assignment,
  CorrectionReason,
  CorrectionRequest,
  CorrectionTarget,
  Instant,
  TimeEntry,
} from './types';

type ViewRecords = {
  assignment: Assignment | null;
  /** Oldest first. */
  timeEntries: TimeEntry[];
  correctionRequests: CorrectionRequest[];
};

function listEntryReasons(entry: TimeEntry): CorrectionReason[] {
  if (entry.isRejected) return [];
  return isOpen(entry) ? ['forgot_stop'] : ['forgot_start', 'forgot_stop', 'stopped_by_mistake'];
}

export function listCorrectionTargets(
  viewId: string,
  { assignment, timeEntries, correctionRequests }: ViewRecords,
  now: Instant,
): CorrectionTarget[] {
  const hasPendingRequest = (timeEntryId: string | null) =>
    correctionRequests.some(
      request => request.status === 'pending' && request.timeEntryId === timeEntryId,
    );

  if (assignment && timeEntries.length === 0) {
    const canRequest = assignment.startsAt < now && !hasPendingRequest(null);
    const reasons: CorrectionReason[] = canRequest ? ['forgot_start'] : [];
    return [{ viewId, site: assignment.site, timeEntry: null, plannedTimes: assignment, reasons }];
  }
  return timeEntries.map((timeEntry, index) => ({
    viewId,
    site: timeEntry.site,
    timeEntry,
    plannedTimes: assignment && {
      startsAt: Math.max(assignment.startsAt, timeEntries[index - 1]?.stoppedAt ?? -Infinity),
      endsAt: Math.min(assignment.endsAt, timeEntries[index + 1]?.startedAt ?? Infinity),
    },
    reasons: hasPendingRequest(timeEntry.id) ? [] : listEntryReasons(timeEntry),
  }));
}

export function getTimeEntryId(target: CorrectionTarget): string | null {
  return target.timeEntry?.id ?? null;
}

export function findCorrectionTarget(
  targets: CorrectionTarget[],
  timeEntryId: string | null,
): CorrectionTarget | undefined {
  return targets.find(target => getTimeEntryId(target) === timeEntryId);
}
