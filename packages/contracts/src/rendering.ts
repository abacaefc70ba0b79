export type RenderRange = { kind: 'song' } | { kind: 'pattern'; patternId: string };

export interface StemPaths {
  /** A track without a path gets no file. */
  pathsByTrackId: Record<string, string>;
  returnPaths: [string | null, string | null];
}

/** Renders the project that the engine holds. At least one of mixPath and stems is set. */
export interface ExportRequest {
  range: RenderRange;
  mixPath: string | null;
  stems: StemPaths | null;
  sampleRate: number;
  /** 16 is dithered; 32 is floating point. */
  bitDepth: 16 | 24 | 32;
  includeTail: boolean;
  /** Null uses every core. */
  threadCount: number | null;
}

export interface BounceRequest {
  trackId: string;
  patternId: string;
  tail: 'wrap' | 'cut';
  path: string;
}

export interface RenderResult {
  frameCount: number;
  sampleRate: number;
  /** The highest linear peak of any file, before clipping. */
  peak: number;
  /** With "storageFull", the files are valid and hold frameCount frames. */
  outcome: 'complete' | 'storageFull';
}
