import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const clientsRoutes: RouteObject[] = [
  {
    path: 'clients',
    lazy: createPageLoader(['clients'], async () => (await import('./ClientsPage')).ClientsPage),
  },
];
