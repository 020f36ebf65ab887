import type { SqlJsStatic } from 'sql.js';
import { buildAssignmentViews } from '../../mobile/src/domain/assignmentViews';
import type { AssignmentView, Records } from '../../mobile/src/domain/types';
import { createServices, type Services } from '../../mobile/src/services/services';
import { selectProfile } from '../../mobile/src/store/store';
import { createFakeDevice, type FakeDevice } from '../fake-device/createFakeDevice';
import { createAppProcess, type AppProcess } from './appProcess';
import type { FaultyNetwork } from './faultyNetwork';

export const allDates = { from: '2000-01-01', to: '2099-12-31' };

type PhoneOptions = {
  name: string;
  sql: SqlJsStatic;
  serverUrl: string;
  network: FaultyNetwork;
  startTime: number;
};

/** The app's real services on a fake device. Files and keychain outlive each run of the app. */
export class SimulatedPhone {
  readonly name: string;
  readonly device: FakeDevice;
  process: AppProcess;
  services: Services;
  private readonly network: FaultyNetwork;

  constructor({ name, sql, serverUrl, network, startTime }: PhoneOptions) {
    this.name = name;
    this.network = network;
    this.device = createFakeDevice({
      sql,
      apiBaseUrl: `${serverUrl}/api`,
      frozenAt: startTime,
      utcOffsetMinutes: 0,
      // A real socket's timing would make a seed unrepeatable.
      transport: { httpAdapter: network.httpAdapter, openSocket: () => () => undefined },
    });
    this.process = createAppProcess(this.device);
    this.services = this.startServices();
  }

  private startServices(): Services {
    const services = createServices({
      device: this.process.device,
      translate: key => key,
      onRecordsChanged: async () => undefined,
      onSessionEnded: () => undefined,
    });
    void services.startApp();
    return services;
  }

  /** Kills the app and starts it again. */
  async restart(): Promise<void> {
    this.process.kill();
    this.process = createAppProcess(this.device);
    this.services = this.startServices();
    await this.network.waitUntilIdle();
  }

  getSession() {
    return this.services.getSession();
  }

  async loadRecords(): Promise<Records> {
    const session = this.getSession();
    if (!session) return { assignments: [], timeEntries: [], correctionRequests: [] };
    const { correctionRequests } = await session.loadHoursRecords(allDates);
    return { ...(await session.loadRangeRecords(allDates)), correctionRequests };
  }

  /** Returns what the screens would show, or nothing while signed out. */
  async loadViews(): Promise<AssignmentView[]> {
    const session = this.getSession();
    if (!session) return [];
    const { utcOffsets } = selectProfile(this.services.store.getState());
    const records = await session.loadRangeRecords(allDates);
    return buildAssignmentViews(records, { now: this.device.clock.now(), utcOffsets });
  }

  /** Frees the SQLite files, which live outside the garbage-collected heap. */
  async dispose(): Promise<void> {
    this.process.kill();
    for (const name of this.device.controls.listFiles()) await this.device.sqlite.delete(name);
  }
}
