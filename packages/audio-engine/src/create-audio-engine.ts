import type { AudioEngine, MidiPort, PlaybackStatus, SongLoopMode } from '@polyrow/contracts';
import { LIMITS } from '@polyrow/project';

import { encodeCue } from './convert-cue';
import { createMidiPort } from './create-midi-port';
import { createRenderCommands } from './create-render-commands';
import { decodeStatus } from './decode-status';
import { encodeUpdate } from './encode-update';
import { createKeyRegistry, NO_KEY } from './key-registry';
import type { AudioEngine as AudioEngineSpec } from './specs/AudioEngine.nitro';
import type { PluginHost as PluginHostSpec } from './specs/PluginHost.nitro';
import { createStatusPoller } from './status-poller';

export type { AudioEngineSpec };

export interface NativeAudioEngine extends AudioEngine {
  readonly sampleRate: number;
  /** The ports that this engine plays from and sends to. Call it once. */
  openMidiPort(): MidiPort;
  /** Pulls interleaved stereo frames, on a host without an audio device. */
  renderFrames(frameCount: number): Float32Array;
  /** What a status listener would get now. */
  readStatus(): PlaybackStatus;
  /** Calls the status listeners now. */
  reportStatus(): void;
  /** For createPluginHost. */
  connectPluginHost(pluginHost: PluginHostSpec): void;
  /** Stops the engine's threads and cancels its jobs. Later calls throw. */
  dispose(): void;
}

/** Follows SongLoopMode in cpp/transport/TransportTypes.hpp. */
const SONG_LOOP_MODES: readonly SongLoopMode[] = ['off', 'section', 'song'];

/** Paths are relative to rootDirectory. hostSampleRate applies only without an audio device. */
export function createAudioEngine(
  hybridObject: AudioEngineSpec,
  rootDirectory: string,
  hostSampleRate = 48000,
): NativeAudioEngine {
  const keys = createKeyRegistry();
  const resolvePath = (path: string) => `${rootDirectory}/${path}`;
  let isDisposed = false;

  // A call on a disposed hybrid object crashes release builds.
  function getNative(): AudioEngineSpec {
    if (isDisposed) throw new Error('The audio engine is disposed');
    return hybridObject;
  }

  function pollStatus() {
    const nativeStatus = getNative().readStatus();
    return { status: decodeStatus(nativeStatus, keys), isActive: nativeStatus.isActive };
  }

  const poller = createStatusPoller(pollStatus);

  /** For calls that can change the status. */
  function getPolledNative(): AudioEngineSpec {
    poller.startPolling();
    return getNative();
  }

  return {
    ...createRenderCommands(getNative, keys, resolvePath),
    sampleRate: hybridObject.openOutput(hostSampleRate),

    applyUpdate(update) {
      const { values, strings } = encodeUpdate(update, keys, resolvePath);
      getPolledNative().applyUpdate(values, strings);
    },
    async waitUntilReady() {
      const missingSampleKeys = await getNative().waitUntilReady();
      return missingSampleKeys.flatMap((key) => keys.getId(key) ?? []);
    },

    startPlayback({ source, startRow, countInBeats, randomSeed }) {
      const isSong = source.kind === 'song';
      const targetKey = keys.getKey(isSong ? source.sectionId : source.patternId);
      getPolledNative().startPlayback({ isSong, targetKey, startRow, countInBeats, randomSeed });
    },
    stopPlayback: () => getPolledNative().stopPlayback(),
    setSongLoopMode: (mode) => getNative().setSongLoopMode(SONG_LOOP_MODES.indexOf(mode)),
    setCue: (cue) => getPolledNative().setCue(encodeCue(cue, keys)),
    setMetronomeEnabled: (isEnabled) => getNative().setMetronomeEnabled(isEnabled),

    startNote({ trackId, note, velocity, sliceIndex = -1 }) {
      const level = velocity / LIMITS.maxVelocity;
      getPolledNative().startNote(keys.getKey(trackId), note, level, sliceIndex);
    },
    stopNote: (trackId, note) => getPolledNative().stopNote(keys.getKey(trackId), note),
    setParameterHeld: (trackId, paramPath, isHeld) =>
      getNative().setControlHeld(keys.getControlKey(trackId, paramPath), isHeld),

    openMidiPort() {
      const midiPort = createMidiPort(getNative().openMidiPort(), keys);
      // The meters must follow notes that did not start here.
      midiPort.subscribeToInput(poller.startPolling);
      return midiPort;
    },

    subscribeToStatus: poller.addListener,
    readStatus: () => pollStatus().status,
    reportStatus: poller.reportStatus,
    setProbe: (channel) =>
      getPolledNative().setProbe(channel === null ? NO_KEY : keys.getChannelKey(channel)),
    stopCapture: () => getNative().stopCapture(),

    renderFrames(frameCount) {
      const interleaved = new Float32Array(2 * frameCount);
      getNative().renderFrames(interleaved.buffer);
      return interleaved;
    },
    connectPluginHost: (pluginHost) => pluginHost.connectEngine(getNative()),
    dispose() {
      if (isDisposed) return;
      isDisposed = true;
      poller.removeAllListeners();
      hybridObject.dispose();
    },
  };
}
