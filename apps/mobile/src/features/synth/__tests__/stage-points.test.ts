import type { StageEnvelope } from '@polyrow/project';

import {
  applyPointsToEnvelope,
  computeSpanMs,
  convertEnvelopeToPoints,
  GRAPH_X_MAX,
} from '../stage-points';

const ENVELOPE: StageEnvelope = {
  startLevel: 0,
  stages: [
    [25, 1],
    [375, 0.5],
    [500, 0],
  ],
  sustainStage: 2,
};
const AXES = { spanMs: 1600, minLevel: 0 };
const POINTS = convertEnvelopeToPoints(ENVELOPE, AXES);
const X_AT_100_MS = GRAPH_X_MAX / 4;

function applySplice(index: number, deleteCount: number, ...addedPoints: typeof POINTS) {
  const points = [...POINTS.slice(0, index), ...addedPoints, ...POINTS.slice(index + deleteCount)];
  return applyPointsToEnvelope(ENVELOPE, points, AXES);
}

test('unchanged points give the same envelope', () => {
  expect(applySplice(0, 0)).toEqual(ENVELOPE);
});

test('moving a point leaves the later points at their times', () => {
  expect(applySplice(1, 1, { x: X_AT_100_MS, y: 0.8 }).stages).toEqual([
    [100, 0.8],
    [300, 0.5],
    [500, 0],
  ]);
});

test('the sustain stays with its point when a stage is added before it', () => {
  expect(applySplice(2, 0, { x: X_AT_100_MS, y: 0.8 }).sustainStage).toBe(3);
});

test('the sustain stays with its point when a stage is deleted before it', () => {
  expect(applySplice(1, 1).sustainStage).toBe(1);
});

test('a stage that is added at the end leaves the sustain', () => {
  expect(applySplice(4, 0, { x: GRAPH_X_MAX, y: 0 }).sustainStage).toBe(2);
});

test('the start point cannot be deleted', () => {
  expect(applySplice(0, 1)).toEqual(ENVELOPE);
});

test('the middle of a bipolar graph is level 0', () => {
  expect(convertEnvelopeToPoints(ENVELOPE, { ...AXES, minLevel: -1 })[0]).toEqual({ x: 0, y: 0.5 });
});

test('the time axis is longer than the envelope', () => {
  expect(computeSpanMs(ENVELOPE)).toBe(1600);
});
