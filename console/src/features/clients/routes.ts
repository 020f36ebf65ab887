import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const clientsRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'clients',
      lazy: lazyPage(['clients'], async () => (await import('./ClientsPage')).ClientsPage),
    },
  ],
};
