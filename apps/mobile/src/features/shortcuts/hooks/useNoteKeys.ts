import { useEffect, useRef } from 'react';

import { usePlaybackStatus } from '@/features/playback/provider';
import { pressNote, releaseNote } from '@/features/tracker/commands/note-input';
import { selectKeyNote } from '@/features/tracker/selectors';
import { useAppStore } from '@/store/hooks';
import { hasOpenSheet } from '@polyrow/ui';

import { findNoteKeySemitone } from '../key-matching';
import { useHardwareKeys } from './useHardwareKeys';

interface NoteKeyOptions {
  /** A screen that stays mounted while hidden passes its visibility. */
  isEnabled?: boolean;
  /** Whether armed recording writes the notes. By default they only sound. */
  canWrite?: boolean;
}

/** Plays the selected track from the Z and Q rows of a hardware keyboard. */
export function useNoteKeys({ isEnabled = true, canWrite = false }: NoteKeyOptions = {}): void {
  const store = useAppStore();
  const { getCurrentStatus } = usePlaybackStatus();
  // A key ends the note that it started, even after the octave has changed.
  const notesByCode = useRef(new Map<string, number>());

  useHardwareKeys(({ code, isDown, isRepeat, hasAlt, hasCommand, hasShift }) => {
    const heldNote = notesByCode.current.get(code);
    if (!isDown && heldNote !== undefined) {
      notesByCode.current.delete(code);
      store.dispatch(releaseNote(heldNote));
    }
    const hasModifier = hasAlt || hasCommand || hasShift;
    if (!isEnabled || !isDown || isRepeat || hasModifier || hasOpenSheet()) return;
    const keyIndex = findNoteKeySemitone(code);
    const note = keyIndex === null ? null : selectKeyNote(store.getState(), keyIndex);
    if (note === null) return;
    notesByCode.current.set(code, note);
    store.dispatch(pressNote({ note, status: canWrite ? getCurrentStatus() : null }));
  });

  // Leaving the screen or opening a text field can swallow a key's release.
  useEffect(() => {
    const heldNotes = notesByCode.current;
    return () => {
      for (const note of heldNotes.values()) store.dispatch(releaseNote(note));
      heldNotes.clear();
    };
  }, [isEnabled, store]);
}
