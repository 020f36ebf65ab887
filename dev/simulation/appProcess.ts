import type { AxiosAdapter } from 'axios';
import type { Device, SqliteConnection } from '../../mobile/src/device/Device';

export const injectedWriteErrorMessage = 'injected write failure';

const writeStatement = /^(insert|update|delete|create|commit)/i;

export type WriteFault = {
  kind: 'killBefore' | 'killAfter' | 'fail';
  /** How many writes succeed first. */
  writeCount: number;
};

export type AppProcess = ReturnType<typeof createAppProcess>;

/**
 * Wraps `device` for one run of the app. After a kill, calls never return and listeners are not
 * called, so the run's code stops where it was, without any clean-up.
 */
export function createAppProcess(device: Device) {
  let isAlive = true;
  let fault: WriteFault | null = null;

  const hang = () => new Promise<never>(() => undefined);

  function guardCall<Args extends unknown[], T>(call: (...args: Args) => Promise<T>) {
    return (...args: Args): Promise<T> =>
      isAlive ? call(...args).finally(() => (isAlive ? undefined : hang())) : hang();
  }

  function guardWrite<Args extends unknown[], T>(write: (...args: Args) => Promise<T>) {
    return guardCall(async (...args: Args) => {
      const kind = fault?.writeCount === 0 ? fault.kind : null;
      if (fault) fault.writeCount--;
      if (kind === 'fail') throw new Error(injectedWriteErrorMessage);
      if (kind !== null) isAlive = false;
      return kind === 'killBefore' ? hang() : write(...args);
    });
  }

  function guardListener<Args extends unknown[]>(listener: (...args: Args) => void) {
    return (...args: Args) => void (isAlive && listener(...args));
  }

  function guardConnection({ execute, close }: SqliteConnection): SqliteConnection {
    return {
      execute: (sql, params) =>
        (writeStatement.test(sql.trim()) ? guardWrite : guardCall)(execute)(sql, params),
      close: guardCall(close),
    };
  }

  const { sqlite, keychain, storage, network, appState, clock } = device;
  const guardedDevice: Device = {
    ...device,
    sqlite: {
      open: guardCall(name => sqlite.open(name).then(guardConnection)),
      delete: guardWrite(sqlite.delete),
    },
    keychain: {
      getToken: guardCall(keychain.getToken),
      setToken: guardWrite(keychain.setToken),
      deleteToken: guardWrite(keychain.deleteToken),
    },
    storage: {
      getItem: guardCall(storage.getItem),
      setItem: guardWrite(storage.setItem),
      removeItem: guardWrite(storage.removeItem),
    },
    network: {
      ...network,
      httpAdapter: guardCall(network.httpAdapter as AxiosAdapter),
      subscribe: listener => network.subscribe(guardListener(listener)),
    },
    appState: { ...appState, subscribe: listener => appState.subscribe(guardListener(listener)) },
    clock: {
      ...clock,
      setTimeout: (callback, delayMs) => clock.setTimeout(guardListener(callback), delayMs),
    },
  };

  return {
    device: guardedDevice,
    isAlive: () => isAlive,
    kill: () => void (isAlive = false),
    setWriteFault: (newFault: WriteFault | null) => void (fault = newFault),
  };
}
