import { hourMs, minuteMs } from './companyTime';
import type { Assignment, Instant, ReminderKind, TimeEntry } from './types';

const maxDurationMs = 14 * hourMs;
const plannedEndDelayMs = 15 * minuteMs;

export type TimerReminder = { kind: ReminderKind; triggerAt: Instant };

/** Returns the reminders of an open entry, most urgent first. */
export function listReminders(entry: TimeEntry, assignment: Assignment | null): TimerReminder[] {
  const reminders: TimerReminder[] = [
    { kind: 'maxDuration', triggerAt: entry.startedAt + maxDurationMs },
  ];
  // The planned end says nothing about work that was started after it.
  if (assignment && entry.startedAt < assignment.endsAt) {
    reminders.push({ kind: 'plannedEnd', triggerAt: assignment.endsAt + plannedEndDelayMs });
  }
  return reminders;
}
