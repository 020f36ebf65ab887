import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const timesheetsRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'timesheets',
      lazy: lazyPage(['timesheets'], async () => (await import('./TimesheetsPage')).TimesheetsPage),
    },
    {
      path: 'timesheets/:employeeId',
      lazy: lazyPage(['timesheets'], async () => (await import('./TimesheetPage')).TimesheetPage),
    },
  ],
};
