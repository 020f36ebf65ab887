import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const todayRoutes: FeatureRoutes = {
  pages: [
    {
      index: true,
      lazy: lazyPage(
        ['today', 'plan', 'onboarding'],
        async () => (await import('./TodayPage')).TodayPage,
      ),
    },
  ],
};
