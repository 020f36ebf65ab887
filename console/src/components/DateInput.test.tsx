import { screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../testing/renderWithProviders';
import { DateInput } from './DateInput';

test.each([
  ['future', '1.8.', '2027-08-01'],
  ['future', '28.12.', '2026-12-28'],
  ['past', '1.6.', '2026-06-01'],
  ['past', '31.1.', '2027-01-31'],
] as const)(
  'on 10 January 2027, a field for %s dates reads "%s" as %s',
  async (direction, text, expectedDate) => {
    vi.setSystemTime('2027-01-10T09:00:00Z');
    const onChange = vi.fn();
    const { user } = renderWithProviders(
      <DateInput expectedDirection={direction} value="" onChange={onChange} />,
    );

    await user.click(screen.getByRole('textbox'));
    await user.paste(text);

    expect(onChange).toHaveBeenLastCalledWith(expectedDate);
  },
);
