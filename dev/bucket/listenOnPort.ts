import { once } from 'node:events';
import type { Server } from 'node:net';

/** Binds `server` and returns its HTTP origin. `port` 0 selects a free port. */
export async function listenOnPort(
  server: Server,
  host: string,
  port: number
): Promise<string> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`server on ${host}:${port} has no TCP address`);
  }
  return `http://${host}:${address.port}`;
}
