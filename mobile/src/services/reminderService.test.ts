import { correctTimeEntry } from '../../../dev/fake-api/fakePlan';
import { parseBerlinTime } from '../testing/buildRecords';
import { flushPromises } from '../testing/createTestEnvironment';
import { startTestSession, startWorkday } from '../testing/startTestSession';

async function startRunningEntry() {
  const workday = await startWorkday();
  return { ...workday, entryId: await workday.startEntry(workday.assignment.id) };
}

test('Start schedules reminders after 14 hours and 15 minutes after the planned end', async () => {
  const { controls } = await startRunningEntry();

  expect(controls.reminders).toMatchObject([
    { triggerAt: parseBerlinTime('22:00'), body: 'en reminder.maxDurationBody Praxis' },
    { triggerAt: parseBerlinTime('10:15'), body: 'en reminder.plannedEndBody Praxis' },
  ]);
});

test('Stop cancels the reminders', async () => {
  const { controls, session, entryId } = await startRunningEntry();
  await session.stopTimeEntry(entryId);
  await flushPromises();

  expect(controls.reminders).toEqual([]);
});

test('a correction that closes the entry cancels the reminders', async () => {
  const { controls, session, api } = await startRunningEntry();
  correctTimeEntry(api.timeEntries[0], { stoppedAt: '2027-01-12T09:00:00Z', reason: 'Left' });
  await session.syncNow();
  await flushPromises();

  expect(controls.reminders).toEqual([]);
});

test('a changed planned end moves its reminder', async () => {
  const { controls, session, assignment } = await startRunningEntry();
  assignment.endsAt = '2027-01-12T11:00:00+01:00';
  await session.syncNow();
  await flushPromises();

  expect(controls.reminders[1].triggerAt).toBe(parseBerlinTime('11:15'));
});

test('reminders follow a change of language', async () => {
  const { controls, services } = await startRunningEntry();
  await services.setLanguage('tr');

  expect(controls.reminders[0].title).toBe('tr reminder.maxDurationTitle Praxis');
});

test('a restart schedules only the reminders that are still ahead', async () => {
  const workday = await startRunningEntry();
  await workday.services.stopApp();
  workday.advanceTo('12:00');
  await startTestSession(workday);

  expect(workday.controls.reminders).toMatchObject([{ triggerAt: parseBerlinTime('22:00') }]);
  expect(workday.controls.crashReports).toEqual([]);
});

test('Start works when notifications fail', async () => {
  const { device, startEntry, loadView, assignment } = await startWorkday();
  device.notifications.schedule = () => Promise.reject(new Error('no channel'));
  await startEntry(assignment.id);

  expect((await loadView(assignment.id)).status).toBe('running');
});
