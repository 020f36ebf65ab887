import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { Refusal, stubApi } from '../../testing/stubApi';
import { InvoiceMail } from './InvoiceMail';

const invoice = { id: 'invoice-1', status: 'issued', clientId: 'client-1', clientName: 'Weber' };

test.each([
  ['pending', 0, 'On its way to a@example.org.'],
  ['pending', 2, 'has not gone out yet'],
  ['failed', 1, 'could not be sent'],
])('a mail that is %s after %i attempts says "%s"', async (status, attemptCount, expectedText) => {
  const mail = { status, attemptCount, recipient: 'a@example.org' };

  renderWithProviders(<InvoiceMail invoice={{ ...invoice, mail }} />);

  expect(await screen.findByText(expectedText, { exact: false })).toBeTruthy();
});

test('a refused mail keeps the dialog open and names the cause', async () => {
  stubApi({
    'GET /clients': { items: [] },
    'POST /invoices/invoice-1/send': new Refusal(409, { code: 'mail_not_configured' }),
  });
  const { user } = renderWithProviders(<InvoiceMail invoice={invoice} />);

  await user.click(await screen.findByRole('button', { name: 'Send by e-mail' }));
  await user.click(await screen.findByRole('button', { name: 'Send' }));

  expect((await screen.findByRole('alert')).textContent).toContain('cannot send e-mail');
});
