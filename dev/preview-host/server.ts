import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { WebSocketServer } from 'ws';

import { getHostPort } from '../rpc/protocol';
import { startSession } from './session';

const PROFILE_PATH_PATTERN = /^\/[0-9a-f-]{36}$/;

/** Any web page may open a WebSocket to loopback, so only the preview's own origin is accepted. */
function isRequestAllowed({ headers, url = '' }: IncomingMessage, pagePort: number): boolean {
  const allowedOrigins = [`http://localhost:${pagePort}`, `http://127.0.0.1:${pagePort}`];
  return allowedOrigins.includes(headers.origin ?? '') && PROFILE_PATH_PATTERN.test(url);
}

/** Each connection is one device. The URL's path is its profile id and names its directory. */
export async function startPreviewHost(
  pagePort: number,
  dataDirectory: string,
): Promise<WebSocketServer> {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: getHostPort(pagePort),
    verifyClient: ({ req }: { req: IncomingMessage }) => isRequestAllowed(req, pagePort),
  });
  server.on('connection', (socket, { url = '' }) => {
    startSession(socket, path.join(dataDirectory, url));
  });
  await once(server, 'listening');
  return server;
}
