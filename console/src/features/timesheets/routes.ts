import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const timesheetsRoutes: RouteObject[] = [
  {
    path: 'timesheets',
    lazy: lazyPage(['timesheets'], async () => (await import('./TimesheetsPage')).TimesheetsPage),
  },
  {
    path: 'timesheets/:employeeId',
    lazy: lazyPage(['timesheets'], async () => (await import('./TimesheetPage')).TimesheetPage),
  },
];
