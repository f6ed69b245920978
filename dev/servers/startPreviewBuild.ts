import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import { CACHE_DIRECTORY } from '@/dev/cli/paths';
import { runExpo } from '@/dev/cli/processes';
import { LOOPBACK_HOST } from '@/dev/config/servers';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');

/** Serves a production build of the preview on a free port; returns its URL. */
export async function startPreviewBuild(): Promise<string> {
  await runExpo([
    'export',
    '--platform=web',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    'dev',
  ]);
  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address();
  if (typeof address !== 'object' || !address) {
    throw new Error(`expected a TCP address, received ${address}`);
  }
  return `http://${LOOPBACK_HOST}:${address.port}`;
}
