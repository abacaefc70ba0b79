import { waitFor } from '@testing-library/react-native';

import { selectCrateSounds } from '@/features/crate/selectors';
import { projectOpened } from '@/features/project/project-slice';

import {
  buildProject,
  buildStep,
  buildSynth,
} from '../../../../../../test/support/engine-projects';
import { ROW_FRAMES } from '../../../../../../test/support/engine-rendering';
import { launchStore, relaunchStore } from '../../../../../../test/support/launch-store';
import { storeProject } from '../../../../../../test/support/stored-projects';
import {
  createRealEngineTestServices,
  createTestServices,
} from '../../../../../../test/support/test-services';
import { createRecorder, IDLE_STATE, type RecorderSettings } from '../create-recorder';
import { RECORDING_LIMIT_SECONDS } from '../take-commands';

const MICROPHONE: RecorderSettings = { source: { kind: 'microphone' }, isBarAligned: true };
const FRAME_COUNT = 9600;

async function openRecorder(services = createTestServices()) {
  const app = await launchStore(services);
  const steps = [buildStep(0, { durationRows: 4 })];
  const project = buildProject({ tracks: [{ instrument: buildSynth(), steps }] });
  app.dispatch(projectOpened(await storeProject(app.fileStorage, project)));
  const onStateChange = jest.fn();
  const recorder = createRecorder({
    store: app,
    fileStorage: app.fileStorage,
    onStateChange,
    onPeaks: jest.fn(),
  });
  return { app, recorder, onStateChange };
}

async function waitForAudioFile(app, minByteCount = 0) {
  await waitFor(async () => {
    const file = (await app.fileStorage.listDirectory('crate')).find(({ name }) =>
      name.endsWith('.wav'),
    );
    expect(file?.byteCount).toBeGreaterThanOrEqual(minByteCount);
  });
}

/** Returns with FRAME_COUNT frames on disk and the recording still running. */
async function startMicrophoneTake({ hasTargetTrack = false } = {}) {
  const { app, recorder } = await openRecorder();
  const targetTrackId = hasTargetTrack ? app.getState().project.current.tracks[0].id : undefined;
  const take = recorder.recordTake({ ...MICROPHONE, targetTrackId });
  await waitForAudioFile(app);
  app.microphone.emitFrames(FRAME_COUNT);
  await waitForAudioFile(app, 4 * FRAME_COUNT);
  return { app, recorder, take };
}

test('a stopped recording becomes a sound with every frame', async () => {
  const { recorder, take } = await startMicrophoneTake();
  recorder.stopRecording();
  expect(await take).toMatchObject({
    name: 'Mic take 1',
    origin: 'record',
    frames: FRAME_COUNT,
    channels: 1,
  });
});

test('a killed recording is repaired at launch', async () => {
  const { app, recorder } = await startMicrophoneTake();
  const relaunched = await relaunchStore(app);
  const sounds = selectCrateSounds(relaunched.getState());
  const header = Buffer.from(await relaunched.fileStorage.readBytes(sounds[0].path, 0, 44));

  expect(sounds).toMatchObject([{ name: 'Mic take 1', frames: FRAME_COUNT }]);
  expect(header.readUInt32LE(40)).toBe(4 * FRAME_COUNT);
  expect(relaunched.notices).toMatchObject([{ title: 'Recovered 1 sound' }]);
  recorder.stopRecording();
});

test('a full disk stops the recording with a message and keeps what was recorded', async () => {
  const { app, take } = await startMicrophoneTake();
  app.fileStorage.setDiskFull(true);
  app.microphone.emitFrames(FRAME_COUNT);
  const { frames } = await take;

  expect(frames).toBeGreaterThanOrEqual(FRAME_COUNT);
  expect(app.notices).toMatchObject([{ tone: 'warning', title: 'This device is out of space' }]);
  expect(selectCrateSounds((await relaunchStore(app)).getState())).toMatchObject([{ frames }]);
});

test('an interruption keeps what was recorded', async () => {
  const { app, take } = await startMicrophoneTake();
  app.microphone.interruptRecording();
  expect(await take).toMatchObject({ frames: FRAME_COUNT });
  expect(app.notices).toMatchObject([{ title: 'The recording was interrupted' }]);
});

test('an interrupted take is not loaded into its track', async () => {
  const { app, take } = await startMicrophoneTake({ hasTargetTrack: true });
  app.microphone.interruptRecording();
  await take;
  expect(app.getState().project.current.samples).toEqual([]);
});

test('releasing the source saves the take and closes the input', async () => {
  const { app, recorder, take } = await startMicrophoneTake();
  recorder.releaseSource();
  expect(await take).toMatchObject({ frames: FRAME_COUNT });
  expect(app.microphone.isInputOpen()).toBe(false);
});

test('leaving the recorder while it arms closes the input', async () => {
  const { app, recorder } = await openRecorder();
  const arming = recorder.armSource(MICROPHONE);
  recorder.releaseSource();
  await arming;
  expect(app.microphone.isInputOpen()).toBe(false);
});

test('a discarded recording leaves no file', async () => {
  const { app, recorder, take } = await startMicrophoneTake();
  recorder.stopRecording('discarded');
  await take;
  expect(await app.fileStorage.listDirectory('crate')).toEqual([]);
});

test('a recording stops at the import limit', async () => {
  const { app, recorder } = await openRecorder();
  jest.useFakeTimers();
  const take = recorder.recordTake(MICROPHONE);
  await jest.advanceTimersByTimeAsync(0);
  app.microphone.emitFrames(FRAME_COUNT);
  jest.advanceTimersByTime(RECORDING_LIMIT_SECONDS * 1000);
  jest.useRealTimers();
  await take;
  expect(app.notices).toMatchObject([{ title: 'Recording stopped at 10 minutes' }]);
});

test('a missing interface is reported and arms nothing', async () => {
  const { app, recorder, onStateChange } = await openRecorder();
  await recorder.armSource({ ...MICROPHONE, source: { kind: 'interface' } });
  expect(app.notices).toMatchObject([{ tone: 'error', title: 'Could not open the input' }]);
  expect(onStateChange).toHaveBeenLastCalledWith(IDLE_STATE);
});

test('a take on the bar starts the music and lasts whole bars', async () => {
  const { app, recorder } = await openRecorder(createRealEngineTestServices());
  await app.audioEngine.waitUntilReady();
  const take = recorder.recordTake({ source: { kind: 'master' }, isBarAligned: true });
  await waitForAudioFile(app);
  app.audioEngine.renderFrames(5 * ROW_FRAMES);
  recorder.stopRecording();
  app.audioEngine.renderFrames(16 * ROW_FRAMES);
  const { path, frames } = await take;

  expect(Math.max(...(await app.sampleTools.readPeaks(path, 0, ROW_FRAMES, 1)))).toBeGreaterThan(
    0.01,
  );
  expect(frames).toBe(16 * ROW_FRAMES);
});
