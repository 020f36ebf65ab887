import type { RouteObject } from 'react-router';
import { authRoutes } from '../features/auth/routes';
import { clientsRoutes } from '../features/clients/routes';
import { companyRoutes } from '../features/company/routes';
import { invoicesRoutes } from '../features/invoices/routes';
import { planRoutes } from '../features/plan/routes';
import { sitesRoutes } from '../features/sites/routes';
import { staffRoutes } from '../features/staff/routes';
import { timeEntriesRoutes } from '../features/timeEntries/routes';
import { timesheetsRoutes } from '../features/timesheets/routes';
import { todayRoutes } from '../features/today/routes';
import { Shell } from '../shell/Shell';
import { CrashPage, NotFoundPage, SplashScreen } from './fallbackPages';
import { RequireSession } from './RequireSession';

const featureRoutes = [
  todayRoutes,
  planRoutes,
  timeEntriesRoutes,
  invoicesRoutes,
  timesheetsRoutes,
  staffRoutes,
  sitesRoutes,
  clientsRoutes,
  companyRoutes,
].flat();

// The error boundary is inside the shell, so the navigation outlives a page's crash.
const shellPages: RouteObject = {
  ErrorBoundary: CrashPage,
  children: [...featureRoutes, { path: '*', Component: NotFoundPage }],
};

export const routes: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    HydrateFallback: SplashScreen,
    children: [
      ...authRoutes,
      { Component: RequireSession, children: [{ Component: Shell, children: [shellPages] }] },
    ],
  },
];
