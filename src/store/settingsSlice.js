import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LANGUAGES } from '../utils/localization';

/** A null `language` follows the device. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGES).nullable().catch(null),
  isUsageEnabled: z.boolean().catch(false),
  readerTextScale: z.number().min(0.5).max(2).catch(1),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    changeSettings: (settings, { payload }) => ({ ...settings, ...payload }),
  },
});

export const { changeSettings } = settingsSlice.actions;
