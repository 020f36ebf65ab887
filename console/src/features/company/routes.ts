import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const companyRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'company',
      lazy: lazyPage(['company'], async () => (await import('./CompanyPage')).CompanyPage),
    },
  ],
};
