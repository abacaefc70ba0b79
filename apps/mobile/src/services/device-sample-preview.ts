import { createAudioPlayer } from 'expo-audio';

import type { SamplePreview } from '@polyrow/contracts';

import { restoreAudioSession } from './audio-session';
import { getStorageUri } from './storage-locations';

const POSITION_INTERVAL_MS = 60;

export const deviceSamplePreview: SamplePreview = {
  playFile(path, startSeconds, listener) {
    let isStopped = false;
    // By default the player deactivates the session when it ends, which would silence the engine.
    const player = createAudioPlayer(
      { uri: getStorageUri(path) },
      { keepAudioSessionActive: true, updateInterval: POSITION_INTERVAL_MS },
    );
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) listener({ kind: 'failed' });
      else if (status.didJustFinish) listener({ kind: 'finished' });
      else if (status.playing) listener({ kind: 'position', seconds: status.currentTime });
    });

    async function startPlayer(): Promise<void> {
      await restoreAudioSession();
      if (!isStopped && startSeconds > 0) await player.seekTo(startSeconds, 0, 0);
      if (!isStopped) player.play();
    }
    startPlayer().catch(() => isStopped || listener({ kind: 'failed' }));

    return () => {
      isStopped = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    };
  },
};
