import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const sitesRoutes: RouteObject[] = [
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
];
