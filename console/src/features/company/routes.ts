import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const companyRoutes: RouteObject[] = [
  {
    path: 'company',
    lazy: lazyPage(['company'], async () => (await import('./CompanyPage')).CompanyPage),
  },
];
