import type { Settings } from '@/features/settings/settings-slice';

export type ValueFormat = Settings['valueFormat'];

/** Formats a volume or a command value as the grid shows it. */
export function formatFieldValue(value: number, format: ValueFormat): string {
  return value
    .toString(format === 'hexadecimal' ? 16 : 10)
    .toUpperCase()
    .padStart(2, '0');
}

/** Formats a row, a track number or an instrument number, which are always decimal. */
export function formatRow(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}
