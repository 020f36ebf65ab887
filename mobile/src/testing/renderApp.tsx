import '@shopify/flash-list/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { FakeState } from '../../../dev/fake-device/fakeState';
import { App } from '../App';
import {
  createTestEnvironment,
  flushPromises,
  type TestEnvironment,
} from './createTestEnvironment';

type AssignmentInput = Parameters<TestEnvironment['addAssignment']>[0];
type EnvironmentOptions = NonNullable<Parameters<typeof createTestEnvironment>[0]>;

export const officeAssignment = {
  siteName: 'Kanzlei Weber',
  plannedStart: '08:00',
  plannedEnd: '10:00',
};

export const clinicAssignment = {
  siteName: 'Praxis am Park',
  plannedStart: '08:30',
  plannedEnd: '11:30',
};

/** A write, its sync and the queries that both invalidate each take a turn of the event loop. */
const settleTurnCount = 4;

/** Runs `action`, then waits for the work that it starts and the renders that follow. */
export async function runAndSettle(action?: () => unknown): Promise<void> {
  await act(async () => void action?.());
  for (let turn = 0; turn < settleTurnCount; turn++) await act(flushPromises);
}

/** Launches the app on the environment's device. A second call is a restart. */
export async function renderApp({ device }: Pick<TestEnvironment, 'device'>): Promise<void> {
  // Without native measurements, a SafeAreaProvider starts from the metrics of its parent.
  render(
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: 390, height: 844 }}>
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <App device={device} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
  await runAndSettle();
}

export async function restartApp(environment: TestEnvironment): Promise<void> {
  await runAndSettle(screen.unmount);
  await renderApp(environment);
}

/** Opens Today for a signed-in employee who has `assignments`. */
export async function renderSignedInApp(
  assignments: AssignmentInput[] = [officeAssignment],
  options: EnvironmentOptions = {},
): Promise<TestEnvironment> {
  const environment = await createTestEnvironment(options);
  assignments.forEach(environment.addAssignment);
  await environment.signIn();
  await renderApp(environment);
  return environment;
}

export async function renderSignedOutApp(options: EnvironmentOptions = {}) {
  const environment = await createTestEnvironment(options);
  await renderApp(environment);
  return environment;
}

/** Presses the topmost match: a sheet's or a card's comes after the screen's or the hero's. */
export function press(name: string | RegExp, role = 'button'): Promise<void> {
  const element = screen.getAllByRole(role, { name }).at(-1);
  return runAndSettle(() => fireEvent.press(element));
}

export function typeText(label: string, text: string): Promise<void> {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function advanceTo(environment: TestEnvironment, time: string, date?: string) {
  return runAndSettle(() => environment.advanceTo(time, date));
}

export function updateDevice({ device }: TestEnvironment, changes: Partial<FakeState>) {
  return runAndSettle(() => device.controls.update(changes));
}

export async function signInWithCode(code: string): Promise<void> {
  await typeText('Your code', code);
  await press('Sign in');
}

export async function stopTimer(): Promise<void> {
  await press('Stop');
  await press('Stop and save');
}

/** Starts at the current time, and stops at `stopTime`. */
export async function recordShift(environment: TestEnvironment, stopTime: string): Promise<void> {
  await press('Start');
  await advanceTo(environment, stopTime);
  await stopTimer();
}
