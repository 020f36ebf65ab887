import { createTestEnvironment } from '../testing/createTestEnvironment';
import { startTestSession, startWorkday } from '../testing/startTestSession';

async function launchSignedOut() {
  const environment = await createTestEnvironment();
  return { ...environment, services: await environment.launchServices() };
}

test("acceptance check 1: a valid code loads that employee's assignments", async () => {
  const { getState, loadView, api, assignment } = await startWorkday();

  expect(getState().auth).toMatchObject({ profile: { employee: api.employee }, isDemo: false });
  expect(await loadView(assignment.id)).toMatchObject({ site: { name: 'Praxis' }, canStart: true });
});

test.each(['k7mp 4xta', ' K7MP-4XTA\n', '\u200fk٧mp٤xta'])('%j signs in', async typedCode => {
  const { services } = await launchSignedOut();

  expect(await services.signIn(typedCode)).toBeNull();
});

test('an incomplete code costs no attempt', async () => {
  const { services, api } = await launchSignedOut();

  expect(await services.signIn('K7MP')).toEqual({ code: 'incomplete' });
  expect(api.requests).toEqual([]);
});

test.each([
  ['revoked', ({ api }) => api.revoke()],
  ['server', ({ api }) => api.failWith(500)],
  ['offline', ({ device }) => device.controls.update({ isOnline: false })],
  ['offline', ({ api }) => (api.handleRequest = async () => ({ status: 200, body: '<html>' }))],
  ['storage', ({ device }) => device.controls.update({ isDiskFull: true })],
])('a refusal of kind %s stores no token (%#)', async (expectedCode, arrange) => {
  const environment = await launchSignedOut();
  arrange(environment);

  expect(await environment.services.signIn(environment.code)).toEqual({ code: expectedCode });
  expect(await environment.device.keychain.getToken()).toBeNull();
});

test('a wrong code is not recognised', async () => {
  const { services } = await launchSignedOut();

  expect(await services.signIn('AAAAAAAA')).toEqual({ code: 'not_recognised' });
});

test('the rate limit says how long to wait', async () => {
  const { services, code } = await launchSignedOut();
  for (let attempt = 0; attempt < 10; attempt++) await services.signIn('AAAAAAAA');

  expect(await services.signIn(code)).toEqual({ code: 'rate_limited', retryAfterSeconds: 900 });
});

test('the device id survives a restart', async () => {
  const { services, launchServices, api } = await launchSignedOut();
  await services.signIn('AAAAAAAA');
  await (await launchServices()).signIn('AAAAAAAA');

  expect(api.requests[1].body).toEqual(api.requests[0].body);
});

test('a token that outlived a reinstall is deleted', async () => {
  const { device, launchServices } = await createTestEnvironment();
  await device.keychain.setToken('from the previous installation');
  await launchServices();

  expect(await device.keychain.getToken()).toBeNull();
});

test('an unreadable keychain fails the start-up and signs nobody out', async () => {
  const { device, signIn, launchServices } = await createTestEnvironment();
  await signIn();
  jest.spyOn(device.keychain, 'getToken').mockRejectedValueOnce(new Error('locked'));
  const services = await launchServices();
  expect(services.store.getState().startup.status).toBe('token_unreadable');

  await services.startApp();
  expect(services.store.getState().auth.status).toBe('signedIn');
});

test("times follow the company's zone on a phone that is set to another", async () => {
  const environment = await createTestEnvironment({
    now: '2027-07-04T22:30:00Z',
    utcOffsetMinutes: -300,
  });
  const night = { siteName: 'Bahnhof', plannedStart: '00:30', plannedEnd: '02:00' };
  const { id } = environment.addAssignment(night);
  const { startEntry, loadView } = await startTestSession(environment);
  environment.device.controls.update({ isOnline: false });
  await startEntry(id);

  expect((await loadView(id)).timeEntry.date).toBe('2027-07-05');
});

test('crash reports carry the employee id only while signed in', async () => {
  const { services, controls, api } = await startWorkday();
  expect(controls.crashReportEmployeeId).toBe(api.employee.id);

  await services.signOut();
  expect(controls.crashReportEmployeeId).toBeNull();
});
