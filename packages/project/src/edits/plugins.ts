import {
  createEffectSlot,
  createUniqueName,
  getChannel,
  getPluginInstanceId,
  listPluginUses,
  type PluginParameter,
  type PluginPreset,
  type PluginRef,
  type PluginUse,
  type Project,
  type Track,
} from '../model';
import { getEffectParameterPath, getInstrumentParameterPath } from '../parameters';
import { removeDanglingTargets } from './automation';
import { getIndexById } from './list-edits';
import { appendEffectSlot, type SlotAddress } from './mixer';
import { replaceTrackInstrument } from './structure';
import { addInstrument } from './tracks';

/** The track's previous instrument stays in the project, with its settings. */
export function insertPluginInstrument(
  project: Project,
  { trackId, instrumentId }: { trackId: string; instrumentId: string },
  plugin: PluginRef,
): void {
  addInstrument(project, {
    id: instrumentId,
    name: createUniqueName(plugin.name, project.instruments),
    presetName: null,
    bypassTrackEffects: false,
    type: 'plugin',
    state: plugin,
  });
  replaceTrackInstrument(project, trackId, instrumentId);
}

/** Replaces the slot if the channel has one with that id, and otherwise appends it. */
export function insertPluginEffect(
  project: Project,
  { channel, slotId }: SlotAddress,
  plugin: PluginRef,
): void {
  const slot = createEffectSlot({ id: slotId, type: 'plugin', plugin });
  const { fx } = getChannel(project, channel);
  const index = fx.findIndex(({ id }) => id === slotId);
  if (index < 0) return appendEffectSlot(project, channel, slot);
  fx[index] = slot;
  removeDanglingTargets(project);
}

/** Applies to every track that plays the instrument. */
export function setPluginInstrumentBypass(
  project: Project,
  instanceId: string,
  isBypassed: boolean,
): void {
  const instrument = project.instruments.find(
    ({ id }) => getPluginInstanceId('instrument', id) === instanceId,
  );
  if (instrument?.type === 'plugin') instrument.bypass = isBypassed;
}

/** Identifies a running plug-in across edits, which may replace the plug-in of its slot. */
export interface PluginAddress {
  instanceId: string;
  componentId: string;
}

function findPluginUses(project: Project, { instanceId, componentId }: PluginAddress): PluginUse[] {
  return listPluginUses(project).filter(
    (use) => use.instanceId === instanceId && use.plugin.componentId === componentId,
  );
}

function isPathControlled(track: Track, path: string): boolean {
  return (
    track.automation.some((lane) => lane.paramPath === path) ||
    track.macros.some((macro) => macro.targetParam === path)
  );
}

function isParameterControlled(project: Project, use: PluginUse, parameterId: string): boolean {
  const { slot, channel } = use;
  if (slot !== null) {
    const path = getEffectParameterPath(slot.id, parameterId);
    return project.tracks.some((track) => isPathControlled(track, path));
  }
  const track = project.tracks.find(({ id }) => channel.kind === 'track' && id === channel.trackId);
  return track !== undefined && isPathControlled(track, getInstrumentParameterPath(parameterId));
}

/**
 * Stores what was read from a running plug-in. A parameter with a lane or a macro keeps its stored
 * value, because the plug-in reports the momentary one. Does nothing if the plug-in has left.
 */
export function storePluginState(
  project: Project,
  address: PluginAddress,
  state: { stateBlob: string; parameters: readonly PluginParameter[]; presetName?: string },
): void {
  const uses = findPluginUses(project, address);
  const plugin = uses[0]?.plugin;
  if (plugin === undefined) return;
  plugin.stateBlob = state.stateBlob;
  if (state.presetName !== undefined) plugin.presetName = state.presetName;
  const valuesById = new Map(state.parameters.map(({ id, value }) => [id, value]));
  for (const parameter of plugin.parameters ?? []) {
    if (uses.some((use) => isParameterControlled(project, use, parameter.id))) continue;
    parameter.value = valuesById.get(parameter.id) ?? parameter.value;
  }
}

export function setPluginParameters(
  project: Project,
  address: PluginAddress,
  parameters: PluginParameter[],
): void {
  const [use] = findPluginUses(project, address);
  if (use !== undefined) use.plugin.parameters = parameters;
}

/** A name that the plug-in's presets already have gets a number. */
export function addPluginPreset(
  project: Project,
  address: PluginAddress,
  preset: Omit<PluginPreset, 'componentId'>,
): void {
  const { componentId } = address;
  const siblings = project.pluginPresets.filter((other) => other.componentId === componentId);
  const name = createUniqueName(preset.name, siblings);
  project.pluginPresets.push({ ...preset, name, componentId });
  const [use] = findPluginUses(project, address);
  if (use !== undefined) use.plugin.presetName = name;
}

export function deletePluginPreset(project: Project, presetId: string): void {
  project.pluginPresets.splice(getIndexById(project.pluginPresets, presetId), 1);
}
