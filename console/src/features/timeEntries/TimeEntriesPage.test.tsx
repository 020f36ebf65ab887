import { screen, waitFor } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { stubApi } from '../../testing/stubApi';
import { TimeEntriesPage } from './TimeEntriesPage';

test("a timesheet's link opens the new entry for its employee, even a deleted one", async () => {
  const deletedEmployee = { id: 'ayse', name: 'Ayşe Demir', deleted: true };
  stubApi({
    'GET /employees': ({ query }) => ({ items: query.includeDeleted ? [deletedEmployee] : [] }),
  });

  renderWithProviders(<TimeEntriesPage />, { url: '/time-entries?new=1&employeeId=ayse' });

  const employeeInput = screen.getByLabelText<HTMLInputElement>('Cleaner', { selector: 'input' });
  await waitFor(() => expect(employeeInput.value).toBe('Ayşe Demir'));
});
