import {
  normalizeParameterValue,
  type AutomationPoint,
  type ParameterDefinition,
} from '@polyrow/project';
import type { Point } from '@polyrow/ui';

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
