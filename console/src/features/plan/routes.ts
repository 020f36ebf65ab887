import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const planRoutes: RouteObject[] = [
  {
    path: 'plan',
    lazy: createPageLoader(['plan'], async () => (await import('./PlanPage')).PlanPage),
  },
];
