import { useEffect } from 'react';

import { usePlaybackStatus } from '@/features/playback/provider';
import { selectCurrentTrack } from '@/features/selection/selectors';
import {
  registerNotePress,
  registerNoteRelease,
  selectInputKey,
} from '@/features/tracker/commands/note-input';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LIMITS, snapNoteToKey } from '@polyrow/project';
import { hasOpenSheet } from '@polyrow/ui';

import { useMidiInput } from './useMidiInput';

/** Points the MIDI inputs at the selected track, and writes what they play. */
export function useMidiNoteInput(isGridCovered: boolean): void {
  const dispatch = useAppDispatch();
  const { midiPort } = useServices();
  const { getCurrentStatus } = usePlaybackStatus();
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const inputKey = useAppSelector(selectInputKey);

  useEffect(() => {
    const notesByKey = Array.from({ length: LIMITS.maxNote + 1 }, (_, note) =>
      inputKey ? snapNoteToKey(note, inputKey) : note,
    );
    midiPort.setInputTarget({ trackId, notesByKey });
  }, [midiPort, trackId, inputKey]);
  useEffect(() => () => midiPort.setInputTarget(null), [midiPort]);

  useMidiInput((event) => {
    if (event.type === 'noteOff') dispatch(registerNoteRelease(event.note));
    if (event.type !== 'noteOn') return;
    const status = getCurrentStatus();
    // Step entry writes at the cursor, which the user must be able to see.
    const canWrite = status.isPlaying || !(isGridCovered || hasOpenSheet());
    const { note, velocity } = event;
    dispatch(registerNotePress({ note, velocity, status: canWrite ? status : null }));
  });
}
