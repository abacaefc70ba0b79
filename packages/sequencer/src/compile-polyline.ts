import type { Polyline } from '@polyrow/contracts';
import {
  denormalizeParameterValue,
  normalizeParameterValue,
  type AutomationPoint,
  type ParameterDefinition,
} from '@polyrow/project';

/** Keeps a 20 Hz to 20 kHz sweep within 3 cents of its curve. */
const SEGMENTS_PER_RANGE = 64;

/**
 * Follows the parameter's curve with line segments, so that the engine needs no knowledge of
 * curves and ranges.
 */
export function compilePolyline(
  points: readonly AutomationPoint[],
  definition: ParameterDefinition,
): Polyline {
  const isCurved = definition.curve === 'exponential' || definition.curve === 'cubic';
  const coordinates: number[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1] ?? point;
    const start = normalizeParameterValue(definition, previous.value);
    const distance = normalizeParameterValue(definition, point.value) - start;
    const segmentCount = isCurved ? Math.ceil(Math.abs(distance) * SEGMENTS_PER_RANGE) || 1 : 1;
    for (let segment = 1; segment <= segmentCount; segment++) {
      const fraction = segment / segmentCount;
      coordinates.push(
        previous.row + (point.row - previous.row) * fraction,
        denormalizeParameterValue(definition, start + distance * fraction),
      );
    }
  });
  return new Float32Array(coordinates);
}
