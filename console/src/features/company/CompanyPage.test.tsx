import { screen, waitFor } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderWithProviders, testSession } from '../../testing/renderWithProviders';
import { stubApi } from '../../testing/stubApi';
import { CompanyPage } from './CompanyPage';

test.each([
  ['iban', 'IBAN'],
  ['billingAddress', 'Street and number'],
  ['billingAddress.city', 'City'],
  ['nightEnd', 'Until'],
])('?field=%s focuses "%s"', (field, label) => {
  renderWithProviders(<CompanyPage />, { url: `/company?field=${field}` });

  expect(document.activeElement).toBe(screen.getByLabelText(label));
});

test('a save sends only the changed fields', async () => {
  const requests = stubApi({ 'PATCH /company': testSession.company });
  const { user } = renderWithProviders(<CompanyPage />, { url: '/company?section=billing' });

  await user.type(screen.getByLabelText('Tax number'), '215/5830/1234{Enter}');

  await waitFor(() => expect(requests[0]?.body).toEqual({ taxNumber: '215/5830/1234' }));
});

test('text typed during a save stays', async () => {
  let resolveSave;
  stubApi({ 'PATCH /company': () => new Promise(resolve => (resolveSave = resolve)) });
  const { user } = renderWithProviders(<CompanyPage />, { url: '/company?section=billing' });
  await user.type(screen.getByLabelText('Tax number'), '2{Enter}');
  await user.type(screen.getByLabelText('City'), 'B');

  resolveSave({ ...testSession.company, taxNumber: '2' });
  await screen.findByText('Saved');

  expect(screen.getByLabelText<HTMLInputElement>('City').value).toBe('B');
});

test('a number out of range is refused at its field', async () => {
  const requests = stubApi({});
  const { user } = renderWithProviders(<CompanyPage />, { url: '/company?section=privacy' });

  await user.type(screen.getByLabelText(/Days until/), '0{Enter}');

  expect(await screen.findByText('Enter a whole number from 1 to 730.')).toBeTruthy();
  expect(requests).toEqual([]);
});

test('changing the section with unsaved input asks first', async () => {
  const { user } = renderWithProviders(<CompanyPage />, { url: '/company' });
  await user.type(screen.getByLabelText('Company name'), ' & Co');

  await user.click(screen.getByRole('tab', { name: 'Privacy' }));
  await user.click(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText<HTMLInputElement>('Company name').value).toBe(
    'Rheinglanz GmbH & Co',
  );
});
