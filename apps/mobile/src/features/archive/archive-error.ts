/** An archive that cannot be read or written. The message is for the user and names the cause. */
export class ArchiveError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ArchiveError';
  }
}

export function createDamagedArchiveError(problem: string, options?: ErrorOptions): ArchiveError {
  return new ArchiveError(`The file is damaged: ${problem}.`, options);
}
