import { setAudioModeAsync, type AudioMode } from 'expo-audio';

/** On Android, mixing also keeps expo-audio from taking the engine's audio focus. */
const ENGINE_AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
} satisfies AudioMode;

/** expo-audio and expo-video reconfigure the session that they share with the engine. */
export function restoreAudioSession(): Promise<void> {
  return setAudioModeAsync(ENGINE_AUDIO_MODE);
}

/** Only while an input is open: on iOS this permits low-quality Bluetooth routes. */
export function enableAudioInput(): Promise<void> {
  return setAudioModeAsync({ ...ENGINE_AUDIO_MODE, allowsRecording: true });
}
