import { editProject } from '@/features/project/edit-project';
import { projectClosed } from '@/features/project/project-slice';
import { selectProject } from '@/features/project/selectors';
import { loadFilesIntoTrack } from '@/features/samples/import-commands';
import { setStepNotes } from '@polyrow/project';

import { encodeWav } from '../../../../../../dev/storage/encode-wav';
import { renderProject } from '../../../../../../test/support/engine-rendering';
import {
  launchStore,
  relaunchStore,
  type LaunchedStore,
} from '../../../../../../test/support/launch-store';
import { measurePeak } from '../../../../../../test/support/signal-analysis';
import { openNewProject, openProject } from '../open-commands';
import { deleteProject, duplicateProject, renameStoredProject } from '../project-commands';
import { selectLibraryEntries } from '../selectors';

const TONE = Float32Array.from({ length: 4800 }, (_, frame) => 0.5 * Math.sin(frame / 10));

async function renderOpenProject(app: LaunchedStore) {
  const project = selectProject(app.getState());
  const samplesDirectory = `${app.rootDirectory}/projects/${project.id}/samples`;
  return (await renderProject(project, { samplesDirectory })).left;
}

async function createProjectWithSample(app: LaunchedStore) {
  await app.dispatch(openNewProject());
  const { id, tracks, patterns } = selectProject(app.getState());
  const address = { trackId: tracks[0].id, patternId: patterns[0].id, row: 0 };
  app.filePicker.queueSelection([{ name: 'tone.wav', bytes: encodeWav([TONE], 48000) }]);
  await app.dispatch(loadFilesIntoTrack(address.trackId));
  app.dispatch(editProject('Note', (project) => setStepNotes(project, address, [60])));
  expect(selectProject(app.getState()).samples).toHaveLength(1);
  return id;
}

test('a copy renders identically after its original is renamed and deleted', async () => {
  const app = await launchStore();
  const id = await createProjectWithSample(app);
  const expected = await renderOpenProject(app);
  expect(measurePeak(expected)).toBeGreaterThan(0.1);

  app.dispatch(projectClosed());
  await new Promise((resolve) => setImmediate(resolve));
  await app.dispatch(renameStoredProject(id, 'Renamed'));
  await app.dispatch(duplicateProject({ id, name: 'Renamed' }));
  await app.dispatch(deleteProject(id));
  const relaunchedApp = await relaunchStore(app);
  const [copy] = selectLibraryEntries(relaunchedApp.getState());
  await relaunchedApp.dispatch(openProject(copy.id));

  const actual = await renderOpenProject(relaunchedApp);
  expect(Buffer.from(actual.buffer).equals(Buffer.from(expected.buffer))).toBe(true);
});
