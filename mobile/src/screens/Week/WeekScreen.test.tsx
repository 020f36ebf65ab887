import { screen } from '@testing-library/react-native';
import {
  clinicAssignment,
  officeAssignment,
  press,
  renderSignedInApp,
  restartApp,
  updateDevice,
} from '../../testing/renderApp';

const mondayAssignment = { ...officeAssignment, date: '2027-01-11' };

async function openWeek(assignments, options) {
  const environment = await renderSignedInApp(assignments, options);
  await press('Week', 'tab');
  return environment;
}

test('the week runs from Monday to Sunday and totals the planned time', async () => {
  await openWeek([mondayAssignment, clinicAssignment]);

  expect(screen.getByText('11–17 January')).toBeOnTheScreen();
  expect(screen.getByText('5:00 planned')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /Today · 12 January/ })).toHaveTextContent(/3:00/);
  expect(screen.getByRole('heading', { name: /Sunday/ })).toHaveTextContent(/No assignments/);
});

test('a past assignment without an entry shows its times, address and Missed', async () => {
  await openWeek([mondayAssignment]);

  expect(screen.getByRole('button', { name: /Kanzlei Weber/ })).toHaveTextContent(
    /08:00.*10:00.*Hohe Straße 41.*Missed/,
  );
});

test('a past assignment during an absence shows the absence instead of Missed', async () => {
  await openWeek([{ ...mondayAssignment, absence: 'holiday' }]);

  expect(screen.getByRole('button', { name: /Kanzlei Weber/ })).toHaveTextContent(/Holiday$/);
});

test.each(['2027-01-11', '2027-01-13'])('the assignment of %s cannot be started', async date => {
  await openWeek([{ ...officeAssignment, date }]);

  await press(/Kanzlei Weber/);

  expect(screen.getByRole('heading', { name: 'Kanzlei Weber' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
});

test.each([
  ['Next week', 4, 'Week 6'],
  ['Previous week', 8, 'Week 47'],
])('"%s" ends after %i weeks', async (name, weekCount, expectedTitle) => {
  await openWeek([]);

  for (let index = 0; index < weekCount; index++) await press(name);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('"This week" returns to the current week', async () => {
  await openWeek([]);
  await press('Next week');

  await press('This week');

  expect(screen.getByRole('heading', { name: 'Week 2' })).toBeOnTheScreen();
});

test('week 53 is followed by week 1', async () => {
  await openWeek([], { now: '2027-01-01T08:00:00+01:00' });
  expect(screen.getByRole('heading', { name: 'Week 53' })).toBeOnTheScreen();
  expect(screen.getByText('28 Dec – 3 Jan')).toBeOnTheScreen();

  await press('Next week');

  expect(screen.getByRole('heading', { name: 'Week 1' })).toBeOnTheScreen();
});

test('next week is available after an offline cold start', async () => {
  const environment = await renderSignedInApp([{ ...officeAssignment, date: '2027-01-18' }]);
  await updateDevice(environment, { isOnline: false });
  await restartApp(environment);

  await press('Week', 'tab');
  await press('Next week');

  expect(screen.getByText('Kanzlei Weber')).toBeOnTheScreen();
});

test('the timer bar leads to the open entry', async () => {
  await renderSignedInApp();
  await press('Start');
  await press('Week', 'tab');

  await press('Running: Kanzlei Weber');

  expect(screen.getByTestId('dial')).toHaveTextContent(/Running/);
});
