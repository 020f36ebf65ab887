import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StartupStatus = 'loading' | 'ready' | 'failed' | 'token_unreadable';

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'loading' as StartupStatus },
  reducers: {
    setStartupStatus(state, action: PayloadAction<StartupStatus>) {
      state.status = action.payload;
    },
  },
});

export const { setStartupStatus } = startupSlice.actions;
