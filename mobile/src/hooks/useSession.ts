import type { Profile } from '../domain/types';
import type { AuthState } from '../store/authSlice';
import { selectIsRevoked, selectProfile } from '../store/store';
import { useAppSelector } from './useServices';

export function useSession(): AuthState {
  return useAppSelector(state => state.auth);
}

export function useIsDemo(): boolean {
  return useAppSelector(({ auth }) => auth.status === 'signedIn' && auth.isDemo);
}

export function useIsRevoked(): boolean {
  return useAppSelector(selectIsRevoked);
}

/** Throws without a session, so it is for the signed-in screens only. */
export function useProfile(): Profile {
  return useAppSelector(selectProfile);
}
