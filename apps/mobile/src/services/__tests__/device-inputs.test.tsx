import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { openAndroidInput } from '../android-input';
import { deviceFileStorage } from '../device-file-storage';
import { openIosInput, recoverIosRecording } from '../ios-input';

// expo-audio ships no mock. These doubles follow its declared types, so the tests show the adapters'
// own logic and not that a device accepts the calls.
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(), AudioStream: jest.fn() },
  AudioQuality: {},
  IOSOutputFormat: {},
  RecordingPresets: {},
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('../write-errors', () => ({
  ...jest.requireActual('../write-errors'),
  isDiskNearlyFull: () => false,
}));

const BUILT_IN_INPUT = { name: 'iPhone Microphone', type: 'MicrophoneBuiltIn', uid: 'built-in' };
const BLUETOOTH_INPUT = { name: 'Headset', type: 'BluetoothHFP', uid: 'bluetooth' };

function createRecorderFile(text: string): File {
  const file = new File(Paths.document, 'ExpoAudio', 'recording.wav');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function installRecorder() {
  const recorder = {
    uri: '',
    isRecording: false,
    prepareToRecordAsync: async ({ directory }) => {
      if (directory === 'document') recorder.uri = createRecorderFile('take').uri;
    },
    record: () => (recorder.isRecording = true),
    stop: async () => void (recorder.isRecording = false),
    getStatus: () => ({ isRecording: recorder.isRecording, metering: -20 }),
    getAvailableInputs: () => [BLUETOOTH_INPUT, BUILT_IN_INPUT],
    setInput: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => recorder as never);
  return recorder;
}

beforeEach(() => deviceFileStorage.createDirectory('crate'));

describe('iOS', () => {
  test('the microphone is never a Bluetooth input', async () => {
    const recorder = installRecorder();
    await (await openIosInput('microphone', jest.fn())).close();
    expect(recorder.setInput.mock.calls).toEqual([[BUILT_IN_INPUT.uid]]);
  });

  test("a missing interface restores the engine's audio session", async () => {
    installRecorder();
    await expect(openIosInput('interface', jest.fn())).rejects.toMatchObject({
      code: 'inputUnavailable',
    });
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false }),
    );
  });

  test('an interruption keeps the take', async () => {
    const recorder = installRecorder();
    const session = await openIosInput('microphone', () => (recorder.isRecording = false));
    expect(await session.recordFile('crate/interrupted.wav')).toBe('interrupted');
    await session.close();
    expect(await deviceFileStorage.readText('crate/interrupted.wav')).toBe('take');
  });

  test("a killed app's take is moved to its path", async () => {
    createRecorderFile('unfinished');
    await recoverIosRecording('crate/recovered.wav');
    expect(await deviceFileStorage.readText('crate/recovered.wav')).toBe('unfinished');
  });
});

test('on Android, the file has the rate that the device granted', async () => {
  const stream = { sampleRate: 44100, start: jest.fn(), addListener: jest.fn() };
  jest.mocked(AudioModule.AudioStream).mockImplementation(() => stream as never);
  const session = await openAndroidInput('interface', jest.fn());
  const recording = session.recordFile('crate/android.wav');
  session.stopRecording();
  await recording;
  const header = Buffer.from(await deviceFileStorage.readBytes('crate/android.wav', 0, 44));
  expect(header.readUInt32LE(24)).toBe(44100);
});
