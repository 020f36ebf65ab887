import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const sitesRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'sites',
      lazy: lazyPage(['sites'], async () => (await import('./SitesPage')).SitesPage),
    },
    {
      path: 'sites/import',
      lazy: lazyPage(
        ['import', 'sites'],
        async () => (await import('../import/ImportPage')).SitesImportPage,
      ),
    },
  ],
};
