import { operationChanged } from '@/features/library/library-slice';
import { openNewProject } from '@/features/library/open-commands';
import { undoEdit } from '@/features/project/edit-project';
import { getSamplesDirectory } from '@/features/project/project-paths';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentInstrument, selectCurrentTrack } from '@/features/selection/selectors';
import { ServiceError } from '@polyrow/contracts';
import { getById } from '@polyrow/project';

import { storeTemporaryFile } from '../../../../../../dev/storage/file-helpers';
import { buildAiff, buildWav } from '../../../../../../test/support/audio-file-fixtures';
import { launchStore } from '../../../../../../test/support/launch-store';
import { loadDirectoryIntoTrack, loadFilesIntoTrack } from '../import-commands';

const createWavFile = (name: string) => ({ name, bytes: buildWav() });
const createOtherFile = (name: string) => ({ name, bytes: Buffer.from('Neither WAV nor AIFF') });

async function openProject() {
  const app = await launchStore();
  await app.dispatch(openNewProject());
  const getProject = () => selectProject(app.getState());
  return {
    ...app,
    getProject,
    trackId: selectCurrentTrack(app.getState()).id,
    listSampleFiles: () => app.fileStorage.listDirectory(getSamplesDirectory(getProject().id)),
    listZones() {
      const instrument = selectCurrentInstrument(app.getState());
      const zones = instrument?.type === 'sampler' ? instrument.state.zones : [];
      return zones.map(({ note, sampleId }) => [
        note,
        getById(getProject().samples, sampleId).name,
      ]);
    },
  };
}

async function loadKit() {
  const app = await openProject();
  app.filePicker.queueSelection(
    [
      createWavFile('Tom 10.wav'),
      createOtherFile('notes.txt'),
      { name: 'tom 2.aif', bytes: buildAiff() },
      createWavFile('Kick.wav'),
    ],
    'Studio kit',
  );
  await app.dispatch(loadDirectoryIntoTrack(app.trackId));
  return app;
}

describe('a directory', () => {
  test('lands on consecutive notes in natural order', async () => {
    expect((await loadKit()).listZones()).toEqual([
      [48, 'Kick'],
      [49, 'tom 2'],
      [50, 'Tom 10'],
    ]);
  });

  test('has its bad files counted', async () => {
    expect((await loadKit()).notices).toEqual([
      {
        tone: 'warning',
        title: 'Loaded 3 samples',
        detail: 'Skipped 1 file that could not be read.',
      },
    ]);
  });

  test('names the track', async () => {
    expect((await loadKit()).getProject().tracks[0]!.name).toBe('Studio kit');
  });

  test('is one undo step, which keeps the files for redo', async () => {
    const app = await loadKit();
    app.dispatch(undoEdit());
    expect(app.getProject()).toMatchObject({ samples: [], tracks: [{ kind: 'synth' }] });
    expect(await app.listSampleFiles()).toHaveLength(3);
  });
});

test('a compressed file goes through the system decoder', async () => {
  const app = await openProject();
  app.extractAudio.mockImplementation(
    async () => (await storeTemporaryFile(app.fileStorage, 'decoded.wav', buildWav())).path,
  );
  app.filePicker.queueSelection([createOtherFile('Voice.m4a')]);
  await app.dispatch(loadFilesIntoTrack(app.trackId));
  expect(app.listZones()).toEqual([[60, 'Voice']]);
});

test('a corrupt file is reported and leaves no sample', async () => {
  const app = await openProject();
  app.filePicker.queueSelection([{ name: 'Broken.wav', bytes: buildWav().subarray(0, 24) }]);
  await app.dispatch(loadFilesIntoTrack(app.trackId));
  expect(app.notices).toEqual([
    { tone: 'error', title: 'Could not read audio', detail: 'Broken.wav' },
  ]);
  expect(await app.listSampleFiles()).toEqual([]);
});

test('a silent video is reported as such', async () => {
  const app = await openProject();
  app.extractAudio.mockRejectedValue(new ServiceError('noAudioInVideo'));
  app.filePicker.queueSelection([createOtherFile('Clip.mp4')]);
  await app.dispatch(loadFilesIntoTrack(app.trackId));
  expect(app.notices).toMatchObject([{ tone: 'error', title: 'No audio in video' }]);
});

test('a file longer than 10 minutes loads with a warning', async () => {
  const app = await openProject();
  const bytes = buildWav({ sampleRate: 1000, data: Buffer.alloc(2 * 601_000) });
  app.filePicker.queueSelection([{ name: 'Set.wav', bytes }]);
  await app.dispatch(loadFilesIntoTrack(app.trackId));
  expect(app.notices).toMatchObject([{ detail: 'Import stopped at 10 minutes of audio.' }]);
});

test('files past the limit of a sampler are not kept', async () => {
  const app = await openProject();
  app.filePicker.queueSelection(
    Array.from({ length: 130 }, (_, index) => createWavFile(`${index}.wav`)),
  );
  await app.dispatch(loadFilesIntoTrack(app.trackId));
  expect(app.notices).toMatchObject([{ detail: 'A sampler holds up to 128 samples.' }]);
  expect(await app.listSampleFiles()).toHaveLength(128);
});

test('cancelling midway leaves no sample', async () => {
  const app = await openProject();
  app.extractAudio.mockImplementation(async () => {
    const [operation] = app.getState().library.operations;
    app.dispatch(operationChanged({ id: operation!.id, isCancelled: true }));
    throw new ServiceError('unreadableAudio');
  });
  app.filePicker.queueSelection([createWavFile('1.wav'), createOtherFile('2.mp3')]);
  await app.dispatch(loadFilesIntoTrack(app.trackId));
  expect(app.getProject().samples).toEqual([]);
  expect(await app.listSampleFiles()).toEqual([]);
});
