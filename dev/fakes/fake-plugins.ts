import { createPluginHost, type NativeAudioEngine } from '@polyrow/audio-engine';
import type { PluginHost } from '@polyrow/contracts';

import { loadHybridObject } from '../node-host';
import type { FakePluginControls } from './fake-plugin-controls';

export interface FakePlugins {
  pluginHost: PluginHost;
  pluginControls: FakePluginControls;
}

/** The app's plug-in host on a device that has the two fake plug-ins. */
export function createFakePlugins(audioEngine: NativeAudioEngine): FakePlugins {
  const native = loadHybridObject('PluginHost');
  return { pluginHost: createPluginHost(native, audioEngine), pluginControls: native };
}
