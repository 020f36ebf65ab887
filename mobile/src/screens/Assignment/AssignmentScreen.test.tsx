import { screen } from '@testing-library/react-native';
import { defaultPosition } from '../../../../dev/fake-device/fakeState';
import { correctTimeEntry } from '../../../../dev/fake-api/fakePlan';
import {
  advanceTo,
  clinicAssignment,
  officeAssignment,
  press,
  recordShift,
  renderSignedInApp,
  runAndSettle,
  stopTimer,
  typeText,
  updateDevice,
} from '../../testing/renderApp';

const noteLabel = 'Note (optional)';

async function openAssignment(assignment = officeAssignment) {
  const environment = await renderSignedInApp([assignment]);
  await press(/Kanzlei Weber/);
  return environment;
}

async function openStopSheet() {
  const environment = await openAssignment();
  await press('Start');
  await advanceTo(environment, '10:00');
  await press('Stop');
  return environment;
}

test('acceptance check 3: 08:00 to 10:00 with a pause of 15 minutes reads 1:45', async () => {
  const environment = await openAssignment();

  await press('Start');
  await advanceTo(environment, '09:00');
  await press('Pause');
  await advanceTo(environment, '09:15');
  await press('Resume');
  await advanceTo(environment, '10:00');
  await stopTimer();

  expect(screen.getByRole('timer')).toHaveTextContent('1:45');
  expect(screen.getByText('09:00–09:15')).toBeOnTheScreen();
  expect(environment.api.timeEntries).toMatchObject([{ workedSeconds: 6300 }]);
});

test('the timer stands still during a pause', async () => {
  const environment = await openAssignment();
  await press('Start');
  await advanceTo(environment, '08:30');
  await press('Pause');

  await advanceTo(environment, '08:45');

  expect(screen.getByRole('timer')).toHaveTextContent('00:30:00');
});

describe('with another entry running', () => {
  async function startSecondAssignment() {
    const environment = await renderSignedInApp([officeAssignment, clinicAssignment]);
    await press('Start');
    await advanceTo(environment, '08:30');
    await press(/Praxis am Park/);
    await press('Start');
    return environment;
  }

  test('acceptance check 4: Start is refused with the name of the running site', async () => {
    const { api } = await startSecondAssignment();

    expect(screen.getByText(/Your timer at Kanzlei Weber is still open/)).toBeOnTheScreen();
    expect(api.timeEntries).toHaveLength(1);
  });

  test('the refusal leads to the running entry', async () => {
    await startSecondAssignment();

    await press('Go to timer');

    expect(screen.getByRole('heading', { name: 'Kanzlei Weber' })).toBeOnTheScreen();
  });
});

test('acceptance check 6: a start 500 m from the site is flagged far', async () => {
  const environment = await openAssignment();
  const position = { ...defaultPosition, lat: defaultPosition.lat + 0.0045 };
  await updateDevice(environment, { position });

  await press('Start');

  expect(screen.getByText('Started 08:00 · 500 m from the site')).toBeOnTheScreen();
  expect(environment.api.timeEntries).toMatchObject([{ gpsFixes: [{ flag: 'far' }] }]);
});

test('acceptance check 7: without location permission the timer runs', async () => {
  const environment = await openAssignment();
  await updateDevice(environment, { locationPermission: 'denied' });

  await press('Start');

  expect(screen.getByTestId('dial')).toHaveTextContent(/Running/);
  expect(screen.getByText('Started 08:00 · no location')).toBeOnTheScreen();
  expect(environment.api.timeEntries).toMatchObject([{ gpsFixes: [{ flag: 'no_location' }] }]);
});

test('a denied location permission links to the system settings', async () => {
  const environment = await openAssignment();
  await updateDevice(environment, { locationPermission: 'denied' });
  await press('Start');

  await press('Open phone settings');

  expect(environment.device.controls.openSettingsCount).toBe(1);
});

test.each([
  ['on site', defaultPosition],
  ['approximate location', { ...defaultPosition, accuracyM: 400 }],
  ['2.2 km from the site', { ...defaultPosition, lat: defaultPosition.lat + 0.02 }],
  ['finding location…', 'hanging'],
  ['no location', null],
])('the location status reads "%s"', async (expectedStatus, position) => {
  const environment = await openAssignment();
  await updateDevice(environment, { position });

  await press('Start');

  expect(screen.getByText(`Started 08:00 · ${expectedStatus}`)).toBeOnTheScreen();
  expect(screen.queryByText('Open phone settings')).not.toBeOnTheScreen();
});

test('a site without coordinates never reads "on site"', async () => {
  await openAssignment({ ...officeAssignment, site: { lat: null, lng: null } });

  await press('Start');

  expect(screen.getByText('Started 08:00 · location saved')).toBeOnTheScreen();
});

test('Stop sends the note', async () => {
  const { api } = await openStopSheet();

  await typeText(noteLabel, 'Soap is empty');
  await press('Stop and save');

  expect(api.timeEntries).toMatchObject([{ status: 'done', note: 'Soap is empty' }]);
});

test('closing the Stop sheet keeps the timer running and the typed note', async () => {
  const { api } = await openStopSheet();
  await typeText(noteLabel, 'Soap is empty');

  await press('Not yet');
  await press('Stop');

  expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue('Soap is empty');
  expect(api.timeEntries).toMatchObject([{ status: 'running' }]);
});

test('a failed Stop shows the error in the sheet and keeps the note', async () => {
  const environment = await openStopSheet();
  await typeText(noteLabel, 'Soap is empty');
  await updateDevice(environment, { isDiskFull: true });

  await press('Stop and save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue('Soap is empty');
});

test('"Open in maps" passes the site to the map app', async () => {
  const { device } = await openAssignment();

  await press('Open in maps');

  expect(device.controls.openedDestinations).toMatchObject([
    { address: 'Hohe Straße 41, 50667 Köln', lat: defaultPosition.lat },
  ]);
});

test('a phone without a map app says so', async () => {
  const { device } = await openAssignment();
  device.maps.openDestination = () => Promise.reject(new Error('no activity found'));

  await press('Open in maps');

  expect(screen.getByText('No maps app was found on this phone.')).toBeOnTheScreen();
});

describe('when the manager deletes the assignment', () => {
  async function deleteAssignment(environment) {
    await runAndSettle(() => environment.api.assignments.pop());
    await advanceTo(environment, '08:05');
  }

  test('an unstarted one says that it left the plan', async () => {
    const environment = await openAssignment();

    await deleteAssignment(environment);

    expect(screen.getByText('No longer in your plan')).toBeOnTheScreen();
  });

  test('a running one can still be stopped', async () => {
    const environment = await openAssignment();
    await press('Start');
    await deleteAssignment(environment);

    await stopTimer();

    expect(screen.getByText(/not in your plan/)).toBeOnTheScreen();
    expect(environment.api.timeEntries).toMatchObject([{ status: 'done' }]);
  });
});

test('an assignment with two entries shows the times of both', async () => {
  const environment = await renderSignedInApp();
  await recordShift(environment, '09:00');
  const { timeEntries } = environment.api;
  timeEntries.push({
    ...timeEntries[0],
    id: 'added by the manager',
    startedAt: '2027-01-12T09:30:00+01:00',
    stoppedAt: '2027-01-12T10:00:00+01:00',
  });
  await advanceTo(environment, '11:00');

  await press(/Kanzlei Weber/);

  expect(screen.getByText('08:00–09:00')).toBeOnTheScreen();
  expect(screen.getByText('09:30–10:00')).toBeOnTheScreen();
});

test('a corrected entry shows its recorded Stop only among the locations', async () => {
  const environment = await renderSignedInApp();
  await recordShift(environment, '12:00');
  const correction = { stoppedAt: '2027-01-12T10:00:00+01:00', reason: 'Left at ten' };
  correctTimeEntry(environment.api.timeEntries[0], correction);
  await advanceTo(environment, '12:05');

  await press(/Kanzlei Weber/);

  expect(screen.getAllByText(/^Stopped 12:00/)).toHaveLength(1);
});
