import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const companyRoutes: RouteObject[] = [
  {
    path: 'company',
    lazy: createPageLoader(['company'], async () => (await import('./CompanyPage')).CompanyPage),
  },
];
