import { PROJECT_FILE_NAME } from '@/features/project/project-paths';

import { ArchiveError } from './archive-error';

export const ARCHIVE_LIMITS = {
  entryCount: 4096,
  unpackedByteCount: 4 * 2 ** 30,
  projectFileByteCount: 256 * 2 ** 20,
} as const;

/** Sharing applies this limit too, so the app writes no archive that it would refuse. */
export function assertProjectFileSize(byteCount: number): void {
  if (byteCount > ARCHIVE_LIMITS.projectFileByteCount) {
    throw new ArchiveError(`${PROJECT_FILE_NAME} is larger than the limit of 256 MB.`);
  }
}

export function assertUnpackedSize(byteCount: number): void {
  if (byteCount > ARCHIVE_LIMITS.unpackedByteCount) {
    throw new ArchiveError('The file unpacks to more than the limit of 4 GB.');
  }
}
