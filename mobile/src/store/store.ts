import { combineSlices, configureStore, Tuple } from '@reduxjs/toolkit';
import type { Profile } from '../domain/types';
import { authSlice } from './authSlice';
import { languageSlice } from './languageSlice';
import { startupSlice } from './startupSlice';
import { syncSlice } from './syncSlice';
import { timerSlice } from './timerSlice';

const reducer = combineSlices(startupSlice, languageSlice, authSlice, syncSlice, timerSlice);

export function createStore() {
  // Services dispatch plain actions, so the store needs no middleware.
  return configureStore({ reducer, middleware: () => new Tuple(), devTools: false });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof reducer>;

export function selectProfile({ auth }: RootState): Profile {
  if (auth.status !== 'signedIn') throw new Error('selectProfile requires a session');
  return auth.profile;
}

export function selectIsRevoked({ auth }: RootState): boolean {
  return auth.status === 'signedIn' && auth.isRevoked;
}
