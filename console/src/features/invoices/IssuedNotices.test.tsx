import { screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { stubApi } from '../../testing/stubApi';
import { IssuedNotices } from './IssuedNotices';

test('an overdue invoice counts the days since its due date', () => {
  vi.setSystemTime('2027-01-21T09:00:00Z');
  stubApi({ 'GET /unbilled-time': { items: [] } });

  renderWithProviders(<IssuedNotices invoice={{ overdue: true, dueDate: '2027-01-18' }} />);

  expect(screen.getByRole('status').textContent).toBe(
    'Payment was due on 18 Jan 2027. Days overdue: 3',
  );
});
