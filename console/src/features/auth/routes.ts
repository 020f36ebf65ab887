import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const authRoutes: RouteObject[] = [
  {
    path: 'sign-in',
    lazy: lazyPage(['auth'], async () => (await import('./SignInPage')).SignInPage),
  },
  {
    path: 'register',
    lazy: lazyPage(['auth'], async () => (await import('./RegisterPage')).RegisterPage),
  },
  {
    path: 'forgot-password',
    lazy: lazyPage(['auth'], async () => (await import('./ForgotPasswordPage')).ForgotPasswordPage),
  },
  {
    path: 'reset-password',
    lazy: lazyPage(['auth'], async () => (await import('./ResetPasswordPage')).ResetPasswordPage),
  },
  {
    path: 'accept-invitation',
    lazy: lazyPage(['auth'], async () => (await import('./InvitationPage')).InvitationPage),
  },
];
