import type { AppStore } from '../../store/store';
import { reportError, type AppContext } from '../context';
import type { Session } from '../session';

/** Resolves once no fix waits for a position, which takes at most the location timeout. */
function waitForHeldFixes(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    function resolveIfReleased(): void {
      if (store.getState().timer.locatingFixIds.length > 0) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = store.subscribe(resolveIfReleased);
    resolveIfReleased();
  });
}

async function isQueueEmpty(session: Session | null): Promise<boolean> {
  return !session || (await session.loadQueueStatus()).pendingCount === 0;
}

/**
 * Syncs if anything is queued, and returns whether the queue is known to be empty. The session is
 * read again at each step, because a sync ends it when access is revoked.
 */
export async function drainQueue(
  context: AppContext,
  getSession: () => Session | null,
): Promise<boolean> {
  try {
    if (await isQueueEmpty(getSession())) return true;
    await waitForHeldFixes(context.store);
    await getSession()?.syncNow();
    return await isQueueEmpty(getSession());
  } catch (error) {
    reportError(context, error);
    return false;
  }
}
