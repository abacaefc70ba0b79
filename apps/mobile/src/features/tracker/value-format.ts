import type { Settings } from '@/features/settings/settings-slice';

export type ValueFormat = Settings['valueFormat'];

/** Formats a volume or a command value as the grid shows it. */
export function formatFieldValue(value: number, format: ValueFormat): string {
  return value
    .toString(format === 'hexadecimal' ? 16 : 10)
    .toUpperCase()
    .padStart(2, '0');
}

/** Rows are always decimal. */
export function formatRow(row: number): string {
  return String(row).padStart(2, '0');
}
