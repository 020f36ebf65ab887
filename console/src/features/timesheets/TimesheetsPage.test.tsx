import { screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { stubApi } from '../../testing/stubApi';
import { TimesheetsPage } from './TimesheetsPage';

// The company of testSession was created in January 2027.
test.each([
  ['2027-02-10', 'January 2027'],
  ['2027-02-11', 'February 2027'],
  ['2027-01-05', 'January 2027'],
])('on %s the page opens with %s', (today, expectedMonth) => {
  vi.setSystemTime(`${today}T09:00:00Z`);
  stubApi({ 'GET /timesheets': { items: [] } });

  renderWithProviders(<TimesheetsPage />);

  expect(screen.getByRole('button', { name: /2027/ }).textContent).toBe(expectedMonth);
});
