import {
  findInstrument,
  getChannel,
  getSlotPlugin,
  type ChannelRef,
  type FxSlot,
  type Instrument,
  type PluginParameter,
  type PluginRef,
  type Project,
  type Track,
} from '../model';
import { constrainParameterValue, getParameterValue, type ParameterDefinition } from './definition';
import { EFFECT_CATALOG } from './effects';
import { MACRO_PARAMETER, MIXER_PARAMETERS, type MixerParameterId } from './mixer';
import { SAMPLER_PARAMETERS } from './sampler';
import { listSynthParameters } from './synths';

export type ParameterOwner =
  | { kind: 'instrument'; instrument: Instrument }
  | { kind: 'effect'; slot: FxSlot; channel: ChannelRef }
  | { kind: 'mixer'; track: Track; field: MixerParameterId }
  | { kind: 'macro'; track: Track; macroIndex: number };

/** A parameter that a track's macros and automation lanes can address. */
export interface ParameterTarget {
  path: string;
  owner: ParameterOwner;
  definition: ParameterDefinition;
}

export function getInstrumentParameterPath(parameterId: string): string {
  return `instrument.${parameterId}`;
}

export function getEffectParameterPath(slotId: string, parameterId: string): string {
  return `fx.${slotId}.${parameterId}`;
}

export function getMixerParameterPath(parameterId: MixerParameterId): string {
  return `mixer.${parameterId}`;
}

export function getMacroParameterPath(macroIndex: number): string {
  return `macro.${macroIndex}`;
}

export function listInstrumentParameters(instrument: Instrument): readonly ParameterDefinition[] {
  if (instrument.type === 'sampler') return SAMPLER_PARAMETERS;
  if (instrument.type === 'synth') return listSynthParameters(instrument.state);
  return instrument.state.parameters ?? [];
}

export function listEffectParameters(slot: FxSlot): readonly ParameterDefinition[] {
  if (slot.type === 'plugin') return slot.plugin?.parameters ?? [];
  return EFFECT_CATALOG[slot.type]?.parameters ?? [];
}

function listInstrumentTargets(project: Project, track: Track): ParameterTarget[] {
  const instrument = findInstrument(project, track.instrumentId);
  if (instrument === null) return [];
  return listInstrumentParameters(instrument).map((definition) => ({
    path: getInstrumentParameterPath(definition.id),
    owner: { kind: 'instrument', instrument },
    definition,
  }));
}

function listReachableChannels(track: Track): ChannelRef[] {
  return [
    { kind: 'track', trackId: track.id },
    { kind: 'return', returnIndex: 0 },
    { kind: 'return', returnIndex: 1 },
    { kind: 'master' },
  ];
}

function listEffectTargets(project: Project, track: Track): ParameterTarget[] {
  return listReachableChannels(track).flatMap((channel) =>
    getChannel(project, channel).fx.flatMap((slot) =>
      listEffectParameters(slot).map((definition): ParameterTarget => ({
        path: getEffectParameterPath(slot.id, definition.id),
        owner: { kind: 'effect', slot, channel },
        definition,
      })),
    ),
  );
}

function listMixerTargets(_project: Project, track: Track): ParameterTarget[] {
  return (Object.keys(MIXER_PARAMETERS) as MixerParameterId[]).map((field) => ({
    path: getMixerParameterPath(field),
    owner: { kind: 'mixer', track, field },
    definition: MIXER_PARAMETERS[field],
  }));
}

function listMacroTargets(_project: Project, track: Track): ParameterTarget[] {
  return track.macros.map((macro, macroIndex) => ({
    path: getMacroParameterPath(macroIndex),
    owner: { kind: 'macro', track, macroIndex },
    definition: { ...MACRO_PARAMETER, label: macro.name },
  }));
}

const TARGET_LISTERS_BY_PREFIX = new Map([
  ['instrument', listInstrumentTargets],
  ['fx', listEffectTargets],
  ['mixer', listMixerTargets],
  ['macro', listMacroTargets],
]);

export function listParameterTargets(project: Project, track: Track): ParameterTarget[] {
  return [...TARGET_LISTERS_BY_PREFIX.values()].flatMap((listTargets) =>
    listTargets(project, track),
  );
}

export function findParameterTarget(
  project: Project,
  track: Track,
  path: string,
): ParameterTarget | null {
  const [prefix = ''] = path.split('.', 1);
  const targets = TARGET_LISTERS_BY_PREFIX.get(prefix)?.(project, track) ?? [];
  return targets.find((target) => target.path === path) ?? null;
}

/** True when path addresses a plug-in whose parameters the project does not list. */
export function isUnlistedPluginPath(project: Project, track: Track, path: string): boolean {
  const instrument = findInstrument(project, track.instrumentId);
  const plugin = instrument?.type === 'plugin' ? instrument.state : null;
  const isUnlisted = (candidate: PluginRef | null) => candidate !== null && !candidate.parameters;
  if (path.startsWith(getInstrumentParameterPath(''))) return isUnlisted(plugin);
  return listReachableChannels(track)
    .flatMap((channel) => getChannel(project, channel).fx)
    .some(
      (slot) =>
        path.startsWith(getEffectParameterPath(slot.id, '')) && isUnlisted(getSlotPlugin(slot)),
    );
}

/** A plug-in's definitions are the project's own parameter records, which hold the values. */
function isPluginParameter(definition: ParameterDefinition): definition is PluginParameter {
  return 'value' in definition;
}

function findSamplerParameter(parameterId: string) {
  return SAMPLER_PARAMETERS.find((parameter) => parameter.id === parameterId);
}

export function getInstrumentParameterValue(
  instrument: Instrument,
  definition: ParameterDefinition,
): number {
  if (isPluginParameter(definition)) return constrainParameterValue(definition, definition.value);
  if (instrument.type === 'synth') return getParameterValue(definition, instrument.state.params);
  const value =
    instrument.type === 'sampler'
      ? findSamplerParameter(definition.id)?.getValue(instrument.state)
      : undefined;
  return constrainParameterValue(definition, value ?? definition.defaultValue);
}

export function getEffectParameterValue(slot: FxSlot, definition: ParameterDefinition): number {
  if (isPluginParameter(definition)) return constrainParameterValue(definition, definition.value);
  return getParameterValue(definition, slot.params);
}

/** Returns the stored value, before macros and automation. */
export function getTargetValue({ owner, definition }: ParameterTarget): number {
  switch (owner.kind) {
    case 'instrument':
      return getInstrumentParameterValue(owner.instrument, definition);
    case 'effect':
      return getEffectParameterValue(owner.slot, definition);
    case 'mixer':
      return constrainParameterValue(definition, owner.track[owner.field]);
    case 'macro':
      return owner.track.macros[owner.macroIndex]?.value ?? definition.defaultValue;
  }
}

/** Mutates the target's owner, so the target must come from a project draft. */
export function setTargetValue(
  { owner, definition }: ParameterTarget,
  requestedValue: number,
): void {
  const value = constrainParameterValue(definition, requestedValue);
  if (isPluginParameter(definition)) {
    definition.value = value;
    return;
  }
  switch (owner.kind) {
    case 'instrument': {
      const { instrument } = owner;
      if (instrument.type === 'synth') instrument.state.params[definition.id] = value;
      if (instrument.type === 'sampler')
        findSamplerParameter(definition.id)?.setValue(instrument.state, value);
      return;
    }
    case 'effect':
      owner.slot.params[definition.id] = value;
      return;
    case 'mixer':
      owner.track[owner.field] = value;
      return;
    case 'macro': {
      const macro = owner.track.macros[owner.macroIndex];
      if (macro) macro.value = value;
    }
  }
}
