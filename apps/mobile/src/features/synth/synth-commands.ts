import { nanoid } from '@reduxjs/toolkit';

import { noticeRaised } from '@/features/notices/notice-actions';
import { changeParameter } from '@/features/parameters/parameter-commands';
import { editProject } from '@/features/project/edit-project';
import { selectTracks } from '@/features/project/selectors';
import type { AppThunk, RootState } from '@/store/types';
import {
  applySynthPreset,
  DEFAULT_VELOCITY,
  getInstrumentParameterPath,
  setSynthEngine,
  type ParameterValues,
  type Project,
  type SynthEngine,
  type SynthState,
} from '@polyrow/project';

import { getSynthValue } from './describe-parameter';
import { selectCurrentSynth, selectCurrentTrackId } from './selectors';

const AUDITION_MS = 450;
const AUDITION_NOTE = 60;
const BASS_AUDITION_NOTE = 36;

function countLanesAndMacros(state: RootState): number {
  return selectTracks(state).reduce(
    (count, track) =>
      count +
      track.automation.length +
      track.macros.filter((macro) => macro.targetParam !== '').length,
    0,
  );
}

/** Plays one note, unless the song is already playing the sound. */
function auditionSynth(note: number): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { audioEngine }) => {
    if (getState().playback.isPlaying) return;
    const trackId = selectCurrentTrackId(getState());
    // Engine synchronization reports a failure to load.
    await audioEngine.waitUntilReady().catch(() => undefined);
    audioEngine.startNote({ trackId, note, velocity: DEFAULT_VELOCITY });
    setTimeout(() => audioEngine.stopNote(trackId, note), AUDITION_MS);
  };
}

function replaceSound(
  label: string,
  applyEdit: (project: Project, instrumentId: string) => void,
  gestureId?: string,
): AppThunk {
  return (dispatch, getState) => {
    const synth = selectCurrentSynth(getState());
    if (synth === null) return;
    const previousCount = countLanesAndMacros(getState());
    dispatch(editProject(label, (project) => applyEdit(project, synth.id), { gestureId }));

    if (countLanesAndMacros(getState()) === previousCount) return;
    dispatch(
      noticeRaised({
        tone: 'warning',
        title: 'Lanes or macros were removed',
        detail: 'This engine lacks their controls. Undo brings them back.',
      }),
    );
  };
}

export function switchSynthEngine(engine: SynthEngine): AppThunk {
  return replaceSound('Synth engine', (project, instrumentId) =>
    setSynthEngine(project, instrumentId, engine),
  );
}

export function loadSynthPreset(
  preset: { name: string; category?: string; state: SynthState },
  gestureId?: string,
): AppThunk {
  return (dispatch) => {
    dispatch(
      replaceSound(
        'Load preset',
        (project, instrumentId) =>
          applySynthPreset(project, instrumentId, preset.name, preset.state),
        gestureId,
      ),
    );
    void dispatch(auditionSynth(preset.category === 'Bass' ? BASS_AUDITION_NOTE : AUDITION_NOTE));
  };
}

/** Changes several parameters in one undo step. */
export function changeSynthParameters(values: ParameterValues, gestureId = nanoid()): AppThunk {
  return (dispatch, getState) => {
    const synth = selectCurrentSynth(getState());
    if (synth === null) return;
    const trackId = selectCurrentTrackId(getState());
    for (const [id, value] of Object.entries(values)) {
      if (value === getSynthValue(synth.state, id)) continue;
      dispatch(
        changeParameter({ trackId, path: getInstrumentParameterPath(id) }, value, gestureId),
      );
    }
  };
}
