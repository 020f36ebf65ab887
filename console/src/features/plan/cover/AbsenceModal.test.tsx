import { fireEvent, screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { stubApi } from '../../../testing/stubApi';
import { AbsenceModal } from './AbsenceModal';

function getLastDayAfterEdits(firstDayTexts: string[]): string {
  stubApi({ 'GET /employees': { items: [] } });
  renderWithProviders(
    <AbsenceModal defaults={{ date: '2027-01-10' }} openDialog={vi.fn()} onClose={vi.fn()} />,
  );
  for (const value of firstDayTexts) {
    fireEvent.change(screen.getByLabelText('First day'), { target: { value } });
  }
  return screen.getByLabelText<HTMLInputElement>('Last day').value;
}

test('the last day follows a later first day', () => {
  expect(getLastDayAfterEdits(['15.01.2027'])).toBe('15.01.2027');
});

test('an intermediate first day does not extend the absence', () => {
  expect(getLastDayAfterEdits(['31.01.2027', '13.01.2027'])).toBe('13.01.2027');
});
