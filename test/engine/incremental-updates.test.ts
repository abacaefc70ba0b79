import fc from 'fast-check';
import { produce } from 'immer';

import { createPattern, createSection, type Project } from '@polyrow/project';

import {
  buildConstantSampler,
  buildEffect,
  buildProject,
  buildStep,
  buildSteps,
  buildSynth,
} from '../support/engine-projects';
import {
  findFirstDifference,
  MIX_PATH,
  renderProject,
  runWithEngine,
} from '../support/engine-rendering';

const LANE_PATHS = ['mixer.pan', 'mixer.volumeDb', 'instrument.cutoff', 'fx.filter.cutoff'];

const initialProject = buildProject({
  bpm: 300,
  rows: 4,
  tracks: [
    { instrument: buildSynth(), steps: buildSteps([0, 2]) },
    { instrument: buildConstantSampler(), steps: buildSteps([1, 3]) },
  ],
});

const pickItem = <Item>(items: readonly Item[], choice: number) => items[choice % items.length]!;

const EDITS: ((project: Project, choice: number) => unknown)[] = [
  (project, choice) => {
    const { cells } = pickItem(project.patterns, choice);
    const trackId = pickItem(project.tracks, choice >> 1).id;
    const row = (choice >> 2) % 4;
    const instrumentId = choice > 200 ? pickItem(project.instruments, choice).id : null;
    const added = choice % 3 === 0 ? [] : [buildStep(row, { notes: [choice % 90], instrumentId })];
    const kept = (cells[trackId] ?? []).filter((step) => step.row !== row);
    cells[trackId] = [...kept, ...added].sort((first, second) => first.row - second.row);
  },
  (project, choice) => {
    const track = pickItem(project.tracks, choice);
    const paramPath = pickItem(LANE_PATHS, choice >> 1);
    const others = track.automation.filter((lane) => lane.paramPath !== paramPath);
    track.automation = choice > 200 ? others : [{ paramPath, points: [] }, ...others];
  },
  (project, choice) => {
    const points = [{ row: 1, value: choice - 100 }];
    const lanes = Object.fromEntries(LANE_PATHS.map((paramPath) => [paramPath, points]));
    pickItem(project.patterns, choice).automationPoints[`track${(choice >> 1) % 2}`] = lanes;
  },
  (project, choice) => {
    project.master.fx = choice % 2 === 0 ? [] : [buildEffect('filter', {}, { id: 'filter' })];
  },
  (project, choice) => {
    const id = `pattern${project.patterns.length}`;
    project.patterns.unshift(createPattern({ id, name: id, rows: 1 + (choice % 4) }));
    project.arrangement.push(createSection({ id, name: id, patternId: id }));
  },
  (project, choice) => {
    const track = pickItem(project.tracks, choice);
    track.instrumentId = pickItem(project.instruments, choice >> 1).id;
  },
  (project, choice) => {
    pickItem(project.patterns, choice).lengthRowsByTrackId = { track0: 1 + (choice % 3) };
  },
  (project) =>
    (project.tracks =
      project.tracks.length > 1 ? project.tracks.slice(1) : [...initialProject.tracks]),
  (project) => project.tracks.reverse(),
];

test('any sequence of updates sounds like the final project compiled at once', () => {
  const editsArbitrary = fc.array(fc.tuple(fc.constantFrom(...EDITS), fc.noBias(fc.nat(255))), {
    minLength: 15,
  });
  const property = fc.asyncProperty(editsArbitrary, async (edits) => {
    let project = initialProject;
    const updated = await runWithEngine(project, async (engine) => {
      for (const [applyEdit, choice] of edits) {
        project = produce(project, (draft) => void applyEdit(draft, choice));
        await engine.editProject((draft) => void applyEdit(draft, choice));
      }
      await engine.exportFiles();
      return engine.readAudio(MIX_PATH).left;
    });

    expect(findFirstDifference(updated, (await renderProject(project)).left)).toBe(-1);
  });

  return fc.assert(property, { seed: 1, numRuns: 25 });
});
