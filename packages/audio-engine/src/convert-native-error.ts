import { getErrorMessage, SERVICE_ERROR_CODES, ServiceError } from '@polyrow/contracts';

// Nitro may put "Object.method(...): " before the what() of a CodedError.
const CODE_PATTERN = new RegExp(`(?:^|: )(${SERVICE_ERROR_CODES.join('|')}): `);

/** Returns a ServiceError for a native CodedError, and any other error unchanged. */
export function convertNativeError(error: unknown): unknown {
  const matchedCode = CODE_PATTERN.exec(getErrorMessage(error))?.[1];
  const code = SERVICE_ERROR_CODES.find((candidate) => candidate === matchedCode);
  return code === undefined ? error : new ServiceError(code, { cause: error });
}
