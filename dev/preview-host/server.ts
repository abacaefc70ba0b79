import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { WebSocketServer } from 'ws';

import { getHostPort } from '../rpc/protocol';
import { isRequestAllowed } from './request-policy';
import { startSession } from './session';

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
