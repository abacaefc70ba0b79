import { applyBounce, renderBounce } from '@/features/bounce/bounce-commands';
import { undoEdit } from '@/features/project/edit-project';
import { projectOpened } from '@/features/project/project-slice';
import { getSamplesDirectory } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';
import { createPattern, createSection } from '@polyrow/project';

import {
  buildEffect,
  buildProject,
  buildStep,
  buildSynth,
  PATTERN_ID,
} from '../support/engine-projects';
import { renderProject, ROW_FRAMES } from '../support/engine-rendering';
import { launchStore } from '../support/launch-store';
import { measureLevelDb, measurePeak, subtractSignals } from '../support/signal-analysis';
import { storeProject } from '../support/stored-projects';
import { createRealEngineTestServices } from '../support/test-services';

const ROW_COUNT = 16;
const LOOP_FRAMES = ROW_COUNT * ROW_FRAMES;
const REPEAT_COUNT = 6;

function buildSourceProject(fields = {}) {
  const steps = [0, 6, 14].map((row) => buildStep(row, { notes: [48 + row], durationRows: 1.5 }));
  const track = {
    instrument: buildSynth(),
    steps,
    fx: [buildEffect('delay')],
    volumeDb: -3,
    pan: -0.4,
  };
  return buildProject({ tracks: [track], rows: ROW_COUNT, repeats: REPEAT_COUNT, ...fields });
}

async function bounceProject(source, tail, destination) {
  const app = await launchStore(createRealEngineTestServices());
  app.dispatch(projectOpened(await storeProject(app.fileStorage, source)));
  const rendered = await app.dispatch(
    renderBounce({ trackId: 'track0', patternId: PATTERN_ID, tail }, {}),
  );
  await app.dispatch(applyBounce(rendered, destination));
  const project = selectProject(app.getState());
  const samplesDirectory = `${app.rootDirectory}/${getSamplesDirectory(project.id)}`;
  const renderSolo = async (trackIndex) => {
    const tracks = project.tracks.map((track, index) => ({ ...track, solo: index === trackIndex }));
    return (await renderProject({ ...project, tracks }, { samplesDirectory })).left;
  };
  return { app, project, renderSolo };
}

function expectSamePass(reference, bounced, passIndex) {
  const getPass = (signal) =>
    signal.subarray(passIndex * LOOP_FRAMES, (passIndex + 1) * LOOP_FRAMES);
  expect(measureLevelDb(getPass(reference))).toBeGreaterThan(-40);
  expect(measurePeak(subtractSignals(getPass(reference), getPass(bounced)))).toBeLessThan(
    10 ** (-80 / 20),
  );
}

test('a new sampler track appears, with a sample of lengthRows at the current tempo', async () => {
  const { project } = await bounceProject(buildSourceProject(), 'wrap', 'add');
  expect(project.tracks.map((track) => track.kind)).toEqual(['synth', 'sampler']);
  expect(project.samples).toMatchObject([{ frames: LOOP_FRAMES, origin: 'bounce' }]);
});

test('with the tail wrapped, the new track equals the settled loop', async () => {
  const { renderSolo } = await bounceProject(buildSourceProject(), 'wrap', 'add');
  expectSamePass(await renderSolo(0), await renderSolo(1), REPEAT_COUNT - 1);
});

test('with the tail cut, the new track equals the first pass', async () => {
  const { renderSolo } = await bounceProject(buildSourceProject(), 'cut', 'add');
  expectSamePass(await renderSolo(0), await renderSolo(1), 0);
});

test('a replaced track plays its bounce without its effects a second time', async () => {
  const source = buildSourceProject();
  const { renderSolo } = await bounceProject(source, 'cut', 'replace');
  expectSamePass((await renderProject(source)).left, await renderSolo(0), 0);
});

test("a replaced track's other patterns keep their sound", async () => {
  const source = buildSourceProject({
    patterns: [
      createPattern({
        id: 'other',
        name: 'Other',
        rows: ROW_COUNT,
        cells: { track0: [buildStep(2, { durationRows: 1 })] },
      }),
    ],
    arrangement: [createSection({ id: 'section', name: 'Other', patternId: 'other' })],
  });
  const { renderSolo } = await bounceProject(source, 'wrap', 'replace');
  expectSamePass((await renderProject(source)).left, await renderSolo(0), 0);
});

test('a bounce is one undo step', async () => {
  const source = buildSourceProject();
  const { app } = await bounceProject(source, 'wrap', 'add');
  app.dispatch(undoEdit());
  expect(selectProject(app.getState())).toMatchObject({
    tracks: source.tracks,
    instruments: source.instruments,
    samples: [],
  });
});
