export const SHORTCUT_GROUPS = [
  'Playback',
  'Project',
  'Cursor',
  'Selection',
  'Entry',
  'Editing',
  'Tracks and patterns',
  'Views',
] as const;

export interface KeyCombination {
  /** A W3C code. With hasCommand, a letter follows the keyboard layout, as in other apps. */
  code: string;
  hasCommand: boolean;
  hasShift: boolean;
  hasAlt: boolean;
}

export interface ShortcutBinding {
  group: (typeof SHORTCUT_GROUPS)[number];
  label: string;
  /** Alternatives. The first needs no function key, numpad or navigation block. */
  combinations: KeyCombination[];
  /** Whether holding the keys repeats the action. */
  isRepeating: boolean;
}

/** Parses "Shift+Command+KeyZ". */
function parseCombination(text: string): KeyCombination {
  const parts = text.split('+');
  return {
    code: parts[parts.length - 1] ?? text,
    hasCommand: parts.includes('Command'),
    hasShift: parts.includes('Shift'),
    hasAlt: parts.includes('Alt'),
  };
}

function bindOnce(
  group: ShortcutBinding['group'],
  label: string,
  ...combinations: string[]
): ShortcutBinding {
  return { group, label, combinations: combinations.map(parseCombination), isRepeating: false };
}

function bindRepeating(...parameters: Parameters<typeof bindOnce>): ShortcutBinding {
  return { ...bindOnce(...parameters), isRepeating: true };
}

/** Drives both key handling and the shortcut sheet. */
export const SHORTCUT_BINDINGS = {
  togglePlayback: bindOnce('Playback', 'Play or stop', 'Space'),
  playFromCursor: bindOnce('Playback', 'Play from the cursor', 'Shift+Space'),
  stopPlayback: bindOnce('Playback', 'Stop; again to silence', 'Command+Period'),
  toggleRecord: bindOnce('Playback', 'Arm or disarm recording', 'Command+KeyE'),
  toggleMetronome: bindOnce('Playback', 'Metronome', 'Alt+KeyK'),
  toggleFollowPlayhead: bindOnce('Playback', 'Follow the playhead', 'Alt+KeyF'),

  undo: bindRepeating('Project', 'Undo', 'Command+KeyZ'),
  redo: bindRepeating('Project', 'Redo', 'Shift+Command+KeyZ', 'Command+KeyY'),
  save: bindOnce('Project', 'Save', 'Command+KeyS'),

  moveUp: bindRepeating('Cursor', 'Previous row', 'ArrowUp'),
  moveDown: bindRepeating('Cursor', 'Next row', 'ArrowDown'),
  moveLeft: bindRepeating('Cursor', 'Previous field', 'ArrowLeft'),
  moveRight: bindRepeating('Cursor', 'Next field', 'ArrowRight'),
  previousTrack: bindRepeating('Cursor', 'Previous track', 'Shift+Tab'),
  nextTrack: bindRepeating('Cursor', 'Next track', 'Tab'),
  pageUp: bindRepeating('Cursor', 'Up 16 rows', 'Command+ArrowUp', 'PageUp'),
  pageDown: bindRepeating('Cursor', 'Down 16 rows', 'Command+ArrowDown', 'PageDown'),
  moveToStart: bindOnce('Cursor', 'First row', 'Alt+Command+ArrowUp', 'Home'),
  moveToEnd: bindOnce('Cursor', 'Last row', 'Alt+Command+ArrowDown', 'End'),

  selectUp: bindRepeating('Selection', 'Extend up', 'Shift+ArrowUp'),
  selectDown: bindRepeating('Selection', 'Extend down', 'Shift+ArrowDown'),
  selectLeft: bindRepeating('Selection', 'Extend left', 'Shift+ArrowLeft'),
  selectRight: bindRepeating('Selection', 'Extend right', 'Shift+ArrowRight'),
  selectPageUp: bindRepeating(
    'Selection',
    'Extend up 16 rows',
    'Shift+Command+ArrowUp',
    'Shift+PageUp',
  ),
  selectPageDown: bindRepeating(
    'Selection',
    'Extend down 16 rows',
    'Shift+Command+ArrowDown',
    'Shift+PageDown',
  ),
  selectAll: bindOnce('Selection', 'Select the track; again for all', 'Command+KeyA'),
  deselect: bindOnce('Selection', 'Deselect', 'Shift+Command+KeyA', 'Escape'),

  enterNoteOff: bindRepeating('Entry', 'Note off', 'KeyA', 'Digit1'),
  octaveDown: bindOnce('Entry', 'Lower octave or bank', 'BracketLeft'),
  octaveUp: bindOnce('Entry', 'Higher octave or bank', 'BracketRight'),
  decreaseEditStep: bindRepeating('Entry', 'Smaller edit step', 'Minus'),
  increaseEditStep: bindRepeating('Entry', 'Larger edit step', 'Equal'),
  toggleChordEntry: bindOnce('Entry', 'Chord entry', 'Alt+KeyC'),
  decreaseValue: bindRepeating('Entry', 'Lower the value', 'Alt+ArrowLeft'),
  increaseValue: bindRepeating('Entry', 'Raise the value', 'Alt+ArrowRight'),

  clear: bindRepeating('Editing', 'Clear', 'Backspace', 'Delete'),
  copy: bindOnce('Editing', 'Copy', 'Command+KeyC'),
  cut: bindOnce('Editing', 'Cut', 'Command+KeyX'),
  paste: bindOnce('Editing', 'Paste', 'Command+KeyV'),
  mixPaste: bindOnce('Editing', 'Mix paste', 'Shift+Command+KeyV'),
  duplicate: bindOnce('Editing', 'Duplicate below', 'Command+KeyD'),
  insertRow: bindRepeating('Editing', 'Insert row', 'Shift+Enter', 'Insert'),
  deleteRow: bindRepeating('Editing', 'Delete row', 'Shift+Backspace'),
  transposeUp: bindRepeating('Editing', 'Up a semitone', 'Alt+ArrowUp'),
  transposeDown: bindRepeating('Editing', 'Down a semitone', 'Alt+ArrowDown'),
  transposeOctaveUp: bindOnce('Editing', 'Up an octave', 'Shift+Alt+ArrowUp'),
  transposeOctaveDown: bindOnce('Editing', 'Down an octave', 'Shift+Alt+ArrowDown'),
  interpolate: bindOnce('Editing', 'Interpolate', 'Command+KeyI'),
  humanizeVolume: bindOnce('Editing', 'Humanize volume', 'Command+KeyU'),
  humanizeTiming: bindOnce('Editing', 'Humanize timing', 'Shift+Command+KeyU'),
  reverse: bindOnce('Editing', 'Reverse', 'Command+KeyB'),
  openFill: bindOnce('Editing', 'Fill', 'Command+KeyF'),

  toggleMute: bindOnce('Tracks and patterns', 'Mute the track', 'Alt+KeyM'),
  toggleSolo: bindOnce('Tracks and patterns', 'Solo the track', 'Alt+KeyS'),
  addTrack: bindOnce('Tracks and patterns', 'Add a track', 'Alt+KeyT'),
  openTrackSettings: bindOnce('Tracks and patterns', 'Track settings', 'Command+Enter'),
  previousPattern: bindOnce('Tracks and patterns', 'Previous pattern', 'Command+ArrowLeft'),
  nextPattern: bindOnce('Tracks and patterns', 'Next pattern', 'Command+ArrowRight'),

  showPatternTab: bindOnce('Views', 'Pattern', 'Command+Digit1'),
  showSongTab: bindOnce('Views', 'Song', 'Command+Digit2'),
  showSoundTab: bindOnce('Views', 'Sound', 'Command+Digit3'),
  showMixerTab: bindOnce('Views', 'Mixer', 'Command+Digit4'),
  showCrateTab: bindOnce('Views', 'Crate', 'Command+Digit5'),
  togglePianoRoll: bindOnce('Views', 'Piano roll', 'Alt+KeyR'),
  openEditTools: bindOnce('Views', 'Edit tools', 'Command+KeyK'),
  showShortcuts: bindOnce('Views', 'Keyboard shortcuts', 'Command+Slash', 'Shift+Slash'),
} satisfies Record<string, ShortcutBinding>;

export type ShortcutActionId = keyof typeof SHORTCUT_BINDINGS;

function listCodes(keys: string): string[] {
  return keys.split(' ').map((key) => {
    if (key.length > 1) return key;
    return /\d/.test(key) ? `Digit${key}` : `Key${key}`;
  });
}

/** Two piano manuals by physical key, a semitone apart from the first. */
export const NOTE_KEY_ROWS = [
  { firstSemitone: 0, codes: listCodes('Z S X D C V G B H N J M Comma L Period Semicolon Slash') },
  { firstSemitone: 12, codes: listCodes('Q 2 W 3 E R 5 T 6 Y 7 U I 9 O 0 P') },
];
