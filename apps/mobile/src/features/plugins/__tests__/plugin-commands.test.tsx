import { changeParameter } from '@/features/parameters/parameter-commands';
import { undoEdit } from '@/features/project/edit-project';
import { projectClosed, projectOpened } from '@/features/project/project-slice';
import { selectProject } from '@/features/project/selectors';
import { listPluginUses } from '@polyrow/project';

import { FAKE_INSTRUMENT_ID } from '../../../../../../dev/fakes/fake-plugin-controls';
import { buildProject, buildSynth } from '../../../../../../test/support/engine-projects';
import { launchStore } from '../../../../../../test/support/launch-store';
import { storeProject } from '../../../../../../test/support/stored-projects';
import { createRealEngineTestServices } from '../../../../../../test/support/test-services';
import {
  insertInstrument,
  loadFactoryPreset,
  loadProjectPreset,
  openPluginView,
  saveProjectPreset,
  VIEW_SNAPSHOT_INTERVAL_MS,
} from '../plugin-commands';

const ORGAN = {
  componentId: FAKE_INSTRUMENT_ID,
  name: 'Demo Organ',
  manufacturer: 'Preview Audio',
  kind: 'instrument',
} as const;
const OVERTONE_INDEX = 1;

async function waitUntil(isMet: () => boolean): Promise<void> {
  while (!isMet()) await new Promise((resolve) => setTimeout(resolve, 5));
}

async function openSong() {
  const services = createRealEngineTestServices();
  const app = await launchStore(services);
  const project = buildProject({ tracks: [{ instrument: buildSynth() }] });
  app.dispatch(projectOpened(await storeProject(app.fileStorage, project)));
  const getProject = () => selectProject(app.getState());
  return {
    ...app,
    pluginControls: services.pluginControls,
    getProject,
    getUse: () => listPluginUses(getProject())[0]!,
    getUndoCount: () => app.getState().project.undoStack.length,
  };
}

async function openSongWithOrgan() {
  const app = await openSong();
  await app.dispatch(insertInstrument(ORGAN, 'track0'));
  await app.audioEngine.waitUntilReady();
  const getOvertone = () => app.getUse().plugin.parameters?.[OVERTONE_INDEX]?.value;

  /** Resolves to a function that closes the view. */
  async function openView() {
    const closed = app.dispatch(openPluginView(app.getUse()));
    await waitUntil(() => app.pluginControls.readView() !== undefined);
    return () => {
      app.pluginControls.closeView();
      return closed;
    };
  }
  return { ...app, getOvertone, openView };
}

afterEach(() => jest.useRealTimers());

test('inserting stores the plug-in’s state and parameters in one undo step', async () => {
  const app = await openSongWithOrgan();

  expect(app.getUse().plugin.stateBlob).not.toBe('');
  expect(app.getUse().plugin.parameters).toHaveLength(4);
  expect(app.getUndoCount()).toBe(1);
});

test('a plug-in that does not start is reported and not inserted', async () => {
  const app = await openSong();
  app.pluginControls.setStartFailing(true);

  await app.dispatch(insertInstrument(ORGAN, 'track0'));

  expect(app.notices).toMatchObject([{ tone: 'error', title: 'Demo Organ could not start' }]);
  expect(app.getUndoCount()).toBe(0);
});

test('a plug-in that starts after the project has closed is dropped', async () => {
  const app = await openSong();

  const insertion = app.dispatch(insertInstrument(ORGAN, 'track0'));
  app.dispatch(projectClosed());

  expect(await insertion).toBe(false);
});

test('closing the view stores a setting that is not a parameter', async () => {
  const app = await openSongWithOrgan();
  const { stateBlob } = app.getUse().plugin;
  const closeView = await app.openView();

  app.pluginControls.setViewInverted(true);
  await closeView();

  expect(app.getUse().plugin.stateBlob).not.toBe(stateBlob);
});

test('a view without edits changes nothing', async () => {
  const app = await openSongWithOrgan();
  const project = app.getProject();

  const closeView = await app.openView();
  await closeView();

  expect(app.getProject()).toBe(project);
});

test('edits are stored while the view is open, as one undo step', async () => {
  const app = await openSongWithOrgan();
  jest.useFakeTimers({ advanceTimers: true });
  const closeView = await app.openView();

  app.pluginControls.setViewParameter(OVERTONE_INDEX, 0.25);
  jest.advanceTimersByTime(VIEW_SNAPSHOT_INTERVAL_MS);
  await waitUntil(() => app.getOvertone() === 0.25);
  app.pluginControls.setViewParameter(OVERTONE_INDEX, 0.75);
  await closeView();
  expect(app.getOvertone()).toBe(0.75);

  app.dispatch(undoEdit());
  expect(app.getOvertone()).toBe(0);
});

test('an edit in the view keeps a knob value that has not reached the plug-in yet', async () => {
  const app = await openSongWithOrgan();
  const closeView = await app.openView();

  app.dispatch(changeParameter({ trackId: 'track0', path: 'instrument.overtone' }, 0.5));
  app.pluginControls.setViewInverted(true);
  await closeView();

  expect(app.getOvertone()).toBe(0.5);
});

test('a crash in the view keeps the stored state', async () => {
  const app = await openSongWithOrgan();
  const { plugin } = app.getUse();
  const closeView = await app.openView();

  app.pluginControls.setViewInverted(true);
  app.pluginControls.crashPlugins();
  await closeView();

  expect(app.getUse().plugin).toBe(plugin);
});

test('a preset that was saved in the project brings its sound back', async () => {
  const app = await openSongWithOrgan();
  await app.dispatch(loadFactoryPreset(app.getUse(), 'Chapel', 1));
  await app.dispatch(saveProjectPreset(app.getUse(), 'Mine'));
  await app.dispatch(loadFactoryPreset(app.getUse(), 'Flute', 0));
  expect(app.getOvertone()).toBe(0);

  await app.dispatch(loadProjectPreset(app.getUse(), app.getProject().pluginPresets[0]!));

  expect([app.getOvertone(), app.getUse().plugin.presetName]).toEqual([0.5, 'Mine']);
});
