import { randomUUID } from 'expo-crypto';

import { editAllPatterns } from '@/features/project/edit-all-patterns';
import { editProject } from '@/features/project/edit-project';
import { selectTracks } from '@/features/project/selectors';
import { yieldToScheduler } from '@/features/project/time-slicer';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import {
  addInstrument,
  addTrack,
  createSamplerInstrument,
  createSynthInstrument,
  createUniqueName,
  deleteTrack,
  duplicateTrack,
  fitTrackToPatterns,
  moveTrack,
  type Instrument,
  type Project,
} from '@polyrow/project';

export type NewInstrumentType = 'synth' | 'sampler';

export function createBlankInstrument(project: Project, type: NewInstrumentType): Instrument {
  const id = randomUUID();
  return type === 'synth'
    ? createSynthInstrument({ id, name: createUniqueName('Synth', project.instruments) })
    : createSamplerInstrument({ id, name: createUniqueName('Sampler', project.instruments) });
}

function appendInstrumentTrack(
  project: Project,
  trackId: string,
  type: NewInstrumentType,
  lengthRows: number,
): void {
  const instrument = createBlankInstrument(project, type);
  addInstrument(project, instrument);
  const name = createUniqueName(instrument.name, project.tracks);
  addTrack(project, { id: trackId, name, instrumentId: instrument.id, lengthRows });
  fitTrackToPatterns(project, trackId);
}

/**
 * Edits and selects a track. When no track has requestedId, a new one with an instrument of type
 * is added in the same undo step. Returns the track's id, or null when the edit is refused.
 */
export function editOrAddTrack(
  label: string,
  requestedId: string | null,
  type: NewInstrumentType,
  applyEdit?: (project: Project, trackId: string) => void,
): AppThunk<string | null> {
  return (dispatch, getState) => {
    const existingId = selectTracks(getState()).find(({ id }) => id === requestedId)?.id;
    const trackId = existingId ?? randomUUID();
    const lengthRows = selectCurrentPattern(getState()).rows;
    const applyTrackEdit = (project: Project) => {
      if (existingId === undefined) appendInstrumentTrack(project, trackId, type, lengthRows);
      applyEdit?.(project, trackId);
    };
    if (!dispatch(editProject(label, applyTrackEdit, { location: { trackId } }))) return null;
    dispatch(trackSelected(trackId));
    return trackId;
  };
}

export function addInstrumentTrack(type: NewInstrumentType): AppThunk<string | null> {
  return editOrAddTrack('Add track', null, type);
}

export function duplicateAndSelectTrack(sourceId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const copyId = randomUUID();
    // editAllPatterns repeats the edit, so each run must give the effects the same ids.
    const applyEdit = (project: Project) => {
      let slotCount = 0;
      duplicateTrack(project, sourceId, copyId, () => `${copyId}-slot${slotCount++}`);
    };
    if (await dispatch(editAllPatterns('Duplicate track', applyEdit)))
      dispatch(trackSelected(copyId));
  };
}

/** Not an editAllPatterns edit, during which other edits could still address the track. */
export function removeTrack(trackId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The sheet closes first, in a task of its own.
    await yieldToScheduler();
    if (getState().project.current?.tracks.some(({ id }) => id === trackId))
      dispatch(editProject('Delete track', (project) => deleteTrack(project, trackId)));
  };
}

export function reorderTrack(fromIndex: number, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    // Without a stored id the selection is the first track, whichever that becomes.
    dispatch(trackSelected(selectCurrentTrack(getState()).id));
    dispatch(editProject('Move track', (project) => moveTrack(project, fromIndex, toIndex)));
  };
}
