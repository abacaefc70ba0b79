import { undoEdit } from '@/features/project/edit-project';
import { getSamplePath, getSamplesDirectory } from '@/features/project/project-paths';
import { projectOpened } from '@/features/project/project-slice';
import { selectProject } from '@/features/project/selectors';
import { loadFilesIntoTrack } from '@/features/samples/import-commands';

import { buildProject, buildSynth } from '../../../../../../test/support/engine-projects';
import { createTestWav } from '../../../../../../test/support/fake-fetch-audio';
import {
  launchStore,
  relaunchStore,
  type LaunchedStore,
} from '../../../../../../test/support/launch-store';
import { storeProject } from '../../../../../../test/support/stored-projects';
import {
  FAULT_KINDS,
  runWithFault,
  sweepWrites,
} from '../../../../../../test/support/write-fault-sweep';
import { collectPickedFiles, collectWebAudio } from '../collect-commands';
import { changeSound, deleteSound, keepProjectSound } from '../crate-commands';
import { selectAllSounds, selectCrateSounds, selectSoundUses } from '../selectors';
import { loadSoundsIntoTrack } from '../track-commands';

const TRACK_ID = 'track0';
const AUDIO_URL = 'https://sounds.invalid/Rail%20Hum.wav';

const getSounds = (app: LaunchedStore) => selectCrateSounds(app.getState());
const getNames = (app: LaunchedStore) =>
  getSounds(app)
    .map(({ name }) => name)
    .sort();
const getProject = (app: LaunchedStore) => selectProject(app.getState());

function queueFiles(app: LaunchedStore, ...names: string[]) {
  app.filePicker.queueSelection(
    names.map((name) => ({ name: `${name}.wav`, bytes: createTestWav() })),
  );
}

async function launchWithSounds(...names: string[]) {
  const app = await launchStore();
  queueFiles(app, ...names);
  await app.dispatch(collectPickedFiles());
  return app;
}

async function openProjectWithSounds(...names: string[]) {
  const app = await launchWithSounds(...names);
  const project = buildProject({ tracks: [{ instrument: buildSynth() }] });
  app.dispatch(projectOpened(await storeProject(app.fileStorage, project)));
  return app;
}

describe('storage', () => {
  test('sounds are there after a relaunch', async () => {
    const app = await launchWithSounds('Kick', 'Snare');
    expect(getNames(await relaunchStore(app))).toEqual(['Kick', 'Snare']);
  });

  test('a new name is there after a relaunch', async () => {
    const app = await launchWithSounds('Kick');
    await app.dispatch(changeSound(getSounds(app)[0], { name: '../"808"\n' }));
    expect(getNames(await relaunchStore(app))).toEqual(['../"808"\n']);
  });

  test('a deleted sound leaves no file', async () => {
    const app = await launchWithSounds('Kick');
    await app.dispatch(deleteSound(getSounds(app)[0]));
    expect(await app.fileStorage.listDirectory('crate')).toEqual([]);
  });

  test('damaged details lose only the name of their own sound', async () => {
    const app = await launchWithSounds('Kick', 'Snare');
    const kick = getSounds(app).find(({ name }) => name === 'Kick');
    await app.fileStorage.writeText(`crate/${kick.id}.jsonl`, '{"name":');
    const relaunched = await relaunchStore(app);
    expect(getNames(relaunched)).toEqual(['Recovered sound', 'Snare']);
    expect(getSounds(relaunched).map(({ frames }) => frames)).toEqual([kick.frames, kick.frames]);
  });

  test('an unreadable file is reported once and does not hide the others', async () => {
    const app = await launchWithSounds('Kick');
    await app.fileStorage.writeText('crate/damaged.wav', 'x'.repeat(10000));
    const relaunched = await relaunchStore(app);
    expect(getNames(relaunched)).toEqual(['Kick']);
    expect(relaunched.notices).toMatchObject([{ title: 'Could not read 1 sound in the Crate' }]);
    expect((await relaunchStore(relaunched)).notices).toEqual([]);
  });

  test.each(FAULT_KINDS)('a %s during a rename keeps the old or the new name', (kind) =>
    sweepWrites(async (writeNumber) => {
      const app = await launchWithSounds('Kick');
      const hasFaulted = await runWithFault(app.fileStorage, kind, writeNumber, async () => {
        for (const name of ['Kick 2', 'Kick 3'])
          await app.dispatch(changeSound(getSounds(app)[0], { name }));
      });
      expect(getNames(await relaunchStore(app))).toEqual([expect.stringMatching(/^Kick( [23])?$/)]);
      return hasFaulted;
    }),
  );

  test.each(FAULT_KINDS)(
    'a %s during an import keeps earlier sounds and adds no partial one',
    (kind) =>
      sweepWrites(async (writeNumber) => {
        const app = await launchWithSounds('Kick');
        queueFiles(app, 'Snare');
        const hasFaulted = await runWithFault(app.fileStorage, kind, writeNumber, () =>
          app.dispatch(collectPickedFiles()),
        );
        expect([['Kick'], ['Kick', 'Snare']]).toContainEqual(getNames(await relaunchStore(app)));
        return hasFaulted;
      }),
  );
});

describe('downloads', () => {
  test('a downloaded file becomes a sound from the web', async () => {
    const app = await launchStore();
    await app.dispatch(collectWebAudio(AUDIO_URL));
    expect(getSounds(app)).toMatchObject([{ name: 'Rail Hum', origin: 'web', frames: 24000 }]);
  });

  test.each([
    ['timeout', { title: 'Download failed', detail: 'The website took too long to answer' }],
    ['refusal', { title: 'Download failed', detail: 'The website refused the download' }],
    ['failure', { title: 'Download failed', detail: 'The website could not be reached' }],
    ['html', { title: 'Could not read audio' }],
  ] as const)('the response "%s" shows an error and writes no sample', async (response, notice) => {
    const app = await launchStore();
    app.fetchAudio.setResponse(response);
    await app.dispatch(collectWebAudio(AUDIO_URL));
    expect(app.notices).toMatchObject([{ tone: 'error', ...notice }]);
    expect(await app.fileStorage.listDirectory('crate')).toEqual([]);
  });

  test('a request during a download is ignored', async () => {
    const app = await launchStore();
    await Promise.all([1, 2, 3].map(() => app.dispatch(collectWebAudio(AUDIO_URL))));
    expect(getSounds(app)).toHaveLength(1);
  });
});

describe('projects', () => {
  test('a used sound is copied into the project with inCrate set', async () => {
    const app = await openProjectWithSounds('Kick');
    await app.dispatch(loadSoundsIntoTrack(TRACK_ID, getSounds(app)));
    await app.dispatch(deleteSound(getSounds(app)[0]));
    const { id, samples } = getProject(app);
    expect(samples).toMatchObject([{ name: 'Kick', inCrate: true }]);
    expect(await app.sampleTools.repairWav(getSamplePath(id, samples[0].fileName))).toMatchObject({
      frameCount: samples[0].frames,
    });
  });

  test('a sound in two tracks is copied once', async () => {
    const app = await openProjectWithSounds('Kick');
    await app.dispatch(loadSoundsIntoTrack(TRACK_ID, getSounds(app)));
    await app.dispatch(loadSoundsIntoTrack(null, getSounds(app)));
    expect(getProject(app).samples).toHaveLength(2);
    expect(
      await app.fileStorage.listDirectory(getSamplesDirectory(getProject(app).id)),
    ).toHaveLength(1);
  });

  test('one undo restores the instrument that sounds replaced', async () => {
    const app = await openProjectWithSounds('Kick', 'Snare');
    const project = getProject(app);
    await app.dispatch(loadSoundsIntoTrack(TRACK_ID, getSounds(app)));
    app.dispatch(undoEdit());
    expect(getProject(app)).toEqual(project);
  });

  test('a new track with its sounds is one undo step', async () => {
    const app = await openProjectWithSounds('Kick', 'Snare');
    const project = getProject(app);
    await app.dispatch(loadSoundsIntoTrack(null, getSounds(app)));
    app.dispatch(undoEdit());
    expect(getProject(app)).toEqual(project);
  });

  test('factory sounds make a kit in the order chosen, and are listed as in use', async () => {
    const app = await openProjectWithSounds();
    const [first, second] = selectAllSounds(app.getState());
    await app.dispatch(loadSoundsIntoTrack(TRACK_ID, [second, first]));
    expect([...selectSoundUses(app.getState()).keys()]).toEqual([second.id, first.id]);
  });

  test('a full disk leaves the project unchanged', async () => {
    const app = await openProjectWithSounds('Kick');
    const project = getProject(app);
    app.fileStorage.setDiskFull(true);
    await app.dispatch(loadSoundsIntoTrack(null, getSounds(app)));
    expect(getProject(app)).toBe(project);
    expect(app.notices.at(-1)).toMatchObject({ detail: 'This device is out of space' });
  });

  test("a project's sample can be added, and is then listed once, as in use", async () => {
    const app = await openProjectWithSounds();
    queueFiles(app, 'Voice');
    await app.dispatch(loadFilesIntoTrack(TRACK_ID));
    const listVoices = () => selectAllSounds(app.getState()).filter(({ name }) => name === 'Voice');
    await app.dispatch(keepProjectSound(listVoices()[0]));

    expect(listVoices()).toMatchObject([{ location: 'crate' }]);
    expect(selectSoundUses(app.getState()).has(listVoices()[0].id)).toBe(true);
    expect(getProject(app).samples).toMatchObject([{ inCrate: true }]);
  });
});
