import { createMacro, getById, type Macro, type Project, type Track } from '../../model';
import {
  clampValue,
  denormalizeParameterValue,
  getTargetValue,
  normalizeParameterValue,
  type ParameterDefinition,
} from '../../parameters';
import { EditRefusedError } from '../edit-refused-error';
import { getParameterTarget } from './targets';

export function getMacro(track: Track, macroIndex: number): Macro {
  const macro = track.macros[macroIndex];
  if (macro === undefined) throw new Error(`macroIndex=${macroIndex} is out of range`);
  return macro;
}

/** The target's value when the macro is at position, along the target's curve. */
export function mapMacroToTarget(
  macro: Macro,
  target: ParameterDefinition,
  position: number,
): number {
  const start = normalizeParameterValue(target, macro.min);
  const end = normalizeParameterValue(target, macro.max);
  return denormalizeParameterValue(target, start + (end - start) * position);
}

/** The macro position that brings the target nearest to value. */
export function mapTargetToMacro(macro: Macro, target: ParameterDefinition, value: number): number {
  const start = normalizeParameterValue(target, macro.min);
  const end = normalizeParameterValue(target, macro.max);
  if (start === end) return macro.value;
  return clampValue((normalizeParameterValue(target, value) - start) / (end - start), 0, 1);
}

/** The macro spans the target's range and starts at its stored value, so the sound stays. */
export function assignMacro(
  project: Project,
  trackId: string,
  macroIndex: number,
  path: string,
): void {
  const track = getById(project.tracks, trackId);
  const target = getParameterTarget(project, track, path);
  if (target.owner.kind === 'macro') throw new EditRefusedError('A macro cannot control a macro.');
  const { definition } = target;
  track.macros[macroIndex] = {
    name: definition.label,
    targetParam: path,
    min: definition.min,
    max: definition.max,
    value: normalizeParameterValue(definition, getTargetValue(target)),
  };
}

export function updateMacro(
  project: Project,
  trackId: string,
  macroIndex: number,
  fields: Partial<Pick<Macro, 'name' | 'min' | 'max'>>,
): void {
  Object.assign(getMacro(getById(project.tracks, trackId), macroIndex), fields);
}

export function clearMacro(project: Project, trackId: string, macroIndex: number): void {
  getById(project.tracks, trackId).macros[macroIndex] = createMacro(macroIndex);
}
