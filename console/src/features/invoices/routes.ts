import type { RouteObject } from 'react-router';
import { lazyPage } from '../../app/lazyPage';

export const invoicesRoutes: RouteObject[] = [
  {
    path: 'invoices',
    lazy: lazyPage(['invoices'], async () => (await import('./InvoicesPage')).InvoicesPage),
  },
  {
    path: 'invoices/:id',
    lazy: lazyPage(['invoices'], async () => (await import('./InvoicePage')).InvoicePage),
  },
];
