import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const authRoutes: RouteObject[] = [
  {
    path: 'sign-in',
    lazy: createPageLoader(['auth'], async () => (await import('./SignInPage')).SignInPage),
  },
  {
    path: 'register',
    lazy: createPageLoader(['auth'], async () => (await import('./RegisterPage')).RegisterPage),
  },
  {
    path: 'forgot-password',
    lazy: createPageLoader(
      ['auth'],
      async () => (await import('./ForgotPasswordPage')).ForgotPasswordPage,
    ),
  },
  {
    path: 'reset-password',
    lazy: createPageLoader(
      ['auth'],
      async () => (await import('./ResetPasswordPage')).ResetPasswordPage,
    ),
  },
  {
    path: 'accept-invitation',
    lazy: createPageLoader(['auth'], async () => (await import('./InvitationPage')).InvitationPage),
  },
];
