import { editProject } from '@/features/project/edit-project';
import { selectProject } from '@/features/project/selectors';
import type { AppThunk } from '@/store/types';
import {
  findParameterTarget,
  getById,
  getMacroParameterPath,
  getTargetValue,
  mapMacroToTarget,
  mapTargetToMacro,
  recordLanePoints,
  setParameterValue,
  type Macro,
  type ParameterTarget,
  type Project,
  type Track,
} from '@polyrow/project';

export interface ParameterAddress {
  trackId: string;
  path: string;
}

/** The rows of a pattern that a knob move writes automation to. */
export interface RecordedRows {
  patternId: string;
  rows: number[];
}

export function findControllingMacro(track: Track, path: string): Macro | undefined {
  return track.macros.findLast((macro) => macro.targetParam === path);
}

/** The value before lanes and commands: a macro's output, or else the stored value. */
export function getControlValue(track: Track, target: ParameterTarget): number {
  const macro = findControllingMacro(track, target.path);
  return macro ? mapMacroToTarget(macro, target.definition, macro.value) : getTargetValue(target);
}

export function findTarget(
  project: Project,
  { trackId, path }: ParameterAddress,
): ParameterTarget | null {
  const track = project.tracks.find(({ id }) => id === trackId);
  return track ? findParameterTarget(project, track, path) : null;
}

/** Also moves the macro that controls the parameter, which would otherwise override the change. */
export function changeParameter(
  address: ParameterAddress,
  value: number,
  gestureId?: string,
  recordedRows?: RecordedRows,
): AppThunk {
  return (dispatch, getState) => {
    const { trackId, path } = address;
    const currentProject = selectProject(getState());
    const target = findTarget(currentProject, address);
    if (target === null) return;
    const track = getById(currentProject.tracks, trackId);
    const macro = findControllingMacro(track, path);

    const applyChange = (project: Project) => {
      setParameterValue(project, trackId, path, value);
      if (macro) {
        const macroPath = getMacroParameterPath(track.macros.indexOf(macro));
        setParameterValue(
          project,
          trackId,
          macroPath,
          mapTargetToMacro(macro, target.definition, value),
        );
      }
      if (recordedRows) {
        const points = recordedRows.rows.map((row) => ({ row, value }));
        recordLanePoints(
          project,
          { trackId, patternId: recordedRows.patternId, paramPath: path },
          points,
        );
      }
    };
    dispatch(
      editProject(target.definition.label, applyChange, { gestureId, location: { trackId } }),
    );
  };
}
