import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type TimerState = {
  /** True while a further tap would be a double tap. */
  isBusy: boolean;
  /** The fixes that wait for a position. Their ops are held; a restart releases them. */
  locatingFixIds: string[];
};

const initialState: TimerState = { isBusy: false, locatingFixIds: [] };

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    setTimerBusy(state, action: PayloadAction<boolean>) {
      state.isBusy = action.payload;
    },
    holdFix(state, action: PayloadAction<string>) {
      state.locatingFixIds.push(action.payload);
    },
    releaseFix(state, action: PayloadAction<string>) {
      state.locatingFixIds = state.locatingFixIds.filter(id => id !== action.payload);
    },
  },
});

export const { setTimerBusy, holdFix, releaseFix } = timerSlice.actions;
