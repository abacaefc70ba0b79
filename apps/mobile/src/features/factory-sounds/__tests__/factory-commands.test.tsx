import { openNewProject } from '@/features/library/open-commands';
import {
  listSampleFileNames,
  listStoredSampleFileNames,
} from '@/features/persistence/storage/sample-files';
import { undoEdit } from '@/features/project/edit-project';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { getById, getSamplerState } from '@polyrow/project';

import { launchStore } from '../../../../../../test/support/launch-store';
import { FACTORY_KITS, FACTORY_SOUNDS } from '../factory-catalog';
import { loadFactoryKit, loadFactorySound } from '../factory-commands';

const clubKit = getById(FACTORY_KITS, 'club');

async function openProject() {
  const app = await launchStore();
  await app.dispatch(openNewProject());
  const getProject = () => selectProject(app.getState());
  const getTrack = () => selectCurrentTrack(app.getState());
  const getSampler = () => getSamplerState(getProject(), getTrack().instrumentId!);
  return { ...app, getProject, getTrack, getSampler };
}

async function openProjectWithKit() {
  const app = await openProject();
  await app.dispatch(loadFactoryKit(null, clubKit));
  return app;
}

test('a kit gets a new, selected track with a pad for each piece', async () => {
  const app = await openProjectWithKit();
  const { keyMode, zones } = app.getSampler();
  expect([app.getTrack().name, keyMode, zones.length]).toEqual(['Club Kit', 'kit', 12]);
});

test("a kit's files are copied into the project", async () => {
  const app = await openProjectWithKit();
  const project = app.getProject();
  expect(await listStoredSampleFileNames(app.fileStorage, project)).toEqual(
    listSampleFileNames(project),
  );
});

test('only the hats choke each other', async () => {
  const app = await openProjectWithKit();
  const zones = app.getSampler().zones.filter(({ chokeGroup }) => chokeGroup !== null);
  const names = zones.map(({ sampleId }) => getById(app.getProject().samples, sampleId).name);
  expect(names).toEqual(['Closed Hat', 'Open Hat']);
});

test('one undo removes the kit and its track', async () => {
  const app = await openProject();
  const { tracks, instruments, samples } = app.getProject();
  await app.dispatch(loadFactoryKit(null, clubKit));
  app.dispatch(undoEdit());
  expect(app.getProject()).toMatchObject({ tracks, instruments, samples });
});

test('another kit replaces the pieces on the same notes', async () => {
  const app = await openProjectWithKit();
  const listNotes = () => app.getSampler().zones.map(({ note }) => note);
  const notes = listNotes();
  const dustyKit = getById(FACTORY_KITS, 'dusty');
  await app.dispatch(loadFactoryKit(app.getTrack().id, dustyKit));
  expect(listNotes()).toEqual(notes);
  expect(app.getProject().samples).toMatchObject(
    dustyKit.sounds.map(({ fileName }) => ({ fileName })),
  );
});

test("another kit renames a track that has the first kit's name", async () => {
  const app = await openProjectWithKit();
  await app.dispatch(loadFactoryKit(app.getTrack().id, getById(FACTORY_KITS, 'dusty')));
  expect(app.getTrack().name).toBe('Dusty Kit');
});

test('a drum loop arrives with a slice on each key', async () => {
  const app = await openProject();
  const loop = getById(FACTORY_SOUNDS, 'night-break');
  await app.dispatch(loadFactorySound(null, loop));
  expect(app.getSampler()).toMatchObject({ keyMode: 'slices', slices: loop.cueFrames });
});

test('a pitched sound keeps its root note and sustain loop', async () => {
  const app = await openProject();
  const sound = getById(FACTORY_SOUNDS, 'warm-sub');
  await app.dispatch(loadFactorySound(null, sound));
  expect(app.getSampler()).toMatchObject({ zones: [{ note: 36 }], loop: sound.loop });
});

test('on a full disk the failure is shown and no track is added', async () => {
  const app = await openProject();
  app.fileStorage.setDiskFull(true);
  await app.dispatch(loadFactoryKit(null, clubKit));
  expect(app.notices).toMatchObject([{ tone: 'error', title: 'Could not load Club Kit' }]);
  expect(app.getProject().tracks).toHaveLength(1);
});
