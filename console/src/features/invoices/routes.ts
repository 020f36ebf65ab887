import { lazyPage, type FeatureRoutes } from '../../app/lazyPage';

export const invoicesRoutes: FeatureRoutes = {
  pages: [
    {
      path: 'invoices',
      lazy: lazyPage(['invoices'], async () => (await import('./InvoicesPage')).InvoicesPage),
    },
    {
      path: 'invoices/:id',
      lazy: lazyPage(['invoices'], async () => (await import('./InvoicePage')).InvoicePage),
    },
  ],
};
