import { createZone, type SamplerState, type Step, type Zone } from '@polyrow/project';

import { buildSampler, buildStep } from '../../support/engine-projects';
import { findOnsetFrames, ROW_FRAMES, SAMPLE_RATE } from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import {
  measureLargestError,
  renderInstrument,
  renderTrack,
} from '../../support/instrument-rendering';
import {
  convertGainToDb,
  createSine,
  measureLargestStep,
  measurePeak,
  measurePitchErrorCents,
} from '../../support/signal-analysis';
import {
  createBrightSignal,
  createConstantSample,
  createLoop,
  createRamp,
  createSineSample,
  decodeRampFrames,
} from './sampler-signals';

function buildZoneSampler(audio: Float32Array, zone: Partial<Zone>, state?: Partial<SamplerState>) {
  const sample = createTestSample(audio);
  return buildSampler(sample, {
    zones: [createZone({ note: 60, sampleId: sample.id, ...zone })],
    ...state,
  });
}

describe('at the root note', () => {
  test('a mono sample plays unchanged on both channels', async () => {
    const audio = createBrightSignal(5000);
    const { left, right } = await renderTrack(buildSampler(createTestSample(audio)));
    expect([measureLargestError(left, audio), measureLargestError(right, audio)]).toEqual([0, 0]);
  });

  test('a stereo sample plays unchanged', async () => {
    const channels = [createBrightSignal(5000), createRamp(5000)] as const;
    const { left, right } = await renderTrack(buildSampler(createTestSample([...channels])));
    expect(measureLargestError(left, channels[0])).toBe(0);
    expect(measureLargestError(right, channels[1])).toBe(0);
  });

  test('a note that starts inside a block plays unchanged', async () => {
    const audio = createBrightSignal(5000);
    const left = await renderInstrument(buildSampler(createTestSample(audio)), {
      steps: [buildStep(1)],
    });
    expect(measureLargestError(left.subarray(ROW_FRAMES), audio)).toBe(0);
  });

  test('reverse plays the frames backward', async () => {
    const audio = createRamp(1000);
    const left = await renderInstrument(buildSampler(createTestSample(audio), { reverse: true }));
    expect(measureLargestError(left, audio.slice().reverse())).toBe(0);
  });

  test('REV plays a reversed sampler forward', async () => {
    const audio = createRamp(1000);
    const sampler = buildSampler(createTestSample(audio), { reverse: true });
    const left = await renderInstrument(sampler, { steps: [buildStep(0, {}, { REV: 1 })] });
    expect(measureLargestError(left, audio)).toBe(0);
  });

  test('SSTA starts at its fraction of the trimmed range', async () => {
    const sampler = buildZoneSampler(createRamp(2000), { startFrame: 1000 });
    const left = await renderInstrument(sampler, { steps: [buildStep(0, {}, { SSTA: 64 })] });
    expect(decodeRampFrames(left.subarray(0, 2))).toEqual([1250, 1251]);
  });
});

describe('a zone', () => {
  test('plays its trimmed range, then ramps to silence', async () => {
    const audio = createRamp(2000);
    const left = await renderInstrument(
      buildZoneSampler(audio, { startFrame: 100, endFrame: 600 }),
    );
    expect(measureLargestError(left.subarray(0, 500), audio.subarray(100))).toBe(0);
    expect(measurePeak(left.subarray(600))).toBe(0);
  });

  test('applies its gain', async () => {
    const left = await renderInstrument(buildZoneSampler(createRamp(2 ** 14), { gainDb: -6 }));
    expect(convertGainToDb(measurePeak(left) / 0.25)).toBeCloseTo(-6, 3);
  });

  test('applies its pan', async () => {
    const { left, right } = await renderTrack(buildZoneSampler(createRamp(2 ** 14), { pan: 1 }));
    expect(measurePeak(right)).toBeCloseTo(0.25 * Math.SQRT2, 4);
    expect(measurePeak(left)).toBeCloseTo(0, 6);
  });

  test('applies its tuning', async () => {
    const audio = createSine(1000, SAMPLE_RATE, SAMPLE_RATE);
    const left = await renderInstrument(buildZoneSampler(audio, { tuneCents: -35 }));
    expect(measurePitchErrorCents(left, SAMPLE_RATE, 1000)).toBeCloseTo(-35, 1);
  });
});

test('pitched mode transposes the nearest zone', async () => {
  const samples = [createSineSample(300), createSineSample(1000)];
  const zones = samples.map(({ id }, index) => createZone({ note: 48 + 24 * index, sampleId: id }));
  const left = await renderInstrument(buildSampler(samples, { zones }), {
    steps: [buildStep(0, { notes: [65] })],
  });
  expect(measurePitchErrorCents(left, SAMPLE_RATE, 1000 * 2 ** (-7 / 12))).toBeCloseTo(0, 1);
});

describe('kit mode', () => {
  const samples = [createConstantSample(0.5), createConstantSample(0.125)];
  const steps = [buildStep(0), buildStep(1, { notes: [61] })];

  test('plays nothing on a note without a zone', async () => {
    const left = await renderInstrument(buildSampler(samples, { keyMode: 'kit' }), {
      steps: [buildStep(0, { notes: [62] }), buildStep(1)],
    });
    expect(findOnsetFrames(left)).toEqual([ROW_FRAMES]);
  });

  test('lets a hit ring under the next one', async () => {
    const left = await renderInstrument(buildSampler(samples, { keyMode: 'kit' }), { steps });
    expect(left[2 * ROW_FRAMES]).toBe(0.625);
  });

  test('fades a choked hit within 5 ms', async () => {
    const zones = samples.map(({ id }, index) =>
      createZone({ note: 60 + index, sampleId: id, chokeGroup: 0 }),
    );
    const left = await renderInstrument(buildSampler(samples, { keyMode: 'kit', zones }), {
      steps,
    });
    expect([left[ROW_FRAMES], left[ROW_FRAMES + 240]]).toEqual([0.625, 0.125]);
    expect(measureLargestStep(left.subarray(ROW_FRAMES))).toBeLessThan(0.003);
  });

  test('ends a looped hit with its note', async () => {
    const sampler = buildSampler(samples, { keyMode: 'kit', loop: createLoop(0, 100) });
    const left = await renderInstrument(sampler, { steps });
    expect(left[2 * ROW_FRAMES]).toBe(0.125);
  });
});

describe('slices', () => {
  const sample = createTestSample(createRamp(3000));

  async function findFirstFrame(step: Step, state: Partial<SamplerState> = {}) {
    const sampler = buildSampler(sample, { keyMode: 'slices', slices: [0, 1000, 2000], ...state });
    return decodeRampFrames((await renderInstrument(sampler, { steps: [step] })).subarray(0, 1))[0];
  }

  test('follow the first zone on consecutive notes', async () => {
    expect(await findFirstFrame(buildStep(0, { notes: [61] }))).toBe(1000);
  });

  test('keep their markers when reversed', async () => {
    expect(await findFirstFrame(buildStep(0, { notes: [61] }), { reverse: true })).toBe(1999);
  });

  test('are clamped to the last one by SLIC', async () => {
    expect(await findFirstFrame(buildStep(0, {}, { SLIC: 40 }))).toBe(2000);
  });

  test('are transposed in pitched mode', async () => {
    const audio = createSine(400, SAMPLE_RATE, SAMPLE_RATE);
    audio.fill(0, 0, 24000);
    const left = await renderInstrument(
      buildSampler(createTestSample(audio), { slices: [0, 24000] }),
      {
        steps: [buildStep(0, { notes: [48] }, { SLIC: 1 })],
      },
    );
    expect(measurePitchErrorCents(left, SAMPLE_RATE, 200)).toBeCloseTo(0, 0);
  });

  test.each([
    { cause: 'the next note', markerFrame: 12000 },
    { cause: 'its own end', markerFrame: ROW_FRAMES },
  ])('ramp to zero within 5 ms when $cause cuts a 50 Hz peak', async ({ markerFrame }) => {
    const audio = createSine(50, 24000, SAMPLE_RATE).fill(0, markerFrame);
    const sampler = buildSampler(createTestSample(audio), {
      keyMode: 'slices',
      slices: [0, markerFrame],
    });
    const left = await renderInstrument(sampler, {
      steps: [buildStep(0), buildStep(1, { notes: [61] })],
    });
    expect(left[ROW_FRAMES]).toBeCloseTo(0.5, 1);
    expect(measureLargestStep(left)).toBeLessThan(0.02);
    expect(measurePeak(left.subarray(ROW_FRAMES + 240))).toBe(0);
  });
});
