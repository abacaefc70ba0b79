import { freeze, produce } from 'immer';

import { createPattern, createStep, type Project } from '@polyrow/project';

import {
  createEmptyStorage,
  createSong,
  storeProject,
} from '../../../../../../test/support/stored-projects';
import {
  FAULT_KINDS,
  runWithFault,
  sweepWrites,
} from '../../../../../../test/support/write-fault-sweep';
import { loadProjectDirectory } from '../storage/project-file';
import { ProjectWriter } from '../storage/project-writer';
import { recoverProject } from '../storage/recover-project';

async function openWriter(song = createSong()) {
  const { fileStorage } = createEmptyStorage();
  let project = freeze(await storeProject(fileStorage, song), true);
  const directory = `projects/${project.id}`;
  const writer = new ProjectWriter(fileStorage, project);
  const loadSaved = () => loadProjectDirectory(fileStorage, directory);

  function applyEdit(edit: (draft: Project) => unknown) {
    project = produce(project, (draft) => void edit(draft));
    return writer.recordChange(project);
  }

  return {
    fileStorage,
    directory,
    writer,
    loadSaved,
    applyEdit,
    setBpm: (bpm: number) => applyEdit((draft) => (draft.bpm = bpm)),
    // Not idempotent, so a replay that repeats or skips an entry gives another list.
    addGroove: (id: string) =>
      applyEdit((draft) => draft.grooves.push({ id, name: id, entries: [] })),
    recover: async () => recoverProject(fileStorage, await loadSaved()),
    readRecord: async () => JSON.parse(await fileStorage.readText(`${directory}/recovery.json`)),
  };
}

const listGrooveIds = (project: Project) => project.grooves.map(({ id }) => id);

afterEach(() => jest.restoreAllMocks());

test('the first journal entry marks the recovery record dirty', async () => {
  const { setBpm, readRecord, directory, writer } = await openWriter();
  await setBpm(130);
  expect(await readRecord()).toEqual({
    projectId: writer.savedProject.id,
    snapshotPath: `${directory}/project.json`,
    savedAt: expect.any(String),
    isDirty: true,
  });
});

test('a save writes the recovery record before the project', async () => {
  const { setBpm, writer, fileStorage, directory } = await openWriter();
  await setBpm(130);
  const writeText = jest.spyOn(fileStorage, 'writeText');
  await writer.saveChanges();
  expect(writeText.mock.calls.slice(0, 2).map(([path]) => path)).toEqual([
    `${directory}/recovery.json`,
    `${directory}/project.next.json`,
  ]);
});

test('a save leaves a clean record and no journal', async () => {
  const { setBpm, writer, readRecord, fileStorage, directory } = await openWriter();
  await setBpm(130);
  await writer.saveChanges();
  expect((await readRecord()).isDirty).toBe(false);
  expect(await fileStorage.getEntry(`${directory}/journal.jsonl`)).toBeNull();
});

test('recovery ignores a torn last entry', async () => {
  const { setBpm, fileStorage, recover } = await openWriter();
  await setBpm(130);
  await runWithFault(fileStorage, 'kill', 1, () => setBpm(140));
  expect((await recover()).project.bpm).toBe(130);
});

test('edits made on a full disk reach the journal once there is room', async () => {
  const { addGroove, fileStorage, recover } = await openWriter();
  await addGroove('a');
  for (const id of ['b', 'c', 'd'])
    await runWithFault(fileStorage, 'full disk', 1, () => addGroove(id));
  await addGroove('e');
  expect(listGrooveIds((await recover()).project)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('edits are recovered when the clock is behind the saved version', async () => {
  const song = { ...createSong(), updatedAt: '2099-01-01T00:00:00+02:00' };
  const { setBpm, recover } = await openWriter(song);
  await setBpm(130);
  expect((await recover()).project.bpm).toBe(130);
});

test('edits that rewrite all patterns in time slices are recovered in their order', async () => {
  const song = createSong();
  song.patterns.push(...['b', 'c'].map((id) => createPattern({ id, name: id })));
  const { applyEdit, recover } = await openWriter(song);
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  await Promise.all([
    applyEdit((draft) => draft.patterns.forEach((pattern) => (pattern.rows = 7))),
    applyEdit((draft) => (draft.patterns[2].rows = 9)),
  ]);
  expect((await recover()).project.patterns.map(({ rows }) => rows)).toEqual([7, 7, 9]);
});

describe('an edit made while a save is running', () => {
  async function editDuringSave() {
    const opened = await openWriter();
    await opened.addGroove('before');
    const { moveEntry } = opened.fileStorage;
    jest.spyOn(opened.fileStorage, 'moveEntry').mockImplementationOnce(async (...paths) => {
      await opened.addGroove('during');
      await moveEntry(...paths);
    });
    await opened.writer.saveChanges();
    return opened;
  }

  test('can be recovered', async () => {
    const { recover } = await editDuringSave();
    expect(listGrooveIds((await recover()).project)).toEqual(['before', 'during']);
  });

  test('is part of the next save', async () => {
    const { writer, loadSaved } = await editDuringSave();
    await writer.saveChanges();
    expect(listGrooveIds(await loadSaved())).toEqual(['before', 'during']);
  });
});

describe.each(FAULT_KINDS)('a %s at each write', (kind) => {
  test('of a save loses no journaled edit', () =>
    sweepWrites(async (writeNumber) => {
      const { addGroove, writer, fileStorage, recover } = await openWriter();
      await addGroove('a');
      const wasReached = await runWithFault(fileStorage, kind, writeNumber, () =>
        writer.saveChanges(),
      );
      expect(listGrooveIds((await recover()).project)).toEqual(['a']);
      return wasReached;
    }));

  test('of a save and of the next save leaves a complete version', () =>
    sweepWrites(async (firstWriteNumber) => {
      let wasFirstReached = false;
      await sweepWrites(async (secondWriteNumber) => {
        const { addGroove, writer, fileStorage, recover } = await openWriter();
        const save = () => writer.saveChanges();
        await addGroove('a');
        wasFirstReached = await runWithFault(fileStorage, kind, firstWriteNumber, save);
        await addGroove('b');
        const wasSecondReached = await runWithFault(fileStorage, kind, secondWriteNumber, save);
        expect(listGrooveIds((await recover()).project)).toEqual(['a', 'b']);
        return wasSecondReached;
      });
      return wasFirstReached;
    }));

  test('of a recovery leaves the edits recoverable', () =>
    sweepWrites(async (writeNumber) => {
      const { addGroove, fileStorage, recover } = await openWriter();
      await addGroove('a');
      const wasReached = await runWithFault(fileStorage, kind, writeNumber, recover);
      expect(listGrooveIds((await recover()).project)).toEqual(['a']);
      return wasReached;
    }));
});

test('a save serializes only the patterns that changed', async () => {
  const song = createSong();
  song.patterns.push(createPattern({ id: 'edited', name: 'Edited' }));
  const { applyEdit, setBpm, writer } = await openWriter(song);
  await setBpm(130);
  await writer.saveChanges();
  await applyEdit((draft) => (draft.patterns[1].rows = 32));

  const stringify = jest.spyOn(JSON, 'stringify');
  await writer.saveChanges();
  const serializedText = stringify.mock.results.map(({ value }) => value).join('');
  expect(serializedText.match(/"cells"/g)).toHaveLength(1);
});

describe('a project that would not load', () => {
  test('is not written over the saved one', async () => {
    const { setBpm, writer, loadSaved } = await openWriter();
    await setBpm(NaN);
    await expect(writer.saveChanges()).rejects.toThrow('bpm');
    expect((await loadSaved()).bpm).toBe(120);
  });

  test('is detected when an unchanged pattern uses a deleted instrument', async () => {
    const song = createSong();
    song.tracks[0].instrumentId = null;
    song.patterns[0].cells[song.tracks[0].id] = [
      createStep({ row: 0, notes: [60], instrumentId: song.instruments[0].id }),
    ];
    const { applyEdit, writer } = await openWriter(song);
    await applyEdit((draft) => draft.instruments.pop());
    await expect(writer.saveChanges()).rejects.toThrow('used but not defined');
  });

  test('is recovered up to its last valid edit', async () => {
    const { setBpm, recover } = await openWriter();
    await setBpm(130);
    await setBpm(9000);
    expect(await recover()).toMatchObject({ project: { bpm: 130 }, lostEditCount: 1 });
  });
});
