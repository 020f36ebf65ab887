import { openDatabase } from '../../db/database';
import { listSyncOps } from '../../db/syncOpRepository';
import { flushPromises } from '../../testing/createTestEnvironment';
import { startWorkday } from '../../testing/startTestSession';
import { enqueueChanges } from './enqueueChanges';

const shiftOpCount = 8;

async function recordShiftOffline() {
  const workday = await startWorkday();
  const { controls, session, api } = workday;
  controls.update({ isOnline: false });
  const entryId = await workday.startEntry(workday.assignment.id);
  await session.pauseTimeEntry(entryId);
  await session.resumeTimeEntry(entryId);
  await session.stopTimeEntry(entryId);
  await flushPromises();
  return {
    ...workday,
    entryId,
    async reconnect() {
      controls.update({ isOnline: true });
      await flushPromises();
    },
    listBatches: () => api.requests.filter(({ route }) => route === 'POST /sync').map(r => r.body),
    openFile: () => openDatabase(workday.device.sqlite, controls.listFiles()[0]),
  };
}

test('acceptance check 5: an offline shift arrives as one entry with four fixes', async () => {
  const { reconnect, countPendingOps, api } = await recordShiftOffline();
  expect(await countPendingOps()).toBe(shiftOpCount);

  await reconnect();
  expect(await countPendingOps()).toBe(0);
  expect(api.timeEntries).toMatchObject([{ status: 'done', gpsFixes: { length: 4 } }]);
});

test('a batch whose reply was lost is resent with the same ops', async () => {
  const { reconnect, session, listBatches, api } = await recordShiftOffline();
  const { handleRequest } = api;
  jest
    .spyOn(api, 'handleRequest')
    .mockImplementationOnce(request => handleRequest(request).then(() => Promise.reject()));
  await reconnect();
  await session.syncNow();

  const [lostBatch, resentBatch] = listBatches();
  expect(resentBatch.ops).toEqual(lostBatch.ops);
  expect(api.timeEntries).toMatchObject([{ gpsFixes: { length: 4 } }]);
});

test.each([
  ["a captive portal's page", { status: 200, body: '<html>' }],
  ['a reply without results', { status: 200, body: { results: [], accessRevoked: false } }],
  ['a server error', { status: 500, body: { code: 'internal' } }],
])('%s dequeues nothing', async (_, response) => {
  const { reconnect, countPendingOps, api } = await recordShiftOffline();
  api.handleRequest = async () => response;
  await reconnect();

  expect(await countPendingOps()).toBe(shiftOpCount);
});

test('an op answered "retry" stays queued, with its attempt recorded', async () => {
  const { reconnect, openFile, api } = await recordShiftOffline();
  jest.spyOn(api, 'handleRequest').mockImplementationOnce(async ({ body }) => {
    const results = body.ops.map(({ id }, index) => ({ id, status: index ? 'accepted' : 'retry' }));
    return { status: 200, body: { results, accessRevoked: false } };
  });
  await reconnect();

  const filter = { afterSequence: 0, excludedRecordIds: [], limit: 10 };
  const ops = await (await openFile()).runTransaction(tx => listSyncOps(tx, filter));
  expect(ops).toMatchObject([{ sequence: 1, lastError: 'retry' }]);
});

test('a rejected entry leaves the queue and stays visible', async () => {
  const { reconnect, countPendingOps, loadView, api, assignment } = await recordShiftOffline();
  api.assignments.pop();
  await reconnect();

  expect(await countPendingOps()).toBe(0);
  expect((await loadView(assignment.id)).timeEntry).toMatchObject({ isRejected: true });
});

test.each([
  ['short', ''],
  ['long', 'ح\u0001€'.repeat(166)],
])('1,200 ops with %s notes are sent in batches within 500 ops and 1 MB', async (_, note) => {
  const workday = await recordShiftOffline();
  const { device, entryId, assignment } = workday;
  const payload = { assignmentId: assignment.id, startedAt: '2027-01-12T07:00:00Z', note };
  const change = { table: 'time_entries', recordId: entryId, ownerId: entryId, payload };
  const database = await workday.openFile();
  await database.runTransaction(tx => enqueueChanges(tx, device, Array(1200).fill(change)));
  await workday.reconnect();

  const batches = workday.listBatches();
  expect(batches.flatMap(batch => batch.ops)).toHaveLength(1200 + shiftOpCount);
  for (const batch of batches) {
    expect(batch.ops.length).toBeLessThanOrEqual(500);
    expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(1_000_000);
  }
});

test("a batch carries the phone's clock, however wrong", async () => {
  const { reconnect, listBatches, controls } = await recordShiftOffline();
  controls.update({ clockOffsetMs: -30 * 60_000 });
  await reconnect();

  expect(listBatches()[0].deviceTime).toBe('2027-01-12T06:30:00.000Z');
});
