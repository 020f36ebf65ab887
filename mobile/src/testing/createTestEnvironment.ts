import type { Language } from '@klarzeit/common';
import initSqlJs from 'sql.js';
import { getCompanyDateTime, toInstant } from '../../../dev/api-clients/companyTime';
import { createFakeApi } from '../../../dev/fake-api/createFakeApi';
import { createFakeTransport } from '../../../dev/fake-api/createFakeTransport';
import type { AssignmentInput } from '../../../dev/fake-api/fakePlan';
import { createFakeDevice } from '../../../dev/fake-device/createFakeDevice';
import { createServices } from '../services/services';
import { storageKeys } from '../services/storageKeys';

type TestOptions = {
  /** An RFC 3339 instant. */
  now?: string;
  /** Null means first launch. */
  language?: Language | null;
  localeTags?: string[];
  /** The device's own time zone. The company is in Berlin. */
  utcOffsetMinutes?: number;
};

/** Resolves once all pending work is done: the fakes use promises only, and no real timers. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}

export const translateKey = (key: string, values: Record<string, string>, language: string) =>
  [language, key, ...Object.values(values)].join(' ');

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

/** A fake device with a frozen clock, connected to a fake API. */
export async function createTestEnvironment(options: TestOptions = {}) {
  const { now = '2027-01-12T08:00:00+01:00', language = 'en', utcOffsetMinutes = 60 } = options;
  const api = createFakeApi();
  const transport = createFakeTransport(api);
  const device = createFakeDevice({
    sql: await initSqlJs(),
    apiBaseUrl: 'https://klarzeit.example/api',
    frozenAt: Date.parse(now),
    localeTags: options.localeTags,
    utcOffsetMinutes,
    transport,
  });
  if (language) await device.storage.setItem(storageKeys.language, language);
  const getToday = () => getCompanyDateTime(new Date(device.clock.now())).date;

  /** Starts the app's services without a UI. */
  async function launchServices() {
    const services = createServices({
      device,
      translate: translateKey,
      onRecordsChanged: async () => undefined,
      onSessionEnded: () => undefined,
    });
    await services.startApp();
    await flushPromises();
    return services;
  }

  return {
    device,
    api,
    sockets: transport.sockets,
    code: api.code,
    launchServices,

    addAssignment: (input: Omit<AssignmentInput, 'date'> & { date?: string }) =>
      api.addAssignment({ date: getToday(), ...input }),

    /** Leaves the device signed in and synced, with no app running. */
    async signIn(): Promise<void> {
      const services = await launchServices();
      const error = await services.signIn(api.code);
      if (error) throw new Error(`signIn failed with ${error.code}`);
      await flushPromises();
      await services.stopApp();
    },

    /** Lets time pass until the company's wall `time` (HH:mm) on `date`. */
    advanceTo(time: string, date = getToday()): void {
      device.controls.advanceTime(Date.parse(toInstant(date, time)) - device.clock.now());
    },
  };
}
