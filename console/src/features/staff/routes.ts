import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const staffRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'staff',
      lazy: lazyPage(['staff'], async () => (await import('./StaffPage')).StaffPage),
    },
  ],
};
