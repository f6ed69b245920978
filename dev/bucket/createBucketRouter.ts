import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { type Request, type Response, Router } from 'express';

import { type StoredFile, type StoredObject, sendObject } from './sendObject';

interface Upload {
  contentType: string;
  parts: Map<number, StoredFile>;
}

function sendXml(response: Response, rootTag: string, content: string): void {
  response.type('xml').send(`<${rootTag}>${content}</${rootTag}>`);
}

export function sendError(
  response: Response,
  status: number,
  code: string
): void {
  sendXml(response.status(status), 'Error', `<Code>${code}</Code>`);
}

function getContentType(request: Request): string {
  return request.get('Content-Type') ?? 'application/octet-stream';
}

/** Serves the object and multipart operations of S3 from files in `directory`. */
export function createBucketRouter(directory: string): Router {
  const objects = new Map<string, StoredObject>();
  const uploads = new Map<unknown, Upload>();

  async function storeBody(request: Request): Promise<StoredFile> {
    const id = randomUUID();
    const path = join(directory, id);
    const fileStream = createWriteStream(path);
    await pipeline(request, fileStream);
    return { id, path, bytes: fileStream.bytesWritten };
  }

  function createUpload(request: Request, response: Response): void {
    const uploadId = randomUUID();
    uploads.set(uploadId, {
      contentType: getContentType(request),
      parts: new Map(),
    });
    sendXml(
      response,
      'InitiateMultipartUploadResult',
      `<UploadId>${uploadId}</UploadId>`
    );
  }

  function listParts(response: Response, upload: Upload): void {
    const elements = [...upload.parts]
      .sort(([left], [right]) => left - right)
      .map(
        ([partNumber, { id, bytes }]) =>
          `<Part><PartNumber>${partNumber}</PartNumber><ETag>"${id}"</ETag><Size>${bytes}</Size></Part>`
      );
    sendXml(response, 'ListPartsResult', elements.join(''));
  }

  async function completeUpload(
    request: Request,
    response: Response,
    upload: Upload
  ): Promise<void> {
    const partIds = (await text(request)).match(/(?<=<ETag>")[^"]+/g) ?? [];
    const parts = partIds.flatMap(
      (partId) =>
        [...upload.parts.values()].find(({ id }) => id === partId) ?? []
    );
    if (parts.length === 0 || parts.length < partIds.length) {
      return sendError(response, 400, 'InvalidPart');
    }

    objects.set(request.path, { parts, contentType: upload.contentType });
    uploads.delete(request.query.uploadId);
    sendXml(response, 'CompleteMultipartUploadResult', '');
  }

  async function handleUploadRequest(
    request: Request,
    response: Response
  ): Promise<void> {
    const upload = uploads.get(request.query.uploadId);
    if (!upload) return sendError(response, 404, 'NoSuchUpload');
    if (request.method === 'GET') return listParts(response, upload);
    if (request.method === 'POST') {
      return completeUpload(request, response, upload);
    }

    if (request.method === 'PUT') {
      const partNumber = Number(request.query.partNumber);
      upload.parts.set(partNumber, await storeBody(request));
    }
    if (request.method === 'DELETE') uploads.delete(request.query.uploadId);
    response.end();
  }

  async function handleObjectRequest(
    request: Request,
    response: Response
  ): Promise<void> {
    if (request.method === 'POST') return createUpload(request, response);

    const storedObject = objects.get(request.path);
    if (request.method === 'PUT') {
      const parts = [await storeBody(request)];
      objects.set(request.path, {
        parts,
        contentType: getContentType(request),
      });
      response.end();
    } else if (request.method === 'DELETE') {
      objects.delete(request.path);
      response.end();
    } else if (storedObject) {
      await sendObject(request, response, storedObject);
    } else {
      sendError(response, 404, 'NoSuchKey');
    }
  }

  function listUploads(_request: Request, response: Response): void {
    const elements = [...uploads.keys()].map(
      (uploadId) => `<Upload><UploadId>${uploadId}</UploadId></Upload>`
    );
    sendXml(response, 'ListMultipartUploadsResult', elements.join(''));
  }

  return Router()
    .get('/', listUploads)
    .use((request, response) =>
      'uploadId' in request.query
        ? handleUploadRequest(request, response)
        : handleObjectRequest(request, response)
    );
}
