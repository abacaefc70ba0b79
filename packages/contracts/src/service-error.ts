import { DOWNLOAD_LIMIT_MB } from './network';

const USER_MESSAGES = {
  cancelled: 'Cancelled',
  storageFull: 'This device is out of space',
  fileNotFound: 'The file could not be found',
  unreadableAudio: 'Could not read audio',
  noAudioInVideo: 'No audio in video',
  inputUnavailable: 'This input is not connected, or another app is using it',
  unsupportedLink: 'Only http and https links can be downloaded',
  downloadRefused: 'The website refused the download',
  downloadTimedOut: 'The website took too long to answer',
  downloadTooLarge: `The file is larger than ${DOWNLOAD_LIMIT_MB} MB`,
  downloadFailed: 'The website could not be reached',
  pluginFailed: 'A plug-in did not respond',
} as const;

export type ServiceErrorCode = keyof typeof USER_MESSAGES;

export const SERVICE_ERROR_CODES = Object.keys(USER_MESSAGES) as ServiceErrorCode[];

/** A failure that the user can act on. The message is written for the user. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, options?: ErrorOptions) {
    super(USER_MESSAGES[code], options);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function isServiceError(error: unknown, code: ServiceErrorCode): error is ServiceError {
  return error instanceof ServiceError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
