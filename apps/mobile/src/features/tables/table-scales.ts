import { formatPercent } from '@polyrow/project';

import type { BarScale } from './table-bars';

function formatOffset(offsetRows: number): string {
  if (Math.round(offsetRows * 100) === 0) return 'On time';
  return `${formatPercent(Math.abs(offsetRows))} ${offsetRows < 0 ? 'early' : 'late'}`;
}

export function formatSignedSemitones(semitones: number): string {
  return `${semitones > 0 ? '+' : ''}${semitones}`.replace('-', '−');
}

export const TIMING_SCALE: BarScale = {
  label: 'Timing',
  min: -0.5,
  max: 0.5,
  step: 0.01,
  formatValue: formatOffset,
};

export const TRANSPOSE_SCALE: BarScale = {
  label: 'Transpose',
  min: -24,
  max: 24,
  step: 1,
  formatValue: (semitones) => `${formatSignedSemitones(semitones)} st`,
};

export const VELOCITY_SCALE: BarScale = {
  label: 'Velocity',
  min: 0,
  max: 1.5,
  step: 0.05,
  formatValue: formatPercent,
};
