import { dequal } from 'dequal/lite';

import { reportFailure } from '@/features/notices/notice-actions';
import { getSamplesDirectory } from '@/features/project/project-paths';
import { projectOpened } from '@/features/project/project-slice';
import { isSongWideChange } from '@/features/project/song-wide-change';
import { yieldToScheduler } from '@/features/project/time-slicer';
import type { AppStartListening, AppThunk } from '@/store/types';
import { createSequencer } from '@polyrow/sequencer';

import { missingSamplesChanged } from './playback-slice';
import { selectIsMetronomeEnabled, selectMissingSampleIds, selectSongLoopMode } from './selectors';

function reportMissingSamples(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { audioEngine }) => {
    try {
      const missingSampleIds = await audioEngine.waitUntilReady();
      const state = getState();
      if (state.project.current?.id !== projectId) return;
      if (dequal(missingSampleIds, selectMissingSampleIds(state))) return;
      dispatch(missingSamplesChanged(missingSampleIds));
    } catch (error) {
      dispatch(reportFailure('A sound could not be loaded', error));
    }
  };
}

function startProjectSynchronization(startListening: AppStartListening): void {
  const sequencer = createSequencer();
  startListening({
    predicate: (_action, state, previousState) =>
      state.project.current !== previousState.project.current,
    effect: async (action, { dispatch, getState, getOriginalState, extra: { audioEngine } }) => {
      const previous = getOriginalState().project.current;
      const project = getState().project.current;
      if (project === null || previous === null || projectOpened.match(action)) {
        audioEngine.applyUpdate(sequencer.clearProject());
      } else if (isSongWideChange(previous, project)) {
        await yieldToScheduler();
      }
      // A change that arrived meanwhile includes this one.
      if (project === null || project !== getState().project.current) return;
      audioEngine.applyUpdate(sequencer.compileChanges(project, getSamplesDirectory(project.id)));
      await dispatch(reportMissingSamples(project.id));
    },
  });
}

/** Keeps the engine's project and playback settings equal to the store's. */
export function startEngineSynchronization(startListening: AppStartListening): void {
  startProjectSynchronization(startListening);
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsMetronomeEnabled(state) !== selectIsMetronomeEnabled(previousState),
    effect: (_action, { getState, extra: { audioEngine } }) =>
      audioEngine.setMetronomeEnabled(selectIsMetronomeEnabled(getState())),
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectSongLoopMode(state) !== selectSongLoopMode(previousState),
    effect: (_action, { getState, extra: { audioEngine } }) =>
      audioEngine.setSongLoopMode(selectSongLoopMode(getState())),
  });
}
