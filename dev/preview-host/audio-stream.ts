import type { Unsubscribe } from '@polyrow/contracts';

import { PREVIEW_SAMPLE_RATE } from '../rpc/protocol';

const RENDER_INTERVAL_MS = 10;
/** After a longer stall, such as system sleep, the missed time is dropped. */
const MAX_FRAMES_PER_RENDER = PREVIEW_SAMPLE_RATE;

interface FrameSource {
  renderFrames(frameCount: number): Float32Array;
}

/** Renders at the rate of the wall clock, as an audio device would, and sends all but silence. */
export function startAudioStream(
  source: FrameSource,
  sendFrames: (frames: Float32Array) => void,
): Unsubscribe {
  const startTimeMs = performance.now();
  let renderedFrameCount = 0;

  const timer = setInterval(() => {
    const elapsedSeconds = (performance.now() - startTimeMs) / 1000;
    const elapsedFrameCount = Math.floor(elapsedSeconds * PREVIEW_SAMPLE_RATE);
    const frameCount = Math.min(elapsedFrameCount - renderedFrameCount, MAX_FRAMES_PER_RENDER);
    renderedFrameCount = elapsedFrameCount;
    const frames = source.renderFrames(frameCount);
    if (frames.some((sample) => sample !== 0)) sendFrames(frames);
  }, RENDER_INTERVAL_MS);

  return () => clearInterval(timer);
}
