import { useEffect, useState } from 'react';

import { getSamplePath } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import type { FrameRange, Sample } from '@polyrow/project';

import { findCachedPeaks, loadPeaks, type PeakRequest } from '../peak-cache';

/** The range is the one that peaks covers, which lags behind the requested one while it loads. */
export interface LoadedPeaks extends FrameRange {
  status: 'loading' | 'ready' | 'failed';
  /** A minimum and a maximum for each bucket. Empty until the file's first peaks arrive. */
  peaks: Float32Array;
}

const NO_PEAKS = new Float32Array(0);

/** For a WAV file anywhere in storage that never changes. */
export function useFilePeaks(request: PeakRequest): LoadedPeaks {
  const { path, startFrame, endFrame, bucketCount } = request;
  const { sampleTools } = useServices();
  const [latest, setLatest] = useState<(LoadedPeaks & { path: string }) | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (status: LoadedPeaks['status'], peaks: Float32Array) => {
      if (isCurrent) setLatest({ status, peaks, path, startFrame, endFrame });
    };
    loadPeaks(sampleTools, { path, startFrame, endFrame, bucketCount }).then(
      (peaks) => storeResult('ready', peaks),
      () => storeResult('failed', NO_PEAKS),
    );
    return () => {
      isCurrent = false;
    };
  }, [sampleTools, path, startFrame, endFrame, bucketCount]);

  if (latest?.path === path) return latest;
  const peaks = findCachedPeaks(request);
  return { status: peaks ? 'ready' : 'loading', peaks: peaks ?? NO_PEAKS, startFrame, endFrame };
}

/** For a sample of the open project. The range defaults to the whole sample. */
export function useSamplePeaks(
  sample: Sample,
  bucketCount: number,
  range?: FrameRange,
): LoadedPeaks {
  const { startFrame, endFrame } = range ?? { startFrame: 0, endFrame: sample.frames };
  const projectId = useAppSelector((state) => selectProject(state).id);
  const path = getSamplePath(projectId, sample.fileName);
  return useFilePeaks({ path, startFrame, endFrame, bucketCount });
}
