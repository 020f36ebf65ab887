import type { PermissionStatus, Position, Unsubscribe } from '../../mobile/src/device/Device';
import type { Persistence } from './persistence';

export type FakeState = {
  isOnline: boolean;
  isForeground: boolean;
  /** With "hanging", a location request never answers. */
  position: Position | null | 'hanging';
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  /** Makes the QR scanner report an error. */
  isCameraBroken: boolean;
  /** The user's answer to the dialog of an undetermined permission. */
  permissionAnswer: PermissionStatus;
  /** Makes every write to SQLite, the keychain and the key-value storage fail. */
  isDiskFull: boolean;
  clockOffsetMs: number;
};

export const defaultPosition: Position = {
  lat: 50.9375,
  lng: 6.9603,
  accuracyM: 12,
  mocked: false,
};

const defaultState: FakeState = {
  isOnline: true,
  isForeground: true,
  position: defaultPosition,
  locationPermission: 'granted',
  cameraPermission: 'undetermined',
  isCameraBroken: false,
  permissionAnswer: 'granted',
  isDiskFull: false,
  clockOffsetMs: 0,
};

const persistenceKey = 'fakeDevice/state';

export type FakeStateStore = ReturnType<typeof createFakeStateStore>;

export function createFakeStateStore(persistence: Persistence) {
  let state: FakeState = {
    ...defaultState,
    ...JSON.parse(persistence.getItem(persistenceKey) ?? '{}'),
  };
  const listeners = new Set<() => void>();

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    getState: () => state,
    subscribe,

    update(changes: Partial<FakeState>): void {
      state = { ...state, ...changes };
      persistence.setItem(persistenceKey, JSON.stringify(state));
      [...listeners].forEach(listener => listener());
    },

    /** Calls `listener` whenever the field `key` changes. */
    subscribeToField<Key extends keyof FakeState>(
      key: Key,
      listener: (value: FakeState[Key]) => void,
    ): Unsubscribe {
      let previousValue = state[key];
      return subscribe(() => {
        if (state[key] === previousValue) return;
        previousValue = state[key];
        listener(previousValue);
      });
    },

    assertDiskWritable(): void {
      if (state.isDiskFull) throw new Error('database or disk is full');
    },
  };
}
