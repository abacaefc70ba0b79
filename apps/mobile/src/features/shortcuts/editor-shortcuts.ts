import type { ShortcutActionId } from './bindings';

export interface EditorShortcut {
  label: string;
  /** The bindings whose keys the editor takes, such as one for each direction. */
  actionIds: ShortcutActionId[];
}

/** The editors that give the grid's keys a meaning of their own. */
export const EDITOR_SHORTCUTS: Record<string, EditorShortcut[]> = {
  'Piano roll': [
    { label: 'Move the notes or the cursor', actionIds: ['moveLeft', 'moveRight'] },
    { label: 'Select at the cursor; then transpose', actionIds: ['moveUp', 'moveDown'] },
    { label: 'Transpose by an octave', actionIds: ['selectUp', 'selectDown'] },
    { label: 'Shorter or longer', actionIds: ['selectLeft', 'selectRight'] },
    { label: 'Softer or louder', actionIds: ['decreaseValue', 'increaseValue'] },
  ],
  'Automation lane': [
    { label: 'Previous or next point', actionIds: ['selectLeft', 'selectRight'] },
    { label: 'Earlier or later', actionIds: ['decreaseValue', 'increaseValue'] },
    { label: 'Higher or lower', actionIds: ['transposeUp', 'transposeDown'] },
    { label: 'Add a point', actionIds: ['insertRow'] },
    { label: 'Delete the point', actionIds: ['deleteRow'] },
  ],
  Knobs: [
    { label: 'Previous or next knob', actionIds: ['moveLeft', 'moveRight'] },
    { label: 'Turn', actionIds: ['moveUp', 'moveDown'] },
    { label: 'Turn in large steps', actionIds: ['selectUp', 'selectDown'] },
    { label: 'Reset', actionIds: ['clear'] },
    { label: 'Automate', actionIds: ['openTrackSettings'] },
    { label: 'Previous or next page or effect', actionIds: ['pageUp', 'pageDown'] },
  ],
  Mixer: [
    { label: 'Previous or next channel', actionIds: ['moveLeft', 'moveRight'] },
    { label: 'Volume', actionIds: ['moveUp', 'moveDown'] },
    { label: 'Volume in large steps', actionIds: ['selectUp', 'selectDown'] },
    { label: 'Pan', actionIds: ['decreaseValue', 'increaseValue'] },
    { label: 'Send A', actionIds: ['transposeUp', 'transposeDown'] },
    { label: 'Send B', actionIds: ['transposeOctaveUp', 'transposeOctaveDown'] },
    { label: 'Open the first effect', actionIds: ['openTrackSettings'] },
  ],
};
