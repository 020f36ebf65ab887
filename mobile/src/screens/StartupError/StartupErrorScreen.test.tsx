import { screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../testing/createTestEnvironment';
import {
  press,
  recordShift,
  renderApp,
  renderSignedInApp,
  restartApp,
  signInWithCode,
  updateDevice,
} from '../../testing/renderApp';

const decryptionError = new Error('Decryption failed: authentication tag verification failed');

test('a failed start offers a retry', async () => {
  const environment = await createTestEnvironment();
  jest.spyOn(environment.device.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(environment);
  expect(screen.queryByText('Sign in again')).not.toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
});

test('a keychain that fails once costs no sign-in', async () => {
  const environment = await renderSignedInApp();
  jest.spyOn(environment.device.keychain, 'getToken').mockRejectedValueOnce(decryptionError);
  await restartApp(environment);

  await press('Try again');

  expect(screen.getByTestId('hero')).toHaveTextContent(/Kanzlei Weber/);
});

test('after an unreadable token, signing in again sends the unsent shift', async () => {
  const environment = await renderSignedInApp();
  await updateDevice(environment, { isOnline: false });
  await recordShift(environment, '10:00');
  const { keychain } = environment.device;
  const { getToken } = keychain;
  const unreadableToken = await getToken();
  keychain.getToken = async () =>
    (await getToken()) === unreadableToken ? Promise.reject(decryptionError) : getToken();
  await restartApp(environment);
  await updateDevice(environment, { isOnline: true });
  expect(environment.api.timeEntries).toEqual([]);

  await press('Sign in again');
  await signInWithCode(environment.code);

  expect(environment.api.timeEntries).toMatchObject([{ workedSeconds: 7200 }]);
});
