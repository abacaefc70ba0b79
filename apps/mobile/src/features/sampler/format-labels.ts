import {
  formatCount,
  formatDuration,
  SAMPLER_BEATS_PER_BAR,
  type FrameRange,
  type Sample,
} from '@polyrow/project';

import { getTrimmedSeconds, type SamplerView } from './sampler-view';

/** Whole bars where the length has them; otherwise beats. */
export function formatBeats(beats: number): string {
  const bars = beats / SAMPLER_BEATS_PER_BAR;
  return Number.isInteger(bars) ? formatCount(bars, 'bar') : formatCount(beats, 'beat');
}

export function formatFrameTime(frame: number, sample: Sample): string {
  return (frame / sample.rate).toFixed(3);
}

export function formatFrameRange({ startFrame, endFrame }: FrameRange, sample: Sample): string {
  return `${formatFrameTime(startFrame, sample)} – ${formatFrameTime(endFrame, sample)} s`;
}

export function describeSampler(view: SamplerView): string {
  const { zones, stretchBars } = view.state;
  if (zones.length > 1) return `Sampler · ${zones.length} samples`;
  const seconds = getTrimmedSeconds(view);
  const length = seconds < 60 ? `${seconds.toFixed(2)} s` : formatDuration(seconds);
  const stretch = stretchBars === null ? [] : [formatBeats(stretchBars * SAMPLER_BEATS_PER_BAR)];
  return ['Sampler', ...stretch, length].join(' · ');
}
