import type { Language } from '@klarzeit/common';
import { setStartupStatus } from '../store/startupSlice';
import { createStore } from '../store/store';
import { createAuthService } from './authService';
import { reportError, type AppContext } from './context';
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
      store.dispatch(setStartupStatus('failed'));
    }
  }

  return {
    device: context.device,
    store,
    getSession: auth.getSession,
    signIn: auth.signIn,
    signOut: auth.signOut,
    drainQueue: () => drainQueue(context, auth.getSession),

    /** Reads only the device, so the app opens offline. */
    startApp: () => (startup = startup.then(restoreState)),
    stopApp: () => (startup = startup.then(auth.closeSession)),

    async setLanguage(language: Language): Promise<void> {
      await chooseLanguage(context, language);
      await auth.getSession()?.refreshReminders();
    },
  };
}
