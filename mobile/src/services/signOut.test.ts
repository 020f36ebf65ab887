import { createFakeApi } from '../../../dev/fake-api/createFakeApi';
import { flushPromises } from '../testing/createTestEnvironment';
import { startTestSession, startWorkday } from '../testing/startTestSession';

async function recordUnsentEntry() {
  const workday = await startWorkday();
  workday.api.failWith(503);
  await workday.session.stopTimeEntry(await workday.startEntry(workday.assignment.id));
  await flushPromises();
  workday.api.failWith(null);
  return workday;
}

test('sign-out with an empty queue leaves no token, file or reminder', async () => {
  const { services, device, controls, startEntry, assignment } = await startWorkday();
  await startEntry(assignment.id);
  await services.signOut();

  expect(await device.keychain.getToken()).toBeNull();
  expect(controls.listFiles()).toEqual([]);
  expect(controls.reminders).toEqual([]);
});

test('sign-out with unsent ops deletes the plan', async () => {
  const { services, device, controls } = await recordUnsentEntry();
  await services.signOut();

  const connection = await device.sqlite.open(controls.listFiles()[0]);
  expect(await connection.execute('SELECT * FROM assignments')).toEqual([]);
});

test("unsent ops are sent at the same employee's next sign-in", async () => {
  const workday = await recordUnsentEntry();
  await workday.services.signOut();
  await startTestSession(workday);

  expect(workday.api.timeEntries).toMatchObject([{ status: 'done' }]);
});

test("unsent ops never travel with another employee's token", async () => {
  const workday = await recordUnsentEntry();
  await workday.services.signOut();
  const colleagueApi = createFakeApi({ code: 'BBBBBBBB' });
  workday.api.handleRequest = colleagueApi.handleRequest;
  await startTestSession({ ...workday, code: colleagueApi.code });

  expect(colleagueApi.requests.map(({ route }) => route)).toEqual(['POST /auth/code', 'GET /plan']);
});

test('a kill after the token was deleted is cleaned up at the next start', async () => {
  const { services, device, controls, launchServices } = await startWorkday();
  await services.stopApp();
  await device.keychain.deleteToken();
  await launchServices();

  expect(controls.listFiles()).toEqual([]);
});

test('a plan that arrives after sign-out is not stored', async () => {
  const { services, session, controls, api, addAssignment } = await startWorkday();
  addAssignment({ siteName: 'Kita', plannedStart: '12:00', plannedEnd: '13:00' });
  const { handleRequest } = api;
  api.handleRequest = request => services.signOut().then(() => handleRequest(request));
  await session.syncNow();

  expect(controls.listFiles()).toEqual([]);
  expect(controls.crashReports).toEqual([]);
});

test('draining the queue succeeds whatever the backoff', async () => {
  const { services } = await recordUnsentEntry();

  expect(await services.drainQueue()).toBe(true);
});

test('draining the queue fails offline', async () => {
  const { services, controls } = await recordUnsentEntry();
  controls.update({ isOnline: false });

  expect(await services.drainQueue()).toBe(false);
});

test('acceptance check 12: after revocation the queue is pushed, then the phone signs out', async () => {
  const { session, getState, api } = await recordUnsentEntry();
  api.revoke();
  await session.syncNow();

  expect(api.timeEntries).toMatchObject([{ status: 'done' }]);
  expect(getState().auth).toEqual({ status: 'signedOut', reason: 'revoked' });
});

test('revocation with an empty queue signs out at the next pull', async () => {
  const { session, getState, api } = await startWorkday();
  api.revoke();
  await session.syncNow();

  expect(getState().auth).toEqual({ status: 'signedOut', reason: 'revoked' });
});

test('revocation with an open timer waits for its Stop', async () => {
  const { session, startEntry, getState, api, assignment } = await startWorkday();
  const entryId = await startEntry(assignment.id);
  api.revoke();
  await session.syncNow();
  expect(getState().auth).toMatchObject({ status: 'signedIn', isRevoked: true });

  await session.stopTimeEntry(entryId);
  await flushPromises();
  expect(api.timeEntries[0].gpsFixes).toHaveLength(2);
  expect(getState().auth.status).toBe('signedOut');
});

test('a 401 signs out and keeps the unsent ops', async () => {
  const { session, getState, controls, api } = await recordUnsentEntry();
  api.failWith(401);
  await session.syncNow();

  expect(getState().auth).toEqual({ status: 'signedOut', reason: 'expired' });
  expect(controls.listFiles()).toHaveLength(1);
});

test("a proxy's own 401 page signs nobody out", async () => {
  const { session, getState, api } = await startWorkday();
  api.handleRequest = async () => ({ status: 401, body: '<html>Log in to the Wi-Fi</html>' });
  await session.syncNow();

  expect(getState().auth.status).toBe('signedIn');
});
