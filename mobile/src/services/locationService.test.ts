import { defaultPosition } from '../../../dev/fake-device/fakeState';
import { flushPromises } from '../testing/createTestEnvironment';
import { startTestSession, startWorkday } from '../testing/startTestSession';

test('acceptance check 6: a Start 500 m from the site is flagged far', async () => {
  const { controls, startEntry, loadView, assignment } = await startWorkday();
  const position = { ...defaultPosition, lat: defaultPosition.lat + 0.0045 };
  controls.update({ position, isOnline: false });
  await startEntry(assignment.id);

  expect((await loadView(assignment.id)).timeEntry.gpsFixes).toMatchObject([
    { flag: 'far', distanceM: expect.closeTo(500, -1) },
  ]);
});

test('acceptance check 7: without permission the timer runs, with a no_location fix', async () => {
  const { controls, startEntry, api, assignment } = await startWorkday();
  controls.update({ locationPermission: 'denied' });
  await startEntry(assignment.id);

  expect(api.timeEntries).toMatchObject([
    { status: 'running', gpsFixes: [{ flag: 'no_location' }] },
  ]);
});

test('the first Start asks for the permission and uses it', async () => {
  const { controls, startEntry, api, assignment } = await startWorkday();
  controls.update({ locationPermission: 'undetermined' });
  await startEntry(assignment.id);

  expect(api.timeEntries[0].gpsFixes).toMatchObject([{ flag: 'ok' }]);
});

test('Start finishes while GPS and network hang', async () => {
  const { controls, session, loadView, api, assignment } = await startWorkday();
  controls.update({ position: 'hanging' });
  api.handleRequest = () => new Promise(() => undefined);

  expect(await session.startTimeEntry(assignment.id)).toEqual({ status: 'ok' });
  expect((await loadView(assignment.id)).status).toBe('running');
});

test('a fix is held for 10 s, then sent as no_location', async () => {
  const { controls, startEntry, advanceTime, api, assignment } = await startWorkday();
  controls.update({ position: 'hanging' });
  await startEntry(assignment.id);
  await advanceTime(9999);
  expect(api.timeEntries[0].gpsFixes).toEqual([]);

  await advanceTime(1);
  expect(api.timeEntries[0].gpsFixes).toMatchObject([{ flag: 'no_location' }]);
});

test('a late position keeps the time of the tap', async () => {
  const { device, startEntry, advanceTime, api, assignment } = await startWorkday();
  let resolvePosition;
  device.location.getPosition = () => new Promise(resolve => (resolvePosition = resolve));
  await startEntry(assignment.id);
  await advanceTime(7000);
  resolvePosition(defaultPosition);
  await flushPromises();

  expect(api.timeEntries[0].gpsFixes).toMatchObject([
    { flag: 'ok', capturedAt: '2027-01-12T07:00:00.000Z' },
  ]);
});

test.each([
  [4000, [[6000]]],
  [12_000, []],
])('after a permission dialog of %i ms, GPS is asked with %j', async (dialogMs, expectedCalls) => {
  const { device, controls, startEntry, assignment } = await startWorkday();
  controls.update({ locationPermission: 'undetermined' });
  device.location.requestPermission = async () => {
    controls.advanceTime(dialogMs);
    return 'granted';
  };
  const getPosition = jest.spyOn(device.location, 'getPosition');
  await startEntry(assignment.id);

  expect(getPosition.mock.calls).toEqual(expectedCalls);
});

test('a failing location service gives a no_location fix', async () => {
  const { device, startEntry, api, assignment } = await startWorkday();
  device.location.getPosition = () => Promise.reject(new Error('no provider'));
  await startEntry(assignment.id);

  expect(api.timeEntries[0].gpsFixes).toMatchObject([{ flag: 'no_location' }]);
});

test('a restart while a fix is held leaves exactly one fix', async () => {
  const workday = await startWorkday();
  workday.controls.update({ position: 'hanging' });
  await workday.startEntry(workday.assignment.id);
  await workday.services.stopApp();
  await startTestSession(workday);

  expect(workday.api.timeEntries[0].gpsFixes).toMatchObject([{ flag: 'no_location' }]);
});

test('coordinates are erased from the phone once the server has them', async () => {
  const { device, controls, session, startEntry, assignment } = await startWorkday();
  controls.update({ position: { ...defaultPosition, lat: 50.123456 }, isOnline: false });
  await startEntry(assignment.id);
  const connection = await device.sqlite.open(controls.listFiles()[0]);
  const dumpTables = async () =>
    JSON.stringify([
      await connection.execute('SELECT * FROM sync_ops'),
      await connection.execute('SELECT * FROM time_entries'),
    ]);
  expect(await dumpTables()).toContain('50.123456');

  controls.update({ isOnline: true });
  await session.syncNow();
  expect(await dumpTables()).not.toContain('50.123456');
});

test('the crash report of a failed write holds no coordinates', async () => {
  const { device, controls, startEntry, assignment } = await startWorkday();
  device.location.getPosition = async () => {
    controls.update({ isDiskFull: true });
    return defaultPosition;
  };
  await startEntry(assignment.id);

  expect(controls.crashReports[0].message).toBe('database or disk is full');
});
