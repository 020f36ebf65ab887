import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const planRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'plan',
      lazy: lazyPage(['plan'], async () => (await import('./PlanPage')).PlanPage),
    },
  ],
};
