import { createPhoneApi } from '../../api/phoneApi';
import type { Unsubscribe } from '../../device/Device';
import { calculateRetryDelayMs, syncBackoff } from '../../domain/backoff';
import { minuteMs } from '../../domain/companyTime';
import { createTaskQueue } from '../../domain/taskQueue';
import type { SignOutReason } from '../../store/authSlice';
import { selectIsRevoked } from '../../store/store';
import { setSyncFailure, setOnline } from '../../store/syncSlice';
import type { SessionContext } from '../context';
import { subscribeToPlanChanges } from './planSocket';
import { runSyncCycle } from './runSyncCycle';

const pollIntervalMs = 2 * minuteMs;

export type SyncService = {
  /** Syncs once, and from then on at every trigger, until the returned function is called. */
  startSyncing(): Unsubscribe;
  /** Syncs unless a backoff is pending. */
  requestSync(): void;
  /** Syncs whatever the backoff, and returns whether it succeeded. */
  syncNow(): Promise<boolean>;
};

export function createSyncService(
  context: SessionContext,
  token: string,
  signOut: (reason: SignOutReason) => Promise<unknown>,
): SyncService {
  const { device, store } = context;
  const api = createPhoneApi(device.network, token);
  const enqueue = createTaskQueue();
  let queuedSync: Promise<boolean> | null = null;
  let failureCount = 0;
  let cancelTimer: Unsubscribe | null = null;
  let closeSocket: Unsubscribe | null = null;

  function scheduleNextSync(): void {
    cancelTimer?.();
    if (!device.appState.isForeground()) return;
    const delayMs =
      failureCount === 0 ? pollIntervalMs : calculateRetryDelayMs(failureCount, syncBackoff);
    cancelTimer = device.clock.setTimeout(syncNow, delayMs);
  }

  function updateSocket(): void {
    const state = store.getState();
    const isNeeded =
      device.appState.isForeground() && state.sync.isOnline && !selectIsRevoked(state);
    if (isNeeded) {
      closeSocket ??= subscribeToPlanChanges(device, token, requestSync);
    } else {
      closeSocket?.();
      closeSocket = null;
    }
  }

  async function runSync(): Promise<boolean> {
    queuedSync = null;
    if (context.isClosed()) return false;
    const { failure, signOutReason } = await runSyncCycle(context, api);
    if (!context.isClosed()) await context.onRecordsChanged();
    if (context.isClosed()) return false;

    failureCount = failure ? failureCount + 1 : 0;
    store.dispatch(setSyncFailure(failure));
    scheduleNextSync();
    updateSocket();
    if (signOutReason) await signOut(signOutReason);
    return failure === null;
  }

  /** Calls that arrive during a sync share the next one. */
  function syncNow(): Promise<boolean> {
    queuedSync ??= enqueue(runSync);
    return queuedSync;
  }

  function requestSync(): void {
    if (failureCount === 0) void syncNow();
  }

  /** Failures from before a reconnect or a return to the app must not delay the next retry. */
  function restartBackoff(): void {
    failureCount = 0;
    void syncNow();
  }

  function startSyncing(): Unsubscribe {
    const unsubscribeNetwork = device.network.subscribe(isOnline => {
      const wasOnline = store.getState().sync.isOnline;
      store.dispatch(setOnline(isOnline));
      updateSocket();
      if (isOnline && !wasOnline) restartBackoff();
    });
    const unsubscribeAppState = device.appState.subscribe(isForeground => {
      updateSocket();
      if (isForeground) restartBackoff();
      else cancelTimer?.();
    });
    void syncNow();
    return () => {
      unsubscribeNetwork();
      unsubscribeAppState();
      cancelTimer?.();
      closeSocket?.();
    };
  }

  return { startSyncing, requestSync, syncNow };
}
