import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { setSignedOut } from './authSlice';

export type SyncFailure = 'unreachable' | 'server' | 'storage';

type SyncState = { isOnline: boolean; failure: SyncFailure | null };

const initialState: SyncState = { isOnline: true, failure: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setSyncFailure(state, action: PayloadAction<SyncFailure | null>) {
      state.failure = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(setSignedOut, () => initialState),
});

export const { setOnline, setSyncFailure } = syncSlice.actions;
