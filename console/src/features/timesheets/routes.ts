import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const timesheetsRoutes: RouteObject[] = [
  {
    path: 'timesheets',
    lazy: createPageLoader(
      ['timesheets'],
      async () => (await import('./TimesheetsPage')).TimesheetsPage,
    ),
  },
  {
    path: 'timesheets/:employeeId',
    lazy: createPageLoader(
      ['timesheets'],
      async () => (await import('./TimesheetPage')).TimesheetPage,
    ),
  },
];
