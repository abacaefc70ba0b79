import { format, isThisYear, isToday, isYesterday } from 'date-fns';

import { formatDuration } from '@polyrow/project';

import type { ProjectSummary } from './library-entry';

const BYTES_PER_KB = 1000;

/** "Today, 9:12", "Yesterday", "4 March" or "4 March 2025". */
export function formatEditDate(timeMs: number): string {
  if (isToday(timeMs)) return `Today, ${format(timeMs, 'H:mm')}`;
  if (isYesterday(timeMs)) return 'Yesterday';
  return format(timeMs, isThisYear(timeMs) ? 'd MMMM' : 'd MMMM yyyy');
}

/** "today at 9:12" or "4 March at 9:12". */
export function formatEditTime(timeMs: number): string {
  const time = format(timeMs, 'H:mm');
  if (isToday(timeMs)) return `today at ${time}`;
  return `${isYesterday(timeMs) ? 'yesterday' : formatEditDate(timeMs)} at ${time}`;
}

export function formatBpm(bpm: number): string {
  return `${Number(bpm.toFixed(1))} BPM`;
}

export function formatSummary({ bpm, durationSeconds }: ProjectSummary): string {
  return `${formatBpm(bpm)} · ${formatDuration(durationSeconds)}`;
}

export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KB);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Math.round(kilobytes / 1000);
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}
