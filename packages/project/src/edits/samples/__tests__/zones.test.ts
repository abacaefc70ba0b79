import { randomUUID } from 'node:crypto';

import { createSamplerState, parseProject } from '../../../model';
import {
  applySamplerPreset,
  loadSamplesIntoTrack,
  normalizeZone,
  relinkSample,
  removeZone,
  setLoopMode,
  setZoneNote,
  setZoneTrim,
  ZONE_LIMIT_HINT,
} from '..';
import { createSamplerProject, createSource, createSources } from './sampler-project';

const LOOP = { start: 10, end: 900, xfadeMs: 0, pingPong: false };

describe('loading', () => {
  test('one sample is pitched, with its root note, loop and cues', () => {
    const { state } = createSamplerProject([
      createSource({}, { rootNote: 45, loop: LOOP, cueFrames: [0, 500] }),
    ]);
    expect(state).toMatchObject({
      keyMode: 'pitched',
      zones: [{ note: 45 }],
      loop: LOOP,
      slices: [0, 500],
    });
  });

  test('a kit grows on the notes after its last', () => {
    const { project, track, state } = createSamplerProject(createSources(2));
    loadSamplesIntoTrack(project, track.id, createSources(1), randomUUID);
    expect(state.zones.map(({ note }) => note)).toEqual([48, 49, 50]);
  });

  test('a kit too large for the upper keys starts lower', () => {
    const { state } = createSamplerProject(createSources(100));
    expect([state.zones[0]!.note, state.zones[99]!.note]).toEqual([28, 127]);
  });

  test('a 129th zone is refused', () => {
    expect(() => createSamplerProject(createSources(129))).toThrow(ZONE_LIMIT_HINT);
  });

  test('more than 1 GB of decoded audio is refused', () => {
    const source = createSource({ frames: 2 ** 27 + 1, channels: 2 });
    expect(() => createSamplerProject([source])).toThrow('A project holds up to 1 GB of audio.');
  });

  test('a replaced sample leaves the project', () => {
    const { project, track } = createSamplerProject();
    loadSamplesIntoTrack(project, track.id, [createSource({ name: 'Bass' })], randomUUID);
    expect(project.samples.map(({ name }) => name)).toEqual(['Bass']);
  });

  test('a track that the user named keeps its name', () => {
    const { project, track } = createSamplerProject();
    track.name = 'Low end';
    loadSamplesIntoTrack(project, track.id, [createSource({ name: 'Bass' })], randomUUID);
    expect(track.name).toBe('Low end');
  });

  test('an added sample with its own root note makes a multisample', () => {
    const { project, track, state } = createSamplerProject();
    loadSamplesIntoTrack(project, track.id, [createSource({}, { rootNote: 72 })], randomUUID, {
      isAppending: true,
    });
    expect(state).toMatchObject({ keyMode: 'pitched', zones: [{ note: 60 }, { note: 72 }] });
  });

  test('a relinked sample of another rate keeps the times of its markers', () => {
    const { project, state } = createSamplerProject([createSource({}, { cueFrames: [0, 48000] })]);
    relinkSample(
      project,
      project.samples[0]!.id,
      createSource({ rate: 24000, frames: 48000 }).sample,
    );
    expect(state.slices).toEqual([0, 24000]);
  });
});

describe('zones', () => {
  test('moving a kit zone onto another swaps their notes in the patterns too', () => {
    const { project, firstZone, addStep } = createSamplerProject(createSources(2));
    const steps = [addStep({ notes: [48] }), addStep({ notes: [49] })];
    setZoneNote(project, firstZone, 49);
    expect(steps.map(({ notes }) => notes)).toEqual([[49], [48]]);
  });

  test('the ends of a trim cannot cross', () => {
    const { project, firstZone, state } = createSamplerProject();
    setZoneTrim(project, firstZone, 'end', 100);
    setZoneTrim(project, firstZone, 'start', 500);
    expect(state.zones[0]).toMatchObject({ startFrame: 99, endFrame: 100 });
  });

  test('a loop on one zone of a kit leaves the others unlooped', () => {
    const { project, firstZone, state } = createSamplerProject(createSources(2));
    setLoopMode(project, firstZone, 'forward');
    expect(state).toMatchObject({
      loop: { end: 0 },
      zones: [{ loop: { end: 96000 } }, { loop: null }],
    });
  });

  test('silence cannot be normalized', () => {
    const { project, firstZone } = createSamplerProject();
    expect(() => normalizeZone(project, firstZone, 0)).toThrow('This sample is silent.');
  });

  test('removing the last zone leaves a valid project', () => {
    const { project, firstZone } = createSamplerProject([createSource({}, { cueFrames: [0, 5] })]);
    removeZone(project, firstZone);
    expect(parseProject(project).samples).toEqual([]);
  });

  test('a preset keeps the zones and slices', () => {
    const { project, instrumentId, state } = createSamplerProject([
      createSource({}, { cueFrames: [0, 5] }),
    ]);
    const { zones, slices, ...presetState } = createSamplerState({ bitDepth: 8 });
    applySamplerPreset(project, instrumentId, { name: 'Crunch', state: presetState });
    expect(state).toMatchObject({ bitDepth: 8, slices: [0, 5], zones: [{ note: 60 }] });
  });
});
