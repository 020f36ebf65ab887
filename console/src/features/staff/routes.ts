import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const staffRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'staff',
      lazy: lazyPage(['staff'], async () => (await import('./StaffPage')).StaffPage),
    },
    {
      path: 'staff/import',
      lazy: lazyPage(
        ['import'],
        async () => (await import('../import/ImportPage')).StaffImportPage,
      ),
    },
  ],
};
