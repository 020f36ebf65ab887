import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const planRoutes: RouteObject[] = [
  {
    path: 'plan',
    lazy: lazyPage(['plan'], async () => (await import('./PlanPage')).PlanPage),
  },
];
