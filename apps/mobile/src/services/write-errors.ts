import { Paths } from 'expo-file-system';

import { getErrorMessage, ServiceError } from '@polyrow/contracts';

/** iOS refuses writes a little before its free space reaches zero. */
const FULL_DISK_BYTE_COUNT = 32 * 1024 * 1024;

export function isDiskNearlyFull(): boolean {
  return Paths.availableDiskSpace < FULL_DISK_BYTE_COUNT;
}

/** expo-file-system has no code for a full disk. Android names ENOSPC; iOS localizes its message. */
export async function runWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    const isDiskFull = /ENOSPC|No space left/.test(getErrorMessage(error)) || isDiskNearlyFull();
    throw isDiskFull ? new ServiceError('storageFull', { cause: error }) : error;
  }
}
