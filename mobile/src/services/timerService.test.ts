import { createTestEnvironment, flushPromises } from '../testing/createTestEnvironment';
import { startTestSession } from '../testing/startTestSession';

async function setUp() {
  const environment = await createTestEnvironment();
  const { addAssignment } = environment;
  const first = addAssignment({ siteName: 'Praxis', plannedStart: '08:00', plannedEnd: '10:00' });
  const second = addAssignment({ siteName: 'Kita', plannedStart: '08:30', plannedEnd: '11:00' });
  const evening = addAssignment({ siteName: 'Büro', plannedStart: '18:30', plannedEnd: '20:00' });
  return { ...environment, ...(await startTestSession(environment)), first, second, evening };
}

test('acceptance check 3: 08:00 to 10:00 with a 15-minute pause is 6,300 s', async () => {
  const { session, startEntry, loadView, advanceTo, api, first } = await setUp();
  const entryId = await startEntry(first.id);
  advanceTo('09:00');
  await session.pauseTimeEntry(entryId);
  advanceTo('09:15');
  await session.resumeTimeEntry(entryId);
  advanceTo('10:00');
  await session.stopTimeEntry(entryId);
  await flushPromises();

  expect(await loadView(first.id)).toMatchObject({ status: 'done', workedSeconds: 6300 });
  expect(api.timeEntries).toMatchObject([{ workedSeconds: 6300 }]);
});

test('acceptance check 4: a second Start is refused with the open site', async () => {
  const { session, startEntry, loadView, first, second } = await setUp();
  await startEntry(first.id);

  expect(await session.startTimeEntry(second.id)).toEqual({
    status: 'already_open',
    openViewId: first.id,
    siteName: 'Praxis',
  });
  expect((await loadView(second.id)).timeEntry).toBeNull();
});

test('two simultaneous Starts record one entry', async () => {
  const { session, api, first } = await setUp();
  const results = await Promise.all([first.id, first.id].map(session.startTimeEntry));
  await flushPromises();

  expect(results).toEqual([{ status: 'ok' }, { status: 'ignored' }]);
  expect(api.timeEntries).toHaveLength(1);
});

test('Start is refused before the start window', async () => {
  const { session, evening } = await setUp();

  expect(await session.startTimeEntry(evening.id)).toEqual({ status: 'not_startable' });
});

test('a done assignment cannot be started again', async () => {
  const { session, startEntry, first } = await setUp();
  await session.stopTimeEntry(await startEntry(first.id));

  expect(await session.startTimeEntry(first.id)).toEqual({ status: 'not_startable' });
});

test('Resume is ignored while the entry is running', async () => {
  const { session, startEntry, loadView, first } = await setUp();

  expect(await session.resumeTimeEntry(await startEntry(first.id))).toEqual({ status: 'ignored' });
  expect((await loadView(first.id)).timeEntry.gpsFixes).toHaveLength(1);
});

test('Stop ends an open pause', async () => {
  const { session, startEntry, advanceTo, api, first } = await setUp();
  const entryId = await startEntry(first.id);
  advanceTo('09:00');
  await session.pauseTimeEntry(entryId);
  advanceTo('09:30');
  await session.stopTimeEntry(entryId);
  await flushPromises();

  expect(api.timeEntries[0].pauses).toMatchObject([{ endedAt: '2027-01-12T08:30:00.000Z' }]);
});

test('Stop sends the trimmed note', async () => {
  const { session, startEntry, api, first } = await setUp();
  await session.stopTimeEntry(await startEntry(first.id), '  Mop is broken\n');
  await flushPromises();

  expect(api.timeEntries[0].note).toBe('Mop is broken');
});

test('an entry from 18:30 can be stopped at 07:10, and counts 12:40 on its first day', async () => {
  const { session, startEntry, loadView, advanceTo, evening } = await setUp();
  advanceTo('18:30');
  const entryId = await startEntry(evening.id);
  advanceTo('07:10', '2027-01-13');

  expect(await session.stopTimeEntry(entryId)).toEqual({ status: 'ok' });
  expect(await loadView(evening.id)).toMatchObject({
    status: 'done',
    workedSeconds: 45_600,
    timeEntry: { date: '2027-01-12' },
  });
});

test('Stop works after the clock was set back, and worked time is zero', async () => {
  const { session, startEntry, loadView, device, first } = await setUp();
  const entryId = await startEntry(first.id);
  device.controls.update({ clockOffsetMs: -3_600_000 });
  await session.stopTimeEntry(entryId);

  expect(await loadView(first.id)).toMatchObject({ status: 'done', workedSeconds: 0 });
});

test('an open entry can be stopped after its assignment left the plan', async () => {
  const { session, startEntry, loadView, api, first } = await setUp();
  const entryId = await startEntry(first.id);
  api.assignments.shift();
  await session.syncNow();

  expect(await loadView(first.id)).toMatchObject({ assignment: null, status: 'running' });
  expect(await session.stopTimeEntry(entryId)).toEqual({ status: 'ok' });
});

test('a running entry survives an offline restart', async () => {
  const environment = await setUp();
  environment.device.controls.update({ isOnline: false });
  await environment.startEntry(environment.first.id);
  await environment.services.stopApp();

  const { loadView } = await startTestSession(environment);
  expect((await loadView(environment.first.id)).status).toBe('running');
});

test('a Start on a full disk fails and leaves no running timer', async () => {
  const { session, loadView, countPendingOps, device, first } = await setUp();
  device.controls.update({ isDiskFull: true });

  expect(await session.startTimeEntry(first.id)).toEqual({ status: 'storage_failed' });
  expect((await loadView(first.id)).status).toBe('planned');
  expect(await countPendingOps()).toBe(0);
  expect(device.controls.reminders).toEqual([]);
});

test('a Stop that failed on a full disk can be repeated', async () => {
  const { session, startEntry, device, first } = await setUp();
  const entryId = await startEntry(first.id);
  device.controls.update({ isDiskFull: true });
  expect(await session.stopTimeEntry(entryId)).toEqual({ status: 'storage_failed' });

  device.controls.update({ isDiskFull: false });
  expect(await session.stopTimeEntry(entryId)).toEqual({ status: 'ok' });
});
