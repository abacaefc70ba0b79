import { useEffect, useState } from 'react';

import { findCachedPeaks, loadPeaks } from '@/features/samples/peak-cache';
import { useServices } from '@/services/ServicesContext';

import type { Sound } from '../sound';
import { prepareSoundFile } from '../storage/sound-files';

/** One count for cards and the player, so that both use one cache entry. */
const BUCKET_COUNT = 256;
const NO_PEAKS = new Float32Array(0);

function createRequest({ path, frames }: Sound) {
  return { path, startFrame: 0, endFrame: frames, bucketCount: BUCKET_COUNT };
}

/** Empty while the peaks load, and for a file that cannot be read. */
export function useSoundPeaks(sound: Sound): Float32Array {
  const { fileStorage, sampleTools } = useServices();
  const [loaded, setLoaded] = useState<{ path: string; peaks: Float32Array } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void prepareSoundFile(fileStorage, sound)
      .then(() => loadPeaks(sampleTools, createRequest(sound)))
      .catch(() => NO_PEAKS)
      .then((peaks) => isCurrent && setLoaded({ path: sound.path, peaks }));
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, sampleTools, sound]);

  if (loaded?.path === sound.path) return loaded.peaks;
  return findCachedPeaks(createRequest(sound)) ?? NO_PEAKS;
}
