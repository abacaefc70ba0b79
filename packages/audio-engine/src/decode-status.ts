import type { PlaybackStatus, StereoPeak } from '@polyrow/contracts';

import { decodeCue } from './convert-cue';
import { BUS_COUNT, MASTER_KEY, type KeyRegistry } from './key-registry';
import type { NativeStatus } from './specs/AudioEngine.nitro';

export function decodeStatus(status: NativeStatus, keys: KeyRegistry): PlaybackStatus {
  const getPeak = (channelIndex: number): StereoPeak => [
    status.peaks[2 * channelIndex] ?? 0,
    status.peaks[2 * channelIndex + 1] ?? 0,
  ];
  const trackCount = status.peaks.length / 2 - BUS_COUNT;
  return {
    isPlaying: status.isPlaying,
    isCountingIn: status.isCountingIn,
    sectionId: keys.getId(status.sectionKey),
    patternId: keys.getId(status.patternKey),
    repeatIndex: status.repeatIndex,
    patternRow: status.patternRow,
    sectionRowPosition: status.sectionRowPosition,
    rowsPerSecond: status.rowsPerSecond,
    songSeconds: status.songSeconds,
    trackRows: status.trackRows,
    pendingCue: decodeCue(status.pendingCue, keys),
    trackPeaks: Array.from({ length: trackCount }, (_, index) => getPeak(BUS_COUNT + index)),
    returnPeaks: [getPeak(0), getPeak(1)],
    masterPeak: getPeak(MASTER_KEY),
    gainReductionsDb: Object.fromEntries(
      status.probedSlotKeys.map((key, index) => [keys.getId(key), status.gainReductionsDb[index]]),
    ),
    scope: new Float32Array(status.scope),
    spectrumDb: status.spectrumDb,
    dspLoad: status.dspLoad,
  };
}
