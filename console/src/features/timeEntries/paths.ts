export function getTimeEntryPath(id: string): string {
  return `/time-entries?entry=${id}`;
}

/** The search parameters that prefill the form for a forgotten entry. */
export type NewEntryParams = { date: string; assignmentId?: string; employeeId?: string };

export function getNewEntryPath(params: NewEntryParams): string {
  return `/time-entries?${new URLSearchParams({ new: '1', ...params })}`;
}
