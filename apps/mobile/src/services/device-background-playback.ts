import { DeviceEventEmitter } from 'react-native';

import type { NativeAudioEngine } from '@polyrow/audio-engine';

/** PlaybackSession.kt emits it every second while the transport runs. */
const STATUS_CHECK_EVENT = 'polyrowStatusCheck';

/**
 * Android pauses timers in the background, and with them the engine's status polling. That polling
 * releases the audio focus and the notification when a song has ended.
 */
export function observeBackgroundPlayback(audioEngine: Pick<NativeAudioEngine, 'reportStatus'>) {
  return DeviceEventEmitter.addListener(STATUS_CHECK_EVENT, audioEngine.reportStatus);
}
