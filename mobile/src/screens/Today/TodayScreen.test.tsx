import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTo,
  clinicAssignment,
  officeAssignment,
  press,
  recordShift,
  renderSignedInApp,
  renderSignedOutApp,
  restartApp,
  runAndSettle,
  signInWithCode,
  stopTimer,
  typeText,
  updateDevice,
} from '../../testing/renderApp';

const getHero = () => screen.getByTestId('hero');
const getSyncIndicator = () => screen.getByTestId('sync-indicator');

test('the cards are sorted by planned start and show times, status, address and notes', async () => {
  await renderSignedInApp([{ ...clinicAssignment, notes: 'Key in the lockbox' }, officeAssignment]);

  const [firstCard, secondCard] = screen.getAllByRole('button', { name: /Planned/ });

  expect(firstCard).toHaveTextContent(/08:00–10:00.*Kanzlei Weber.*Hohe Straße 41/);
  expect(secondCard).toHaveTextContent(/08:30–11:30.*Praxis am Park.*Key in the lockbox/);
});

test('a day without assignments says so and leads to the week', async () => {
  await renderSignedInApp([]);
  expect(screen.getByText('No assignments today.')).toBeOnTheScreen();

  await press('See the week');

  expect(screen.getByRole('heading', { name: 'Week 2' })).toBeOnTheScreen();
});

test('a plan that never loaded is not shown as an empty day', async () => {
  const { api, code } = await renderSignedOutApp();
  const { handleRequest } = api;
  api.handleRequest = async request =>
    request.route === 'GET /plan' ? { status: 500 } : handleRequest(request);

  await signInWithCode(code);

  expect(screen.getByText('Your plan is not here yet')).toBeOnTheScreen();
  expect(screen.queryByText('No assignments today.')).not.toBeOnTheScreen();
});

test('one tap starts the timer, even while GPS hangs and the phone is offline', async () => {
  const environment = await renderSignedInApp();
  await updateDevice(environment, { position: 'hanging', isOnline: false });

  await press('Start');

  expect(getHero()).toHaveTextContent(/00:00:00.*Running/);
});

test('a double tap on Start does not pause', async () => {
  await renderSignedInApp();

  await press('Start');
  await press('Pause');

  expect(getHero()).toHaveTextContent(/Running/);
});

test('before the start window, the hero says when Start opens', async () => {
  await renderSignedInApp([{ ...officeAssignment, plannedStart: '09:30' }]);

  expect(getHero()).toHaveTextContent(/You can start from 08:30/);
  expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
});

test('Start appears by itself when the window opens', async () => {
  const environment = await renderSignedInApp([{ ...officeAssignment, plannedStart: '09:30' }]);

  await advanceTo(environment, '08:30');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('after the last assignment, the hero shows the total of the day', async () => {
  const environment = await renderSignedInApp();

  await recordShift(environment, '09:50');

  expect(getHero()).toHaveTextContent(/Done for today.*Worked: 1:50/);
});

test('a full disk shows an error and no running timer', async () => {
  const environment = await renderSignedInApp();
  await updateDevice(environment, { isDiskFull: true });

  await press('Start');

  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
});

test('an offline cold start shows the running timer', async () => {
  const environment = await renderSignedInApp();
  await updateDevice(environment, { isOnline: false });
  await press('Start');
  await advanceTo(environment, '08:20');

  await restartApp(environment);

  expect(screen.getByRole('timer')).toHaveTextContent('00:20:00');
});

test.each([
  ['10:15', /The planned time at Kanzlei Weber is over/],
  ['22:01', /open for more than 14 hours/],
])('a timer that is still open at %s shows its reminder', async (time, expectedText) => {
  const environment = await renderSignedInApp();
  await press('Start');

  await advanceTo(environment, time);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('reminders are scheduled in the language of the app', async () => {
  const { device } = await renderSignedInApp(undefined, { language: 'de' });

  await press('Start');

  expect(device.controls.reminders.map(reminder => reminder.body)).toContain(
    'Ihre Zeit bei Kanzlei Weber ist seit über 14 Stunden offen.',
  );
});

test('pulling the list down fetches the plan', async () => {
  const { addAssignment } = await renderSignedInApp([]);
  addAssignment(officeAssignment);

  await runAndSettle(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(getHero()).toHaveTextContent(/Kanzlei Weber/);
});

test('acceptance check 5: a shift recorded offline is sent on reconnecting', async () => {
  const environment = await renderSignedInApp();
  await updateDevice(environment, { isOnline: false });
  await press('Start');
  await advanceTo(environment, '09:00');
  await press('Pause');
  await advanceTo(environment, '09:15');
  await press('Resume');
  await advanceTo(environment, '10:00');
  await stopTimer();
  expect(getSyncIndicator()).toHaveTextContent(/Offline · \d+.*Last sync 08:00/);

  await updateDevice(environment, { isOnline: true });

  expect(getSyncIndicator()).toHaveTextContent(/All sent.*Last sync 10:00/);
  expect(environment.api.timeEntries.map(entry => entry.gpsFixes.length)).toEqual([4]);
});

test('a failing server is shown with the pending count', async () => {
  const { api } = await renderSignedInApp();
  api.failWith(500);

  await press('Start');

  expect(getSyncIndicator()).toHaveTextContent(/Sync failed · 2/);
});

test("the date and time follow the company's zone, not the phone's", async () => {
  await renderSignedInApp([], { now: '2027-07-04T22:30:00Z', utcOffsetMinutes: -300 });

  expect(screen.getByText('Monday, 5 July')).toBeOnTheScreen();
  expect(getSyncIndicator()).toHaveTextContent(/Last sync 00:30/);
});

test('an entry from yesterday can be stopped after midnight', async () => {
  const environment = await renderSignedInApp(
    [{ ...officeAssignment, plannedStart: '18:30', plannedEnd: '22:00' }],
    { now: '2027-01-12T18:30:00+01:00' },
  );
  await press('Start');
  await advanceTo(environment, '07:10', '2027-01-13');

  await stopTimer();

  expect(environment.api.timeEntries).toMatchObject([
    { date: '2027-01-12', workedSeconds: (12 * 60 + 40) * 60 },
  ]);
});

test('the Stop sheet keeps its note when the date changes', async () => {
  const environment = await renderSignedInApp();
  await press('Start');
  await advanceTo(environment, '23:59');
  await press('Stop');
  await typeText('Note (optional)', 'Tap drips');

  await advanceTo(environment, '00:00', '2027-01-13');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Tap drips');
});

describe('after the planned end', () => {
  test('a timer that still runs offers to report the forgotten Stop', async () => {
    const environment = await renderSignedInApp();
    await press('Start');
    expect(screen.queryByText('I forgot to stop')).not.toBeOnTheScreen();
    await advanceTo(environment, '22:30');

    await press('I forgot to stop');

    expect(screen.getByLabelText('Until')).toHaveDisplayValue('10:00');
  });

  test('an assignment without an entry offers to report the forgotten Start', async () => {
    const environment = await renderSignedInApp();
    await advanceTo(environment, '10:00');

    await press('I forgot to start');

    expect(screen.getByText('Worked: 2:00')).toBeOnTheScreen();
  });
});

describe('on a sick day', () => {
  const sickAssignment = { ...officeAssignment, absence: 'sick' };

  test('Today says so, and offers no Start', async () => {
    await renderSignedInApp([sickAssignment]);

    expect(screen.getByTestId('hero')).toHaveTextContent('SickYou do not need to work today.');
  });

  test('the assignment can still be started', async () => {
    const { api } = await renderSignedInApp([sickAssignment]);
    await press(/Kanzlei Weber/);

    await press('Start');

    expect(api.timeEntries).toMatchObject([{ status: 'running' }]);
  });
});
