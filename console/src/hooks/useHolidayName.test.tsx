import { renderHook } from '@testing-library/react';
import { expect, test } from 'vitest';
import { SessionContext } from '../api/session';
import { testSession } from '../testing/renderWithProviders';
import { useHolidayName } from './useHolidayName';

const customHolidays = [{ date: '2027-08-15', name: 'Mariä Himmelfahrt', yearly: true }];
const session = { ...testSession, company: { ...testSession.company, customHolidays } };

test.each([
  ['a statutory', 'Karfreitag', 'Good Friday'],
  ['an unknown', 'Tag der Befreiung', 'Tag der Befreiung'],
  ["the company's own", 'Mariä Himmelfahrt', 'Mariä Himmelfahrt'],
])('%s holiday "%s" reads "%s"', (_kind, name, expectedName) => {
  const { result } = renderHook(useHolidayName, {
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });

  expect(result.current(name)).toBe(expectedName);
});
