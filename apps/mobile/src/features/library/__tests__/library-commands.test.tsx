import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { strToU8, zipSync } from 'fflate';

import { importProjectArchive, pickAndImportProject } from '@/features/archive/import-commands';
import { shareOpenProject, shareStoredProject } from '@/features/archive/share-commands';
import { DEMO_SAMPLE_ASSETS, loadDemoProject } from '@/features/demo/bundled-demo';
import {
  listSampleFileNames,
  listStoredSampleFileNames,
} from '@/features/persistence/storage/sample-files';
import { editProject } from '@/features/project/edit-project';
import { projectClosed } from '@/features/project/project-slice';
import { selectIsProjectOpen, selectProject } from '@/features/project/selectors';
import { setBpm, type Project } from '@polyrow/project';

import { readFile, storeTemporaryFile } from '../../../../../../dev/storage/file-helpers';
import {
  launchStore,
  relaunchStore,
  type LaunchedStore,
} from '../../../../../../test/support/launch-store';
import {
  createSampleBytes,
  createSong,
  listFilesRecursively,
  storeProject,
} from '../../../../../../test/support/stored-projects';
import { createTestServices } from '../../../../../../test/support/test-services';
import {
  FAULT_KINDS,
  runWithFault,
  sweepWrites,
} from '../../../../../../test/support/write-fault-sweep';
import { operationChanged } from '../library-slice';
import { openDemoCopy, openNewProject, openProject, openRecoveredProject } from '../open-commands';
import { duplicateProject, renameStoredProject } from '../project-commands';
import { selectCurrentOperation, selectLibraryEntries } from '../selectors';
import { LIBRARY_INDEX_KEY } from '../storage/library-index';

const song = createSong('Song', ['kick.wav', 'snare.wav']);
const songFilePath = `projects/${song.id}/project.json`;

const getEntries = (app: LaunchedStore) => selectLibraryEntries(app.getState());
const listNames = (app: LaunchedStore) =>
  getEntries(app)
    .map(({ name }) => name)
    .sort();
const finishPendingWork = () => jest.advanceTimersByTimeAsync(0);

async function launchWithSong() {
  const services = createTestServices();
  await storeProject(services.fileStorage, song);
  return launchStore(services);
}

async function shareSong(app: LaunchedStore) {
  await app.dispatch(shareStoredProject(getEntries(app)[0]));
  return app.fileSharing.sharedFiles[0];
}

async function editSongBpm(app: LaunchedStore, bpm: number) {
  await app.dispatch(openProject(song.id));
  app.dispatch(editProject('Tempo', (project: Project) => setBpm(project, bpm)));
  await finishPendingWork();
}

async function expectOnlyCompleteProjects(app: LaunchedStore) {
  expect(listFilesRecursively(app.rootDirectory)).toHaveLength(3 * getEntries(app).length);
  for (const { id, status } of getEntries(app)) {
    expect(status).toBe('ready');
    for (const { fileName } of song.samples) {
      const bytes = await readFile(app.fileStorage, `projects/${id}/samples/${fileName}`);
      expect(bytes).toEqual(createSampleBytes(fileName));
    }
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  return AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

describe('the index', () => {
  test('lets a launch list projects without reading them', async () => {
    const { rootDirectory } = await launchWithSong();
    const services = createTestServices({ rootDirectory });
    const readText = jest.spyOn(services.fileStorage, 'readText');
    expect(listNames(await launchStore(services))).toEqual(['Song']);
    expect(readText).not.toHaveBeenCalled();
  });

  test.each(['not JSON', '[{"id":5}]', '[]'])('is rebuilt when it holds %s', async (text) => {
    const app = await launchWithSong();
    await AsyncStorage.setItem(LIBRARY_INDEX_KEY, text);
    expect(listNames(await relaunchStore(app))).toEqual(['Song']);
  });

  test('is corrected when a project changed', async () => {
    const app = await launchWithSong();
    await app.fileStorage.writeText(songFilePath, JSON.stringify({ ...song, name: 'Changed' }));
    expect(listNames(await relaunchStore(app))).toEqual(['Changed']);
  });

  test('drops a project whose directory is gone', async () => {
    const app = await launchWithSong();
    await app.fileStorage.deleteEntry(`projects/${song.id}`);
    expect(listNames(await relaunchStore(app))).toEqual([]);
  });

  test('shows the edits after the project closes', async () => {
    const app = await launchWithSong();
    await editSongBpm(app, 60);
    app.dispatch(projectClosed());
    await finishPendingWork();
    expect(getEntries(app)).toMatchObject([{ summary: { bpm: 60, durationSeconds: 16 } }]);
  });
});

describe('a damaged project', () => {
  async function launchWithDamagedSong(text = '{"name": "So') {
    const app = await launchWithSong();
    await app.fileStorage.writeText(songFilePath, text);
    return relaunchStore(app);
  }

  test('stays listed under its last known name', async () => {
    const app = await relaunchStore(await launchWithDamagedSong());
    expect(getEntries(app)).toMatchObject([{ name: 'Song', status: 'damaged' }]);
  });

  test('is told apart from a project of a newer version', async () => {
    const app = await launchWithDamagedSong(JSON.stringify({ ...song, schemaVersion: 2 }));
    expect(getEntries(app)).toMatchObject([{ status: 'newerVersion' }]);
  });

  test('is never overwritten', async () => {
    const app = await launchWithDamagedSong();
    await app.dispatch(openProject(song.id));
    await app.dispatch(openRecoveredProject(song.id));
    await app.dispatch(renameStoredProject(song.id, 'Other'));
    expect(selectIsProjectOpen(app.getState())).toBe(false);
    expect(readFileSync(`${app.rootDirectory}/${songFilePath}`, 'utf8')).toBe('{"name": "So');
  });

  test('can be shared as it is', async () => {
    const { bytes } = await shareSong(await launchWithDamagedSong());
    expect(Buffer.from(bytes).includes('{"name": "So')).toBe(true);
  });
});

test('a launch empties the temporary directory', async () => {
  const app = await launchStore();
  await storeTemporaryFile(app.fileStorage, 'mix.wav', new Uint8Array(4));
  await relaunchStore(app);
  expect(listFilesRecursively(app.rootDirectory)).toEqual([]);
});

test('a double tap on New creates one project', async () => {
  const app = await launchStore();
  await Promise.all([app.dispatch(openNewProject()), app.dispatch(openNewProject())]);
  expect(listNames(app)).toEqual(['Untitled']);
});

test('each opening of the demo makes a complete copy of the unchanged original', async () => {
  const app = await launchStore();
  const { bpm, name } = loadDemoProject();
  await app.dispatch(openDemoCopy(loadDemoProject(), DEMO_SAMPLE_ASSETS));
  app.dispatch(editProject('Tempo', (project: Project) => setBpm(project, bpm + 1)));
  app.dispatch(projectClosed());
  await finishPendingWork();

  await app.dispatch(openDemoCopy(loadDemoProject(), DEMO_SAMPLE_ASSETS));
  const copy = selectProject(app.getState());
  expect([copy.bpm, listNames(app)]).toEqual([bpm, [name, `${name} 2`]]);
  expect(await listStoredSampleFileNames(app.fileStorage, copy)).toEqual(listSampleFileNames(copy));
});

test('New on a full disk reports it and creates nothing', async () => {
  const app = await launchStore();
  app.fileStorage.setDiskFull(true);
  await app.dispatch(openNewProject());
  expect(app.notices).toMatchObject([{ tone: 'error', detail: 'This device is out of space' }]);
  expect(listFilesRecursively(app.rootDirectory)).toEqual([]);
});

test('renaming keeps unsaved edits recoverable', async () => {
  const killedApp = await launchWithSong();
  await editSongBpm(killedApp, 90);
  const app = await relaunchStore(killedApp);
  await app.dispatch(renameStoredProject(song.id, 'Renamed'));
  await app.dispatch(openRecoveredProject(song.id));
  expect(selectProject(app.getState())).toMatchObject({ name: 'Renamed', bpm: 90 });
});

test('a cancelled duplication leaves nothing and shows no error', async () => {
  const app = await launchWithSong();
  const duplication = app.dispatch(duplicateProject(song));
  const { id } = selectCurrentOperation(app.getState());
  app.dispatch(operationChanged({ id, isCancelled: true }));
  await duplication;
  expect([listNames(app), app.notices]).toEqual([['Song'], []]);
  await expectOnlyCompleteProjects(app);
});

describe('importing', () => {
  test('a project that is already in the library adds a copy', async () => {
    const app = await launchWithSong();
    app.filePicker.queueSelection([await shareSong(app)]);
    await app.dispatch(pickAndImportProject());
    expect(listNames(app)).toEqual(['Song', 'Song 2']);
    expect(selectProject(app.getState())).toEqual({
      ...song,
      id: expect.not.stringContaining(song.id),
      name: 'Song 2',
    });
  });

  test('a document from another app leaves the open project open', async () => {
    const app = await launchWithSong();
    const file = await shareSong(app);
    await app.dispatch(openProject(song.id));
    await app.fileSharing.openFile(file);
    await finishPendingWork();
    expect(listNames(app)).toEqual(['Song', 'Song 2']);
    expect(selectProject(app.getState()).id).toBe(song.id);
  });

  test('a shared open project gives its unsaved edits', async () => {
    const sender = await launchWithSong();
    await editSongBpm(sender, 90);
    await sender.dispatch(shareOpenProject());
    const receiver = await launchStore();
    receiver.filePicker.queueSelection(sender.fileSharing.sharedFiles);
    await receiver.dispatch(pickAndImportProject());
    expect(selectProject(receiver.getState()).bpm).toBe(90);
  });

  test('a project dated in the future dates it now', async () => {
    const app = await launchStore();
    const text = JSON.stringify({ ...song, updatedAt: '9999-12-31T23:59:59.999Z' });
    const bytes = zipSync({ 'project.json': strToU8(text) });
    app.filePicker.queueSelection([{ name: 'Song.trackproj', bytes }]);
    await app.dispatch(pickAndImportProject());
    expect(getEntries(app)).toMatchObject([{ updatedAtMs: Date.now() }]);
  });

  test('another kind of file names the cause and leaves nothing', async () => {
    const app = await launchStore();
    app.filePicker.queueSelection([{ name: 'photo.jpg', bytes: new Uint8Array(100) }]);
    await app.dispatch(pickAndImportProject());
    expect(app.notices).toMatchObject([{ detail: expect.stringContaining('not a .trackproj') }]);
    expect(listFilesRecursively(app.rootDirectory)).toEqual([]);
  });
});

describe.each(FAULT_KINDS)('a %s at each write leaves only complete projects', (kind) => {
  function sweepCommand(prepareCommand: (app: LaunchedStore) => Promise<() => Promise<void>>) {
    return sweepWrites(async (writeNumber) => {
      const app = await launchWithSong();
      const runCommand = await prepareCommand(app);
      const wasReached = await runWithFault(app.fileStorage, kind, writeNumber, runCommand);
      const relaunchedApp = await relaunchStore(app);
      expect(listNames(relaunchedApp)).toContain('Song');
      await expectOnlyCompleteProjects(relaunchedApp);
      return wasReached;
    });
  }

  test('when duplicating', () =>
    sweepCommand(async (app) => () => app.dispatch(duplicateProject(song))));

  test('when importing', () =>
    sweepCommand(async (app) => {
      const { name, bytes } = await shareSong(app);
      const file = await storeTemporaryFile(app.fileStorage, name, bytes);
      return () => app.dispatch(importProjectArchive(file));
    }));
});
