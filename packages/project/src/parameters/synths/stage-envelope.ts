import { defineChoice, defineParameter, type ParameterDefinition } from '../definition';

export const MAX_STAGE_COUNT = 8;

const UNUSED_STAGE = [200, 0] as const;
const STAGE_NUMBERS = Array.from({ length: MAX_STAGE_COUNT }, (_, index) => index + 1);

export interface StageEnvelope {
  startLevel: number;
  stages: readonly (readonly [timeMs: number, level: number])[];
  /** The number, from 1, of the stage whose level lasts until the release; 0 for none. */
  sustainStage: number;
}

/** Defines <idPrefix>StageCount, SustainStage, Level0, and Time and Level 1 to 8. */
export function defineStageEnvelope(
  idPrefix: string,
  labelPrefix: string,
  minLevel: number,
  defaults: StageEnvelope,
): ParameterDefinition[] {
  const defineLevel = (number: number, label: string, level: number) =>
    defineParameter(
      `${idPrefix}Level${number}`,
      `${labelPrefix} ${label}`,
      [minLevel, 1],
      level,
      'percent',
    );
  const sustainOptions = ['None', ...STAGE_NUMBERS.map((number) => `Stage ${number}`)];
  return [
    defineParameter(
      `${idPrefix}StageCount`,
      `${labelPrefix} stages`,
      [1, MAX_STAGE_COUNT],
      defaults.stages.length,
      'none',
      'stepped',
    ),
    defineChoice(
      `${idPrefix}SustainStage`,
      `${labelPrefix} sustain`,
      sustainOptions,
      defaults.sustainStage,
    ),
    defineLevel(0, 'start', defaults.startLevel),
    ...STAGE_NUMBERS.flatMap((number) => {
      const [timeMs, level] = defaults.stages[number - 1] ?? UNUSED_STAGE;
      return [
        defineParameter(
          `${idPrefix}Time${number}`,
          `${labelPrefix} time ${number}`,
          [1, 10000],
          timeMs,
          'ms',
          'exponential',
        ),
        defineLevel(number, `level ${number}`, level),
      ];
    }),
  ];
}

export function readStageEnvelope(
  idPrefix: string,
  getValue: (id: string) => number,
): StageEnvelope {
  return {
    startLevel: getValue(`${idPrefix}Level0`),
    stages: STAGE_NUMBERS.slice(0, getValue(`${idPrefix}StageCount`)).map((number) => [
      getValue(`${idPrefix}Time${number}`),
      getValue(`${idPrefix}Level${number}`),
    ]),
    sustainStage: getValue(`${idPrefix}SustainStage`),
  };
}

export function convertStageEnvelopeToParams(
  idPrefix: string,
  { startLevel, stages, sustainStage }: StageEnvelope,
): Record<string, number> {
  const params = {
    [`${idPrefix}StageCount`]: stages.length,
    [`${idPrefix}SustainStage`]: sustainStage,
    [`${idPrefix}Level0`]: startLevel,
  };
  stages.forEach(([timeMs, level], index) => {
    params[`${idPrefix}Time${index + 1}`] = timeMs;
    params[`${idPrefix}Level${index + 1}`] = level;
  });
  return params;
}
