import { buildAssignmentView } from '../domain/assignmentViews';
import { selectProfile } from '../store/store';
import {
  createTestEnvironment,
  flushPromises,
  type TestEnvironment,
} from './createTestEnvironment';

/** Launches the services, signs in unless the device already is, and waits for the first sync. */
export async function startTestSession({ device, code, launchServices }: TestEnvironment) {
  const services = await launchServices();
  await services.signIn(code);
  await flushPromises();
  const session = services.getSession();
  if (!session) throw device.controls.crashReports[0] ?? new Error('signIn started no session');

  async function loadView(viewId: string) {
    const { utcOffsets } = selectProfile(services.store.getState());
    const records = await session.loadViewRecords(viewId);
    return buildAssignmentView(viewId, records, { now: device.clock.now(), utcOffsets });
  }

  return {
    services,
    session,
    loadView,
    getState: services.store.getState,
    countPendingOps: async () => (await session.loadQueueStatus()).pendingCount,

    /** Starts the assignment, waits for its fix and sync, and returns the entry's id. */
    async startEntry(assignmentId: string): Promise<string> {
      expect(await session.startTimeEntry(assignmentId)).toEqual({ status: 'ok' });
      await flushPromises();
      return (await loadView(assignmentId)).timeEntry.id;
    },
  };
}

/** A signed-in session at 08:00 whose plan has `assignment`, at "Praxis" from 08:00 to 10:00. */
export async function startWorkday() {
  const environment = await createTestEnvironment();
  const assignment = environment.addAssignment({
    siteName: 'Praxis',
    plannedStart: '08:00',
    plannedEnd: '10:00',
  });
  const { controls } = environment.device;
  return {
    ...environment,
    ...(await startTestSession(environment)),
    assignment,
    controls,
    /** Lets `durationMs` pass, and waits for the work that timers start. */
    async advanceTime(durationMs: number): Promise<void> {
      controls.advanceTime(durationMs);
      await flushPromises();
    },
  };
}
