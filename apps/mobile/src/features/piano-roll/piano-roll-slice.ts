import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { editRedone, editUndone, projectOpened } from '@/features/project/project-slice';
import { patternSelected, trackSelected } from '@/features/selection/selection-slice';
import { cursorMoved, panelToggled, rollVisibilityChanged } from '@/features/tracker/tracker-slice';
import { clampValue, type NotePosition } from '@polyrow/project';

export const MIN_ZOOM = 0.25;
export const MAX_ZOOM = 2.5;

export type RollTool = 'draw' | 'select' | 'erase';

interface PianoRollState {
  tool: RollTool;
  /** Positions in the selected track and pattern. One may name a note that no longer exists. */
  selection: NotePosition[];
  newNoteLengthRows: number;
  zoom: number;
  isNoteSheetOpen: boolean;
}

const initialState: PianoRollState = {
  tool: 'draw',
  selection: [],
  newNoteLengthRows: 1,
  zoom: 1,
  isNoteSheetOpen: false,
};

const endsSelection = isAnyOf(
  trackSelected,
  patternSelected,
  cursorMoved,
  rollVisibilityChanged,
  panelToggled,
  editUndone,
  editRedone,
);

export const pianoRollSlice = createSlice({
  name: 'pianoRoll',
  initialState,
  reducers: {
    toolSelected(state, action: PayloadAction<RollTool>) {
      state.tool = action.payload;
    },
    notesSelected(state, action: PayloadAction<NotePosition[]>) {
      state.selection = action.payload;
    },
    newNoteLengthChanged(state, action: PayloadAction<number>) {
      state.newNoteLengthRows = action.payload;
    },
    zoomChanged(state, action: PayloadAction<number>) {
      state.zoom = clampValue(action.payload, MIN_ZOOM, MAX_ZOOM);
    },
    noteSheetVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isNoteSheetOpen = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectOpened, () => initialState)
      .addMatcher(endsSelection, (state) => {
        if (state.selection.length > 0) state.selection = [];
      });
  },
});

export const {
  toolSelected,
  notesSelected,
  newNoteLengthChanged,
  zoomChanged,
  noteSheetVisibilityChanged,
} = pianoRollSlice.actions;
