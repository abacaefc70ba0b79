import type { PluginParameter } from '@polyrow/project';

import type { Unsubscribe } from './operation';

export type PluginKind = 'instrument' | 'effect';

export interface PluginDescription {
  /** The same on every device. */
  componentId: string;
  name: string;
  manufacturer: string;
  kind: PluginKind;
}

export interface PluginCatalog {
  /** False on a platform without a plug-in standard. */
  isSupported: boolean;
  /** Sorted by name. */
  plugins: PluginDescription[];
}

/** Everything that a project stores of a running plug-in. */
export interface PluginSnapshot {
  stateBlob: string;
  parameters: PluginParameter[];
}

/** Unless it is "ready", the plug-in is a placeholder that outputs silence. */
export type PluginHealth = 'ready' | 'missing' | 'failed' | 'crashed';

export interface PluginInstanceStatus {
  instanceId: string;
  componentId: string;
  health: PluginHealth;
  hasView: boolean;
}

export interface PluginHostStatus {
  /** Changes when a plug-in is installed or removed. */
  catalogVersion: number;
  /** The plug-ins that the audio engine has loaded; a bypassed slot has none. */
  instances: PluginInstanceStatus[];
}

/**
 * Lists the device's plug-ins and controls those that the audio engine runs. The engine starts and
 * stops them as the project changes. A call to a plug-in that is not ready rejects with the
 * ServiceError "pluginFailed".
 */
export interface PluginHost {
  readCatalog(): Promise<PluginCatalog>;
  /** Starts the plug-in once, outside the engine, to read its initial state. */
  readDefaults(componentId: string): Promise<PluginSnapshot>;

  /** Reports the current status, and then each change. */
  subscribeToStatus(listener: (status: PluginHostStatus) => void): Unsubscribe;
  /** Tries again to start every placeholder, with the state that the project holds. */
  restartPlaceholders(): void;

  takeSnapshot(instanceId: string): Promise<PluginSnapshot>;
  listFactoryPresets(instanceId: string): Promise<string[]>;
  loadFactoryPreset(instanceId: string, presetIndex: number): Promise<PluginSnapshot>;
  /** stateBlob comes from savePreset. */
  loadPreset(instanceId: string, stateBlob: string): Promise<PluginSnapshot>;
  savePreset(instanceId: string): Promise<string>;
  /** Presents the plug-in's own view. Resolves when it closes, to false if there was none. */
  showView(instanceId: string): Promise<boolean>;
}
