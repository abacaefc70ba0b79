import { POSITION_STEP } from '@/features/parameters/step-parameter';
import {
  clampValue,
  normalizeParameterValue,
  type AutomationPoint,
  type ParameterDefinition,
} from '@polyrow/project';
import { findWidestGapPoint, insertPoint, movePoint, type Point } from '@polyrow/ui';

/** The points that the track reaches, with y from 0 to 1. */
export function listGraphPoints(
  points: readonly AutomationPoint[],
  definition: ParameterDefinition,
  rowCount: number,
): Point[] {
  return points
    .filter(({ row }) => row < rowCount)
    .map(({ row, value }) => ({ x: row, y: normalizeParameterValue(definition, value) }));
}

/** The change of y that one press makes: 1%, or one choice of a stepped parameter. */
export function getValueStep({ curve, min, max }: ParameterDefinition): number {
  return curve === 'stepped' ? 1 / (max - min) : POSITION_STEP;
}

/** The points of a lane as they are being edited. selectedIndex is -1 while there are none. */
export interface LanePoints {
  points: readonly Point[];
  selectedIndex: number;
  rowCount: number;
  valueStep: number;
  onChange: (points: Point[]) => void;
  onSelect: (index: number) => void;
}

/** Stops at the neighbouring points and at the ends of the track and of the range. */
export function shiftSelectedPoint(lane: LanePoints, distance: Point): void {
  const point = lane.points[lane.selectedIndex];
  if (point === undefined) return;
  const x = clampValue(point.x + distance.x, 0, lane.rowCount - 1);
  const y = clampValue(point.y + distance.y, 0, 1);
  lane.onChange(movePoint(lane.points, lane.selectedIndex, { x, y }, 1));
}

/** Adds and selects a point in the middle of the widest gap. */
export function addPoint({ points, rowCount, onChange, onSelect }: LanePoints): void {
  const point = findWidestGapPoint(points, rowCount - 1, 1);
  const nextPoints = insertPoint(points, point);
  onChange(nextPoints);
  onSelect(nextPoints.indexOf(point));
}

export function deleteSelectedPoint({ points, selectedIndex, onChange }: LanePoints): void {
  if (selectedIndex >= 0) onChange(points.filter((_, index) => index !== selectedIndex));
}
