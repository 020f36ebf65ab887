import type { AssignmentView, TimeEntry } from '../../hooks';

export function getOpenTimeEntry(view: AssignmentView | null | undefined): TimeEntry | null {
  return view?.timeEntry?.stoppedAt === null ? view.timeEntry : null;
}
