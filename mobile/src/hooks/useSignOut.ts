import { useState } from 'react';
import { useOpenAssignment } from './useAssignment';
import { useServices } from './useServices';
import { useSyncStatus } from './useSyncStatus';

export type SignOutResult = 'signed_out' | 'unsent' | 'failed';

export function useSignOut() {
  const services = useServices();
  const { pendingCount } = useSyncStatus();
  const openSiteName = useOpenAssignment().data?.site.name ?? null;
  const [isPending, setPending] = useState(false);

  async function forceSignOut(): Promise<SignOutResult> {
    return (await services.signOut()) ? 'signed_out' : 'failed';
  }

  /** Sends the queue first, and stays signed in if that leaves anything unsent. */
  async function signOut(): Promise<SignOutResult> {
    setPending(true);
    const result = (await services.drainQueue()) ? await forceSignOut() : 'unsent';
    setPending(false);
    return result;
  }

  return { pendingCount, openSiteName, isPending, signOut, forceSignOut };
}
