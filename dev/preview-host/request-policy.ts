import type { IncomingMessage } from 'node:http';

const PROFILE_PATH_PATTERN = /^\/[0-9a-f-]{36}$/;

/** Any web page may open a WebSocket to loopback, so only the preview's own origin is accepted. */
export function isRequestAllowed(
  { headers, url = '' }: Pick<IncomingMessage, 'headers' | 'url'>,
  pagePort: number,
): boolean {
  const allowedOrigins = [`http://localhost:${pagePort}`, `http://127.0.0.1:${pagePort}`];
  return allowedOrigins.includes(headers.origin ?? '') && PROFILE_PATH_PATTERN.test(url);
}
