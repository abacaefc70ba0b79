import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createAudioEngine,
  createSampleTools,
  type NativeAudioEngine,
} from '@polyrow/audio-engine';
import {
  createEventSource,
  ServiceError,
  type AudioEngine,
  type ExtractAudio,
  type HardwareKeyEvent,
  type Services,
} from '@polyrow/contracts';

import { createEmptyMidiPort } from '../../dev/fakes/empty-midi-port';
import { createFakeMidiPorts, type FakeMidiDevices } from '../../dev/fakes/fake-midi-ports';
import { createFakeMicrophone, type FakeMicrophone } from '../../dev/fakes/fake-microphone';
import {
  createFakeNetworkStatus,
  type FakeNetworkStatus,
} from '../../dev/fakes/fake-network-status';
import { createFakePlugins, type FakePlugins } from '../../dev/fakes/fake-plugins';
import {
  createSilentAudioEngine,
  type SilentAudioEngine,
} from '../../dev/fakes/silent-audio-engine';
import { unsupportedPluginHost } from '../../dev/fakes/unsupported-plugin-host';
import { loadHybridObject } from '../../dev/node-host';
import { replaceFile } from '../../dev/storage/file-helpers';
import { createNodeFileStorage, type NodeFileStorage } from '../../dev/storage/node-file-storage';
import { createFakeFetchAudio, type FakeFetchAudio } from './fake-fetch-audio';
import {
  createScriptedFilePicker,
  createScriptedFileSharing,
  type ScriptedFilePicker,
  type ScriptedFileSharing,
} from './scripted-file-exchange';

export interface TestServices<Engine extends AudioEngine = SilentAudioEngine> extends Services {
  rootDirectory: string;
  audioEngine: Engine;
  /** Rejects with "unreadableAudio" until a test gives it an implementation. */
  extractAudio: jest.MockedFunction<ExtractAudio>;
  fetchAudio: FakeFetchAudio;
  microphone: FakeMicrophone;
  networkStatus: FakeNetworkStatus;
  filePicker: ScriptedFilePicker;
  fileSharing: ScriptedFileSharing;
  fileStorage: NodeFileStorage;
  hardwareKeys: Services['hardwareKeys'] & {
    /** Sends one event: by default a key going down, without modifiers. */
    sendKey(code: string, details?: Partial<HardwareKeyEvent>): void;
  };
}

interface TestServicesOptions {
  /** The directory of earlier services, to simulate a relaunch. The default is a new one. */
  rootDirectory?: string;
}

const cleanupTasks: (() => void)[] = [];

afterAll(() => {
  for (const task of cleanupTasks.splice(0).reverse()) task();
});

/** Creates a directory that is deleted after the test file has run. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'polyrow-test-'));
  cleanupTasks.push(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function createTestFileStorage(rootDirectory: string): NodeFileStorage {
  const storage: NodeFileStorage = {
    ...createNodeFileStorage(rootDirectory),
    // asset-path-transformer.js makes the path of an audio file the value of its import.
    copyAsset: (assetModule, destinationPath) =>
      replaceFile(storage, destinationPath, readFileSync(String(assetModule))),
  };
  return storage;
}

function createScriptedHardwareKeys(): TestServices['hardwareKeys'] {
  const keyEvents = createEventSource<HardwareKeyEvent>();
  return {
    subscribeToKeys: keyEvents.addListener,
    sendKey: (code, details) =>
      keyEvents.emitEvent({
        code,
        character: null,
        isDown: true,
        isRepeat: false,
        hasShift: false,
        hasAlt: false,
        hasCommand: false,
        ...details,
      }),
  };
}

/** Real files and sample tools, the silent engine, and pickers that the test scripts. */
export function createTestServices({
  rootDirectory = createTemporaryDirectory(),
}: TestServicesOptions = {}): TestServices {
  const fileStorage = createTestFileStorage(rootDirectory);
  // Suspends a pending autosave. It would create the deleted directory again, or retry forever.
  cleanupTasks.push(() => (fileStorage.writeText = () => new Promise(() => {})));
  return {
    rootDirectory,
    audioEngine: createSilentAudioEngine(fileStorage),
    extractAudio: jest.fn<ReturnType<ExtractAudio>, Parameters<ExtractAudio>>(() =>
      Promise.reject(new ServiceError('unreadableAudio')),
    ),
    fetchAudio: createFakeFetchAudio(fileStorage),
    filePicker: createScriptedFilePicker(fileStorage),
    fileSharing: createScriptedFileSharing(fileStorage),
    fileStorage,
    hardwareKeys: createScriptedHardwareKeys(),
    isSecondaryPress: () => false,
    midiPort: createEmptyMidiPort(),
    microphone: createFakeMicrophone(fileStorage),
    networkStatus: createFakeNetworkStatus(),
    openSystemSettings: jest.fn(async () => {}),
    pluginHost: { ...unsupportedPluginHost },
    samplePreview: { playFile: jest.fn(() => jest.fn()) },
    sampleTools: createSampleTools(loadHybridObject('SampleTools'), rootDirectory),
    VideoView: jest.fn(() => null),
    WebView: jest.fn(() => null),
  };
}

/**
 * The same, with the native engine, fake MIDI ports and fake plug-ins. It plays only while the test
 * calls renderFrames.
 */
export function createRealEngineTestServices(
  options?: TestServicesOptions,
): TestServices<NativeAudioEngine> & FakePlugins & { midiDevices: FakeMidiDevices } {
  const services = createTestServices(options);
  const audioEngine = createAudioEngine(loadHybridObject('AudioEngine'), services.rootDirectory);
  cleanupTasks.push(() => audioEngine.dispose());
  return {
    ...services,
    audioEngine,
    ...createFakeMidiPorts(audioEngine),
    ...createFakePlugins(audioEngine),
  };
}
