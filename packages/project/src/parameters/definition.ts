/** A "percent" value is stored as a fraction, and a "pan" value from -1 to 1. */
export const PARAMETER_UNITS = [
  'none',
  'percent',
  'db',
  'hz',
  'ms',
  'seconds',
  'semitones',
  'cents',
  'octaves',
  'ratio',
  'pan',
  'bits',
] as const;
export type ParameterUnit = (typeof PARAMETER_UNITS)[number];

/** "exponential" requires min > 0; "cubic" gives similar resolution to a range that starts at 0. */
export const PARAMETER_CURVES = ['linear', 'exponential', 'cubic', 'stepped'] as const;
export type ParameterCurve = (typeof PARAMETER_CURVES)[number];

export interface ParameterDefinition {
  id: string;
  label: string;
  min: number;
  max: number;
  defaultValue: number;
  unit: ParameterUnit;
  curve: ParameterCurve;
  /** Labels of a choice; the value is the index. */
  options?: readonly string[];
}

export type ParameterValues = Readonly<Record<string, number>>;

type Range = readonly [min: number, max: number];

export function defineParameter(
  id: string,
  label: string,
  [min, max]: Range,
  defaultValue: number,
  unit: ParameterUnit,
  curve: ParameterCurve = 'linear',
): ParameterDefinition {
  return { id, label, min, max, defaultValue, unit, curve };
}

export function definePercent(
  id: string,
  label: string,
  defaultValue: number,
): ParameterDefinition {
  return defineParameter(id, label, [0, 1], defaultValue, 'percent');
}

export function defineChoice(
  id: string,
  label: string,
  options: readonly string[],
  defaultIndex = 0,
): ParameterDefinition {
  return {
    ...defineParameter(id, label, [0, options.length - 1], defaultIndex, 'none', 'stepped'),
    options,
  };
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function constrainParameterValue(definition: ParameterDefinition, value: number): number {
  const clamped = clampValue(value, definition.min, definition.max);
  return definition.curve === 'stepped' ? Math.round(clamped) : clamped;
}

/** A value missing from values takes the catalog default. */
export function getParameterValue(
  definition: ParameterDefinition,
  values: ParameterValues,
): number {
  return constrainParameterValue(definition, values[definition.id] ?? definition.defaultValue);
}

/** Maps a value to its position from 0 to 1 along the parameter's curve. */
export function normalizeParameterValue(definition: ParameterDefinition, value: number): number {
  const { min, max, curve } = definition;
  const clamped = clampValue(value, min, max);
  if (curve === 'exponential') return Math.log(clamped / min) / Math.log(max / min);
  const fraction = (clamped - min) / (max - min);
  return curve === 'cubic' ? Math.cbrt(fraction) : fraction;
}

export function denormalizeParameterValue(
  definition: ParameterDefinition,
  position: number,
): number {
  const { min, max, curve } = definition;
  const value =
    curve === 'exponential'
      ? min * (max / min) ** position
      : min + (max - min) * (curve === 'cubic' ? position ** 3 : position);
  return constrainParameterValue(definition, value);
}
