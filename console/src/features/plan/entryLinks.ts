import type { Assignment } from './schedule';

export function getEntryPath(entryId: string): string {
  return `/time-entries?entry=${entryId}`;
}

/** The form for a forgotten entry, filled in from the plan. */
export function getNewEntryPath({ id, date }: Assignment): string {
  return `/time-entries?new=1&assignmentId=${id}&date=${date}`;
}
