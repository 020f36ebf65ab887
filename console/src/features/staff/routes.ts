import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const staffRoutes: RouteObject[] = [
  {
    path: 'staff',
    lazy: createPageLoader(['staff'], async () => (await import('./StaffPage')).StaffPage),
  },
  {
    path: 'staff/import',
    lazy: createPageLoader(
      ['import'],
      async () => (await import('../import/ImportPage')).StaffImportPage,
    ),
  },
];
