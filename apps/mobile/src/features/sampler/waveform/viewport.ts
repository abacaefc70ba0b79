import { clampValue, type FrameRange } from '@polyrow/project';

/** The deepest zoom shows single frames. */
export const MIN_VISIBLE_FRAMES = 64;

/** Maps between frames and the points of a waveform that is width points wide. */
export interface WaveformScale extends FrameRange {
  width: number;
}

export function countFrames({ startFrame, endFrame }: FrameRange): number {
  return endFrame - startFrame;
}

export function convertFrameToX(scale: WaveformScale, frame: number): number {
  return ((frame - scale.startFrame) / Math.max(1, countFrames(scale))) * scale.width;
}

export function convertXToFrame(scale: WaveformScale, x: number): number {
  return scale.startFrame + (x / Math.max(1, scale.width)) * countFrames(scale);
}

export function scrollViewport(
  viewport: FrameRange,
  distanceFrames: number,
  frameCount: number,
): FrameRange {
  const visibleFrames = countFrames(viewport);
  const startFrame = clampValue(
    viewport.startFrame + distanceFrames,
    0,
    frameCount - visibleFrames,
  );
  return { startFrame, endFrame: startFrame + visibleFrames };
}

/** Magnifies by factor and puts anchorFrame at anchorFraction of the width, as far as the ends allow. */
export function zoomViewport(
  viewport: FrameRange,
  factor: number,
  anchor: { frame: number; fraction: number },
  frameCount: number,
): FrameRange {
  const zoomedFrames = Math.max(countFrames(viewport) / factor, MIN_VISIBLE_FRAMES);
  // A fraction of a frame short of the whole sample is the whole sample.
  const visibleFrames = zoomedFrames > frameCount - 1 ? frameCount : zoomedFrames;
  const startFrame = anchor.frame - anchor.fraction * visibleFrames;
  return scrollViewport({ startFrame: 0, endFrame: visibleFrames }, startFrame, frameCount);
}
