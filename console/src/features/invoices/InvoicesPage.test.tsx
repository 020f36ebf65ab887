import { screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { stubApi } from '../../testing/stubApi';
import { InvoicesPage } from './InvoicesPage';

const totals = {
  draftCount: 0,
  draftCents: 0,
  openCount: 1,
  openCents: 100,
  overdueCount: 0,
  overdueCents: 0,
};
const invoice = {
  id: 'invoice-1',
  kind: 'invoice',
  status: 'issued',
  clientName: 'Weber',
  periodFrom: '2026-12-01',
  periodTo: '2026-12-31',
  grossCents: 100,
};

test("last month's unbilled time leads to drafts for that month", async () => {
  vi.setSystemTime('2027-01-28T09:00:00Z');
  const unbilled = { clientId: 'weber', clientName: 'Weber', hours: 2, totalCents: 5000 };
  stubApi({
    'GET /invoices': { items: [invoice], totals },
    'GET /unbilled-time': ({ query }) => ({ items: query.from === '2026-12-01' ? [unbilled] : [] }),
  });
  const { user } = renderWithProviders(<InvoicesPage />);
  await screen.findByText('Not yet billed for December 2026: €50.00 net.');

  await user.click(screen.getByRole('button', { name: 'Create drafts' }));

  expect((await screen.findByRole('dialog')).textContent).toContain('December 2026');
});

test('a pending mail shows as sent without a reload', async () => {
  let mail = { status: 'pending', attemptCount: 0 };
  stubApi({
    'GET /invoices': () => ({ items: [{ ...invoice, mail }], totals }),
    'GET /unbilled-time': { items: [] },
  });
  renderWithProviders(<InvoicesPage />);
  await screen.findByText('Sending');

  mail = { status: 'sent', attemptCount: 1 };

  expect(await screen.findByText('Sent')).toBeTruthy();
});
