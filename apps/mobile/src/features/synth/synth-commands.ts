import { nanoid } from '@reduxjs/toolkit';

import { noticeRaised } from '@/features/notices/notice-actions';
import { changeParameter } from '@/features/parameters/parameter-commands';
import { editProject } from '@/features/project/edit-project';
import { selectTracks } from '@/features/project/selectors';
import type { AppThunk, RootState } from '@/store/types';
import {
  applySynthPreset,
  getInstrumentParameterPath,
  setMacroEngine,
  setSynthEngine,
  type ParameterValues,
  type Project,
  type SynthEngine,
  type SynthState,
} from '@polyrow/project';

import { auditionSynth } from './audition';
import { getSynthValue } from './describe-parameter';
import { selectCurrentSynth, selectCurrentTrackId } from './selectors';

function countLanesAndMacros(state: RootState): number {
  return selectTracks(state).reduce(
    (count, track) =>
      count +
      track.automation.length +
      track.macros.filter((macro) => macro.targetParam !== '').length,
    0,
  );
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
  return (dispatch) => {
    dispatch(
      replaceSound('Synth engine', (project, instrumentId) =>
        setSynthEngine(project, instrumentId, engine),
      ),
    );
    void dispatch(auditionSynth());
  };
}

export function switchMacroEngine(engineIndex: number): AppThunk {
  return (dispatch) => {
    dispatch(
      replaceSound('Macro engine', (project, instrumentId) =>
        setMacroEngine(project, instrumentId, engineIndex),
      ),
    );
    void dispatch(auditionSynth());
  };
}

export function loadSynthPreset(
  preset: { name: string; state: SynthState },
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
    void dispatch(auditionSynth());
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
