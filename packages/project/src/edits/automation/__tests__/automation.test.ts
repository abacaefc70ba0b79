import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import {
  addAutomationLane,
  assignMacro,
  getPlayedPoints,
  mapMacroToTarget,
  MIXER_PARAMETERS,
  recordLanePoints,
  removeDanglingTargets,
  setPatternLanePoints,
  setTrackLanePoints,
} from '../../..';

function createLaneFixture() {
  const fixture = createMinimalProject();
  const address = {
    trackId: fixture.track.id,
    patternId: fixture.pattern.id,
    paramPath: 'mixer.pan',
  };
  const getPoints = () =>
    getPlayedPoints(fixture.pattern, fixture.track.id, fixture.track.automation[0]);
  return { ...fixture, address, getPoints };
}

test('a 13th lane is refused', () => {
  const { project, track } = createMinimalProject();
  for (let index = 0; index < 12; index++)
    addAutomationLane(project, track.id, `instrument.parameter${index}`);
  expect(() => addAutomationLane(project, track.id, 'mixer.pan')).toThrow(
    'up to 12 automation lanes',
  );
});

test("a pattern's own points win over the track's", () => {
  const { project, address, getPoints } = createLaneFixture();
  setTrackLanePoints(project, address, [{ row: 0, value: -1 }]);
  setPatternLanePoints(project, address, [{ row: 4, value: 1 }]);
  expect(getPoints()).toEqual([{ row: 4, value: 1 }]);
});

test('recording replaces only the rows that it writes', () => {
  const { project, address, getPoints } = createLaneFixture();
  setTrackLanePoints(project, address, [
    { row: 0, value: -1 },
    { row: 8, value: -1 },
  ]);
  recordLanePoints(project, address, [{ row: 8, value: 0.5 }]);
  expect(getPoints()).toEqual([
    { row: 0, value: -1 },
    { row: 8, value: 0.5 },
  ]);
});

test('assigning a macro keeps the value of its target', () => {
  const { project, track } = createMinimalProject();
  track.pan = 0.5;
  assignMacro(project, track.id, 0, 'mixer.pan');
  expect(
    mapMacroToTarget(track.macros[0], MIXER_PARAMETERS.pan, track.macros[0].value),
  ).toBeCloseTo(0.5);
});

test('lanes and macros of a removed target are removed', () => {
  const { project, track, address } = createLaneFixture();
  setPatternLanePoints(project, { ...address, paramPath: 'fx.removed.mix' }, [
    { row: 0, value: 1 },
  ]);
  track.macros[0].targetParam = 'fx.removed.mix';
  removeDanglingTargets(project);
  expect(JSON.stringify(project)).not.toContain('fx.removed');
});
