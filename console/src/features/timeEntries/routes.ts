import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const timeEntriesRoutes: RouteObject[] = [
  {
    path: 'time-entries',
    lazy: lazyPage(
      ['timeEntries'],
      async () => (await import('./TimeEntriesPage')).TimeEntriesPage,
    ),
  },
];
