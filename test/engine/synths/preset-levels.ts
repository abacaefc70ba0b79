import type { SynthPreset } from '@polyrow/project';

import { buildStep, buildSynth } from '../../support/engine-projects';
import { ROW_FRAMES } from '../../support/engine-rendering';
import { renderTrack } from '../../support/instrument-rendering';
import { measureLevelDb, measurePeak } from '../../support/signal-analysis';

const CHORD_INTERVALS = [0, 7, 12, 16, 19, 24];

function renderPreset({ category, state }: SynthPreset, notes: number[]) {
  const hasSlowAttack = category === 'Pad' || category === 'Texture';
  return renderTrack(buildSynth(state), {
    steps: [buildStep(0, { notes })],
    rows: hasSlowAttack ? 16 : 4,
  });
}

/** The RMS level of the loudest eighth of a second of one note in the preset's register. */
export async function measureNoteLevelDb(preset: SynthPreset): Promise<number> {
  const { left } = await renderPreset(preset, [preset.category === 'Bass' ? 36 : 60]);
  const levelsDb = Array.from({ length: left.length / ROW_FRAMES }, (_, row) =>
    measureLevelDb(left.subarray(row * ROW_FRAMES, (row + 1) * ROW_FRAMES)),
  );
  return Math.max(...levelsDb);
}

export async function measureChordPeak(preset: SynthPreset, rootNote = 48): Promise<number> {
  const { left, right } = await renderPreset(
    preset,
    CHORD_INTERVALS.map((interval) => rootNote + interval),
  );
  return Math.max(measurePeak(left), measurePeak(right));
}
