import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { useWeekParam } from '../hooks/useUrlState';
import { renderWithProviders } from '../testing/renderWithProviders';
import { WeekPicker } from './PeriodPicker';

function UrlWeekPicker() {
  const [week, setWeek] = useWeekParam();
  return <WeekPicker value={week} onChange={setWeek} />;
}

test('1 January 2027 is in week 53, and the next week is week 1', async () => {
  const { user } = renderWithProviders(<UrlWeekPicker />, { url: '/?week=2027-01-01' });
  expect(screen.getByRole('button', { name: /^Week 53 / })).toBeTruthy();

  await user.click(screen.getByRole('button', { name: 'Next week' }));

  expect(await screen.findByRole('button', { name: /^Week 1 / })).toBeTruthy();
});

test('an invalid week in the URL shows the current week', () => {
  renderWithProviders(<UrlWeekPicker />, { url: '/?week=2027-02-31' });

  expect(screen.getByRole('button', { name: /^Week \d+ / })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'This week' })).toBeNull();
});
