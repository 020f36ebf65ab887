import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const staffRoutes: RouteObject[] = [
  {
    path: 'staff',
    lazy: lazyPage(['staff'], async () => (await import('./StaffPage')).StaffPage),
  },
  {
    path: 'staff/import',
    lazy: lazyPage(['import'], async () => (await import('../import/ImportPage')).StaffImportPage),
  },
];
