import { AudioModule } from 'expo-audio';
import { AppState } from 'react-native';

import type { InputKind, InputSession, PeakListener } from '@polyrow/contracts';

import { deviceFileStorage } from './device-file-storage';
import { createPcmRecorder } from './pcm-recorder';

const SAMPLE_RATE = 48000;

/**
 * Android's recorder has only lossy encoders, so this streams PCM. The stream follows the system's
 * input route, which expo-audio can neither choose nor name.
 */
export async function openAndroidInput(
  kind: InputKind,
  onPeaks: PeakListener,
): Promise<InputSession> {
  const channelCount = kind === 'interface' ? 2 : 1;
  const stream = new AudioModule.AudioStream({
    sampleRate: SAMPLE_RATE,
    channels: channelCount,
    encoding: 'float32',
  });
  try {
    await stream.start();
  } catch (error) {
    stream.release();
    throw error;
  }

  // The device may have refused the requested rate.
  const format = { sampleRate: stream.sampleRate, channelCount };
  const recorder = createPcmRecorder(deviceFileStorage, format, onPeaks);
  const subscriptions = [
    stream.addListener('audioStreamBuffer', ({ data }) =>
      recorder.pushSamples(new Float32Array(data)),
    ),
    // Android feeds silence to an app in the background.
    AppState.addEventListener('change', (appState) => {
      if (appState === 'background') recorder.interruptRecording();
    }),
  ];

  return {
    inputName: 'USB or headset if connected, else built-in',
    channelCount,
    recordFile: recorder.recordFile,
    stopRecording: recorder.stopRecording,
    async close() {
      for (const subscription of subscriptions) subscription.remove();
      stream.stop();
      stream.release();
    },
  };
}
