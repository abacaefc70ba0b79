import { readFileSync } from 'node:fs';

import { DeviceEventEmitter } from 'react-native';

import { observeBackgroundPlayback } from '../device-background-playback';

const SESSION_PATH =
  'packages/audio-engine/android/src/main/java/com/margelo/nitro/polyrow/PlaybackSession.kt';

test('the event that PlaybackSession.kt emits makes the engine report its status', () => {
  const [, eventName] = /STATUS_CHECK_EVENT = "(\w+)"/.exec(readFileSync(SESSION_PATH, 'utf8'))!;
  const reportStatus = jest.fn();
  const subscription = observeBackgroundPlayback({ reportStatus });

  DeviceEventEmitter.emit(eventName!);
  subscription.remove();

  expect(reportStatus).toHaveBeenCalledTimes(1);
});
