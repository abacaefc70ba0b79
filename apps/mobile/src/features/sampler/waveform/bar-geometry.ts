import type { LoadedPeaks } from '@/features/samples/hooks/useSamplePeaks';
import { clampValue, type FrameRange } from '@polyrow/project';

import { convertFrameToX, countFrames, type WaveformScale } from './viewport';

export const BAR_WIDTH = 1.4;
const BAR_PITCH = 2;
const BUCKETS_PER_TILE = 256;
const VERTICAL_MARGIN = 4;

/** Whole tiles at a power-of-two resolution, so that scrolling and zooming rarely need new peaks. */
export function getPeakTiles(scale: WaveformScale): FrameRange & { bucketCount: number } {
  const framesPerBar = (countFrames(scale) * BAR_PITCH) / Math.max(BAR_PITCH, scale.width);
  const bucketFrames = 2 ** Math.floor(Math.log2(Math.max(1, framesPerBar / 2)));
  const tileFrames = bucketFrames * BUCKETS_PER_TILE;
  const startFrame = Math.floor(scale.startFrame / tileFrames) * tileFrames;
  const endFrame = Math.ceil(scale.endFrame / tileFrames) * tileFrames;
  return { startFrame, endFrame, bucketCount: (endFrame - startFrame) / bucketFrames };
}

export interface WaveformBar {
  frame: number;
  /** An SVG path segment. */
  path: string;
}

/** Bars sit on a grid of frames, not of points, so that they keep their shape while scrolling. */
export function buildBars(
  loaded: LoadedPeaks,
  scale: WaveformScale,
  height: number,
  gain: number,
): WaveformBar[] {
  const { peaks } = loaded;
  if (peaks.length === 0 || scale.width === 0) return [];
  const framesPerBar = Math.max(1, (countFrames(scale) * BAR_PITCH) / scale.width);
  const getBucket = (frame: number) =>
    Math.round(((frame - loaded.startFrame) * peaks.length) / 2 / countFrames(loaded));
  const getY = (level: number) =>
    (height / 2 - clampValue(level * gain, -1, 1) * (height / 2 - VERTICAL_MARGIN)).toFixed(1);

  const bars: WaveformBar[] = [];
  for (
    let index = Math.floor(scale.startFrame / framesPerBar);
    index * framesPerBar < scale.endFrame;
    index++
  ) {
    const startBucket = getBucket(index * framesPerBar);
    const endBucket = Math.max(startBucket + 1, getBucket((index + 1) * framesPerBar));
    const levels = peaks.subarray(2 * Math.max(0, startBucket), 2 * Math.max(0, endBucket));
    const frame = (index + 0.5) * framesPerBar;
    const x = convertFrameToX(scale, frame).toFixed(1);
    bars.push({
      frame,
      path: `M${x} ${getY(Math.max(0, ...levels))}V${getY(Math.min(0, ...levels))}`,
    });
  }
  return bars;
}
