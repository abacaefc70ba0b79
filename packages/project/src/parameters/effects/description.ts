import {
  defineChoice,
  defineParameter,
  definePercent,
  type ParameterDefinition,
} from '../definition';

/** In the order of the effect picker. */
export const EFFECT_CATEGORIES = ['Tone', 'Dynamics', 'Character', 'Modulation', 'Space'] as const;

export type EffectCategory = (typeof EFFECT_CATEGORIES)[number];

export interface EffectDescription {
  name: string;
  /** At most 8 characters, for tiles. */
  shortName: string;
  description: string;
  category: EffectCategory;
  acceptsSidechain?: boolean;
  reportsGainReduction?: boolean;
  /** Its "mix" blends in the dry signal, so on a return it belongs at 100%. */
  isSendEffect?: boolean;
  /** In the order of the native processor's parameters. */
  parameters: readonly ParameterDefinition[];
}

/** The options of a "sync" parameter, as in the engine's TempoSync.hpp. */
export const SYNC_DIVISIONS = [
  { label: 'Off', beats: 0 },
  { label: '1/32', beats: 1 / 8 },
  { label: '1/16 T', beats: 1 / 6 },
  { label: '1/16', beats: 1 / 4 },
  { label: '1/8 T', beats: 1 / 3 },
  { label: '1/16 dot', beats: 3 / 8 },
  { label: '1/8', beats: 1 / 2 },
  { label: '1/4 T', beats: 2 / 3 },
  { label: '1/8 dot', beats: 3 / 4 },
  { label: '1/4', beats: 1 },
  { label: '1/4 dot', beats: 3 / 2 },
  { label: '1/2', beats: 2 },
  { label: '1 bar', beats: 4 },
  { label: '2 bars', beats: 8 },
  { label: '4 bars', beats: 16 },
  { label: '8 bars', beats: 32 },
] as const;

type SyncLabel = (typeof SYNC_DIVISIONS)[number]['label'];

export function getSyncIndex(label: SyncLabel): number {
  return SYNC_DIVISIONS.findIndex((division) => division.label === label);
}

export function defineSync(defaultLabel: SyncLabel, longestLabel: SyncLabel = '8 bars') {
  const labels = SYNC_DIVISIONS.slice(0, getSyncIndex(longestLabel) + 1).map(({ label }) => label);
  return defineChoice('sync', 'Sync', labels, getSyncIndex(defaultLabel));
}

type Range = readonly [min: number, max: number];

export function defineFrequency(id: string, label: string, range: Range, defaultHz: number) {
  return defineParameter(id, label, range, defaultHz, 'hz', 'exponential');
}

export function defineDuration(id: string, label: string, range: Range, defaultMs: number) {
  return defineParameter(id, label, range, defaultMs, 'ms', range[0] > 0 ? 'exponential' : 'cubic');
}

export function defineLevel(id: string, label: string, range: Range, defaultDb: number) {
  return defineParameter(id, label, range, defaultDb, 'db');
}

export function defineBipolar(id: string, label: string, defaultValue: number) {
  return defineParameter(id, label, [-1, 1], defaultValue, 'percent');
}

export function defineSwitch(id: string, label: string, isOn = false) {
  return defineChoice(id, label, ['Off', 'On'], Number(isOn));
}

export function defineMix(defaultValue: number) {
  return definePercent('mix', 'Mix', defaultValue);
}

export const OUTPUT_PARAMETER = defineLevel('output', 'Output', [-18, 18], 0);
