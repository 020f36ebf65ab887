import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const clientsRoutes: RouteObject[] = [
  {
    path: 'clients',
    lazy: lazyPage(['clients'], async () => (await import('./ClientsPage')).ClientsPage),
  },
];
