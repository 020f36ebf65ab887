import { useCallback } from 'react';
import { buildAssignmentView, buildAssignmentViews } from '../domain/assignmentViews';
import type { AssignmentView, Records } from '../domain/types';
import { useViewContext } from './useCompanyTime';
import { useSessionQuery, type QueryResult } from './useSessionQuery';

/** `data` is null when the assignment has left the plan and has no entry. */
export function useAssignment(viewId: string): QueryResult<AssignmentView | null> {
  const context = useViewContext();
  return useSessionQuery(
    ['assignment', viewId],
    session => session.loadViewRecords(viewId),
    useCallback(
      (records: Records) => buildAssignmentView(viewId, records, context),
      [viewId, context],
    ),
  );
}

/** `data` is null when no entry is open. */
export function useOpenAssignment(): QueryResult<AssignmentView | null> {
  const context = useViewContext();
  return useSessionQuery(
    ['open'],
    session => session.loadOpenRecords(),
    useCallback((records: Records) => buildAssignmentViews(records, context)[0] ?? null, [context]),
  );
}
