import {
  estimateLoopBeats,
  getZoneRange,
  SAMPLER_BEATS_PER_BAR,
  type FrameRange,
  type Sample,
  type SamplerState,
  type Zone,
  type ZoneAddress,
} from '@polyrow/project';

export const DEFAULT_SENSITIVITY = 0.5;

export type SamplerPage = 'slices' | 'keyMap' | 'loop' | 'filter' | 'mod';

/** The sampler that the editor shows, and the zone in its waveform. */
export interface SamplerView extends ZoneAddress {
  trackId: string;
  state: SamplerState;
  zone: Zone;
  sample: Sample;
  /** The track's colour. */
  color: string;
}

export function getRangeSeconds({ startFrame, endFrame }: FrameRange, sample: Sample): number {
  return (endFrame - startFrame) / sample.rate;
}

export function getTrimmedSeconds({ zone, sample }: SamplerView): number {
  return getRangeSeconds(getZoneRange(zone, sample), sample);
}

/** The stretched length, or else an estimate from the trimmed length and the tempo. */
export function getLoopBeats(view: SamplerView, bpm: number): number {
  const { stretchBars } = view.state;
  return stretchBars === null
    ? estimateLoopBeats(getTrimmedSeconds(view), bpm)
    : Math.max(1, Math.round(stretchBars * SAMPLER_BEATS_PER_BAR));
}

/** How long range sounds on the zone's own note. */
export function getPlayedSeconds(view: SamplerView, range: FrameRange, bpm: number): number {
  const seconds = getRangeSeconds(range, view.sample);
  const { stretchBars } = view.state;
  if (stretchBars === null) return seconds / 2 ** (view.zone.tuneCents / 1200);
  const stretchedSeconds = (stretchBars * SAMPLER_BEATS_PER_BAR * 60) / bpm;
  return seconds === 0 ? 0 : (seconds * stretchedSeconds) / getTrimmedSeconds(view);
}
