import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const timeEntriesRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'time-entries',
      lazy: lazyPage(
        ['timeEntries'],
        async () => (await import('./TimeEntriesPage')).TimeEntriesPage,
      ),
    },
  ],
};
