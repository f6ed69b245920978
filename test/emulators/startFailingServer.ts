import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/config/servers';

/** Starts a server on a free port that closes each connection without a response. */
export async function startFailingServer() {
  const server = createServer((socket) =>
    socket.once('data', () => socket.destroy())
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { port: server.address().port, close: () => void server.close() };
}
