import { screen } from '@testing-library/react-native';
import {
  officeAssignment,
  press,
  renderSignedOutApp,
  signInWithCode,
  typeText,
  updateDevice,
} from '../../testing/renderApp';

test('acceptance check 1: a valid code opens Today with the assignments of the date', async () => {
  const { addAssignment, code } = await renderSignedOutApp();
  addAssignment(officeAssignment);
  addAssignment({ ...officeAssignment, siteName: 'Kita Sonnenhof', date: '2027-01-13' });

  await signInWithCode(code);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByTestId('hero')).toHaveTextContent(/Kanzlei Weber/);
  expect(screen.queryByText('Kita Sonnenhof')).not.toBeOnTheScreen();
});

test('a code typed in lower case with a space signs in', async () => {
  await renderSignedOutApp();

  await signInWithCode('k7mp 4xta');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a wrong code is refused and stays in the field', async () => {
  await renderSignedOutApp();

  await signInWithCode('AAAA2222');

  expect(screen.getByRole('alert')).toHaveTextContent('Code not recognised.');
  expect(screen.getByLabelText('Your code')).toHaveDisplayValue('AAAA2222');
});

test('editing the code clears the error', async () => {
  await renderSignedOutApp();
  await signInWithCode('AAAA2222');

  await typeText('Your code', 'AAAA222');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('an incomplete code is refused without a request', async () => {
  const { api } = await renderSignedOutApp();

  await signInWithCode('K7M');

  expect(screen.getByRole('alert')).toHaveTextContent('The code has 8 letters and digits.');
  expect(api.requests).toEqual([]);
});

test('a revoked code refers to the manager', async () => {
  const { api, code } = await renderSignedOutApp();
  api.revoke();

  await signInWithCode(code);

  expect(screen.getByRole('alert')).toHaveTextContent('Access disabled, ask your manager.');
});

test('the eleventh attempt names the waiting time', async () => {
  await renderSignedOutApp();

  for (let attempt = 0; attempt < 11; attempt++) await signInWithCode('AAAA2222');

  expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts. Try again in 15 min.');
});

test('a server failure is not reported as a wrong code', async () => {
  const { api, code } = await renderSignedOutApp();
  api.failWith(500);

  await signInWithCode(code);

  expect(screen.getByRole('alert')).toHaveTextContent(/The server has a problem/);
});

test('being offline is shown before any attempt', async () => {
  const environment = await renderSignedOutApp();

  await updateDevice(environment, { isOnline: false });

  expect(screen.getByText('You are offline. Signing in needs a connection.')).toBeOnTheScreen();
});

test('acceptance check 2: a denied camera is explained beside the code field', async () => {
  const environment = await renderSignedOutApp();
  await updateDevice(environment, { cameraPermission: 'denied' });

  await press('Scan QR');

  expect(screen.getByText(/no access to the camera/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your code')).toBeOnTheScreen();
  expect(environment.device.controls.crashReports).toEqual([]);
});

test('the camera explanation links to the system settings', async () => {
  const environment = await renderSignedOutApp();
  await updateDevice(environment, { permissionAnswer: 'denied' });
  await press('Scan QR');

  await press('Open phone settings');

  expect(environment.device.controls.openSettingsCount).toBe(1);
});
