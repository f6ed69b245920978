import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import express, {
  type NextFunction,
  type Request,
  type Response,
} from 'express';

import { DEV_BUCKET } from '@/dev/config/servers';
import type { Clock } from '@/domain/services/clock';
import { systemClock } from '@/domain/time/systemClock';

import { createBucketRouter, sendError } from './createBucketRouter';
import { isRequestAuthorized } from './isRequestAuthorized';
import { listenOnPort } from './listenOnPort';

interface DevBucketOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Decides when a presigned URL has expired. */
  clock?: Pick<Clock, 'getNow'>;
}

interface DevBucket {
  endpoint: string;
  /** Stops the server and deletes its objects. */
  close(): Promise<void>;
}

function allowCrossOrigin(
  request: Request,
  response: Response,
  next: NextFunction
): void {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET, PUT',
    'Access-Control-Allow-Headers': '*',
  });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
}

/** A client that loses its connection mid-request is expected here. */
function ignoreAbortedRequest(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction
): void {
  if (!request.readableAborted && !response.destroyed) next(error);
}

/** Starts an empty S3-compatible bucket that accepts the `DEV_BUCKET` credentials. */
export async function startDevBucket({
  host,
  port,
  clock = systemClock,
}: DevBucketOptions): Promise<DevBucket> {
  const directory = await mkdtemp(join(tmpdir(), 'cartside-bucket-'));
  const app = express()
    .use(allowCrossOrigin)
    .use(async (request, response, next) => {
      if (await isRequestAuthorized(request, clock.getNow())) next();
      else sendError(response, 403, 'AccessDenied');
    })
    .use(`/${DEV_BUCKET.bucket}`, createBucketRouter(directory))
    .use((_request, response) => sendError(response, 404, 'NoSuchBucket'))
    .use(ignoreAbortedRequest);
  const server = createServer({ requestTimeout: 0 }, app);

  return {
    endpoint: await listenOnPort(server, host, port),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      await rm(directory, { recursive: true, maxRetries: 3 });
    },
  };
}
