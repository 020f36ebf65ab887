import type { Schemas } from '@klarzeit/common';
import { render } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import type { ReactNode } from 'react';
import { createMemoryRouter, RouterProvider } from 'react-router';
import { createQueryClient } from '../api/queryClient';
import { SessionContext } from '../api/session';
import { AppProviders } from '../app/AppProviders';

export const testSession: Schemas['Session'] = {
  manager: { id: 'manager-1', email: 'sabine@example.com', displayName: 'Sabine Brandt' },
  company: {
    id: 'company-1',
    name: 'Rheinglanz GmbH',
    timeZone: 'Europe/Berlin',
    defaultHourlyRateCents: 2500,
    billingAddress: { street: '', postalCode: '', city: '', countryCode: 'DE' },
    taxNumber: '',
    vatId: '',
    iban: '',
    email: '',
    phone: '',
    smallBusiness: false,
    paymentTermDays: 14,
    invoiceNumberPrefix: '',
    invoiceNumberStart: 1,
    invoiceFooter: '',
    federalState: 'NW',
    nightStart: '22:00',
    nightEnd: '05:00',
    customHolidays: [],
    coordinateRetentionDays: 90,
    numberingStarted: false,
    createdAt: '2027-01-04T08:00:00Z',
  },
};

type RenderOptions = { url?: string; routePath?: string };

/** Renders `element` in English for a signed-in manager. */
export function renderWithProviders(element: ReactNode, options: RenderOptions = {}) {
  const { url = '/', routePath = '*' } = options;
  const router = createMemoryRouter([{ path: routePath, element }], { initialEntries: [url] });
  render(
    <AppProviders queryClient={createQueryClient()}>
      <SessionContext value={testSession}>
        <RouterProvider router={router} />
      </SessionContext>
    </AppProviders>,
  );
  return { router, user: userEvent.setup() };
}
