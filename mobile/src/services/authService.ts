import { isDemoCode, normalizeSignInCode, signInCodeLength } from '../domain/signInCode';
import { createTaskQueue } from '../domain/taskQueue';
import { setSignedIn, setSignedOut, type SignOutReason } from '../store/authSlice';
import { reportError, type AppContext } from './context';
import { createDemoSync, eraseDemoData, openDemo } from './demo/demoService';
import {
  eraseEmployeeData,
  loadEmployee,
  storeEmployee,
  type StoredEmployee,
} from './employeeStorage';
import { startSession, type Session } from './session';
import { requestSignIn, type SignInError } from './signInRequest';
import { storageKeys } from './storageKeys';
import { createSyncService } from './sync/syncService';

export function createAuthService(context: AppContext, onSessionEnded: () => void) {
  const { device, store } = context;
  const enqueue = createTaskQueue();
  let session: Session | null = null;

  function startEmployeeSession({ token, profile, database }: StoredEmployee): void {
    device.crashReports.setEmployeeId(profile.employee.id);
    session = startSession(context, database, sessionContext =>
      createSyncService(sessionContext, token, signOut),
    );
    store.dispatch(setSignedIn({ profile, isDemo: false }));
  }

  async function startDemoSession(): Promise<void> {
    const { database, profile } = await openDemo(context);
    session = startSession(context, database, createDemoSync);
    store.dispatch(setSignedIn({ profile, isDemo: true }));
  }

  /** Runs at every start without a session too, which repeats it after a failure or a kill. */
  async function eraseSessionData(): Promise<void> {
    const steps = [
      device.notifications.cancelAll(),
      eraseDemoData(device),
      eraseEmployeeData(device),
    ];
    await Promise.all(steps.map(step => step.catch(error => reportError(context, error))));
  }

  async function closeSession(): Promise<void> {
    const closingSession = session;
    session = null;
    await closingSession?.close().catch(error => reportError(context, error));
  }

  async function restoreSession(): Promise<void> {
    if (await device.storage.getItem(storageKeys.demoMode)) return startDemoSession();
    const employee = await loadEmployee(device);
    return employee ? startEmployeeSession(employee) : eraseSessionData();
  }

  async function signInWithCode(code: string): Promise<SignInError | null> {
    if (session) return null;
    if (isDemoCode(code)) {
      await eraseDemoData(device);
      await startDemoSession();
      return null;
    }
    if (code.length !== signInCodeLength) return { code: 'incomplete' };
    const reply = await requestSignIn(device, code);
    if ('code' in reply) return reply;
    await eraseSessionData();
    startEmployeeSession(await storeEmployee(device, reply));
    return null;
  }

  /** Resolves to null on success. */
  function signIn(typedCode: string): Promise<SignInError | null> {
    return enqueue(() => signInWithCode(normalizeSignInCode(typedCode))).catch(error => {
      reportError(context, error);
      return { code: 'storage' };
    });
  }

  async function endSession(reason: SignOutReason | null): Promise<void> {
    const { auth } = store.getState();
    if (!session || auth.status !== 'signedIn') return;
    if (auth.isDemo) await device.storage.removeItem(storageKeys.demoMode);
    else await device.keychain.deleteToken();

    const closing = closeSession();
    store.dispatch(setSignedOut(reason));
    await closing;
    onSessionEnded();
    device.crashReports.setEmployeeId(null);
    await eraseSessionData();
  }

  /** Resolves to false, and stays signed in, if the credentials could not be deleted. */
  async function signOut(reason: SignOutReason | null = null): Promise<boolean> {
    try {
      await enqueue(() => endSession(reason));
      return true;
    } catch (error) {
      reportError(context, error);
      return false;
    }
  }

  return {
    getSession: () => session,
    restoreSession: () => enqueue(restoreSession),
    /** Stops the session's work and stays signed in, as when the app ends. */
    closeSession: () => enqueue(closeSession),
    signIn,
    signOut,
  };
}
