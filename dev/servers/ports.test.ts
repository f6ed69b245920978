import { createServer } from 'node:net';

import { listenOnPort } from '@/dev/bucket/listenOnPort';
import { LOOPBACK_HOST } from '@/dev/config/servers';

import { assertPortsFree } from './ports';

it('names a port that is in use and the server that needs it', async () => {
  const server = createServer().unref();
  const { port } = new URL(await listenOnPort(server, LOOPBACK_HOST, 0));

  await expect(assertPortsFree({ auth: Number(port) })).rejects.toThrow(
    `Port ${port} (auth) is in use.`
  );
  server.close();
});
