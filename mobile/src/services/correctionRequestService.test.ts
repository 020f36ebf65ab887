import { flushPromises } from '../testing/createTestEnvironment';
import { startWorkday } from '../testing/startTestSession';

const forgotStart = { reason: 'forgot_start', start: '08:00', stop: '10:00', note: 'No signal' };

async function setUp() {
  const workday = await startWorkday();
  const loadAssignment = () => workday.loadView(workday.assignment.id);
  async function requestCorrection(input) {
    const [target] = (await loadAssignment()).correctionTargets;
    const result = await workday.session.requestCorrection(target, input);
    await flushPromises();
    return result;
  }
  return { ...workday, loadAssignment, requestCorrection };
}

test('a request made offline is sent after reconnecting', async () => {
  const { controls, advanceTo, requestCorrection, loadAssignment, api, assignment } = await setUp();
  controls.update({ isOnline: false });
  advanceTo('11:00');
  await requestCorrection(forgotStart);
  expect((await loadAssignment()).correctionRequests).toMatchObject([{ isUnsent: true }]);

  controls.update({ isOnline: true });
  await flushPromises();
  expect(api.correctionRequests).toMatchObject([
    {
      assignmentId: assignment.id,
      timeEntryId: null,
      startedAt: '2027-01-12T07:00:00.000Z',
      stoppedAt: '2027-01-12T09:00:00.000Z',
      note: 'No signal',
    },
  ]);
});

test('a request for an open entry stops it at the current time', async () => {
  const { startEntry, advanceTo, requestCorrection, api, assignment } = await setUp();
  const timeEntryId = await startEntry(assignment.id);
  advanceTo('15:00');
  await requestCorrection({ ...forgotStart, reason: 'forgot_stop' });

  expect(api.timeEntries).toMatchObject([{ stoppedAt: '2027-01-12T14:00:00.000Z' }]);
  expect(api.correctionRequests).toMatchObject([{ timeEntryId }]);
});

test('a double tap sends one request', async () => {
  const { session, advanceTo, loadAssignment, api } = await setUp();
  advanceTo('11:00');
  const [target] = (await loadAssignment()).correctionTargets;
  await Promise.all([1, 2].map(() => session.requestCorrection(target, forgotStart)));
  await flushPromises();

  expect(api.correctionRequests).toHaveLength(1);
});

test('times in the future are refused, and the timer keeps running', async () => {
  const { startEntry, requestCorrection, loadAssignment, assignment } = await setUp();
  await startEntry(assignment.id);

  expect(await requestCorrection({ ...forgotStart, reason: 'forgot_stop' })).toBe('invalid');
  expect((await loadAssignment()).status).toBe('running');
});

test('a full disk is reported, and stores no request', async () => {
  const { controls, advanceTo, requestCorrection, loadAssignment } = await setUp();
  advanceTo('11:00');
  controls.update({ isDiskFull: true });

  expect(await requestCorrection(forgotStart)).toBe('storage_failed');
  expect((await loadAssignment()).correctionRequests).toEqual([]);
});

test('a request that cannot be stored leaves the timer running', async () => {
  const { device, controls, startEntry, advanceTo, requestCorrection, loadAssignment, assignment } =
    await setUp();
  await startEntry(assignment.id);
  advanceTo('15:00');
  const connection = await device.sqlite.open(controls.listFiles()[0]);
  await connection.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON correction_requests BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END",
  );

  expect(await requestCorrection({ ...forgotStart, reason: 'forgot_stop' })).toBe('storage_failed');
  expect((await loadAssignment()).status).toBe('running');
});

test("the manager's reason for declining reaches the hours", async () => {
  const { session, advanceTo, requestCorrection, api } = await setUp();
  advanceTo('11:00');
  await requestCorrection(forgotStart);
  const outcome = { status: 'declined', declineReason: 'The site was closed' };
  Object.assign(api.correctionRequests[0], outcome);
  await session.syncNow();

  const records = await session.loadHoursRecords({ from: '2027-01-01', to: '2027-01-31' });
  expect(records.correctionRequests).toMatchObject([outcome]);
});
