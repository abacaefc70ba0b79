import { produce } from 'immer';

import type { EngineUpdate } from '@polyrow/contracts';
import { createPattern, type Project } from '@polyrow/project';

import {
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildStep,
  buildSteps,
  buildSynth,
  PATTERN_ID,
} from '../../../../test/support/engine-projects';
import { createSequencer } from '..';
import { STEP_FIELDS } from '../pack-steps';

const project = buildProject({
  tracks: [
    { instrument: buildSynth(), steps: buildSteps([0, 4, 8]) },
    {
      instrument: buildImpulseSampler(),
      steps: buildSteps([2]),
      automation: [{ paramPath: 'mixer.pan', points: [] }],
    },
  ],
  patterns: [
    createPattern({
      id: 'other',
      name: 'Other',
      cells: { track0: buildSteps([1]) },
      automationPoints: { track1: { 'mixer.pan': [{ row: 0, value: 1 }] } },
    }),
  ],
});

/** The update for an edit, without its empty lists. */
function compileEdit(applyEdit: (draft: Project) => unknown): EngineUpdate {
  const sequencer = createSequencer();
  sequencer.compileChanges(project, 'samples');
  const edited = produce(project, (draft) => void applyEdit(draft));
  const entries = Object.entries(sequencer.compileChanges(edited, 'samples'));
  return Object.fromEntries(entries.filter(([, value]) => value.length !== 0));
}

test('the first update resets the engine and holds the whole project', () => {
  const update = createSequencer().compileChanges(project, 'samples');

  expect(update).toMatchObject({
    isReset: true,
    song: { bpm: 120, durationSeconds: 2 },
    samples: [{ path: `samples/${project.samples[0]!.fileName}` }],
    instruments: [{ type: 'sub' }, { type: 'sampler' }],
    tracks: [{ id: 'track0' }, { id: 'track1' }],
    patterns: [{ id: PATTERN_ID }, { id: 'other' }],
  });
});

test('an edit that the engine cannot hear compiles to nothing', () => {
  expect(compileEdit((draft) => (draft.name = 'Renamed'))).toEqual({});
});

test('a step edit sends only that step', () => {
  const update = compileEdit((draft) =>
    draft.patterns[0]!.cells.track0!.splice(1, 0, buildStep(3)),
  );

  const { row, velocity, note } = STEP_FIELDS;
  expect(Object.keys(update)).toEqual(['patterns']);
  expect(update.patterns).toMatchObject([{ id: PATTERN_ID, clips: [{ trackId: 'track0' }] }]);
  expect([...update.patterns![0]!.clips[0]!.steps]).toEqual([row, 3, velocity, 1, note, 60]);
});

test('a removed step is sent as a cleared row', () => {
  const update = compileEdit((draft) => draft.patterns[0]!.cells.track0!.splice(1, 1));

  expect([...update.patterns![0]!.clips[0]!.steps]).toEqual([STEP_FIELDS.clearedRow, 4]);
});

test('a fader move sends only that track', () => {
  const update = compileEdit((draft) => (draft.tracks[1]!.volumeDb = -6));

  expect(Object.keys(update)).toEqual(['tracks', 'trackOrder']);
  expect(update.tracks).toMatchObject([{ id: 'track1' }]);
});

test('solo changes which tracks are audible', () => {
  expect(compileEdit((draft) => (draft.tracks[1]!.solo = true)).trackOrder).toEqual([
    { id: 'track0', isAudible: false },
    { id: 'track1', isAudible: true },
  ]);
});

test('reordering patterns sends no pattern', () => {
  expect(compileEdit((draft) => draft.patterns.reverse()).patterns).toBeUndefined();
});

test("a pattern's new length changes the song's", () => {
  expect(compileEdit((draft) => (draft.patterns[0]!.rows = 8)).song?.durationSeconds).toBe(1);
});

test("a new first lane moves the patterns' own points to their new index", () => {
  const update = compileEdit((draft) =>
    draft.tracks[1]!.automation.unshift({ paramPath: 'mixer.sendA', points: [] }),
  );

  expect(update.patterns).toHaveLength(1);
  expect(update.patterns![0]!.clips[0]!.lanes!.map((lane) => [...lane])).toEqual([[], [0, 1]]);
});

test('a bypassed effect is left out of its chain', () => {
  const slots = [buildEffect('eq', {}, { bypass: true }), buildEffect('delay')];

  const update = compileEdit((draft) => draft.master.fx.push(...slots));

  expect(update.buses![2]!.effects).toMatchObject([{ type: 'delay' }]);
});

test('renaming a sample does not load it again', () => {
  expect(compileEdit((draft) => (draft.samples[0]!.name = 'Click')).samples).toBeUndefined();
});
