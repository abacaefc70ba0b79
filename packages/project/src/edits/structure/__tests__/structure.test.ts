import { randomUUID } from 'node:crypto';

import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import {
  addNoteTable,
  addPattern,
  addTrack,
  BUILT_IN_NOTE_TABLES,
  createEffectSlot,
  createStep,
  deleteInstrument,
  deleteNoteTable,
  deletePattern,
  deleteTrack,
  doublePatternLength,
  duplicateTrack,
  getTrackLengthRows,
  parseProject,
  setPatternLanePoints,
  setPatternRows,
  setTrackLength,
} from '../../..';

describe('tracks', () => {
  test('a 17th track is refused', () => {
    const { project } = createMinimalProject();
    for (let index = 1; index < 16; index++)
      addTrack(project, { id: `track${index}`, name: 'Track' });
    expect(() => addTrack(project, { id: 'extra', name: 'Extra' })).toThrow('up to 16 tracks');
  });

  test('deleting a track leaves no reference to it', () => {
    const { project, pattern, section } = createMinimalProject();
    addTrack(project, { id: 'deleted', name: 'Kick' });
    pattern.cells.deleted = [createStep({ row: 0, notes: [60] })];
    section.mutedTrackIds = ['deleted'];
    project.master.fx[0].sidechainTrackId = 'deleted';
    deleteTrack(project, 'deleted');
    expect(JSON.stringify(project)).not.toContain('deleted');
  });

  test('the lanes of a duplicate address its own effects', () => {
    const { project, track, pattern } = createMinimalProject();
    track.fx.push(createEffectSlot({ id: 'slot', type: 'delay' }));
    setPatternLanePoints(
      project,
      { trackId: track.id, patternId: pattern.id, paramPath: 'fx.slot.mix' },
      [{ row: 0, value: 1 }],
    );
    duplicateTrack(project, track.id, 'copy', randomUUID);
    const copy = parseProject(project).tracks[1];
    const expectedPath = `fx.${copy.fx[0].id}.mix`;
    expect(copy.automation[0].paramPath).toBe(expectedPath);
    expect(Object.keys(pattern.automationPoints.copy)).toEqual([expectedPath]);
  });

  test('shortening a track keeps its later steps', () => {
    const { project, track, pattern } = createMinimalProject();
    pattern.cells[track.id] = [createStep({ row: 40, notes: [60] })];
    setTrackLength(project, track.id, 16);
    expect(pattern.cells[track.id]).toHaveLength(1);
  });
});

describe('patterns', () => {
  test('a 257th pattern is refused', () => {
    const { project, pattern } = createMinimalProject();
    for (let index = 1; index < 256; index++) addPattern(project, `pattern${index}`, pattern.id);
    expect(() => addPattern(project, 'extra', pattern.id)).toThrow('up to 256 patterns');
  });

  test('a following track takes the new length in that pattern only', () => {
    const { project, track, pattern } = createMinimalProject();
    addPattern(project, 'other', pattern.id);
    setPatternRows(project, pattern.id, 16, [track.id]);
    expect(project.patterns.map((item) => getTrackLengthRows(item, track))).toEqual([16, 64]);
  });

  test('doubling repeats a full-length track', () => {
    const { project, track, pattern } = createMinimalProject();
    pattern.cells[track.id] = [createStep({ row: 3, notes: [60] })];
    doublePatternLength(project, pattern.id);
    expect(pattern.cells[track.id].map((step) => step.row)).toEqual([3, 67]);
  });

  test('doubling leaves a polymeter track alone', () => {
    const { project, track, pattern } = createMinimalProject();
    track.lengthRows = 12;
    doublePatternLength(project, pattern.id);
    expect([pattern.rows, getTrackLengthRows(pattern, track)]).toEqual([128, 12]);
  });

  test('deleting a pattern removes its sections', () => {
    const { project, pattern } = createMinimalProject();
    addPattern(project, 'other', pattern.id);
    deletePattern(project, pattern.id);
    expect(project.arrangement).toEqual([]);
  });
});

test('an instrument in use cannot be deleted, and the refusal says where it plays', () => {
  const { project, track } = createMinimalProject();
  expect(() => deleteInstrument(project, track.instrumentId)).toThrow('the track Synth');
});

test('deleting a note table keeps the other NTBL commands on their tables', () => {
  const { project, track, pattern } = createMinimalProject();
  for (const id of ['first', 'second', 'third']) addNoteTable(project, id, BUILT_IN_NOTE_TABLES[0]);
  pattern.cells[track.id] = [1, 2, 3].map((value) =>
    createStep({ row: value, cmds: [{ code: 'NTBL', value }] }),
  );
  deleteNoteTable(project, 'second');
  expect(pattern.cells[track.id].map((step) => step.cmds[0].value)).toEqual([1, 0, 2]);
});
