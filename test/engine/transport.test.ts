import type { Cue, PlayRequest } from '@polyrow/contracts';
import { createPattern, createSection } from '@polyrow/project';

import {
  buildConstantSampler,
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildStep,
  buildSteps,
  PATTERN_ID,
} from '../support/engine-projects';
import {
  findOnsetFrames,
  joinSignals,
  MIX_PATH,
  ROW_FRAMES,
  runWithEngine,
  type TestEngine,
} from '../support/engine-rendering';
import { measurePeak } from '../support/signal-analysis';

/** "Verse" is 2 x 32 rows and "Chorus" 4 rows. The chorus's first row is a quieter hit. */
const project = buildProject({
  rows: 32,
  tracks: [{ instrument: buildImpulseSampler(), steps: buildSteps([0, 10]) }],
  patterns: [
    createPattern({
      id: 'chorusPattern',
      name: 'Chorus',
      rows: 4,
      lengthRowsByTrackId: { track0: 4 },
      cells: { track0: [buildStep(0, { velocity: 64 })] },
    }),
  ],
  arrangement: [
    createSection({ id: 'verse', name: 'Verse', patternId: PATTERN_ID, repeats: 2 }),
    createSection({ id: 'chorus', name: 'Chorus', patternId: 'chorusPattern' }),
  ],
});

const FROM_CHORUS: Partial<PlayRequest> = { source: { kind: 'song', sectionId: 'chorus' } };

/** Names each hit by its section and the row of the output that it is on. */
function describeHits(signal: Float32Array): string[] {
  return findOnsetFrames(signal).map(
    (frame) => `${signal[frame]! < 0.25 ? 'chorus' : 'verse'} ${frame / ROW_FRAMES}`,
  );
}

function renderHits(engine: TestEngine, rowCount: number): string[] {
  return describeHits(engine.renderAudio(rowCount * ROW_FRAMES).left);
}

/** Sets the cues in turn during row 1. */
function renderCuedHits(cues: (Cue | null)[], rowCount: number): Promise<string[]> {
  return runWithEngine(project, (engine) => {
    engine.playSong();
    const start = engine.renderAudio(1.5 * ROW_FRAMES).left;
    cues.forEach((cue) => engine.setCue(cue));
    return describeHits(joinSignals(start, engine.renderAudio((rowCount - 1.5) * ROW_FRAMES).left));
  });
}

test('playback starts at the requested row', () =>
  runWithEngine(project, (engine) => {
    engine.playSong({ startRow: 8 });

    expect(renderHits(engine, 4)).toEqual(['verse 2']);
  }));

test.each([
  ['off', ['chorus 0']],
  ['section', ['chorus 0', 'chorus 4', 'chorus 8']],
  ['song', ['chorus 0', 'verse 4']],
] as const)('the loop mode "%s" decides what follows the last section', (mode, expectedHits) =>
  runWithEngine(project, (engine) => {
    engine.setSongLoopMode(mode);
    engine.playSong(FROM_CHORUS);

    expect(renderHits(engine, 9)).toEqual(expectedHits);
    expect(engine.readStatus().isPlaying).toBe(mode !== 'off');
  }),
);

describe('cues', () => {
  test.each([
    ['row', 2],
    ['beat', 4],
    ['bar', 16],
    ['pattern', 32],
  ] as const)('a section cue on the next %s fires exactly on row %d', async (boundary, row) => {
    const hits = await renderCuedHits([{ kind: 'section', sectionId: 'chorus', boundary }], 34);

    expect(hits.at(-1)).toBe(`chorus ${row}`);
  });

  test('a row cue jumps on the next beat', async () => {
    expect(await renderCuedHits([{ kind: 'row', row: 9 }], 8)).toEqual(['verse 0', 'verse 5']);
  });

  test('a pattern cue loops that pattern', async () => {
    const cue: Cue = { kind: 'pattern', patternId: 'chorusPattern', boundary: 'beat' };

    expect(await renderCuedHits([cue], 10)).toEqual(['verse 0', 'chorus 4', 'chorus 8']);
  });

  test('a later cue replaces the pending one', async () => {
    const cue: Cue = { kind: 'section', sectionId: 'chorus', boundary: 'row' };

    const hits = await renderCuedHits([cue, { kind: 'row', row: 10 }], 8);

    expect(hits).toEqual(['verse 0', 'verse 4']);
  });

  test('null cancels the pending cue', async () => {
    expect(await renderCuedHits([{ kind: 'row', row: 10 }, null], 8)).toEqual(['verse 0']);
  });

  test('the status shows a cue until it fires', () =>
    runWithEngine(project, (engine) => {
      const cue: Cue = { kind: 'section', sectionId: 'chorus', boundary: 'beat' };
      engine.playSong();
      engine.setCue(cue);
      engine.renderFrames(3 * ROW_FRAMES);
      expect(engine.readStatus()).toMatchObject({ sectionId: 'verse', pendingCue: cue });

      engine.renderFrames(2 * ROW_FRAMES);
      expect(engine.readStatus()).toMatchObject({ sectionId: 'chorus', pendingCue: null });
    }));
});

describe('the metronome', () => {
  const silentProject = buildProject({ tracks: [{ instrument: buildImpulseSampler() }] });

  function listClickingRows(signal: Float32Array): number[] {
    const rows = Array.from({ length: signal.length / ROW_FRAMES }, (_, row) => row);
    return rows.filter(
      (row) => measurePeak(signal.subarray(row * ROW_FRAMES, row * ROW_FRAMES + 48)) > 0.1,
    );
  }

  test('clicks on every beat', () =>
    runWithEngine(silentProject, (engine) => {
      engine.setMetronomeEnabled(true);
      engine.playSong();

      expect(listClickingRows(engine.renderAudio(12 * ROW_FRAMES).left)).toEqual([0, 4, 8]);
    }));

  test('clicks during the count-in even while it is off', () =>
    runWithEngine(silentProject, (engine) => {
      engine.playSong({ countInBeats: 2 });

      expect(listClickingRows(engine.renderAudio(16 * ROW_FRAMES).left)).toEqual([0, 4]);
    }));

  test('is not exported', () =>
    runWithEngine(silentProject, async (engine) => {
      engine.setMetronomeEnabled(true);
      engine.playSong({ countInBeats: 4 });
      await engine.exportFiles();

      const { left } = engine.readAudio(MIX_PATH);
      expect(left).toHaveLength(16 * ROW_FRAMES);
      expect(measurePeak(left)).toBe(0);
    }));
});

test('the first row follows the count-in', () =>
  runWithEngine(project, (engine) => {
    engine.playSong({ countInBeats: 2 });
    engine.renderFrames(7 * ROW_FRAMES);
    expect(engine.readStatus()).toMatchObject({ isPlaying: true, isCountingIn: true });

    expect(renderHits(engine, 2)).toEqual(['verse 1']);
    expect(engine.readStatus().isCountingIn).toBe(false);
  }));

describe('Stop', () => {
  const fx = [buildEffect('space', { decay: 6, mix: 0.5 })];
  const steps = [buildStep(0)];

  test('releases the notes', () =>
    runWithEngine(
      buildProject({ tracks: [{ instrument: buildConstantSampler(), steps }] }),
      (engine) => {
        engine.playSong();
        expect(engine.renderAudio(1280).left.at(-1)).toBe(0.5);
        engine.stopPlayback();

        expect(measurePeak(engine.renderAudio(2000).left.subarray(1000))).toBe(0);
      },
    ));

  test('lets effects decay, and a second Stop silences them', () =>
    runWithEngine(
      buildProject({ tracks: [{ instrument: buildImpulseSampler(), steps, fx }] }),
      (engine) => {
        engine.playSong();
        engine.renderFrames(6400);
        engine.stopPlayback();
        expect(measurePeak(engine.renderAudio(12800).left.subarray(6400))).toBeGreaterThan(1e-4);

        engine.stopPlayback();
        expect(measurePeak(engine.renderAudio(12800).left.subarray(128))).toBe(0);
      },
    ));
});
