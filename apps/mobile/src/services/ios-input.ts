import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  RecordingPresets,
  type AudioRecorder,
  type RecordingInput,
  type RecordingOptions,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import {
  ServiceError,
  type InputKind,
  type InputSession,
  type PeakListener,
  type RecordingOutcome,
} from '@polyrow/contracts';

import { enableAudioInput, restoreAudioSession } from './audio-session';
import { getStorageUri } from './storage-locations';
import { isDiskNearlyFull } from './write-errors';

const POLL_INTERVAL_MS = 50;
/** expo-audio chooses the file names, inside this subdirectory. */
const RECORDER_DIRECTORY_NAME = 'ExpoAudio';

/** AVAudioSession port types, the preferred one first. Bluetooth would degrade the output too. */
const PORT_TYPES: Record<InputKind, string[]> = {
  microphone: ['MicrophoneWired', 'MicrophoneBuiltIn'],
  interface: ['USBAudio', 'LineIn', 'Thunderbolt'],
};

function createOptions(channelCount: number, directory: 'cache' | 'document'): RecordingOptions {
  return {
    ...RecordingPresets.HIGH_QUALITY,
    directory,
    extension: '.wav',
    sampleRate: 48000,
    numberOfChannels: channelCount,
    isMeteringEnabled: true,
    ios: {
      outputFormat: IOSOutputFormat.LINEARPCM,
      audioQuality: AudioQuality.MAX,
      linearPCMBitDepth: 24,
      linearPCMIsBigEndian: false,
      linearPCMIsFloat: false,
    },
  };
}

function selectInput(recorder: AudioRecorder, kind: InputKind): RecordingInput {
  const inputs = recorder.getAvailableInputs();
  const [input] = PORT_TYPES[kind].flatMap((type) => inputs.filter((port) => port.type === type));
  if (input === undefined) throw new ServiceError('inputUnavailable');
  recorder.setInput(input.uid);
  return input;
}

/** expo-audio reports only the average power; this is the peak of a sine with that power. */
function estimatePeak(averagePowerDb = -Infinity): number {
  return Math.SQRT2 * 10 ** (averagePowerDb / 20);
}

function deleteMonitorFiles(): void {
  const directory = new Directory(Paths.cache, RECORDER_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export async function recoverIosRecording(path: string): Promise<void> {
  const directory = new Directory(Paths.document, RECORDER_DIRECTORY_NAME);
  const [file] = directory.exists ? directory.list() : [];
  if (file instanceof File) await file.move(new File(getStorageUri(path)));
}

/** AVAudioRecorder meters only while it records, so an armed input records to a scratch file. */
export async function openIosInput(kind: InputKind, onPeaks: PeakListener): Promise<InputSession> {
  const channelCount = kind === 'interface' ? 2 : 1;
  const monitorOptions = createOptions(channelCount, 'cache');
  // The constructor takes the platform's options at the top level, as useAudioRecorder passes them.
  const recorder = new AudioModule.AudioRecorder({ ...monitorOptions, ...monitorOptions.ios });
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let finishRecording: ((outcome: RecordingOutcome) => void) | null = null;

  async function startRecorder(options: RecordingOptions): Promise<void> {
    await recorder.prepareToRecordAsync(options);
    recorder.record();
  }

  async function close(): Promise<void> {
    clearInterval(pollTimer);
    await recorder.stop();
    recorder.release();
    deleteMonitorFiles();
    await restoreAudioSession();
  }

  function pollRecorder(input: RecordingInput): void {
    const { isRecording, metering } = recorder.getStatus();
    const peak = isRecording ? estimatePeak(metering) : 0;
    onPeaks([peak, peak]);
    if (finishRecording === null) return;
    const isConnected = recorder.getAvailableInputs().some(({ uid }) => uid === input.uid);
    if (isDiskNearlyFull()) finishRecording('storageFull');
    else if (!isRecording || !isConnected) finishRecording('interrupted');
  }

  let isStopRequested = false;
  async function recordFile(path: string): Promise<RecordingOutcome> {
    await recorder.stop();
    await startRecorder(createOptions(channelCount, 'document'));
    // After a media-services reset, recorder.uri names a new, empty file.
    const file = new File(recorder.uri ?? '');
    const outcome = await new Promise<RecordingOutcome>((resolve) => {
      finishRecording = resolve;
      if (isStopRequested) resolve('complete');
    });
    finishRecording = null;
    await recorder.stop();
    await file.move(new File(getStorageUri(path)));
    return outcome;
  }

  function stopRecording(): void {
    isStopRequested = true;
    finishRecording?.('complete');
  }

  try {
    await enableAudioInput();
    const input = selectInput(recorder, kind);
    await startRecorder(monitorOptions);
    pollTimer = setInterval(() => pollRecorder(input), POLL_INTERVAL_MS);
    return { inputName: input.name, channelCount, recordFile, stopRecording, close };
  } catch (error) {
    await close();
    throw error;
  }
}
