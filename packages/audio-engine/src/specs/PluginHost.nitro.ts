import type { HybridObject } from 'react-native-nitro-modules';

import type { AudioEngine } from './AudioEngine.nitro';

export interface NativePluginDescription {
  componentId: string;
  name: string;
  manufacturer: string;
  isInstrument: boolean;
}

export interface NativePluginParameter {
  id: string;
  label: string;
  min: number;
  max: number;
  value: number;
  unit: string;
  curve: string;
  options: string[];
}

export interface NativePluginSnapshot {
  stateBlob: string;
  parameters: NativePluginParameter[];
}

export interface NativePluginInstance {
  instanceId: string;
  componentId: string;
  /** An index in PLUGIN_HEALTH_VALUES. */
  health: number;
  hasView: boolean;
}

/** The work behind each promise runs on Nitro's thread pool. */
export interface PluginHost extends HybridObject<{ ios: 'c++'; android: 'c++' }> {
  /** Call before the engine's first update. Without it, every plug-in is a placeholder. */
  connectEngine(engine: AudioEngine): void;

  isSupported(): boolean;
  getCatalogVersion(): number;
  listPlugins(): Promise<NativePluginDescription[]>;
  readDefaults(componentId: string): Promise<NativePluginSnapshot>;

  listInstances(): NativePluginInstance[];
  /** Takes effect with the engine's next update. */
  requestRestart(): void;

  takeSnapshot(instanceId: string): Promise<NativePluginSnapshot>;
  listFactoryPresets(instanceId: string): Promise<string[]>;
  loadFactoryPreset(instanceId: string, presetIndex: number): Promise<void>;
  loadPreset(instanceId: string, stateBlob: string): Promise<void>;
  savePreset(instanceId: string): Promise<string>;
  /** Resolves when the view closes, to false if the plug-in provided none. */
  showView(instanceId: string): Promise<boolean>;
}
