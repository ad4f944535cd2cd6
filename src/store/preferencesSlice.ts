import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

export const preferencesSchema = z.object({
  language: z.enum(['device', 'ja', 'en']),
  appearance: z.enum(['device', 'light', 'dark']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {language: 'device', appearance: 'device'};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(
      preferences,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(preferences, payload);
    },
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
