import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { CodeCard } from './CodeCard';

test("is written in the employee's language and direction, with the code left-to-right", async () => {
  const employee = { name: 'Samir Haddad', language: 'ar' };
  renderWithProviders(<CodeCard employee={employee} code="K7MP4XTA" />);

  const card = await screen.findByRole('article', { name: 'Samir Haddad' });

  expect(card.dir).toBe('rtl');
  expect(card.textContent).toContain('افتح تطبيق Klarzeit');
  expect(screen.getByText('K7MP 4XTA').dir).toBe('ltr');
});
