import type { Language } from '@klarzeit/common';
import { setStartupStatus } from '../store/startupSlice';
import { createStore } from '../store/store';
import { createAuthService } from './authService';
import { reportError, type AppContext } from './context';
import { chooseLanguage, restoreLanguage } from './languageService';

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

  async function isQueueEmpty(): Promise<boolean> {
    const session = auth.getSession();
    return !session || (await session.loadQueueStatus()).pendingCount === 0;
  }

  /** Syncs if anything is queued, and returns whether the queue is known to be empty. */
  async function drainQueue(): Promise<boolean> {
    try {
      if (!(await isQueueEmpty())) await auth.getSession()?.syncNow();
      return await isQueueEmpty();
    } catch (error) {
      reportError(context, error);
      return false;
    }
  }

  return {
    drainQueue,
    device: context.device,
    store,
    getSession: auth.getSession,
    signIn: auth.signIn,
    signOut: auth.signOut,

    /** Reads only the device, so the app opens offline. */
    startApp: () => (startup = startup.then(restoreState)),
    stopApp: () => (startup = startup.then(auth.closeSession)),

    async setLanguage(language: Language): Promise<void> {
      await chooseLanguage(context, language);
      await auth.getSession()?.refreshReminders();
    },
  };
}
