import type { SampleTools } from '@polyrow/contracts';
import type { FrameRange } from '@polyrow/project';

export interface PeakRequest extends FrameRange {
  path: string;
  bucketCount: number;
}

/** Enough for the pads of a full kit and a few screens of zooming. */
const MAX_ENTRY_COUNT = 256;

// A sample's file never changes, so an entry cannot become stale. The least recently used is first.
const peaksByKey = new Map<string, Float32Array>();

function getKey({ path, startFrame, endFrame, bucketCount }: PeakRequest): string {
  return `${startFrame}:${endFrame}:${bucketCount}:${path}`;
}

export function findCachedPeaks(request: PeakRequest): Float32Array | undefined {
  return peaksByKey.get(getKey(request));
}

export async function loadPeaks(
  sampleTools: SampleTools,
  request: PeakRequest,
): Promise<Float32Array> {
  const { path, startFrame, endFrame, bucketCount } = request;
  const peaks =
    findCachedPeaks(request) ??
    (await sampleTools.readPeaks(path, startFrame, endFrame, bucketCount));
  peaksByKey.delete(getKey(request));
  peaksByKey.set(getKey(request), peaks);
  for (const key of peaksByKey.keys()) {
    if (peaksByKey.size <= MAX_ENTRY_COUNT) break;
    peaksByKey.delete(key);
  }
  return peaks;
}
