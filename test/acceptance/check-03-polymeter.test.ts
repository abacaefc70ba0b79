import { buildImpulseSampler, buildProject, buildStep } from '../support/engine-projects';
import {
  findOnsetFrames,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
} from '../support/engine-rendering';

const project = buildProject({
  rows: 64,
  tracks: [
    { instrument: buildImpulseSampler(), lengthRows: 16, pan: -1, steps: [buildStep(0)] },
    { instrument: buildImpulseSampler(), lengthRows: 12, pan: 1, steps: [buildStep(0)] },
  ],
});

function findOnsetRows(signal: Float32Array): number[] {
  return findOnsetFrames(signal.subarray(0, 49 * ROW_FRAMES)).map((frame) => frame / ROW_FRAMES);
}

test('in 48 rows a 16-row track loops 3 times and a 12-row track 4 times', async () => {
  const { left, right } = await renderProject(project);

  expect(findOnsetRows(left)).toEqual([0, 16, 32, 48]);
  expect(findOnsetRows(right)).toEqual([0, 12, 24, 36, 48]);
});

test('after 48 rows both playheads land on row 0 together', () =>
  runWithEngine(project, (engine) => {
    engine.playSong();
    engine.renderFrames(47.5 * ROW_FRAMES);
    expect(engine.readStatus().trackRows).toEqual([15, 11]);

    engine.renderFrames(ROW_FRAMES);
    expect(engine.readStatus().trackRows).toEqual([0, 0]);
  }));
