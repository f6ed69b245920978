import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import { sumPartBytes } from '@/domain/videos/videoParts';

export interface StoredFile {
  /** Also the ETag. */
  id: string;
  path: string;
  bytes: number;
}

/** Completing an upload copies no bytes: the object is the list of its parts. */
export interface StoredObject {
  contentType: string;
  parts: StoredFile[];
}

/** `end` is inclusive. */
async function* readRange(
  parts: StoredFile[],
  start: number,
  end: number
): AsyncIterable<Buffer> {
  let offset = 0;
  for (const { path, bytes } of parts) {
    if (start < offset + bytes && end >= offset) {
      yield* createReadStream(path, {
        start: Math.max(start - offset, 0),
        end: end - offset,
      });
    }
    offset += bytes;
  }
}

/** Answers a HEAD request, or a GET request with an optional Range header. */
export async function sendObject(
  request: Request,
  response: Response,
  { contentType, parts }: StoredObject
): Promise<void> {
  const objectBytes = sumPartBytes(parts);
  const ranges = request.range(objectBytes);
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: objectBytes - 1 };

  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${objectBytes}`);
  }
  response
    .type(contentType)
    .set({ 'Accept-Ranges': 'bytes', 'Content-Length': end - start + 1 });
  if (request.method === 'HEAD') response.end();
  else await pipeline(readRange(parts, start, end), response);
}
