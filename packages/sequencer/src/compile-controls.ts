import type { CompiledControl } from '@polyrow/contracts';
import {
  findInstrument,
  isBypassedPlugin,
  listEffectParameters,
  listInstrumentParameters,
  listParameterTargets,
  type ParameterDefinition,
  type ParameterTarget,
  type Project,
  type Track,
} from '@polyrow/project';

import { FADER_PARAMETER_IDS } from './compile-channel';
import { getPluginSignature } from './compile-plugin';
import { compilePolyline } from './compile-polyline';

/** The lanes come first among a track's controls, so a lane's index is its control's. */
export interface TrackControls {
  controls: CompiledControl[];
  lanes: { path: string; definition: ParameterDefinition }[];
}

function getParameterIndex({ owner, definition }: ParameterTarget): number {
  switch (owner.kind) {
    case 'instrument':
      return listInstrumentParameters(owner.instrument).indexOf(definition);
    case 'effect':
      return listEffectParameters(owner.slot).indexOf(definition);
    case 'mixer':
      return FADER_PARAMETER_IDS.indexOf(owner.field);
    case 'macro':
      return owner.macroIndex;
  }
}

function compileMacroMappings(track: Track, { path, owner, definition }: ParameterTarget) {
  if (owner.kind === 'macro') return [];
  return track.macros.flatMap((macro, macroIndex) => {
    if (macro.targetParam !== path) return [];
    const endpoints = [
      { row: 0, value: macro.min },
      { row: 1, value: macro.max },
    ];
    return [{ macroIndex, values: compilePolyline(endpoints, definition) }];
  });
}

function compileControl(track: Track, target: ParameterTarget): CompiledControl {
  const { path, owner, definition } = target;
  const lane = track.automation.find((candidate) => candidate.paramPath === path);
  return {
    path,
    targetKind: owner.kind,
    slotId: owner.kind === 'effect' ? owner.slot.id : null,
    parameterIndex: getParameterIndex(target),
    isStepped: definition.curve === 'stepped',
    lane: compilePolyline(lane?.points ?? [], definition),
    macroMappings: compileMacroMappings(track, target),
  };
}

/** The synth that plays for a bypassed plug-in has other parameters. */
function listPlayedTargets(project: Project, track: Track): ParameterTarget[] {
  return listParameterTargets(project, track).filter(
    ({ owner }) => owner.kind !== 'instrument' || !isBypassedPlugin(owner.instrument),
  );
}

/** Lanes and macros whose target does not exist are left out. */
export function compileControls(project: Project, track: Track): TrackControls {
  const lanePaths = track.automation.map((lane) => lane.paramPath);
  const macroPaths = track.macros.map((macro) => macro.targetParam).filter((path) => path !== '');
  const paths = [...new Set([...lanePaths, ...macroPaths])];
  const available = paths.length > 0 ? listPlayedTargets(project, track) : [];
  const targets = paths.flatMap((path) => available.find((target) => target.path === path) ?? []);
  return {
    controls: targets.map((target) => compileControl(track, target)),
    lanes: targets
      .filter((target) => lanePaths.includes(target.path))
      .map(({ path, definition }) => ({ path, definition })),
  };
}

/** Equal for two projects in which the track's parameter paths mean the same parameters. */
export function getTargetSignature(project: Project, track: Track): string {
  const instrument = findInstrument(project, track.instrumentId);
  const instrumentType = instrument?.type === 'synth' ? instrument.state.engine : instrument?.type;
  const slots = [track, ...project.returns, project.master].flatMap((channel) => channel.fx);
  return [
    instrumentType,
    isBypassedPlugin(instrument),
    getPluginSignature(instrument?.type === 'plugin' ? instrument.state : null),
    ...slots.map((slot) => `${slot.type}:${slot.id}:${getPluginSignature(slot.plugin)}`),
  ].join('\n');
}
