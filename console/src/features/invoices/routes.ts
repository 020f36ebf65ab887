import type { RouteObject } from 'react-router';
import { createPageLoader } from '../../app/createPageLoader';

export const invoicesRoutes: RouteObject[] = [
  {
    path: 'invoices',
    lazy: createPageLoader(['invoices'], async () => (await import('./InvoicesPage')).InvoicesPage),
  },
  {
    path: 'invoices/:id',
    lazy: createPageLoader(['invoices'], async () => (await import('./InvoicePage')).InvoicePage),
  },
];
