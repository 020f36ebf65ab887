import { flushPromises } from '../../testing/createTestEnvironment';
import { startWorkday } from '../../testing/startTestSession';

async function setUp() {
  const workday = await startWorkday();
  const { api } = workday;
  /** Returns how many requests `action` causes. */
  async function countRequests(action) {
    const countBefore = api.requests.length;
    await action();
    await flushPromises();
    return api.requests.length - countBefore;
  }
  return {
    ...workday,
    countRequests,
    countRequestsAfter: durationMs => countRequests(() => workday.advanceTime(durationMs)),
    getSocket: () => [...workday.sockets].at(-1),
  };
}

async function setUpAfterFailure() {
  const workday = await setUp();
  workday.api.failWith(500);
  await workday.session.syncNow();
  return workday;
}

test('the phone syncs every 2 minutes', async () => {
  const { countRequestsAfter } = await setUp();

  expect(await countRequestsAfter(119_999)).toBe(0);
  expect(await countRequestsAfter(1)).toBe(1);
});

test('the phone does not poll in the background', async () => {
  const { controls, countRequestsAfter } = await setUp();
  controls.update({ isForeground: false });

  expect(await countRequestsAfter(3_600_000)).toBe(0);
});

test('failures are retried after 30 s, then 60 s, then 120 s', async () => {
  const { countRequestsAfter } = await setUpAfterFailure();

  for (const delayMs of [30_000, 60_000, 120_000]) {
    expect(await countRequestsAfter(delayMs - 1)).toBe(0);
    expect(await countRequestsAfter(1)).toBe(1);
  }
});

test('a timer action respects the backoff', async () => {
  const { countRequests, startEntry, assignment } = await setUpAfterFailure();

  expect(await countRequests(() => startEntry(assignment.id))).toBe(0);
});

test.each(['isOnline', 'isForeground'])('regaining %s bypasses the backoff', async field => {
  const { controls, countRequests } = await setUpAfterFailure();
  controls.update({ [field]: false });

  expect(await countRequests(() => controls.update({ [field]: true }))).toBe(1);
});

test('after a long time offline, a failed reconnect is retried in 30 s', async () => {
  const { controls, advanceTime, countRequestsAfter, api } = await setUp();
  controls.update({ isOnline: false });
  for (let attempt = 0; attempt < 8; attempt++) await advanceTime(1_800_000);
  api.failWith(502);
  controls.update({ isOnline: true });
  await flushPromises();

  expect(await countRequestsAfter(30_000)).toBe(1);
});

test('simultaneous triggers share one sync', async () => {
  const { session, countRequests } = await setUp();

  expect(await countRequests(() => Promise.all([1, 2, 3].map(() => session.syncNow())))).toBe(1);
});

test.each(['onOpen', 'onMessage', 'onClose'])('the socket event %s pulls the plan', async event => {
  const { getSocket, countRequests } = await setUp();
  if (event !== 'onOpen') await countRequests(() => getSocket().onOpen());

  expect(await countRequests(() => getSocket()[event]('{"type":"plan_changed"}'))).toBe(1);
});

test('a failed socket reconnects after 1 s, then 2 s', async () => {
  const { getSocket, advanceTime } = await setUp();

  for (const delayMs of [1000, 2000]) {
    const failedSocket = getSocket();
    failedSocket.onClose();
    await advanceTime(delayMs - 1);
    expect(getSocket()).toBe(failedSocket);
    await advanceTime(1);
    expect(getSocket()).not.toBe(failedSocket);
  }
});

test('the socket is open only in the foreground', async () => {
  const { controls, sockets } = await setUp();
  controls.update({ isForeground: false });
  expect(sockets.size).toBe(0);

  controls.update({ isForeground: true });
  expect(sockets.size).toBe(1);
});

test('sign-out ends the socket and the polling', async () => {
  const { services, sockets, countRequestsAfter } = await setUp();
  await services.signOut();

  expect(sockets.size).toBe(0);
  expect(await countRequestsAfter(3_600_000)).toBe(0);
});
