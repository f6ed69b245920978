import { createServer } from 'node:http';
import path from 'node:path';

import express from 'express';

import { listenOnPort } from '@/dev/bucket/listenOnPort';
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
  const server = createServer(express().use(express.static(OUTPUT_DIRECTORY)));
  return listenOnPort(server, LOOPBACK_HOST, 0);
}
