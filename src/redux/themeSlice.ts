import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../rules/schemas/records';
import type { ThemeId } from '../types/records';

export const themeSlice = createSlice({
  name: 'theme',
  initialState: { themeId: DEFAULT_SETTINGS.themeId },
  reducers: {
    applyTheme(state, action: PayloadAction<ThemeId>) {
      state.themeId = action.payload;
    },
  },
});

export const { applyTheme } = themeSlice.actions;
