import type { Profile } from '../domain/types';
import type { AuthState } from '../store/authSlice';
import { selectProfile } from '../store/store';
import { useAppSelector } from './useServices';

export function useSession(): AuthState {
  return useAppSelector(state => state.auth);
}

/** Throws without a session, so it is for the signed-in screens only. */
export function useProfile(): Profile {
  return useAppSelector(selectProfile);
}
