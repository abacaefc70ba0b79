import { usePlaybackStatus } from '@/features/playback/provider';
import { useAppDispatch } from '@/store/hooks';

import { pressNote, releaseNote } from '../commands/note-input';

export interface NoteInput {
  pressNote: (note: number, velocity?: number) => void;
  releaseNote: (note: number) => void;
}

/** Notes from any device; each press is stamped with the playback position. */
export function useNoteInput(): NoteInput {
  const dispatch = useAppDispatch();
  const { getCurrentStatus } = usePlaybackStatus();
  return {
    pressNote: (note, velocity) =>
      dispatch(pressNote({ note, velocity, status: getCurrentStatus() })),
    releaseNote: (note) => dispatch(releaseNote(note)),
  };
}
