import { screen } from '@testing-library/react-native';
import { correctTimeEntry } from '../../../../dev/fake-api/fakePlan';
import {
  advanceTo,
  clinicAssignment,
  officeAssignment,
  press,
  recordShift,
  renderSignedInApp,
  stopTimer,
  updateDevice,
} from '../../testing/renderApp';

const getSummary = () => screen.getByTestId('month-summary');

test('a month without entries says so', async () => {
  await renderSignedInApp();

  await press('Hours', 'tab');

  expect(screen.getByText('No hours in this month')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('entries are totalled by day and by month', async () => {
  const environment = await renderSignedInApp([
    officeAssignment,
    { ...clinicAssignment, date: '2027-01-13' },
  ]);
  await recordShift(environment, '10:00');
  await advanceTo(environment, '08:30', '2027-01-13');
  await recordShift(environment, '09:15');

  await press('Hours', 'tab');

  expect(getSummary()).toHaveTextContent(/2:45.*Days worked: 2/);
  expect(screen.getByRole('heading', { name: /Tuesday, 12 January/ })).toHaveTextContent(/2:00/);
});

test('an entry shows the pause that its worked time leaves out', async () => {
  const environment = await renderSignedInApp();
  await press('Start');
  await advanceTo(environment, '09:00');
  await press('Pause');
  await advanceTo(environment, '09:15');
  await stopTimer();

  await press('Hours', 'tab');

  expect(screen.getByRole('button', { name: /08:00–09:15/ })).toHaveTextContent(
    /1:00.*Pause · 15 min/,
  );
});

test('the previous month leaves out the entries of this one', async () => {
  await recordShift(await renderSignedInApp(), '10:00');
  await press('Hours', 'tab');

  await press('Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByText('No hours in this month')).toBeOnTheScreen();
});

test('an entry and its month are marked until it is sent', async () => {
  const environment = await renderSignedInApp();
  await updateDevice(environment, { isOnline: false });
  await recordShift(environment, '10:00');
  await press('Hours', 'tab');
  expect(screen.getAllByText('Not sent yet')).toHaveLength(2);

  await updateDevice(environment, { isOnline: true });

  expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen();
});

test('a correction shows the time before, the time now and the reason', async () => {
  const environment = await renderSignedInApp();
  await recordShift(environment, '12:00');
  correctTimeEntry(environment.api.timeEntries[0], {
    stoppedAt: '2027-01-12T10:00:00+01:00',
    reason: 'Left at ten',
  });
  await advanceTo(environment, '12:05');

  await press('Hours', 'tab');

  expect(screen.getByText('Before: 4:00 · now: 2:00')).toBeOnTheScreen();
  expect(screen.getByText('Reason: Left at ten')).toBeOnTheScreen();
});

test('a voided entry stays visible and counts in no total', async () => {
  const environment = await renderSignedInApp();
  await recordShift(environment, '10:00');
  Object.assign(environment.api.timeEntries[0], { voided: true, corrected: true });
  await advanceTo(environment, '10:05');

  await press('Hours', 'tab');

  expect(screen.getByText('Not counted')).toBeOnTheScreen();
  expect(getSummary()).toHaveTextContent(/0:00/);
});
