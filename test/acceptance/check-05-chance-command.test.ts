import {
  buildImpulseSampler,
  buildProject,
  buildStep,
  PATTERN_ID,
} from '../support/engine-projects';
import { findOnsetFrames, ROW_FRAMES, runWithEngine } from '../support/engine-rendering';

const ROW_COUNT = 4;
const LOOP_COUNT = 20;

function countOnsets(chance: number): Promise<number> {
  const steps = [buildStep(0, {}, { CHNC: chance })];
  const project = buildProject({
    rows: ROW_COUNT,
    tracks: [{ instrument: buildImpulseSampler(), steps }],
  });
  return runWithEngine(project, (engine) => {
    engine.playSong({ source: { kind: 'pattern', patternId: PATTERN_ID }, randomSeed: 1234 });
    return findOnsetFrames(engine.renderAudio(LOOP_COUNT * ROW_COUNT * ROW_FRAMES).left).length;
  });
}

test('a step with CHNC 0 never sounds in 20 loops', async () => {
  expect(await countOnsets(0)).toBe(0);
});

test('a step with CHNC 255 sounds in all 20 loops', async () => {
  expect(await countOnsets(255)).toBe(LOOP_COUNT);
});
