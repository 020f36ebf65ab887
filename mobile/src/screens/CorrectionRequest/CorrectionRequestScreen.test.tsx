import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTo,
  press,
  recordShift,
  renderSignedInApp,
  runAndSettle,
  typeText,
  updateDevice,
} from '../../testing/renderApp';

async function openForm(environment) {
  await advanceTo(environment, '13:00');
  await press(/Kanzlei Weber/);
  await press('Report a mistake');
  return environment;
}

const openFormWithoutEntry = async () => openForm(await renderSignedInApp());

async function sendAndOpenHours() {
  await press('Send to manager');
  await press('Back');
  await press('Hours', 'tab');
}

test('a forgotten start proposes the planned times, and one tap sends them', async () => {
  const { api } = await openFormWithoutEntry();

  await press('Send to manager');

  expect(api.correctionRequests).toMatchObject([{ reason: 'forgot_start' }]);
  expect(screen.getByText('08:00–10:00')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for an answer')).toBeOnTheScreen();
});

test('the step buttons change the times and the resulting worked time', async () => {
  await openFormWithoutEntry();

  await press('From: five minutes earlier');
  await press('Until: one hour later');

  expect(screen.getByLabelText('From')).toHaveDisplayValue('07:55');
  expect(screen.getByText('Worked: 3:05')).toBeOnTheScreen();
});

test('a time can be typed without a colon', async () => {
  await openFormWithoutEntry();

  await typeText('From', '830');

  expect(screen.getByText('Worked: 1:30')).toBeOnTheScreen();
});

test.each([
  ['25:00', 'Enter a time such as 08:30.'],
  ['08:00', 'The end must be after the start.'],
  ['14:00', 'This time is still in the future.'],
])('the end %s is refused and kept', async (stop, expectedMessage) => {
  const { api } = await openFormWithoutEntry();
  await typeText('Until', stop);

  await press('Send to manager');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Until')).toHaveDisplayValue(stop);
  expect(api.correctionRequests).toEqual([]);
});

test('choosing "stopped by mistake" proposes the planned end', async () => {
  const environment = await renderSignedInApp();
  await recordShift(environment, '08:10');
  await openForm(environment);

  await press('I stopped by mistake', 'radio');

  expect(screen.getByLabelText('Until')).toHaveDisplayValue('10:00');
});

test('a forgotten stop warns that sending stops the timer, and stops it', async () => {
  const environment = await renderSignedInApp();
  await press('Start');
  await openForm(environment);
  expect(screen.getByText('Sending this also stops your timer.')).toBeOnTheScreen();

  await press('Send to manager');

  expect(screen.getByTestId('dial')).toHaveTextContent(/Done/);
});

test('a request made offline waits in Hours, and is sent on reconnecting', async () => {
  const environment = await openFormWithoutEntry();
  await updateDevice(environment, { isOnline: false });
  await sendAndOpenHours();
  expect(screen.getByTestId('month-summary')).toHaveTextContent(/Not sent yet/);

  await updateDevice(environment, { isOnline: true });

  expect(screen.getByText('Waiting for an answer')).toBeOnTheScreen();
});

test("Hours shows a declined request with the manager's reason", async () => {
  const environment = await openFormWithoutEntry();
  await sendAndOpenHours();

  Object.assign(environment.api.correctionRequests[0], {
    status: 'declined',
    declineReason: 'The office was closed',
  });
  await advanceTo(environment, '13:05');

  expect(screen.getByText('Declined')).toBeOnTheScreen();
  expect(screen.getByText('Reason: The office was closed')).toBeOnTheScreen();
});

test('a failed save keeps the form', async () => {
  const environment = await openFormWithoutEntry();
  await typeText('Note (optional)', 'Battery was empty');
  await updateDevice(environment, { isDiskFull: true });

  await press('Send to manager');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Battery was empty');
});

test('going back from an edited form asks first', async () => {
  await openFormWithoutEntry();
  await typeText('Note (optional)', 'Battery was empty');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Battery was empty');
});

test('discarding leaves the form and sends nothing', async () => {
  const { api } = await openFormWithoutEntry();
  await typeText('Note (optional)', 'Battery was empty');

  await press('Back');
  await press('Discard');

  expect(screen.getByRole('heading', { name: 'Kanzlei Weber' })).toBeOnTheScreen();
  expect(api.correctionRequests).toEqual([]);
});

test('before the planned end, an open timer is told to finish first', async () => {
  await renderSignedInApp();
  await press('Start');
  await press(/Kanzlei Weber/);

  await press('Report a mistake');

  expect(screen.getByText(/^Still working\? Finish first/)).toBeOnTheScreen();
});

test('a mistake in the first of two entries leaves the second one running', async () => {
  const environment = await renderSignedInApp();
  const { api } = environment;
  await recordShift(environment, '08:10');
  const [firstEntry] = api.timeEntries;
  const startedAt = '2027-01-12T08:00:00.000Z';
  api.timeEntries.push({ ...firstEntry, id: 'second', startedAt, stoppedAt: null, gpsFixes: [] });
  await advanceTo(environment, '13:00');
  await press(/Kanzlei Weber/);
  const [firstButton] = screen.getAllByRole('button', { name: 'Report a mistake' });
  await runAndSettle(() => fireEvent.press(firstButton));
  await press('I stopped by mistake', 'radio');

  await press('Send to manager');

  expect(api.correctionRequests).toMatchObject([
    { timeEntryId: firstEntry.id, stoppedAt: startedAt },
  ]);
  expect(screen.getByTestId('dial')).toHaveTextContent(/Running/);
});
