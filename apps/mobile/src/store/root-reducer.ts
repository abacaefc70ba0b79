import { combineSlices } from '@reduxjs/toolkit';

import { crateSlice } from '@/features/crate/crate-slice';
import { librarySlice } from '@/features/library/library-slice';
import { midiSlice } from '@/features/midi/midi-slice';
import { persistenceSlice } from '@/features/persistence/persistence-slice';
import { pianoRollSlice } from '@/features/piano-roll/piano-roll-slice';
import { playbackSlice } from '@/features/playback/playback-slice';
import { pluginsSlice } from '@/features/plugins/plugins-slice';
import { presetsSlice } from '@/features/presets/presets-slice';
import { projectSlice } from '@/features/project/project-slice';
import { selectionSlice } from '@/features/selection/selection-slice';
import { settingsSlice } from '@/features/settings/settings-slice';
import { trackerSlice } from '@/features/tracker/tracker-slice';

export const rootReducer = combineSlices(
  crateSlice,
  librarySlice,
  midiSlice,
  persistenceSlice,
  pianoRollSlice,
  playbackSlice,
  pluginsSlice,
  presetsSlice,
  projectSlice,
  selectionSlice,
  settingsSlice,
  trackerSlice,
);
