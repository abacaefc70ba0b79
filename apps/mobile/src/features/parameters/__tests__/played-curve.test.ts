import { STOPPED_STATUS } from '@polyrow/contracts';
import { defineParameter, getMacroParameterPath, type AutoLane } from '@polyrow/project';

import { createTrackerProject } from '../../../../../../test/support/tracker-session';
import { findPlayedCurve, getPlayedPosition } from '../played-curve';

const TARGET = {
  path: 'instrument.cutoff',
  definition: defineParameter('cutoff', 'Cutoff', [10, 1000], 100, 'hz', 'exponential'),
};
const SWEEP_LANE = {
  paramPath: TARGET.path,
  points: [
    { row: 4, value: 10 },
    { row: 12, value: 1000 },
  ],
};
const MACRO_LANE = { paramPath: getMacroParameterPath(0), points: [{ row: 0, value: 0.5 }] };

/** The track has 16 rows, and its first macro covers the upper half of the target's travel. */
function playLanes(lanes: AutoLane[], sectionRowPosition: number, playingPatternId?: string) {
  const {
    tracks: [track],
    patterns: [pattern],
  } = createTrackerProject({ tracks: [[]] });
  track.lengthRows = 16;
  track.automation = lanes;
  track.macros[0] = { name: 'Cutoff', targetParam: TARGET.path, min: 100, max: 1000, value: 0 };
  const curve = findPlayedCurve(pattern, track, TARGET);
  const patternId = playingPatternId ?? pattern.id;
  return (
    curve &&
    getPlayedPosition(curve, { ...STOPPED_STATUS, isPlaying: true, patternId, sectionRowPosition })
  );
}

test.each([
  [0, 0],
  [5, 0.125],
  [8.5, 0.5625],
  [15, 1],
])('at row %d, a sweep is at position %d', (row, position) => {
  expect(playLanes([SWEEP_LANE], row)).toBeCloseTo(position);
});

test('a lane loops with its track', () => {
  expect(playLanes([SWEEP_LANE], 16 + 8)).toBeCloseTo(0.5);
});

test("a macro's lane moves its target within the macro's range", () => {
  expect(playLanes([MACRO_LANE], 0)).toBeCloseTo(0.75);
});

test("a parameter's own lane outranks its macro's", () => {
  expect(playLanes([MACRO_LANE, SWEEP_LANE], 0)).toBe(0);
});

test('a lane without points has no curve', () => {
  expect(playLanes([{ ...SWEEP_LANE, points: [] }], 0)).toBeNull();
});

test('a curve stays at its end once another pattern plays', () => {
  expect(playLanes([SWEEP_LANE], 0, 'next')).toBeCloseTo(1);
});
