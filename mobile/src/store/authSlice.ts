import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../domain/types';

/** Why the app signed out by itself. */
export type SignOutReason = 'revoked' | 'expired';

export type AuthState =
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; profile: Profile; isDemo: boolean; isRevoked: boolean };

export const authSlice = createSlice({
  name: 'auth',
  initialState: { status: 'signedOut', reason: null } as AuthState,
  reducers: {
    setSignedIn: (_, action: PayloadAction<{ profile: Profile; isDemo: boolean }>): AuthState => ({
      status: 'signedIn',
      isRevoked: false,
      ...action.payload,
    }),
    setSignedOut: (_, action: PayloadAction<SignOutReason | null>): AuthState => ({
      status: 'signedOut',
      reason: action.payload,
    }),
    setProfile(state, action: PayloadAction<Profile>) {
      if (state.status === 'signedIn') state.profile = action.payload;
    },
    markRevoked(state) {
      if (state.status === 'signedIn') state.isRevoked = true;
    },
  },
});

export const { setSignedIn, setSignedOut, setProfile, markRevoked } = authSlice.actions;
