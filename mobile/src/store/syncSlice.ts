import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { setSignedOut } from './authSlice';

export type SyncFailure = 'unreachable' | 'server' | 'storage';

type SyncState = { isOnline: boolean; isSyncing: boolean; failure: SyncFailure | null };

const initialState: SyncState = { isOnline: true, isSyncing: false, failure: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    markSyncStarted(state) {
      state.isSyncing = true;
    },
    markSyncFinished(state, action: PayloadAction<SyncFailure | null>) {
      state.isSyncing = false;
      state.failure = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(setSignedOut, () => initialState),
});

export const { setOnline, markSyncStarted, markSyncFinished } = syncSlice.actions;
