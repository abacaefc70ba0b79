import type { Notice } from '@/features/notices/notice-actions';
import { formatCount, LIMITS } from '@polyrow/project';

import type { BatchResult } from './import-audio-files';

export const TRUNCATION_MESSAGE = `Import stopped at ${LIMITS.importSeconds / 60} minutes of audio.`;

function describeFailure({ skipped, stopReason }: BatchResult): Notice {
  if (stopReason !== null) return { tone: 'error', title: stopReason };
  const [firstSkipped] = skipped;
  if (firstSkipped === undefined) return { tone: 'warning', title: 'This folder has no files' };
  const detail = skipped.length === 1 ? firstSkipped.fileName : `Skipped ${skipped.length} files.`;
  return { tone: 'error', title: firstSkipped.message, detail };
}

export function describeImport(result: BatchResult): Notice {
  const { imported, skipped, stopReason } = result;
  const [first] = imported;
  if (first === undefined) return describeFailure(result);
  const title = `Loaded ${imported.length === 1 ? first.sample.name : `${imported.length} samples`}`;
  const warnings = [
    skipped.length > 0 && `Skipped ${formatCount(skipped.length, 'file')} that could not be read.`,
    imported.some((audio) => audio.isTruncated) && TRUNCATION_MESSAGE,
    stopReason,
  ].filter(Boolean);
  return warnings.length === 0
    ? { tone: 'success', title }
    : { tone: 'warning', title, detail: warnings.join(' ') };
}
