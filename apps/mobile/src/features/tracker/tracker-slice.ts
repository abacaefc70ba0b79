import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { editRedone, editUndone, projectOpened } from '@/features/project/project-slice';
import { patternSelected, trackSelected } from '@/features/selection/selection-slice';
import {
  DEFAULT_VELOCITY,
  type CommandCode,
  type FxCmd,
  type MusicalKey,
  type StepAddress,
  type StepBlock,
} from '@polyrow/project';

export type CursorField = 'note' | 'instrument' | 'volume' | 'command';

/** The cursor is always in the selected track. */
export interface Cursor {
  row: number;
  field: CursorField;
  commandIndex: number;
}

export interface GridPosition {
  trackIndex: number;
  row: number;
}

export interface GridSelection {
  anchor: GridPosition;
  head: GridPosition;
}

export interface LiveTiming {
  /** When the recorded step starts, on the clock of performance.now(). */
  startMs: number;
  rowsPerSecond: number;
}

export interface HeldNote {
  /** The note that was pressed, before scale lock. */
  inputNote: number;
  note: number;
  trackId: string;
  /** The step that the note is written to; null when it only sounds. */
  address: StepAddress | null;
  /** Null for step entry. */
  liveTiming: LiveTiming | null;
}

export interface EntryOptions {
  octave: number;
  padBankIndex: number;
  editStepRows: number;
  /** Keys add to or remove from the chord at the cursor, one finger at a time. */
  isChordEntry: boolean;
  lockedKey: MusicalKey | null;
}

/** Only the tablet shows macros; a phone shows the keys in their place. */
type PanelMode = 'keys' | 'roll' | 'macros';

export type TrackerSheet =
  | 'tools'
  | 'fill'
  | 'entryOptions'
  | 'commands'
  | 'noteTables'
  | 'addTrack'
  | 'trackList'
  | 'instrumentPicker';

interface TrackerState {
  cursor: Cursor;
  selection: GridSelection | null;
  clipboard: StepBlock | null;
  entry: EntryOptions;
  /** Digits typed into the cursor's field so far. */
  typedDigits: string;
  heldNotes: HeldNote[];
  /** Counts phrases of overlapping notes and typed values; each is one undo step. */
  gestureCount: number;
  lastNote: number | null;
  lastVelocity: number;
  lastCommandValues: Partial<Record<CommandCode, number>>;
  panelMode: PanelMode;
  isPanelCollapsed: boolean;
  openSheet: TrackerSheet | null;
}

const initialState: TrackerState = {
  cursor: { row: 0, field: 'note', commandIndex: 0 },
  selection: null,
  clipboard: null,
  entry: { octave: 4, padBankIndex: 0, editStepRows: 1, isChordEntry: false, lockedKey: null },
  typedDigits: '',
  heldNotes: [],
  gestureCount: 0,
  lastNote: null,
  lastVelocity: DEFAULT_VELOCITY,
  lastCommandValues: {},
  panelMode: 'keys',
  isPanelCollapsed: false,
  openSheet: null,
};

export const trackerSlice = createSlice({
  name: 'tracker',
  initialState,
  reducers: {
    cursorMoved(state, action: PayloadAction<Partial<Cursor>>) {
      // Always a new object: the grid scrolls to the cursor whenever it changes.
      state.cursor = { ...state.cursor, ...action.payload };
      state.typedDigits = '';
    },
    selectionChanged(state, action: PayloadAction<GridSelection | null>) {
      state.selection = action.payload;
    },
    blockCopied(state, action: PayloadAction<StepBlock>) {
      state.clipboard = action.payload;
    },
    entryOptionsChanged(state, action: PayloadAction<Partial<EntryOptions>>) {
      Object.assign(state.entry, action.payload);
    },
    digitsTyped(state, action: PayloadAction<string>) {
      if (action.payload.length === 1) state.gestureCount++;
      state.typedDigits = action.payload;
    },
    notePressed(state, action: PayloadAction<HeldNote>) {
      if (state.heldNotes.length === 0) state.gestureCount++;
      state.heldNotes.push(action.payload);
      state.lastNote = action.payload.note;
    },
    noteReleased(state, action: PayloadAction<number>) {
      state.heldNotes = state.heldNotes.filter(({ inputNote }) => inputNote !== action.payload);
    },
    velocityEntered(state, action: PayloadAction<number>) {
      // Velocity 0 plays nothing, so new notes never inherit it.
      if (action.payload > 0) state.lastVelocity = action.payload;
    },
    commandEntered(state, action: PayloadAction<FxCmd>) {
      state.lastCommandValues[action.payload.code] = action.payload.value;
    },
    rollVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.panelMode = action.payload ? 'roll' : 'keys';
      state.isPanelCollapsed = false;
    },
    macrosOpened(state) {
      state.panelMode = 'macros';
      state.isPanelCollapsed = false;
    },
    panelToggled(state) {
      state.isPanelCollapsed = !state.isPanelCollapsed;
    },
    sheetOpened(state, action: PayloadAction<TrackerSheet>) {
      state.openSheet = action.payload;
    },
    /** Names the sheet, because one may finish closing after the next has opened. */
    sheetClosed(state, action: PayloadAction<TrackerSheet>) {
      if (state.openSheet === action.payload) state.openSheet = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectOpened, (state) => ({ ...initialState, clipboard: state.clipboard }))
      .addCase(trackSelected, (state) => {
        state.typedDigits = '';
      })
      .addCase(patternSelected, (state) => {
        state.typedDigits = '';
      })
      .addMatcher(isAnyOf(editUndone, editRedone), (state, action) => {
        const { row } = action.payload.entry.location;
        state.typedDigits = '';
        if (row === null) return;
        state.cursor = { ...state.cursor, row };
        state.selection = null;
      });
  },
});

export const {
  cursorMoved,
  selectionChanged,
  blockCopied,
  entryOptionsChanged,
  digitsTyped,
  notePressed,
  noteReleased,
  velocityEntered,
  commandEntered,
  rollVisibilityChanged,
  macrosOpened,
  panelToggled,
  sheetOpened,
  sheetClosed,
} = trackerSlice.actions;
