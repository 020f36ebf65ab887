import type { Language } from '@klarzeit/common';
import { setStartupStatus } from '../store/startupSlice';
import { createStore } from '../store/store';
import { createAuthService } from './authService';
import { reportError, type AppContext } from './context';
import { TokenUnreadableError } from './employeeStorage';
import { chooseLanguage, restoreLanguage } from './languageService';
import { drainQueue } from './sync/drainQueue';

export type Services = ReturnType<typeof createServices>;

type ServiceOptions = Omit<AppContext, 'store'> & { onSessionEnded(): void };

/** Builds everything below the hooks. Nothing runs until `startApp` is called. */
export function createServices({ onSessionEnded, ...options }: ServiceOptions) {
  const store = createStore();
  const context: AppContext = { ...options, store };
  const auth = createAuthService(context, onSessionEnded);
  let startup = Promise.resolve();

  async function restoreState(): Promise<void> {
    store.dispatch(setStartupStatus('loading'));
    try {
      await restoreLanguage(context);
      await auth.closeSession();
      await auth.restoreSession();
      store.dispatch(setStartupStatus('ready'));
    } catch (error) {
      reportError(context, error);
      store.dispatch(
        setStartupStatus(error instanceof TokenUnreadableError ? 'token_unreadable' : 'failed'),
      );
    }
  }

  /** Reads only the device, so the app opens offline. */
  const startApp = () => (startup = startup.then(restoreState));

  return {
    device: context.device,
    store,
    getSession: auth.getSession,
    signIn: auth.signIn,
    signOut: auth.signOut,
    drainQueue: () => drainQueue(context, auth.getSession),
    startApp,
    stopApp: () => (startup = startup.then(auth.closeSession)),

    /** Starts signed out. As after any sign-out, unsent ops wait for the next sign-in. */
    async restartWithoutToken(): Promise<void> {
      await context.device.keychain.deleteToken().catch(error => reportError(context, error));
      await startApp();
    },

    async setLanguage(language: Language): Promise<void> {
      await chooseLanguage(context, language);
      await auth.getSession()?.refreshReminders();
    },
  };
}
