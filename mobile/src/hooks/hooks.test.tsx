import { encodeSignInQr } from '@klarzeit/common';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import {
  createTestEnvironment,
  flushPromises,
  translateKey,
} from '../testing/createTestEnvironment';
import {
  CoreProvider,
  useSession,
  useSignIn,
  useStartup,
  useTimerActions,
  useToday,
  useWorkedSeconds,
} from '.';
import { buildTimeEntry } from '../testing/buildRecords';

function SessionGate({ expectedStatus, children }) {
  const isReady = useStartup().status === 'ready';
  return useSession().status === expectedStatus && isReady ? children : null;
}

async function renderCoreHook(useHook, device, expectedStatus = 'signedIn') {
  const wrapper = ({ children }) => (
    <CoreProvider device={device} translate={translateKey}>
      <SessionGate expectedStatus={expectedStatus}>{children}</SessionGate>
    </CoreProvider>
  );
  const { result } = renderHook(useHook, { wrapper });
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}

/** Runs `action` inside `act`, until the services and react-query have finished. */
async function runAction(action) {
  let result;
  await act(async () => {
    result = await action();
    await flushPromises();
    await flushPromises();
  });
  return result;
}

async function renderToday(plannedStart = '08:00') {
  const environment = await createTestEnvironment();
  const { id } = environment.addAssignment({ siteName: 'Kita', plannedStart, plannedEnd: '12:00' });
  await environment.signIn();
  const useHooks = jest.fn(() => ({ today: useToday().data, timer: useTimerActions() }));
  const result = await renderCoreHook(useHooks, environment.device);
  await runAction(flushPromises);
  const { controls } = environment.device;
  return { ...environment, controls, result, useHooks, assignmentId: id };
}

test('Start vibrates and shows the running entry', async () => {
  const { result, controls, assignmentId } = await renderToday();
  await runAction(() => result.current.timer.start(assignmentId));

  expect(result.current.today.hero.status).toBe('running');
  expect(controls.vibrationCount).toBe(1);
});

test('the second tap of a double tap on Start does not pause', async () => {
  const { result, controls, assignmentId } = await renderToday();
  await runAction(() => result.current.timer.start(assignmentId));
  const pause = () => result.current.timer.pause(result.current.today.hero.timeEntry.id);
  expect(await runAction(pause)).toEqual({ status: 'ignored' });

  await runAction(() => controls.advanceTime(600));
  expect(await runAction(pause)).toEqual({ status: 'ok' });
});

test('Start becomes possible when its window opens, without a write', async () => {
  const { result, controls } = await renderToday('09:01');
  expect(result.current.today.hero.canStart).toBe(false);

  await runAction(() => controls.advanceTime(60_000));
  expect(result.current.today.hero.canStart).toBe(true);
});

test("a running timer's seconds do not re-render Today", async () => {
  const { result, controls, useHooks, assignmentId } = await renderToday();
  await runAction(() => result.current.timer.start(assignmentId));
  await runAction(() => controls.advanceTime(1000));
  useHooks.mockClear();
  await runAction(() => controls.advanceTime(1000));

  expect(useHooks).not.toHaveBeenCalled();
});

test('worked seconds catch up when the app returns to the foreground', async () => {
  const { device } = await createTestEnvironment();
  const entry = buildTimeEntry('a', '08:00', null);
  const result = await renderCoreHook(() => useWorkedSeconds(entry), device, 'signedOut');
  await runAction(() => device.controls.update({ isForeground: false }));
  await runAction(() => device.controls.update({ isForeground: true, clockOffsetMs: 90_000 }));

  expect(result.current).toBe(90);
});

test('a QR code that stays in front of the camera costs one attempt', async () => {
  const { device, api } = await createTestEnvironment();
  const result = await renderCoreHook(useSignIn, device, 'signedOut');
  for (let frame = 0; frame < 3; frame++) {
    await runAction(() => result.current.handleScan(encodeSignInQr('AAAAAAAA')));
  }

  expect(api.requests).toHaveLength(1);
  expect(result.current.error.code).toBe('not_recognised');
});

test('a foreign QR code costs no attempt', async () => {
  const { device, api } = await createTestEnvironment();
  const result = await renderCoreHook(useSignIn, device, 'signedOut');
  await runAction(() => result.current.handleScan('https://example.com'));

  expect(api.requests).toEqual([]);
  expect(result.current.error.code).toBe('foreign_qr');
});
