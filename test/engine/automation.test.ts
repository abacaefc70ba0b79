import {
  createMacro,
  createSection,
  LIMITS,
  type AutoLane,
  type Macro,
  type Project,
} from '@polyrow/project';

import { matchNumbers } from '../support/engine-matchers';
import {
  buildCommandStep,
  buildConstantSampler,
  buildEffect,
  buildProject,
  buildSineSampler,
  buildStep,
  buildSteps,
  PATTERN_ID,
  type ProjectOptions,
  type TrackOptions,
} from '../support/engine-projects';
import {
  renderProject,
  ROW_FRAMES,
  runWithEngine,
  sampleRowCentres,
} from '../support/engine-rendering';
import { convertGainToDb, measurePeak } from '../support/signal-analysis';

const VOLUME = 'mixer.volumeDb';
const instrument = buildConstantSampler(1);

function buildLane(paramPath: string, valuesByRow: Record<number, number>): AutoLane {
  const points = Object.entries(valuesByRow).map(([row, value]) => ({ row: Number(row), value }));
  return { paramPath, points };
}

/** The first macro sets the volume from -40 to 0 dB, unless fields says otherwise. */
function buildMacros(fields: Partial<Macro>): Macro[] {
  const macros = Array.from({ length: LIMITS.macroCount }, (_, index) => createMacro(index));
  Object.assign(macros[0]!, { targetParam: VOLUME, min: -40, max: 0, ...fields });
  return macros;
}

function buildDrone(track: Partial<TrackOptions>, options: Partial<ProjectOptions> = {}): Project {
  const tracks = [{ instrument, steps: [buildStep(0)], ...track }];
  return buildProject({ rows: 4, ...options, tracks });
}

function measureRowLevelsDb(signal: Float32Array): number[] {
  return sampleRowCentres(signal, signal.length / ROW_FRAMES).map(convertGainToDb);
}

async function renderLevelsDb(project: Project): Promise<number[]> {
  return measureRowLevelsDb((await renderProject(project)).left);
}

const matchLevels = (levelsDb: number[]) => matchNumbers(levelsDb, 1);

describe('a lane', () => {
  const automation = [buildLane(VOLUME, { 1: -20, 3: 0 })];

  test('holds, interpolates, holds and loops with the track', async () => {
    const levelsDb = await renderLevelsDb(buildDrone({ automation, lengthRows: 4 }, { rows: 6 }));

    expect(levelsDb).toEqual(matchLevels([-20, -15, -5, 0, -20, -15]));
  });

  test("uses the pattern's own points when it has some", async () => {
    const project = buildDrone({ automation });
    project.patterns[0]!.automationPoints = { track0: { [VOLUME]: [{ row: 0, value: -6 }] } };

    expect(await renderLevelsDb(project)).toEqual(matchLevels([-6, -6, -6, -6]));
  });

  test('has the same values when playback starts mid-pattern', () =>
    runWithEngine(buildDrone({ automation, steps: buildSteps([0, 2]) }), (engine) => {
      engine.playSong({ startRow: 2 });

      const levelsDb = measureRowLevelsDb(engine.renderAudio(2 * ROW_FRAMES).left);
      expect(levelsDb).toEqual(matchLevels([-5, 0]));
    }));

  test("follows an instrument parameter's exponential curve", async () => {
    const sine = buildSineSampler(2000);
    sine.state.filter = { model: 'lowpass', cutoff: 1000, res: 0, morph: 0 };
    const renderMiddlePeak = async (track: Partial<TrackOptions>) => {
      const { left } = await renderProject(
        buildDrone({ instrument: sine, ...track }, { rows: 16 }),
      );
      return measurePeak(left.subarray(7 * ROW_FRAMES, 7 * ROW_FRAMES + 48));
    };

    const sweep = [buildLane('instrument.cutoff', { 0: 500, 14: 2000 })];
    const sweptPeak = await renderMiddlePeak({ automation: sweep });

    expect(sweptPeak).toBeGreaterThan(0.01);
    expect(sweptPeak / (await renderMiddlePeak({}))).toBeCloseTo(1, 1);
  });

  test.each(['track', 'master'])('drives an effect on the %s', async (owner) => {
    const limiter = buildEffect('limiter', { ceiling: 0 });
    const project = buildDrone({ automation: [buildLane(`fx.${limiter.id}.ceiling`, { 0: -12 })] });
    (owner === 'track' ? project.tracks[0]! : project.master).fx = [limiter];

    expect(await renderLevelsDb(project)).toEqual(matchLevels([-12, -12, -12, -12]));
  });

  test('drives a macro', async () => {
    const macroLane = buildLane('macro.0', { 0: 0, 2: 1 });
    const project = buildDrone({ macros: buildMacros({}), automation: [macroLane] });

    expect(await renderLevelsDb(project)).toEqual(matchLevels([-30, -10, 0, 0]));
  });

  test('no longer applies to a live note after Stop', () =>
    runWithEngine(buildDrone({ automation }), (engine) => {
      engine.playSong();
      engine.renderFrames(1280);
      engine.stopPlayback();
      engine.renderFrames(1280);
      engine.startNote({ trackId: 'track0', note: 60, velocity: 127 });

      expect(engine.renderAudio(1280).left.at(-1)).toBe(1);
    }));

  test('is ignored when its target does not exist', async () => {
    const project = buildDrone({ automation: [buildLane('fx.gone.mix', { 0: 0 }), ...automation] });

    expect(await renderLevelsDb(project)).toEqual(matchLevels([-20, -15, -5, 0]));
  });
});

describe('precedence', () => {
  const macros = buildMacros({ value: 0.5 });
  const automation = [buildLane(VOLUME, { 0: -10 })];
  const steps = [buildStep(0), buildCommandStep(1, { MAC1: 51 }), buildStep(2)];

  test('a macro, which may be inverted, wins over the stored value', async () => {
    const inverted = buildMacros({ min: 0, max: -40, value: 0.25 });

    const [levelDb] = await renderLevelsDb(buildDrone({ volumeDb: -3, macros: inverted }));

    expect(levelDb).toBeCloseTo(-10, 1);
  });

  test('a lane wins over a macro, and MAC over both until the section ends', async () => {
    const arrangement = [
      createSection({ id: 'first', name: 'First', patternId: PATTERN_ID, repeats: 2 }),
      createSection({ id: 'second', name: 'Second', patternId: PATTERN_ID }),
    ];
    const project = buildDrone({ macros, automation, steps }, { rows: 2, arrangement });

    expect(await renderLevelsDb(project)).toEqual(matchLevels([-10, -32, -32, -32, -10, -32]));
  });

  test('a MAC before the start row still applies', () =>
    runWithEngine(buildDrone({ macros, steps }), (engine) => {
      engine.playSong({ startRow: 2 });

      expect(convertGainToDb(engine.renderAudio(128).left[0]!)).toBeCloseTo(-32, 1);
    }));

  test.each([
    [VOLUME, -3],
    ['macro.0', -20],
  ])('a finger on %s wins until it lifts', (paramPath, heldLevelDb) =>
    runWithEngine(buildDrone({ volumeDb: -3, macros, automation, steps }), (engine) => {
      engine.setParameterHeld('track0', paramPath, true);
      engine.playSong();
      const heldLevelsDb = measureRowLevelsDb(engine.renderAudio(2 * ROW_FRAMES).left);
      engine.setParameterHeld('track0', paramPath, false);

      expect(heldLevelsDb).toEqual(matchLevels([heldLevelDb, heldLevelDb]));
      expect(measureRowLevelsDb(engine.renderAudio(ROW_FRAMES).left)).toEqual(matchLevels([-32]));
    }),
  );
});
