import { ApiRequestError, type ApiFailure, type PhoneApi } from '../../api/phoneApi';
import { listOpenTimeEntries } from '../../db/recordRepository';
import { countSyncOps } from '../../db/syncOpRepository';
import { markRevoked, type SignOutReason } from '../../store/authSlice';
import { selectIsRevoked } from '../../store/store';
import type { SyncFailure } from '../../store/syncSlice';
import { reportError, type SessionContext } from '../context';
import { pullPlan } from './pullPlan';
import { pushSyncOps } from './pushSyncOps';

export type SyncOutcome = { failure: SyncFailure | null; signOutReason?: SignOutReason };

const outcomesByFailure: Record<ApiFailure, SyncOutcome> = {
  unreachable: { failure: 'unreachable' },
  server: { failure: 'server' },
  rate_limited: { failure: 'server' },
  // The token cannot push any more, so the queue waits for this employee's next sign-in.
  unauthorized: { failure: 'server', signOutReason: 'expired' },
  revoked: { failure: 'server', signOutReason: 'revoked' },
};

async function pullUnlessDenied(context: SessionContext, api: PhoneApi): Promise<void> {
  try {
    await pullPlan(context, api);
  } catch (error) {
    const failure = error instanceof ApiRequestError && !context.isClosed() && error.failure;
    if (failure === 'revoked') {
      context.store.dispatch(markRevoked());
      return;
    }
    if (failure === 'unauthorized') await pushSyncOps(context, api).catch(() => undefined);
    throw error;
  }
}

function hasUnfinishedWork({ database }: SessionContext): Promise<boolean> {
  return database.runTransaction(
    async tx => (await countSyncOps(tx)) > 0 || (await listOpenTimeEntries(tx)).length > 0,
  );
}

/** Pushes, then pulls. Never rejects. */
export async function runSyncCycle(context: SessionContext, api: PhoneApi): Promise<SyncOutcome> {
  const isRevoked = () => selectIsRevoked(context.store.getState());
  try {
    const failure = (await pushSyncOps(context, api)) ? null : 'server';
    if (!isRevoked()) await pullUnlessDenied(context, api);
    const mustSignOut = isRevoked() && !(await hasUnfinishedWork(context));
    return mustSignOut ? { failure, signOutReason: 'revoked' } : { failure };
  } catch (error) {
    if (error instanceof ApiRequestError) return outcomesByFailure[error.failure];
    if (!context.isClosed()) reportError(context, error);
    return { failure: 'storage' };
  }
}
