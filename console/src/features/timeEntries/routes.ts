import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const timeEntriesRoutes: RouteObject[] = [
  {
    path: 'time-entries',
    lazy: createPageLoader(
      ['timeEntries'],
      async () => (await import('./TimeEntriesPage')).TimeEntriesPage,
    ),
  },
];
