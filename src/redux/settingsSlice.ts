import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n/languages';

export type Appearance = 'dark' | 'light' | 'system';
export type LanguageSetting = Language | 'system';

interface SettingsState {
  appearance: Appearance;
  language: LanguageSetting;
}

const initialState: SettingsState = { appearance: 'dark', language: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setAppearance: (state, { payload }: PayloadAction<Appearance>) => {
      state.appearance = payload;
    },
    setLanguage: (state, { payload }: PayloadAction<LanguageSetting>) => {
      state.language = payload;
    },
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectLanguageSetting: state => state.language,
  },
});

export const { setAppearance, setLanguage } = settingsSlice.actions;
export const { selectAppearance, selectLanguageSetting } =
  settingsSlice.selectors;
