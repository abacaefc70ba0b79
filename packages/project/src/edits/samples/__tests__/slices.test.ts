import fc from 'fast-check';

import {
  estimateLoopBeats,
  insertSlice,
  moveSlice,
  removeSlice,
  setSlices,
  SLICE_LIMIT_HINT,
  sliceAtTransients,
  sliceEvenly,
  writeSlicesToPattern,
} from '..';
import { createSamplerProject, createSource } from './sampler-project';

function createSlicedProject(sliceCount: number) {
  const context = createSamplerProject();
  sliceEvenly(context.project, context.instrumentId, sliceCount);
  return { ...context, clip: { patternId: context.pattern.id, trackId: context.track.id } };
}

describe('markers', () => {
  test('the first marker makes two slices and puts them on the keys', () => {
    const { project, instrumentId, state } = createSamplerProject();
    insertSlice(project, instrumentId, 500);
    expect(state).toMatchObject({ slices: [0, 500], keyMode: 'slices' });
  });

  test('a sample without hits becomes one slice', () => {
    const { project, instrumentId, state } = createSamplerProject();
    sliceAtTransients(project, instrumentId, []);
    expect(state.slices).toEqual([0]);
  });

  test('a 49th slice is refused', () => {
    const { project, instrumentId } = createSlicedProject(48);
    expect(() => insertSlice(project, instrumentId, 1)).toThrow(SLICE_LIMIT_HINT);
  });

  test('a moved marker stops before its neighbour', () => {
    const { project, instrumentId, state } = createSlicedProject(4);
    moveSlice(project, instrumentId, 1, 90000);
    expect(state.slices).toEqual([0, 47999, 48000, 72000]);
  });

  test('clearing the slices returns to pitched mode', () => {
    const { project, instrumentId, state } = createSlicedProject(4);
    setSlices(project, instrumentId, []);
    expect(state.keyMode).toBe('pitched');
  });
});

describe('patterns keep their hits', () => {
  test('wherever a marker is inserted, and whatever the root note', () => {
    const property = fc.property(
      fc.nat(95999),
      fc.nat(7),
      fc.integer({ min: 1, max: 127 }),
      (frame, index, rootNote) => {
        const { project, instrumentId, state, addStep } = createSamplerProject([
          createSource({}, { rootNote }),
        ]);
        sliceEvenly(project, instrumentId, 8);
        const zone = state.zones[0]!;
        const step = addStep({
          notes: [zone.note + index],
          cmds: [{ code: 'SLIC', value: index }],
        });
        insertSlice(project, instrumentId, frame);
        expect(state.slices[step.notes[0]! - zone.note]).toBe(index * 12000);
        expect(state.slices[step.cmds[0]!.value]).toBe(index * 12000);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test('a step on a removed slice plays the slice that absorbed it', () => {
    const { project, instrumentId, addStep } = createSlicedProject(4);
    const step = addStep({ notes: [62] });
    removeSlice(project, instrumentId, 2);
    expect(step.notes).toEqual([61]);
  });

  test('a random pick grows by a marker inserted among its slices', () => {
    const { project, instrumentId, addStep } = createSlicedProject(4);
    const step = addStep({ cmds: [{ code: 'RSLC', value: 2 }] });
    insertSlice(project, instrumentId, 30000);
    expect(step.cmds[0]!.value).toBe(3);
  });

  test('slicing again follows a hit whose marker moves slightly later', () => {
    const { project, instrumentId, addStep } = createSlicedProject(2);
    const step = addStep({ notes: [61] });
    setSlices(project, instrumentId, [0, 24000, 48100]);
    expect(step.notes).toEqual([62]);
  });

  test('a step that names another instrument is left alone', () => {
    const { project, instrumentId, addStep } = createSlicedProject(4);
    const step = addStep({ notes: [62], instrumentId: project.instruments[0]!.id });
    insertSlice(project, instrumentId, 100);
    expect(step.notes).toEqual([62]);
  });
});

describe('slices to pattern', () => {
  test('the loop repeats to the end of the track', () => {
    const { project, pattern, clip } = createSlicedProject(2);
    writeSlicesToPattern(project, clip, 8);
    const steps = pattern.cells[clip.trackId]!.map(({ row, notes }) => [row, ...notes]);
    expect(steps).toEqual([
      [0, 60],
      [16, 61],
      [32, 60],
      [48, 61],
    ]);
  });

  test('a loop longer than the track lengthens it', () => {
    const { project, pattern, clip } = createSlicedProject(2);
    writeSlicesToPattern(project, clip, 32);
    expect(pattern.lengthRowsByTrackId[clip.trackId]).toBe(128);
  });

  test('slices that find no row are not counted', () => {
    const { project, clip } = createSlicedProject(8);
    expect(writeSlicesToPattern(project, clip, 1)).toBe(4);
  });

  test.each([
    [6, 120, 12],
    [6.49, 120, 16],
    [0.1, 120, 1],
  ])('%d s at %d BPM is taken as %d beats', (seconds, bpm, expectedBeats) => {
    expect(estimateLoopBeats(seconds, bpm)).toBe(expectedBeats);
  });
});
