import type { Schemas } from '@klarzeit/common';
import type { QueryClient } from '@tanstack/react-query';

/** The first element of every query key: `['invoices', 'detail', id]`. */
export type QueryRoot =
  | 'session'
  | 'managers'
  | 'employees'
  | 'sites'
  | 'clients'
  | 'plan'
  | 'today'
  | 'timeEntries'
  | 'invoices'
  | 'timesheets';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryRoot, ...unknown[]];
  }
}

export type ChangeType = Schemas['LiveEventType'];

const staleRootsByChange: Record<ChangeType, QueryRoot[]> = {
  plan_changed: ['plan', 'today', 'timeEntries', 'timesheets'],
  plan_delivered: ['plan', 'today', 'employees'],
  time_entries_changed: ['timeEntries', 'plan', 'today', 'invoices', 'timesheets'],
  employees_changed: ['employees', 'plan', 'today', 'timeEntries', 'timesheets'],
  sites_changed: ['sites', 'clients', 'plan', 'today', 'timeEntries', 'invoices', 'timesheets'],
  invoices_changed: ['invoices', 'timeEntries', 'session'],
  company_changed: [
    'session',
    'managers',
    'plan',
    'today',
    'timeEntries',
    'invoices',
    'timesheets',
  ],
};

/** Refetches every query that one of `changes` affects, each once. */
export function invalidateChanges(queryClient: QueryClient, changes: ChangeType[]): Promise<void> {
  const staleRoots = new Set(changes.flatMap(change => staleRootsByChange[change]));
  return queryClient.invalidateQueries({ predicate: query => staleRoots.has(query.queryKey[0]) });
}
