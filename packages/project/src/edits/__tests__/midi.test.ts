import { createMinimalProject } from '../../../../../test/support/minimal-project';
import { parseProject } from '../../model';
import {
  addCcLane,
  addMidiTrack,
  CC_LANE_LIMIT_HINT,
  getPlayedCcPoints,
  removeCcLane,
  setCcLaneController,
  setPatternCcPoints,
  setTrackCcPoints,
  setTrackMidiOutput,
} from '../midi';

const POINTS = [{ row: 4, value: 100 }];

function createProjectWithLane() {
  const { project, track } = createMinimalProject();
  const pattern = project.patterns[0]!;
  const address = { trackId: track.id, patternId: pattern.id, cc: 1 };
  addCcLane(project, track.id, 1);
  setPatternCcPoints(project, address, POINTS);
  const getPoints = () => getPlayedCcPoints(pattern, track.id, track.ccLanes[0]!);
  return { project, track, address, getPoints };
}

test('a 17th lane is refused', () => {
  const { project, track } = createProjectWithLane();
  for (let cc = 2; cc <= 16; cc++) addCcLane(project, track.id, cc);

  expect(() => addCcLane(project, track.id, 17)).toThrow(CC_LANE_LIMIT_HINT);
});

test('a controller has one lane on a track', () => {
  const { project, track } = createProjectWithLane();

  expect(() => addCcLane(project, track.id, 1)).toThrow('CC 1 already has a lane');
});

test("a lane keeps a pattern's points when its controller changes", () => {
  const { project, track, getPoints } = createProjectWithLane();

  setCcLaneController(project, track.id, 1, 74);

  expect(getPoints()).toEqual(POINTS);
});

test('a lane that is removed and added again is empty', () => {
  const { project, track, getPoints } = createProjectWithLane();

  removeCcLane(project, track.id, 1);
  addCcLane(project, track.id, 1);

  expect(getPoints()).toEqual([]);
});

test("points for all patterns replace the edited pattern's own", () => {
  const { project, address, getPoints } = createProjectWithLane();

  setTrackCcPoints(project, address, [{ row: 0, value: 7 }]);

  expect(getPoints()).toEqual([{ row: 0, value: 7 }]);
});

test('new MIDI tracks on one port take successive channels', () => {
  const { project } = createMinimalProject();

  for (const id of ['first', 'second'])
    addMidiTrack(project, { id, midiPortId: 'port', lengthRows: 64 });

  expect(project.tracks.slice(-2).map(({ midiChannel }) => midiChannel)).toEqual([1, 2]);
});

test('MIDI settings survive a save and a load', () => {
  const { project, track } = createProjectWithLane();
  const output = { midiPortId: 'absent', midiChannel: 16, midiBank: 16383, midiProgram: 127 };
  setTrackMidiOutput(project, track.id, output);

  expect(parseProject(JSON.parse(JSON.stringify(project)))).toEqual(project);
});
