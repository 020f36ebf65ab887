import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const todayRoutes: RouteObject[] = [
  {
    index: true,
    lazy: lazyPage(
      ['today', 'plan', 'onboarding'],
      async () => (await import('./TodayPage')).TodayPage,
    ),
  },
];
