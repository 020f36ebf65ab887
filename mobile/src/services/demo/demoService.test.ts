import { addDays, dayMs, toLocalDate } from '../../domain/companyTime';
import { buildTodayView } from '../../domain/todayView';
import { selectProfile } from '../../store/store';
import { createTestEnvironment, flushPromises } from '../../testing/createTestEnvironment';
import { startTestSession } from '../../testing/startTestSession';

async function launchDemo(environment, code = 'demo') {
  const demo = await startTestSession({ ...environment, code });
  async function loadToday() {
    const { utcOffsets } = selectProfile(demo.getState());
    const now = environment.device.clock.now();
    const today = toLocalDate(now, utcOffsets);
    const range = { from: addDays(today, -1), to: addDays(today, 1) };
    return buildTodayView(await demo.session.loadRangeRecords(range), { now, utcOffsets });
  }
  return { ...environment, ...demo, loadToday, controls: environment.device.controls };
}

async function startDemoEntry() {
  const demo = await launchDemo(await createTestEnvironment());
  const entryId = await demo.startEntry((await demo.loadToday()).hero.id);
  return { ...demo, entryId };
}

test('acceptance check 10: the demo makes no request and leaves nothing', async () => {
  const { services, controls } = await startDemoEntry();
  expect(controls.reminders).toHaveLength(2);
  await services.signOut();

  expect(controls.requests).toEqual([]);
  expect(controls.listFiles()).toEqual([]);
  expect(controls.reminders).toEqual([]);
});

test.each([' Demo ', 'DEMO', 'демо'])('%j opens the demo offline', async code => {
  const environment = await createTestEnvironment();
  environment.device.controls.update({ isOnline: false });

  expect((await launchDemo(environment, code)).getState().auth.isDemo).toBe(true);
});

test.each([
  ['2027-01-12T00:01:00+01:00', 60],
  ['2027-01-17T23:59:00+01:00', 60],
  ['2027-03-01T12:07:00+05:45', 345],
  ['2027-12-31T20:00:00-08:00', -480],
])('at %s something can be started', async (now, utcOffsetMinutes) => {
  const { loadToday } = await launchDemo(await createTestEnvironment({ now, utcOffsetMinutes }));

  expect((await loadToday()).hero.canStart).toBe(true);
});

test('the history has a correction, an accepted request and a declined one', async () => {
  const { session } = await launchDemo(await createTestEnvironment());
  const records = await session.loadHoursRecords({ from: '2027-01-01', to: '2027-01-31' });

  expect(records.timeEntries.flatMap(entry => entry.corrections)).toHaveLength(1);
  const statuses = records.correctionRequests.map(request => request.status);
  expect(statuses.sort()).toEqual(['accepted', 'declined']);
});

test('nothing waits to be sent in the demo', async () => {
  const { countPendingOps } = await startDemoEntry();

  expect(await countPendingOps()).toBe(0);
});

test('a restart continues the demo', async () => {
  const demo = await startDemoEntry();
  await demo.services.stopApp();

  expect((await (await launchDemo(demo)).loadToday()).hero.status).toBe('running');
});

test('a restart weeks later generates a current plan', async () => {
  const demo = await launchDemo(await createTestEnvironment());
  await demo.services.stopApp();
  demo.advanceTo('14:00', '2027-06-06');

  expect((await (await launchDemo(demo)).loadToday()).hero.canStart).toBe(true);
});

test('a demo left open past midnight generates a current plan', async () => {
  const demo = await launchDemo(await createTestEnvironment());

  demo.advanceTo('00:00', '2027-01-13');
  await flushPromises();

  expect((await demo.loadToday()).hero.canStart).toBe(true);
});

test('a suspended demo generates a current plan on a later day', async () => {
  const demo = await launchDemo(await createTestEnvironment());
  demo.controls.update({ isForeground: false, clockOffsetMs: 5 * dayMs });

  demo.controls.update({ isForeground: true });
  await flushPromises();

  expect((await demo.loadToday()).hero).toMatchObject({ date: '2027-01-17', canStart: true });
});

test('midnight keeps a demo whose timer is open', async () => {
  const demo = await startDemoEntry();

  demo.advanceTo('00:00', '2027-01-13');
  await flushPromises();

  expect((await demo.loadToday()).hero.timeEntry.id).toBe(demo.entryId);
});

test('a second visit starts fresh', async () => {
  const demo = await startDemoEntry();
  await demo.services.signOut();

  expect((await (await launchDemo(demo)).loadToday()).hero.status).toBe('planned');
});

test('a kill while leaving is cleaned up at the next start', async () => {
  const { services, device, controls, launchServices } = await startDemoEntry();
  await services.stopApp();
  await device.storage.removeItem('demoMode');
  await launchServices();

  expect(controls.listFiles()).toEqual([]);
  expect(controls.reminders).toEqual([]);
});
