import { MATRIX_SOURCES, MATRIX_TARGETS, type ParameterValues } from '@polyrow/project';

import { buildProject, buildStep } from '../../support/engine-projects';
import { findOnsetFrames, runWithEngine, SAMPLE_RATE } from '../../support/engine-rendering';
import { renderInstrument, renderTrack } from '../../support/instrument-rendering';
import {
  computeSpectrum,
  convertNoteToHz,
  measureAliasingDb,
  measureDifferenceDb,
  measurePeak,
  measureResidualDb,
  measureToneDb,
} from '../../support/signal-analysis';
import { buildSteadySynth, renderSettledSpectrum, renderSynthNote } from './synth-cases';

const WAVEFORMS = ['saw', 'pulse', 'triangle', 'sine'].map((name, wave) => ({ name, wave }));
const SINE = 3;
const OPEN_FILTER = {
  cutoff: 20000,
  resonance: 0,
  filterEnvAmount: 0,
  keyTracking: 0,
  ampSustain: 1,
};

describe.each(WAVEFORMS)('the $name', ({ wave }) => {
  test.each([44100, 48000])(
    'aliases below -80 dB at notes 96 and 108 at %i Hz',
    async (sampleRate) => {
      for (const note of [96, 108]) {
        const params = { ...OPEN_FILTER, osc1Wave: wave, osc1PulseWidth: 0.3, oscMix: 0 };
        const spectrum = await renderSettledSpectrum('poly2', params, { note, sampleRate });
        expect(measureAliasingDb(spectrum, convertNoteToHz(note))).toBeLessThan(-80);
      }
    },
  );

  test('of a synced oscillator 2 has only harmonics of oscillator 1', async () => {
    const params = { ...OPEN_FILTER, osc2Wave: wave, sync: 1, osc2Pitch: 15, oscMix: 1 };
    const spectrum = await renderSettledSpectrum('poly2', params, { note: 79 });
    expect(measureAliasingDb(spectrum, convertNoteToHz(79))).toBeLessThan(-60);
  });
});

test('ring modulation of two sines gives their sum and difference', async () => {
  const params = { ...OPEN_FILTER, osc1Wave: SINE, osc2Wave: SINE, osc2Pitch: 24, ringMix: 1 };
  expect(measureResidualDb(await renderSettledSpectrum('poly2', params), [660, 1100])).toBeLessThan(
    -60,
  );
});

test('unison puts its outermost copies at the detuning', async () => {
  const params = { osc1Wave: SINE, oscMix: 0, unison: 3, unisonDetune: 100, unisonWidth: 0 };
  const spectrum = computeSpectrum(
    await renderSynthNote('poly2', params, { note: 81 }),
    SAMPLE_RATE,
  );
  const centreDb = measureToneDb(spectrum, 880);
  expect(measureToneDb(spectrum, convertNoteToHz(80.07))).toBeCloseTo(centreDb, -0.5);
  expect(measureToneDb(spectrum, convertNoteToHz(82.07))).toBeCloseTo(centreDb, -0.5);
});

test('unison width makes the channels differ', async () => {
  const { left, right } = await renderTrack(
    buildSteadySynth('poly2', { unison: 4, unisonWidth: 1 }),
  );
  expect(measureDifferenceDb(left, right)).toBeGreaterThan(-3);
});

test('a synced LFO follows the tempo', async () => {
  const [SQUARE, QUARTER_NOTE] = [3, 5];
  const params = {
    lfo1Shape: SQUARE,
    lfo1Sync: QUARTER_NOTE,
    ...createRoute('LFO 1', 'Volume', 1),
  };
  const left = await renderInstrument(buildSteadySynth('poly2', params), { bpm: 150, rows: 6 });
  const beatFrames = (60 / 150) * SAMPLE_RATE;
  const [reopenFrame] = findOnsetFrames(left).filter((frame) => frame > 0.6 * beatFrames);
  expect(reopenFrame! / beatFrames).toBeCloseTo(1, 1);
});

function createRoute(source: string, target: string, amount: number): ParameterValues {
  return {
    mod8Source: MATRIX_SOURCES.findIndex((name) => name === source),
    mod8Target: MATRIX_TARGETS.findIndex((name) => name === target),
    mod8Amount: amount,
  };
}

describe('a change during a note does not overshoot', () => {
  const HIGHEST_PITCH = createRoute('Velocity', 'Pitch', 1);

  /** The peak just after the change, relative to the higher of the peaks before and later. */
  function measureOvershoot(before: ParameterValues, change: ParameterValues): Promise<number> {
    const instrument = buildSteadySynth('poly2', { ...OPEN_FILTER, oscMix: 0, ...before });
    const steps = [buildStep(0, { notes: [96] })];
    return runWithEngine(buildProject({ tracks: [{ instrument, steps }] }), async (engine) => {
      const measureNextPeak = (frameCount: number) =>
        measurePeak(engine.renderAudio(frameCount).left);
      engine.playSong();
      const earlierPeak = measureNextPeak(4096);
      await engine.editProject((project) => {
        for (const { state } of project.instruments) {
          if ('params' in state) Object.assign(state.params, change);
        }
      });
      return measureNextPeak(1024) / Math.max(earlierPeak, measureNextPeak(8192));
    });
  }

  test('when a saw at the highest pitch becomes a sine', async () => {
    expect(await measureOvershoot(HIGHEST_PITCH, { osc1Wave: SINE })).toBeLessThan(1.5);
  });

  test('when unison copies join at the highest pitch', async () => {
    expect(await measureOvershoot(HIGHEST_PITCH, { unison: 7 })).toBeLessThan(1.5);
  });
});

describe('the matrix', () => {
  const baseParams = { osc1Wave: 1, unison: 2, mod1Source: 1, mod1Amount: 0.2, lfo2Rate: 3 };

  async function measureRouteEffectDb(source: string, target: string): Promise<number> {
    const steps = [buildStep(0, { notes: [48] })];
    const renderAmount = (amount: number) =>
      renderInstrument(
        buildSteadySynth('poly2', { ...baseParams, ...createRoute(source, target, amount) }),
        { steps, rows: 2 },
      );
    return measureDifferenceDb(await renderAmount(0), await renderAmount(0.5));
  }

  test.each(MATRIX_SOURCES.slice(1))('reads the source %s', async (source) => {
    expect(await measureRouteEffectDb(source, 'Pitch')).toBeGreaterThan(-20);
  });

  test.each(MATRIX_TARGETS)('moves the target %s', async (target) => {
    expect(await measureRouteEffectDb('Velocity', target)).toBeGreaterThan(-30);
  });
});
