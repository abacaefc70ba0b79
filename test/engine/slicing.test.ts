import {
  insertSlice,
  normalizeZone,
  removeSlice,
  setSamplerSettings,
  writeSlicesToPattern,
  type Step,
} from '@polyrow/project';

import { buildProject, buildSampler, buildStep, PATTERN_ID } from '../support/engine-projects';
import { findOnsetFrames, renderProject, ROW_FRAMES } from '../support/engine-rendering';
import { createTestSample } from '../support/engine-samples';
import { measurePeak } from '../support/signal-analysis';

/** Each slice starts with one frame at its own level, so the output names the slices played. */
function buildSlicedProject(slices: number[], steps: Step[]) {
  const audio = new Float32Array(4 * ROW_FRAMES);
  slices.forEach((frame, index) => (audio[frame] = (index + 1) / 8));
  const instrument = buildSampler(createTestSample(audio), { keyMode: 'slices', slices });
  return { instrument, project: buildProject({ rows: 4, tracks: [{ instrument, steps }] }) };
}

function buildBeat() {
  const steps = [
    buildStep(0, { notes: [62] }),
    buildStep(1, {}, { SLIC: 1 }),
    buildStep(2, {}, { SLIC: 255 }),
  ];
  return buildSlicedProject([1000, 6000, 12000, 18000], steps);
}

test('a pattern sounds the same after a marker is inserted before its slices', async () => {
  const { project, instrument } = buildBeat();
  const before = await renderProject(project);
  expect(findOnsetFrames(before.left)).toHaveLength(3);
  insertSlice(project, instrument.id, 3000);
  expect((await renderProject(project)).left).toEqual(before.left);
});

test('a pattern sounds the same after an unused marker is removed', async () => {
  const { project, instrument } = buildBeat();
  const before = await renderProject(project);
  expect(findOnsetFrames(before.left)).toHaveLength(3);
  removeSlice(project, instrument.id, 0);
  expect((await renderProject(project)).left).toEqual(before.left);
});

test('normalizing brings the same hits to full scale', async () => {
  const { project, instrument } = buildBeat();
  normalizeZone(project, { instrumentId: instrument.id, zoneIndex: 0 }, 0.5);
  const { left } = await renderProject(project);
  expect(findOnsetFrames(left)).toEqual([0, ROW_FRAMES, 2 * ROW_FRAMES]);
  expect(measurePeak(left)).toBeCloseTo(1, 3);
});

test('reversing plays the same slice backward', async () => {
  const { project, instrument } = buildSlicedProject(
    [0, 3000, 6000],
    [buildStep(0, { notes: [61] })],
  );
  setSamplerSettings(project, instrument.id, { reverse: true });
  expect((await renderProject(project)).left[2999]).toBeCloseTo(2 / 8, 3);
});

test('slices written to the pattern play at their original times', async () => {
  const slices = [0, 7500, 12000, 21000];
  const { project } = buildSlicedProject(slices, []);
  writeSlicesToPattern(project, { patternId: PATTERN_ID, trackId: 'track0' }, 1);
  expect(findOnsetFrames((await renderProject(project)).left)).toEqual(slices);
});
