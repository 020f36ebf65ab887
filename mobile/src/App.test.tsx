import { screen, within } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import {
  advanceTo,
  press,
  recordShift,
  renderSignedInApp,
  renderSignedOutApp,
  runAndSettle,
  signInWithCode,
  updateDevice,
} from './testing/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('the 1-second tick', () => {
  const listTextProps = () => screen.UNSAFE_getAllByType(Text).map(text => text.props);

  /** Returns the texts that rendered during a tick: each render makes a new props object. */
  async function listTextsRenderedByTick({ device }) {
    await runAndSettle(() => device.controls.advanceTime(1000));
    const previousProps = new Set(listTextProps());
    await runAndSettle(() => device.controls.advanceTime(1000));
    return listTextProps()
      .filter(props => !previousProps.has(props))
      .map(props => props.children);
  }

  test('re-renders only the timer on Today', async () => {
    const environment = await renderSignedInApp();
    await press('Start');

    expect(await listTextsRenderedByTick(environment)).toEqual(['00:00:02']);
  });

  test("re-renders only the dial on Assignment, and Today's timer below it", async () => {
    const environment = await renderSignedInApp();
    await press('Start');
    await press(/Kanzlei Weber/);

    expect(await listTextsRenderedByTick(environment)).toEqual([
      '00:00:02',
      'Running',
      '00:00:02',
      'of 2:00 planned',
    ]);
  });
});

describe('a render error', () => {
  const mapError = new Error('map failed to render');

  async function crashAssignmentScreen() {
    jest.spyOn(console, 'error').mockImplementation();
    const environment = await renderSignedInApp();
    environment.device.maps.SiteMap = () => {
      throw mapError;
    };
    await press('Start');
    await press(/Kanzlei Weber/);
    return environment;
  }

  test('is reported', async () => {
    const { device } = await crashAssignmentScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(device.controls.crashReports).toEqual([mapError]);
  });

  test('lets the user continue with the timer running', async () => {
    await crashAssignmentScreen();

    await press('Continue');

    expect(screen.getByTestId('hero')).toHaveTextContent(/Running/);
  });
});

test("Android's back button closes a sheet", async () => {
  await renderSignedInApp();
  await press('Settings', 'tab');
  await press('Sign out');

  await runAndSettle(screen.UNSAFE_getByType(Modal).props.onRequestClose);

  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
});

describe('a revoked code', () => {
  test('acceptance check 12: the queue is pushed, then the phone is signed out', async () => {
    const environment = await renderSignedInApp();
    await updateDevice(environment, { isOnline: false });
    await recordShift(environment, '10:00');
    environment.api.revoke();

    await updateDevice(environment, { isOnline: true });

    expect(environment.api.timeEntries).toMatchObject([{ status: 'done' }]);
    expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
    expect(screen.getByText('Access disabled, ask your manager.')).toBeOnTheScreen();
  });

  test('offers Stop for an open timer, and signs out after sending it', async () => {
    const environment = await renderSignedInApp();
    await press('Start');
    environment.api.revoke();
    await advanceTo(environment, '09:00');
    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByText(/Stop the timer so that your time is sent/)).toBeOnTheScreen();

    await press('Stop and save');

    expect(environment.api.timeEntries).toMatchObject([{ workedSeconds: 3600 }]);
    expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
  });

  test('opens no second modal above an open sheet, which iOS cannot present', async () => {
    const environment = await renderSignedInApp();
    await press('Start');
    await advanceTo(environment, '08:30');
    await press('Stop');
    environment.api.revoke();

    await advanceTo(environment, '09:00');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('keeps asking for Stop after the sheet was closed', async () => {
    const environment = await renderSignedInApp();
    await press('Start');
    environment.api.revoke();
    await advanceTo(environment, '09:00');

    await press('Not yet');

    expect(screen.getByText(/Stop the timer so that your time is sent/)).toBeOnTheScreen();
  });
});

describe('the demo', () => {
  async function openDemo() {
    const environment = await renderSignedOutApp();
    await signInWithCode('demo');
    return environment;
  }

  test('keeps its banner above every screen', async () => {
    await openDemo();

    await press(/Praxis am Park/);

    expect(screen.getByText('Demo · nothing is sent')).toBeOnTheScreen();
  });

  test('does not claim that its records were sent', async () => {
    await openDemo();

    expect(screen.getByTestId('sync-indicator')).toHaveTextContent(/^Saved/);
  });

  test('takes a correction request', async () => {
    await recordShift(await openDemo(), '08:10');
    await press(/Praxis am Park/);
    await press('Report a mistake');
    await press('From: one hour earlier');

    await press('Send to manager');

    expect(screen.getByText('I forgot to start')).toBeOnTheScreen();
    expect(screen.getByText('07:00–08:10')).toBeOnTheScreen();
  });

  test('acceptance check 10: leaves nothing on the server or the phone', async () => {
    const environment = await openDemo();
    const { controls } = environment.device;
    await recordShift(environment, '09:00');
    await press('Settings', 'tab');

    await press('Leave demo');
    await press('Leave demo');

    expect(screen.getByText('Welcome to Klarzeit')).toBeOnTheScreen();
    expect(controls.requests).toEqual([]);
    expect(controls.listFiles()).toEqual([]);
    expect(controls.reminders).toEqual([]);
  });
});
