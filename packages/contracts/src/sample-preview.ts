import type { Unsubscribe } from './operation';

export type PreviewEvent =
  { kind: 'position'; seconds: number } | { kind: 'finished' } | { kind: 'failed' };

/** Plays files outside the engine, over the music. */
export interface SamplePreview {
  /** Returns a function that stops the sound and frees its player. Call it also after the end. */
  playFile(
    path: string,
    startSeconds: number,
    listener: (event: PreviewEvent) => void,
  ): Unsubscribe;
}
