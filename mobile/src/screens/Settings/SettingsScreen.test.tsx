import { screen } from '@testing-library/react-native';
import {
  advanceTo,
  press,
  recordShift,
  renderSignedInApp,
  runAndSettle,
  stopTimer,
  updateDevice,
} from '../../testing/renderApp';

async function openSettings() {
  const environment = await renderSignedInApp();
  await press('Settings', 'tab');
  return environment;
}

async function openSettingsWithUnsentShift() {
  const environment = await renderSignedInApp();
  environment.api.failWith(500);
  await recordShift(environment, '10:00');
  await press('Settings', 'tab');
  return environment;
}

test.each(['Ayşe Yılmaz', 'Rheinglanz GmbH', 'English', 'Waiting to be sent: 0', 'Version 1.0.0'])(
  'Settings shows "%s"',
  async expectedText => {
    await openSettings();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('"Sync now" empties the queue and confirms it', async () => {
  const { api } = await openSettingsWithUnsentShift();
  api.failWith(null);

  await press('Sync now');

  expect(screen.getByText('Waiting to be sent: 0')).toBeOnTheScreen();
  expect(screen.getByText('Everything is up to date.')).toBeOnTheScreen();
});

test('"Sync now" while offline says that the times stay saved', async () => {
  await updateDevice(await openSettings(), { isOnline: false });

  await press('Sync now');

  expect(screen.getByText(/Your times stay saved on this phone/)).toBeOnTheScreen();
});

test('signing out with an empty queue asks once', async () => {
  await openSettings();

  await press('Sign out');
  await press('Sign out');

  expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
});

test('signing out sends the queue first', async () => {
  const { api } = await openSettingsWithUnsentShift();
  await press('Sign out');
  api.failWith(null);

  await press('Send and sign out');

  expect(api.timeEntries).toMatchObject([{ status: 'done' }]);
  expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
});

test('signing out is blocked while the queue cannot be sent', async () => {
  await openSettingsWithUnsentShift();
  await press('Sign out');

  await press('Send and sign out');

  expect(screen.getByRole('alert')).toHaveTextContent(/these records are lost/);
});

test('a blocked sign-out goes through once the user confirms', async () => {
  await openSettingsWithUnsentShift();
  await press('Sign out');
  await press('Send and sign out');

  await press('Sign out anyway');

  expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
});

test('the sign-out sheet names an open timer', async () => {
  await renderSignedInApp();
  await press('Start');
  await press('Settings', 'tab');

  await press('Sign out');

  expect(screen.getByText(/Your timer at Kanzlei Weber is still open/)).toBeOnTheScreen();
});

test('signing out right after Stop waits for its location instead of failing', async () => {
  const environment = await renderSignedInApp();
  await press('Start');
  await advanceTo(environment, '09:00');
  await updateDevice(environment, { position: 'hanging' });
  await stopTimer();
  await press('Settings', 'tab');
  await press('Sign out');

  await press('Send and sign out');
  await runAndSettle(() => environment.device.controls.advanceTime(10_000));

  expect(environment.api.timeEntries[0].gpsFixes).toHaveLength(2);
  expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
});
