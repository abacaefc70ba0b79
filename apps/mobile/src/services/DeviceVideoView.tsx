import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from '@polyrow/contracts';

import { restoreAudioSession } from './audio-session';
import { getStorageUri } from './storage-locations';

export function DeviceVideoView({ path }: VideoViewProps) {
  const player = useVideoPlayer(getStorageUri(path), (newPlayer) => {
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.play();
  });
  useEffect(() => () => void restoreAudioSession(), []);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: false }}
      // A surface view would not follow the sheet's animation and rounded corners on Android.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
