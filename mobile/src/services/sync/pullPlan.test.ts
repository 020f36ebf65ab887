import { correctTimeEntry } from '../../../../dev/fake-api/fakePlan';
import { flushPromises } from '../../testing/createTestEnvironment';
import { startTestSession, startWorkday } from '../../testing/startTestSession';

/** Taps Stop while a plan with the open entry is on its way, and lets no later request through. */
async function stopDuringPull({ api, session, addAssignment }, entryId) {
  addAssignment({ siteName: 'Kita', plannedStart: '12:00', plannedEnd: '13:00' });
  const { handleRequest } = api;
  jest.spyOn(api, 'handleRequest').mockImplementationOnce(async request => {
    const response = await handleRequest(request);
    await session.stopTimeEntry(entryId);
    api.failWith(503);
    return response;
  });
  await session.syncNow();
  await flushPromises();
}

test('acceptance check 8: a moved assignment shows its new time after a sync', async () => {
  const { session, loadView, assignment } = await startWorkday();
  assignment.plannedStart = '14:00';
  await session.syncNow();

  expect((await loadView(assignment.id)).assignment.plannedStart).toBe('14:00');
});

test('a deleted assignment disappears', async () => {
  const { session, loadView, api, assignment } = await startWorkday();
  api.assignments.pop();
  await session.syncNow();

  expect(await loadView(assignment.id)).toBeNull();
});

test('an unchanged plan is confirmed by its ETag, and counts as a sync', async () => {
  const { session, device, advanceTime, api } = await startWorkday();
  await advanceTime(60_000);
  await session.syncNow();

  expect(api.requests.at(-1).ifNoneMatch).toBe('"1"');
  expect((await session.loadQueueStatus()).lastSyncAt).toBe(device.clock.now());
});

test('a new week requests its own range without the old ETag', async () => {
  const { advanceTo, api } = await startWorkday();
  advanceTo('08:00', '2027-01-18');
  await flushPromises();

  const { query, ifNoneMatch } = api.requests.at(-1);
  expect(query).toEqual({ from: '2026-11-23', to: '2027-02-21' });
  expect(ifNoneMatch).toBeUndefined();
});

test("a captive portal's page leaves the plan as it is", async () => {
  const { session, loadView, getState, api, assignment } = await startWorkday();
  api.handleRequest = async () => ({ status: 200, body: '<html>' });
  await session.syncNow();

  expect(await loadView(assignment.id)).not.toBeNull();
  expect(getState().sync.failure).toBe('unreachable');
});

test('a full disk leaves the plan as it is', async () => {
  const { session, loadView, getState, controls, assignment } = await startWorkday();
  assignment.plannedStart = '14:00';
  controls.update({ isDiskFull: true });
  await session.syncNow();

  expect((await loadView(assignment.id)).assignment.plannedStart).toBe('08:00');
  expect(getState().sync.failure).toBe('storage');
});

test('a pull does not undo an unsent Stop', async () => {
  const workday = await startWorkday();
  const { assignment, startEntry, loadView } = workday;
  await stopDuringPull(workday, await startEntry(assignment.id));

  expect(await loadView(assignment.id)).toMatchObject({
    status: 'done',
    timeEntry: { isUnsent: true },
  });
});

test('a correction replaces an unsent Stop, whose ops stay queued', async () => {
  const workday = await startWorkday();
  const { api, assignment, startEntry, loadView, countPendingOps } = workday;
  const entryId = await startEntry(assignment.id);
  correctTimeEntry(api.timeEntries[0], { stoppedAt: '2027-01-12T08:00:00Z', reason: 'Left' });
  await stopDuringPull(workday, entryId);

  expect(await loadView(assignment.id)).toMatchObject({
    workedSeconds: 3600,
    timeEntry: { corrections: [{ reason: 'Left' }] },
  });
  expect(await countPendingOps()).toBe(2);
});

test('an open entry is restored after a new sign-in', async () => {
  const workday = await startWorkday();
  await workday.session.pauseTimeEntry(await workday.startEntry(workday.assignment.id));
  await flushPromises();
  await workday.services.signOut();

  const { loadView } = await startTestSession(workday);
  expect((await loadView(workday.assignment.id)).status).toBe('paused');
});

test('a site is renamed for an unsent entry too', async () => {
  const workday = await startWorkday();
  const entryId = await workday.startEntry(workday.assignment.id);
  workday.api.sites[0].name = 'Zahnarzt';
  await stopDuringPull(workday, entryId);

  expect((await workday.loadView(workday.assignment.id)).site.name).toBe('Zahnarzt');
});
