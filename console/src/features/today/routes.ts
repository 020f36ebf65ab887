import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const todayRoutes: RouteObject[] = [
  {
    index: true,
    lazy: createPageLoader(
      ['today', 'plan', 'onboarding'],
      async () => (await import('./TodayPage')).TodayPage,
    ),
  },
];
