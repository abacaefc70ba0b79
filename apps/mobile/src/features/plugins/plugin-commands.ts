import { dequal } from 'dequal/lite';
import { randomUUID } from 'expo-crypto';

import { editChannel, removeSlot, toggleSlotBypass } from '@/features/mixer/effect-commands';
import { noticeRaised, reportFailure } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import { createBlankInstrument } from '@/features/tracks/track-commands';
import type { AppThunk } from '@/store/types';
import type { PluginDescription, PluginHost, PluginSnapshot } from '@polyrow/contracts';
import {
  addInstrument,
  addPluginPreset,
  deletePluginPreset,
  insertPluginEffect,
  insertPluginInstrument,
  replaceTrackInstrument,
  setPluginInstrumentBypass,
  setPluginParameters,
  storePluginState,
  type ChannelRef,
  type PluginAddress,
  type PluginPreset,
  type PluginRef,
  type PluginUse,
  type Project,
  type SlotAddress,
} from '@polyrow/project';

import { viewedInstanceChanged } from './plugins-slice';

/** A plug-in does not announce every change of its state, so an open view is read regularly. */
export const VIEW_SNAPSHOT_INTERVAL_MS = 1500;

interface PluginEdit<Result> {
  label: string;
  failureTitle: string;
  channel: ChannelRef;
  callHost: (pluginHost: PluginHost) => Promise<Result>;
  applyResult: (project: Project, result: Result) => void;
}

/** Resolves to false if the call fails, the edit is refused, or its target has gone meanwhile. */
function runPluginEdit<Result>(edit: PluginEdit<Result>): AppThunk<Promise<boolean>> {
  const { label, channel } = edit;
  return async (dispatch, getState, { pluginHost }) => {
    const projectId = getState().project.current?.id;
    try {
      const result = await edit.callHost(pluginHost);
      const project = getState().project.current;
      if (project === null || project.id !== projectId) return false;
      if (channel.kind === 'track' && !project.tracks.some(({ id }) => id === channel.trackId))
        return false;
      return dispatch(editChannel(label, channel, (draft) => edit.applyResult(draft, result)));
    } catch (error) {
      dispatch(reportFailure(edit.failureTitle, error));
      return false;
    }
  };
}

function getAddress({ instanceId, plugin }: PluginUse): PluginAddress {
  return { instanceId, componentId: plugin.componentId };
}

function insertPlugin(
  { componentId, name, manufacturer }: PluginDescription,
  channel: ChannelRef,
  applyPlugin: (project: Project, plugin: PluginRef) => void,
) {
  return runPluginEdit({
    label: `Insert ${name}`,
    failureTitle: `${name} could not start`,
    channel,
    callHost: (pluginHost) => pluginHost.readDefaults(componentId),
    applyResult: (project, defaults) =>
      applyPlugin(project, { componentId, name, manufacturer, available: true, ...defaults }),
  });
}

export function insertInstrument(description: PluginDescription, trackId: string) {
  return insertPlugin(description, { kind: 'track', trackId }, (project, plugin) =>
    insertPluginInstrument(project, { trackId, instrumentId: randomUUID() }, plugin),
  );
}

/** Replaces the slot at address if there is one. */
export function insertEffect(description: PluginDescription, address: SlotAddress) {
  return insertPlugin(description, address.channel, (project, plugin) =>
    insertPluginEffect(project, address, plugin),
  );
}

/** An instrument's track gets a new synth, and the plug-in stays among the instruments. */
export function removePlugin({ plugin, channel, slot }: PluginUse) {
  if (slot !== null) return removeSlot(channel, slot);
  return editChannel(`Replace ${plugin.name}`, channel, (project) => {
    if (channel.kind !== 'track') return;
    const synth = createBlankInstrument(project, 'synth');
    addInstrument(project, synth);
    replaceTrackInstrument(project, channel.trackId, synth.id);
  });
}

export function togglePluginBypass({ instanceId, plugin, channel, slot, isBypassed }: PluginUse) {
  if (slot !== null) return toggleSlotBypass(channel, slot);
  return editChannel(`${isBypassed ? 'Turn on' : 'Bypass'} ${plugin.name}`, channel, (project) =>
    setPluginInstrumentBypass(project, instanceId, !isBypassed),
  );
}

function loadPreset(
  use: PluginUse,
  presetName: string,
  callHost: PluginEdit<PluginSnapshot>['callHost'],
) {
  return runPluginEdit({
    label: `Load ${presetName}`,
    failureTitle: `Could not load ${presetName}`,
    channel: use.channel,
    callHost,
    applyResult: (project, snapshot) =>
      storePluginState(project, getAddress(use), { ...snapshot, presetName }),
  });
}

export function loadFactoryPreset(use: PluginUse, name: string, presetIndex: number) {
  return loadPreset(use, name, (host) => host.loadFactoryPreset(use.instanceId, presetIndex));
}

export function loadProjectPreset(use: PluginUse, { name, stateBlob }: PluginPreset) {
  return loadPreset(use, name, (host) => host.loadPreset(use.instanceId, stateBlob));
}

export function saveProjectPreset(use: PluginUse, name: string) {
  return runPluginEdit({
    label: `Save ${name}`,
    failureTitle: `Could not save ${name}`,
    channel: use.channel,
    callHost: (pluginHost) => pluginHost.savePreset(use.instanceId),
    applyResult: (project, stateBlob) =>
      addPluginPreset(project, getAddress(use), { id: randomUUID(), name, stateBlob }),
  });
}

export function deleteProjectPreset({ id, name }: PluginPreset) {
  return editProject(`Delete ${name}`, (project) => deletePluginPreset(project, id));
}

/** For a project that does not list the plug-in's parameters. */
export function loadPluginParameters(use: PluginUse) {
  return runPluginEdit({
    label: `Show the controls of ${use.plugin.name}`,
    failureTitle: 'Could not read the controls',
    channel: use.channel,
    callHost: (pluginHost) => pluginHost.takeSnapshot(use.instanceId),
    applyResult: (project, { parameters }) =>
      setPluginParameters(project, getAddress(use), parameters),
  });
}

/** Leaves out the unchanged parameters, whose knobs may be ahead of the plug-in. */
function getSnapshotChanges(previous: PluginSnapshot, current: PluginSnapshot): PluginSnapshot {
  const previousValues = new Map(previous.parameters.map(({ id, value }) => [id, value]));
  const parameters = current.parameters.filter(({ id, value }) => value !== previousValues.get(id));
  return { ...current, parameters };
}

/** Resolves to a function that stores the plug-in's state if it has changed since the last call. */
function createStateRecorder(use: PluginUse): AppThunk<Promise<() => Promise<void>>> {
  return async (dispatch, getState, { pluginHost }) => {
    const projectId = getState().project.current?.id;
    const gestureId = randomUUID();
    let previous = await pluginHost.takeSnapshot(use.instanceId);
    return async () => {
      // A plug-in that has crashed or left has no state to add; the placeholder reports a crash.
      const snapshot = await pluginHost.takeSnapshot(use.instanceId).catch(() => previous);
      if (dequal(snapshot, previous) || getState().project.current?.id !== projectId) return;
      const changes = getSnapshotChanges(previous, snapshot);
      previous = snapshot;
      const storeState = (project: Project) => storePluginState(project, getAddress(use), changes);
      dispatch(editChannel(`Edit ${use.plugin.name}`, use.channel, storeState, gestureId));
    };
  };
}

/** The edits made while the view is open reach the project as one undo step. */
export function openPluginView(use: PluginUse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pluginHost }) => {
    if (getState().plugins.viewedInstanceId !== null) return;
    dispatch(viewedInstanceChanged(use.instanceId));
    let timer: ReturnType<typeof setInterval> | undefined;
    try {
      const recordState = await dispatch(createStateRecorder(use));
      timer = setInterval(() => void recordState(), VIEW_SNAPSHOT_INTERVAL_MS);
      const wasShown = await pluginHost.showView(use.instanceId);
      await recordState();
      if (!wasShown)
        dispatch(
          noticeRaised({ tone: 'info', title: `${use.plugin.name} has no view of its own` }),
        );
    } catch (error) {
      dispatch(reportFailure(`Could not open ${use.plugin.name}`, error));
    } finally {
      clearInterval(timer);
      dispatch(viewedInstanceChanged(null));
    }
  };
}
