import type { Point } from './point';

/** Control positions from 0 to 1, as on the envelope's knobs. */
export interface EnvelopeShape {
  attack: number;
  decay: number;
  sustain: number;
  release: number;
}

export type EnvelopeStage = keyof EnvelopeShape;

export const ENVELOPE_STAGES = ['attack', 'decay', 'sustain', 'release'] as const;

// Fractions of the graph's width. The minimum keeps neighbouring handles apart.
const MIN_STAGE_WIDTH = 0.04;
const STAGE_TRAVEL = 0.26;
const RELEASE_START = 1 - MIN_STAGE_WIDTH - STAGE_TRAVEL;
const SEGMENT_POINT_COUNT = 16;

function getStageWidth(value: number): number {
  return MIN_STAGE_WIDTH + value * STAGE_TRAVEL;
}

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function getStageValue(width: number): number {
  return clampToUnit((width - MIN_STAGE_WIDTH) / STAGE_TRAVEL);
}

/** The end of each stage in the unit square, with y upwards. */
export function getStageEnds(shape: EnvelopeShape): Record<EnvelopeStage, Point> {
  const attackEnd = getStageWidth(shape.attack);
  return {
    attack: { x: attackEnd, y: 1 },
    decay: { x: attackEnd + getStageWidth(shape.decay), y: shape.sustain },
    sustain: { x: RELEASE_START, y: shape.sustain },
    release: { x: RELEASE_START + getStageWidth(shape.release), y: 0 },
  };
}

/** The values that change when the end of `stage` moves to `point`. */
export function moveStageEnd(
  shape: EnvelopeShape,
  stage: EnvelopeStage,
  point: Point,
): Partial<EnvelopeShape> {
  switch (stage) {
    case 'attack':
      return { attack: getStageValue(point.x) };
    case 'decay':
      return {
        decay: getStageValue(point.x - getStageWidth(shape.attack)),
        sustain: clampToUnit(point.y),
      };
    case 'sustain':
      return { sustain: clampToUnit(point.y) };
    case 'release':
      return { release: getStageValue(point.x - RELEASE_START) };
  }
}

function sampleSegment(start: Point, end: Point): Point[] {
  return Array.from({ length: SEGMENT_POINT_COUNT + 1 }, (_, index) => {
    const fraction = index / SEGMENT_POINT_COUNT;
    return {
      x: start.x + (end.x - start.x) * fraction,
      y: end.y + (start.y - end.y) * (1 - fraction) ** 2.6,
    };
  });
}

export function sampleEnvelope(shape: EnvelopeShape): Point[] {
  const { attack, decay, sustain, release } = getStageEnds(shape);
  return [
    ...sampleSegment({ x: 0, y: 0 }, attack),
    ...sampleSegment(attack, decay),
    ...sampleSegment(sustain, release),
  ];
}
