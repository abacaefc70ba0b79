export type StereoPeak = readonly [left: number, right: number];

export type CueBoundary = 'pattern' | 'bar' | 'beat' | 'row';

export type Cue =
  | { kind: 'section'; sectionId: string; boundary: CueBoundary }
  | { kind: 'pattern'; patternId: string; boundary: CueBoundary }
  /** Jumps within the playing pattern on the next beat. */
  | { kind: 'row'; row: number };

/** Plain data, so that it can be stored in a shared value. Positions are what is heard now. */
export interface PlaybackStatus {
  isPlaying: boolean;
  isCountingIn: boolean;
  /** Null while a pattern loops outside the song. */
  sectionId: string | null;
  patternId: string | null;
  repeatIndex: number;
  patternRow: number;
  /** Fractional rows since the section's start, without swing. */
  sectionRowPosition: number;
  rowsPerSecond: number;
  songSeconds: number;
  /** The row that each track plays, in project order. */
  trackRows: readonly number[];
  pendingCue: Cue | null;
  /** Linear peaks since the previous status, after the fader, in project order. */
  trackPeaks: readonly StereoPeak[];
  returnPeaks: readonly [StereoPeak, StereoPeak];
  masterPeak: StereoPeak;
  /** Positive decibels by slot id, for the effects on the probed channel. */
  gainReductionsDb: Readonly<Record<string, number>>;
  /**
   * The latest 1,024 mono frames of the probed channel; empty without a probe. A typed array
   * reaches the UI thread as one buffer, where a plain array is copied number by number.
   */
  scope: Float32Array;
  /** Levels in dBFS of the probed channel, in 64 log-spaced bands from 20 Hz to 20 kHz. */
  spectrumDb: readonly number[];
  /** Render time divided by audio time. */
  dspLoad: number;
}

const SILENT_PEAK: StereoPeak = [0, 0];

export const STOPPED_STATUS: PlaybackStatus = {
  isPlaying: false,
  isCountingIn: false,
  sectionId: null,
  patternId: null,
  repeatIndex: 0,
  patternRow: 0,
  sectionRowPosition: 0,
  rowsPerSecond: 0,
  songSeconds: 0,
  trackRows: [],
  pendingCue: null,
  trackPeaks: [],
  returnPeaks: [SILENT_PEAK, SILENT_PEAK],
  masterPeak: SILENT_PEAK,
  gainReductionsDb: {},
  scope: new Float32Array(),
  spectrumDb: [],
  dspLoad: 0,
};
