import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const PROJECT_SORT_ORDERS = ['lastEdited', 'name', 'duration', 'tempo'] as const;

/** A field that is missing or invalid takes its default, and the other fields keep their values. */
export const settingsSchema = z.object({
  valueFormat: z.enum(['hexadecimal', 'decimal']).catch('hexadecimal'),
  isHapticsEnabled: z.boolean().catch(true),
  isFollowingPlayhead: z.boolean().catch(true),
  isRecordingQuantized: z.boolean().catch(true),
  dismissedHintIds: z.array(z.string()).catch(() => []),
  projectSortOrder: z.enum(PROJECT_SORT_ORDERS).catch('lastEdited'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ProjectSortOrder = Settings['projectSortOrder'];

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
