import { createPattern, createSection, type Section, type Step } from '@polyrow/project';

import { matchNumbers } from '../support/engine-matchers';
import {
  buildConstantSampler,
  buildImpulseSampler,
  buildProject,
  buildSampler,
  buildSineSampler,
  buildStep,
  PATTERN_ID,
  type ProjectOptions,
} from '../support/engine-projects';
import {
  findOnsetFrames,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
  SAMPLE_RATE,
  sampleRowCentres,
} from '../support/engine-rendering';
import { createTestSample } from '../support/engine-samples';
import { computeSpectrum, measurePeak, measureToneDb } from '../support/signal-analysis';

const instrument = buildConstantSampler(1);

/** The number of voices that sound in the middle of each row. */
async function countVoices(steps: Step[], options: Partial<ProjectOptions> = {}) {
  const project = buildProject({ rows: 4, tracks: [{ instrument, steps }], ...options });
  const { left } = await renderProject(project);
  return sampleRowCentres(left, left.length / ROW_FRAMES);
}

test('a note without a duration lasts until the next note', async () => {
  expect(await countVoices([buildStep(0), buildStep(2)])).toEqual([1, 1, 1, 1]);
});

test('a note with a duration lasts that long, and later notes overlap it', async () => {
  const steps = [buildStep(0, { durationRows: 2.75 }), buildStep(1, { durationRows: 1 })];

  expect(await countVoices(steps)).toEqual([1, 2, 1, 0]);
});

test('OFF ends every note', async () => {
  const off = buildStep(2, { notes: [], noteOff: true });
  const steps = [buildStep(0, { durationRows: 8 }), buildStep(1), off];

  expect(await countVoices(steps)).toEqual([1, 2, 0, 0]);
});

test('gain follows the square of the velocity, and velocity 0 plays nothing', async () => {
  const steps = [buildStep(0, { velocity: 64 }), buildStep(2, { velocity: 0 })];

  const gain = (64 / 127) ** 2;
  expect(await countVoices(steps)).toEqual(matchNumbers([gain, gain, 0, 0]));
});

test('a chord plays all six notes', async () => {
  const notes = [60, 64, 67, 71, 74, 77];
  const steps = [buildStep(0, { notes })];
  const project = buildProject({ tracks: [{ instrument: buildSineSampler(440), steps }] });

  const spectrum = computeSpectrum((await renderProject(project)).left, SAMPLE_RATE);

  const levelsDb = notes.map((note) => measureToneDb(spectrum, 440 * 2 ** ((note - 60) / 12)));
  expect(levelsDb).toEqual(matchNumbers(Array(6).fill(-6), 0));
});

test('a kit hit rings out under the next hit', async () => {
  const sample = createTestSample(new Float32Array(3 * ROW_FRAMES).fill(1));
  const steps = [buildStep(0), buildStep(1)];
  const tracks = [{ instrument: buildSampler(sample, { keyMode: 'kit' }), steps }];

  expect(await countVoices([], { tracks })).toEqual([1, 2, 2, 1]);
});

test("a step's own instrument replaces the track's and ends its note", async () => {
  const other = buildConstantSampler(0.25);
  const steps = [buildStep(0), buildStep(2, { instrumentId: other.id })];

  expect(await countVoices(steps, { instruments: [other] })).toEqual([1, 1, 0.25, 0.25]);
});

test('tracks that share an instrument do not share its voices', async () => {
  const tracks = [
    { instrument, steps: [buildStep(0)] },
    { instrument, steps: [buildStep(1), buildStep(2, { notes: [], noteOff: true })] },
  ];

  expect(await countVoices([], { tracks })).toEqual([1, 2, 1, 1]);
});

describe('on entering a section', () => {
  function countVoicesInto(nextSteps: Step[], fields: Partial<Section> = {}) {
    return countVoices([buildStep(0)], {
      rows: 2,
      patterns: [createPattern({ id: 'next', name: 'N', rows: 2, cells: { track0: nextSteps } })],
      arrangement: [
        createSection({ id: 'first', name: 'First', patternId: PATTERN_ID }),
        createSection({ id: 'second', name: 'Second', patternId: 'next', ...fields }),
      ],
    });
  }

  test('a note carries on', async () => {
    expect(await countVoicesInto([buildStep(1)])).toEqual([1, 1, 1, 1]);
  });

  test('a note is released if its track is empty there', async () => {
    expect(await countVoicesInto([])).toEqual([1, 1, 0, 0]);
  });

  test('a note is released, and no step plays, if its track is muted there', async () => {
    const counts = await countVoicesInto([buildStep(1)], { mutedTrackIds: ['track0'] });

    expect(counts).toEqual([1, 1, 0, 0]);
  });
});

describe('a live note', () => {
  const liveNote = { trackId: 'track0', note: 60, velocity: 127 };

  test('sounds from the next block until it is stopped', () =>
    runWithEngine(buildProject({ tracks: [{ instrument }] }), (engine) => {
      engine.startNote(liveNote);
      expect(engine.renderAudio(1280).left.every((value) => value === 1)).toBe(true);

      engine.stopNote('track0', 60);
      expect(measurePeak(engine.renderAudio(1280).left.subarray(640))).toBe(0);
    }));

  test('is not released by the rows of an empty track', () =>
    runWithEngine(buildProject({ tracks: [{ instrument }] }), (engine) => {
      engine.startNote(liveNote);
      engine.playSong();

      expect(sampleRowCentres(engine.renderAudio(3 * ROW_FRAMES).left, 3)).toEqual([1, 1, 1]);
    }));

  test("is heard once when it is played 20 ms before the loop's end and recorded to row 0", () => {
    const project = buildProject({ rows: 4, tracks: [{ instrument: buildImpulseSampler() }] });
    return runWithEngine(project, async (engine) => {
      engine.playSong({ source: { kind: 'pattern', patternId: PATTERN_ID } });
      engine.renderFrames(4 * ROW_FRAMES - 960);
      engine.startNote(liveNote);
      await engine.editProject((draft) => void draft.patterns[0]!.cells.track0!.push(buildStep(0)));

      const onsets = findOnsetFrames(engine.renderAudio(5 * ROW_FRAMES).left);

      expect(onsets).toEqual([0, 960 + 4 * ROW_FRAMES]);
    });
  });
});
