import { fallbackLanguage, type Language } from '@klarzeit/common';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `isChosen` is false on first launch, when `language` is the device's. */
export type LanguageState = { language: Language; isChosen: boolean };

const initialState: LanguageState = { language: fallbackLanguage, isChosen: false };

export const languageSlice = createSlice({
  name: 'language',
  initialState,
  reducers: {
    setLanguageState: (_, action: PayloadAction<LanguageState>) => action.payload,
  },
});

export const { setLanguageState } = languageSlice.actions;
