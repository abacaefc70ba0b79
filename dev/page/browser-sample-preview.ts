import type { FileStorage, SamplePreview } from '@polyrow/contracts';

import { readFile } from '../storage/file-helpers';

const POSITION_INTERVAL_MS = 60;

export function createBrowserSamplePreview(storage: FileStorage): SamplePreview {
  return {
    playFile(path, startSeconds, listener) {
      const audio = new Audio();
      let isStopped = false;
      audio.addEventListener('ended', () => listener({ kind: 'finished' }));
      const timer = setInterval(() => {
        if (!audio.paused) listener({ kind: 'position', seconds: audio.currentTime });
      }, POSITION_INTERVAL_MS);

      async function startAudio(): Promise<void> {
        const bytes = await readFile(storage, path);
        if (isStopped) return;
        audio.src = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }));
        audio.currentTime = startSeconds;
        await audio.play();
      }
      startAudio().catch(() => isStopped || listener({ kind: 'failed' }));

      return () => {
        isStopped = true;
        clearInterval(timer);
        const url = audio.src;
        audio.removeAttribute('src');
        audio.load();
        URL.revokeObjectURL(url);
      };
    },
  };
}
