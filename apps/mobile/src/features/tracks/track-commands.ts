import { randomUUID } from 'expo-crypto';

import { editProject, type EditOptions } from '@/features/project/edit-project';
import { selectProject } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentPattern } from '@/features/selection/selectors';
import type { AppThunk } from '@/store/types';
import {
  addInstrument,
  addTrack,
  createSamplerInstrument,
  createSynthInstrument,
  createUniqueName,
  duplicateTrack,
  setPatternTrackLength,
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

/** Adds and selects a track that is as long as each pattern. Returns null at a limit. */
export function addInstrumentTrack(
  type: NewInstrumentType,
  options: EditOptions = {},
): AppThunk<string | null> {
  return (dispatch, getState) => {
    const trackId = randomUUID();
    const instrument = createBlankInstrument(selectProject(getState()), type);
    const lengthRows = selectCurrentPattern(getState()).rows;
    const isAdded = dispatch(
      editProject(
        'Add track',
        (project) => {
          addInstrument(project, instrument);
          const name = createUniqueName(instrument.name, project.tracks);
          addTrack(project, { id: trackId, name, instrumentId: instrument.id, lengthRows });
          for (const pattern of project.patterns) {
            if (pattern.rows !== lengthRows)
              setPatternTrackLength(project, pattern.id, trackId, pattern.rows);
          }
        },
        options,
      ),
    );
    if (!isAdded) return null;
    dispatch(trackSelected(trackId));
    return trackId;
  };
}

export function duplicateAndSelectTrack(sourceId: string): AppThunk {
  return (dispatch) => {
    const copyId = randomUUID();
    const isAdded = dispatch(
      editProject('Duplicate track', (project) =>
        duplicateTrack(project, sourceId, copyId, randomUUID),
      ),
    );
    if (isAdded) dispatch(trackSelected(copyId));
  };
}
