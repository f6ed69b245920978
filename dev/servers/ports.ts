import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { ScriptError } from '@/dev/cli/runScript';
import { LOOPBACK_HOST } from '@/dev/config/servers';

/** Returns whether a server accepts connections on `port` of localhost. */
export function isPortOpen(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, 'localhost', () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

/** Throws if one of `ports`, which are keyed by server name, is in use. */
export async function assertPortsFree(
  ports: Record<string, number>
): Promise<void> {
  for (const [serverName, port] of Object.entries(ports)) {
    if (await isPortOpen(port)) {
      throw new ScriptError(
        `Port ${port} (${serverName}) is in use. Stop the process that listens on it, such as another npm run dev.`
      );
    }
  }
}

/** Forwards `host:port` to the same port on loopback until the script exits. */
export async function forwardPort(host: string, port: number): Promise<void> {
  const server = createServer((client) => {
    pipeline(client, connect(port, LOOPBACK_HOST), client, () =>
      client.destroy()
    );
  });
  await once(server.listen(port, host), 'listening');
}
