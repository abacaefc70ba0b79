import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { AudioEngine } from '@polyrow/audio-engine/src/specs/AudioEngine.nitro';
import type { AudioExtraction } from '@polyrow/audio-engine/src/specs/AudioExtraction.nitro';
import type { PluginHost } from '@polyrow/audio-engine/src/specs/PluginHost.nitro';
import type { SampleTools } from '@polyrow/audio-engine/src/specs/SampleTools.nitro';

import type { FakePluginControls } from '../fakes/fake-plugin-controls';
import { ADDON_PATH } from './paths';

/** See cpp/HostMidiBackend.hpp. */
interface MidiDevices {
  setEndpoints(endpoints: [id: string, name: string, connection: number, isInput: boolean][]): void;
  receiveBytes(endpointId: string, bytes: number[]): void;
  receiveWords(endpointId: string, words: number[]): void;
  takeSentMessages(): [endpointId: string, bytes: number[], word: number, timeMs: number][];
  setTimeMs(timeMs: number): void;
  setAudioLatencyMs(latencyMs: number): void;
}

interface HybridObjects {
  AudioEngine: AudioEngine;
  AudioExtraction: AudioExtraction;
  MidiDevices: MidiDevices;
  PluginHost: PluginHost & FakePluginControls;
  SampleTools: SampleTools;
}

interface Addon {
  nitroModules: {
    createHybridObject<Name extends keyof HybridObjects>(name: Name): HybridObjects[Name];
  };
  getHeapOperationCount(): number;
  countRenderAllocations(frameCount: number): number;
}

function loadAddon(): Addon {
  if (!existsSync(ADDON_PATH)) {
    throw new Error(`${ADDON_PATH} does not exist. Run "npm run build:native" first.`);
  }
  return createRequire(__filename)(ADDON_PATH);
}

/**
 * Creates a new instance of the native object that the phone runs. Its pending promises do not keep
 * Node alive. Under Jest, its errors and buffers come from another realm and fail `instanceof`.
 */
export function loadHybridObject<Name extends keyof HybridObjects>(
  name: Name,
): HybridObjects[Name] {
  return loadAddon().nitroModules.createHybridObject(name);
}

/** Counts native allocations and frees on this thread so far, including the binding's own. */
export function getHeapOperationCount(): number {
  return loadAddon().getHeapOperationCount();
}

/**
 * Renders from the most recently created engine, as a device's audio callback does, and returns the
 * number of allocations and frees in that call. The engine must not have been disposed.
 */
export function countRenderAllocations(frameCount: number): number {
  return loadAddon().countRenderAllocations(frameCount);
}
