import type { StageEnvelope } from '@polyrow/project';
import type { Point } from '@polyrow/ui';

// Maps a stage envelope to the points of a graph. Point 0 is the start, and point n ends stage n.

export const GRAPH_X_MAX = 400;
const SHORTEST_SPAN_MS = 400;
/** Leaves room to drag the last point further out. */
const SPAN_MARGIN = 1.15;

export interface StageAxes {
  spanMs: number;
  minLevel: number;
}

function listEndTimesMs({ stages }: StageEnvelope): number[] {
  let elapsedMs = 0;
  return stages.map(([timeMs]) => (elapsedMs += timeMs));
}

export function computeSpanMs(envelope: StageEnvelope): number {
  const durationMs = listEndTimesMs(envelope).at(-1) ?? 0;
  const doublingCount = Math.ceil(Math.log2((durationMs * SPAN_MARGIN) / SHORTEST_SPAN_MS));
  return SHORTEST_SPAN_MS * 2 ** Math.max(0, doublingCount);
}

/** x follows the square root of time, so that a short attack stays apart from the start. */
export function convertXToMs(x: number, { spanMs }: StageAxes): number {
  return spanMs * (x / GRAPH_X_MAX) ** 2;
}

export function convertYToLevel(y: number, { minLevel }: StageAxes): number {
  return minLevel + y * (1 - minLevel);
}

export function convertEnvelopeToPoints(envelope: StageEnvelope, axes: StageAxes): Point[] {
  const timesMs = [0, ...listEndTimesMs(envelope)];
  return [envelope.startLevel, ...envelope.stages.map(([, level]) => level)].map(
    (level, index) => ({
      x: GRAPH_X_MAX * Math.sqrt((timesMs[index] ?? 0) / axes.spanMs),
      y: (level - axes.minLevel) / (1 - axes.minLevel),
    }),
  );
}

function roundTo(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}

/** Applies a moved, added or deleted point. The sustain stays with its point. */
export function applyPointsToEnvelope(
  envelope: StageEnvelope,
  points: readonly Point[],
  axes: StageAxes,
): StageEnvelope {
  const previousPoints = convertEnvelopeToPoints(envelope, axes);
  const countChange = points.length - previousPoints.length;
  const changedIndex = previousPoints.findIndex(({ x }, index) => x !== points[index]?.x);
  if (countChange < 0 && changedIndex === 0) return envelope;

  const timesMs = points.map(({ x }, index) => (index === 0 ? 0 : convertXToMs(x, axes)));
  const [startLevel = 0, ...levels] = points.map(({ y }) => roundTo(convertYToLevel(y, axes), 100));
  const movesSustain = changedIndex !== -1 && changedIndex <= envelope.sustainStage;
  return {
    startLevel,
    stages: levels.map((level, index) => [
      roundTo((timesMs[index + 1] ?? 0) - (timesMs[index] ?? 0), 10),
      level,
    ]),
    sustainStage: envelope.sustainStage + (movesSustain ? countChange : 0),
  };
}
