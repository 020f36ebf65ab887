import type { TextDirection } from '@klarzeit/common';
import type { ComponentType } from 'react';
import type { SqlJsStatic } from 'sql.js';
import { v4 as createUuid } from 'uuid';
import type {
  Device,
  KeyValueStorage,
  MapDestination,
  Permission,
  QrScannerProps,
  Reminder,
  SiteMapProps,
} from '../../mobile/src/device/Device';
import { createFrozenClock, createRunningClock } from './fakeClock';
import { createFakeNetwork, realTransport, type Transport } from './fakeNetwork';
import { createFakeQrScanner } from './fakeQrScanner';
import { createFakeSqlite } from './fakeSqlite';
import { createFakeStateStore, type FakeStateStore } from './fakeState';
import { createMemoryPersistence, type Persistence } from './persistence';

export type FakeDeviceOptions = {
  sql: SqlJsStatic;
  apiBaseUrl: string;
  /** Keeps files, keychain, storage and state across page reloads. */
  persistence?: Persistence;
  /** Freezes the clock at this instant. */
  frozenAt?: number;
  /** Fixes the device's time zone, which is otherwise the system's. */
  utcOffsetMinutes?: number;
  localeTags?: readonly string[];
  transport?: Transport;
  QrScanner?: ComponentType<QrScannerProps>;
  SiteMap?: ComponentType<SiteMapProps>;
};

export type FakeDevice = ReturnType<typeof createFakeDevice>;

function createStorage(store: FakeStateStore, persistence: Persistence, prefix: string) {
  return {
    getItem: async key => persistence.getItem(prefix + key),
    async setItem(key, value) {
      store.assertDiskWritable();
      persistence.setItem(prefix + key, value);
    },
    removeItem: async key => persistence.removeItem(prefix + key),
  } satisfies KeyValueStorage;
}

function createPermission(
  store: FakeStateStore,
  key: 'locationPermission' | 'cameraPermission',
): Permission {
  return {
    getPermission: async () => store.getState()[key],
    async requestPermission() {
      const state = store.getState();
      if (state[key] === 'undetermined') store.update({ [key]: state.permissionAnswer });
      return store.getState()[key];
    },
  };
}

/** Returns a Device whose `controls` set its state and list what the app did with it. */
export function createFakeDevice(options: FakeDeviceOptions) {
  const { persistence = createMemoryPersistence(), frozenAt, utcOffsetMinutes } = options;
  const store = createFakeStateStore(persistence);
  const { clock, advanceTime } =
    frozenAt === undefined ? createRunningClock(store) : createFrozenClock(store, frozenAt);
  const { sqlite, listFiles } = createFakeSqlite(
    options.sql,
    store.assertDiskWritable,
    options.persistence,
  );
  const { QrScanner, scanQr } = createFakeQrScanner(store, options.QrScanner);
  const secrets = createStorage(store, persistence, 'fakeDevice/keychain/');

  const controls = {
    getState: store.getState,
    update: store.update,
    subscribe: store.subscribe,
    advanceTime,
    scanQr,
    listFiles,
    requests: [] as string[],
    reminders: [] as Reminder[],
    crashReports: [] as Error[],
    crashReportEmployeeId: null as string | null,
    openedDestinations: [] as MapDestination[],
    openSettingsCount: 0,
    vibrationCount: 0,
    direction: 'ltr' as TextDirection,
  };

  const device: Device = {
    appVersion: '1.0.0',
    sqlite,
    keychain: {
      getToken: () => secrets.getItem('token'),
      setToken: token => secrets.setItem('token', token),
      deleteToken: () => secrets.removeItem('token'),
    },
    storage: createStorage(store, persistence, 'fakeDevice/storage/'),
    location: {
      ...createPermission(store, 'locationPermission'),
      async getPosition() {
        const { position } = store.getState();
        return position === 'hanging' ? new Promise(() => undefined) : position;
      },
    },
    camera: { ...createPermission(store, 'cameraPermission'), QrScanner },
    maps: {
      SiteMap: options.SiteMap ?? null,
      openDestination: async destination => void controls.openedDestinations.push(destination),
    },
    network: createFakeNetwork(
      store,
      options.apiBaseUrl,
      options.transport ?? realTransport,
      controls.requests,
    ),
    appState: {
      isForeground: () => store.getState().isForeground,
      subscribe: listener => store.subscribeToField('isForeground', listener),
    },
    notifications: {
      requestPermission: async () => 'granted',
      async schedule(reminder) {
        if (reminder.triggerAt <= clock.now()) throw new Error('triggerAt must be in the future');
        controls.reminders = [
          ...controls.reminders.filter(({ id }) => id !== reminder.id),
          reminder,
        ];
      },
      cancelAll: async () => void (controls.reminders = []),
    },
    crashReports: {
      report: error => void controls.crashReports.push(error),
      setEmployeeId: employeeId => void (controls.crashReportEmployeeId = employeeId),
    },
    layout: { setDirection: direction => void (controls.direction = direction) },
    clock: {
      ...clock,
      getUtcOffsetMinutes: instant => utcOffsetMinutes ?? clock.getUtcOffsetMinutes(instant),
    },
    getLocaleTags: () => [...(options.localeTags ?? ['en-GB'])],
    createId: () => createUuid(),
    vibrate: () => void controls.vibrationCount++,
    openSettings: async () => void controls.openSettingsCount++,
  };
  return { ...device, controls };
}
