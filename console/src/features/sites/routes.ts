import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const sitesRoutes: RouteObject[] = [
  {
    path: 'sites',
    lazy: createPageLoader(['sites'], async () => (await import('./SitesPage')).SitesPage),
  },
  {
    path: 'sites/import',
    lazy: createPageLoader(
      ['import', 'sites'],
      async () => (await import('../import/ImportPage')).SitesImportPage,
    ),
  },
];
