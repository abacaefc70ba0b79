import type { ChannelRef } from '@polyrow/project';

import type { EngineUpdate } from './engine-update';
import type { OperationOptions, Unsubscribe } from './operation';
import type { Cue, PlaybackStatus } from './playback-status';
import type { BounceRequest, ExportRequest, RenderResult } from './rendering';

export type PlaybackSource =
  | { kind: 'pattern'; patternId: string }
  /** A null sectionId is the first section. */
  | { kind: 'song'; sectionId: string | null };

export type SongLoopMode = 'off' | 'section' | 'song';

export interface PlayRequest {
  source: PlaybackSource;
  startRow: number;
  countInBeats: number;
  /** An unsigned 32-bit integer. Export and bounce reuse the latest. */
  randomSeed: number;
}

export interface LiveNote {
  trackId: string;
  note: number;
  velocity: number;
  /** Plays this slice of the track's sampler, whatever its key mode. */
  sliceIndex?: number;
}

export interface CaptureRequest {
  channel: ChannelRef;
  path: string;
  /** Waits for a bar line of the playing transport to start, and stops on one while it plays. */
  isBarAligned: boolean;
}

/** Commands take effect in call order. */
export interface AudioEngine {
  applyUpdate(update: EngineUpdate): void;
  /** Resolves when every update so far is audible, to the ids of samples that could not be read. */
  waitUntilReady(): Promise<string[]>;

  startPlayback(request: PlayRequest): void;
  /** Releases notes and lets effects decay. While stopped, silences everything. */
  stopPlayback(): void;
  setSongLoopMode(mode: SongLoopMode): void;
  /** Replaces the pending cue; null cancels it. */
  setCue(cue: Cue | null): void;
  setMetronomeEnabled(isEnabled: boolean): void;

  startNote(note: LiveNote): void;
  stopNote(trackId: string, note: number): void;
  /** While held, the stored value of the parameter wins over commands, lanes and macros. */
  setParameterHeld(trackId: string, paramPath: string, isHeld: boolean): void;

  /** Reports about once per display frame while anything plays or sounds, and once when idle. */
  subscribeToStatus(listener: (status: PlaybackStatus) => void): Unsubscribe;
  /** Selects the channel, after its effects, that the scope and the spectrum show. */
  setProbe(channel: ChannelRef | null): void;

  exportAudio(request: ExportRequest, options?: OperationOptions): Promise<RenderResult>;
  bounceTrack(request: BounceRequest, options?: OperationOptions): Promise<RenderResult>;
  /** Streams a channel to a WAV file; resolves after stopCapture, or when the disk is full. */
  captureChannel(request: CaptureRequest): Promise<RenderResult>;
  stopCapture(): void;
}
