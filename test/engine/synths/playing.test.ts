import type { Step, SynthEngine } from '@polyrow/project';

import { buildProject, buildStep, buildSteps, buildSynth } from '../../support/engine-projects';
import { renderProject, ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import { renderInstrument, renderTrack } from '../../support/instrument-rendering';
import {
  computeSpectrum,
  convertNoteToHz,
  measureLargestStep,
  measureLevelDb,
  measurePeak,
  measurePitchErrorCents,
  measureToneDb,
} from '../../support/signal-analysis';
import { buildSteadySynth, renderSynthNote, SINGLE_MODEL_CASES, SYNTH_CASES } from './synth-cases';

function measureCentsFrom(note: number, signal: Float32Array, sampleRate = SAMPLE_RATE): number {
  return Math.abs(measurePitchErrorCents(signal, sampleRate, convertNoteToHz(note)));
}

function renderSteps(engine: SynthEngine, steps: Step[]): Promise<Float32Array> {
  return renderInstrument(buildSteadySynth(engine), { steps });
}

describe.each(SINGLE_MODEL_CASES)('$engine', ({ engine }) => {
  test.each([44100, 48000])('is within 3 cents from note 24 to 96 at %i Hz', async (sampleRate) => {
    for (const note of [24, 43, 60, 79, 96]) {
      const left = await renderSynthNote(engine, {}, { note, rows: note < 36 ? 7 : 2, sampleRate });
      expect(measureCentsFrom(note, left, sampleRate)).toBeLessThan(3);
    }
  });
});

describe.each(SYNTH_CASES)('$engine', ({ engine }) => {
  test('is as loud as the other engines', async () => {
    const levelDb = measureLevelDb(await renderInstrument(buildSynth({ engine }), { rows: 2 }));
    expect(Math.abs(levelDb + 19)).toBeLessThan(3);
  });

  test('plays every note of a 6-note chord', async () => {
    const notes = [60, 62, 64, 66, 68, 70];
    const spectrum = computeSpectrum(
      await renderSteps(engine, [buildStep(0, { notes })]),
      SAMPLE_RATE,
    );
    const levelsDb = notes.map((note) => measureToneDb(spectrum, convertNoteToHz(note)));
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(6);
  });

  test('lets a release overlap the next note', async () => {
    const left = await renderSteps(engine, [buildStep(0), buildStep(1, { notes: [78] })]);
    const spectrum = computeSpectrum(left.subarray(ROW_FRAMES, ROW_FRAMES + 2048), SAMPLE_RATE);
    expect(measureToneDb(spectrum, convertNoteToHz(60))).toBeGreaterThan(-36);
  });

  test('steals one of 16 held voices without a click', async () => {
    const heldChords = [
      [36, 38, 40, 41, 43, 45],
      [47, 48, 50, 52, 53, 55],
      [37, 39, 42, 44],
    ];
    const heldSteps = heldChords.map((notes, row) => buildStep(row, { notes, durationRows: 4 }));
    const left = await renderSteps(engine, [...heldSteps, buildStep(3, { velocity: 1 })]);
    const stealFrame = 3 * ROW_FRAMES;
    const stepBefore = measureLargestStep(left.subarray(stealFrame - 2400, stealFrame));
    const stepDuring = measureLargestStep(left.subarray(stealFrame - 1, stealFrame + 400));
    expect(stepDuring).toBeLessThan(1.5 * stepBefore);
  });

  test('is quieter at a lower velocity', async () => {
    const soft = await renderSteps(engine, buildSteps([0], { velocity: 64 }));
    const loud = await renderSteps(engine, buildSteps([0]));
    expect(measureLevelDb(loud) - measureLevelDb(soft)).toBeGreaterThan(8);
  });

  test('GLID slides to the next note', async () => {
    const left = await renderSteps(engine, [
      buildStep(0),
      buildStep(1, { notes: [65] }, { GLID: 4 }),
    ]);
    expect(measureCentsFrom(65, left.subarray(2 * ROW_FRAMES))).toBeLessThan(5);
  });

  test('PTCH transposes', async () => {
    const left = await renderSteps(engine, [buildStep(0, {}, { PTCH: 128 + 3 })]);
    expect(measureCentsFrom(63, left)).toBeLessThan(3);
  });

  test('VOL scales the level', async () => {
    const reduced = await renderSteps(engine, [buildStep(0, {}, { VOL: 51 })]);
    const full = await renderSteps(engine, [buildStep(0)]);
    expect(measurePeak(reduced) / measurePeak(full)).toBeCloseTo(0.2, 1);
  });

  test('PAN moves the note to one side', async () => {
    const steps = [buildStep(0, {}, { PAN: 255 })];
    const { left, right } = await renderTrack(buildSteadySynth(engine), { steps });
    expect(measureLevelDb(right) - measureLevelDb(left)).toBeGreaterThan(30);
  });

  test('follows a note table', async () => {
    const entries = [0, 4].map((transposeSemitones) => ({ transposeSemitones, velocityScale: 1 }));
    const noteTables = [
      { id: 'table', name: 'Third', entries, entriesPerRow: 1, loopStartIndex: null },
    ];
    const tracks = [
      { instrument: buildSteadySynth(engine), steps: [buildStep(0, {}, { NTBL: 1 })] },
    ];
    const { left } = await renderProject(buildProject({ tracks, noteTables, rows: 4 }));
    expect(measureCentsFrom(64, left.subarray(2 * ROW_FRAMES))).toBeLessThan(5);
  });
});
