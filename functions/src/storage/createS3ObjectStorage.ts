import { AwsClient } from 'aws4fetch';

import type { ObjectStorage } from '@/domain/services/objectStorage';

import {
  buildCompletionXml,
  parseErrorCode,
  parseOpenUploadIds,
  parseStoredParts,
  parseUploadId,
} from './s3Xml';

export interface S3Options {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

type QueryParameters = Record<string, string>;

interface S3Request {
  method: 'GET' | 'HEAD' | 'POST' | 'DELETE';
  key: string;
  query?: QueryParameters;
  headers?: Record<string, string>;
  body?: string;
}

interface S3Response {
  headers: Headers;
  body: string;
}

const REQUEST_TIMEOUT_MS = 45_000;
const RETRY_COUNT = 2;
const HTTP_NOT_FOUND = 404;

/** Uses path-style addresses, which every S3-compatible server accepts. */
export function createS3ObjectStorage({
  endpoint,
  bucket,
  ...credentials
}: S3Options): ObjectStorage {
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    retries: RETRY_COUNT,
  });

  function buildUrl(key: string, query: QueryParameters = {}): string {
    const path = [bucket, ...key.split('/')].map(encodeURIComponent).join('/');
    const url = new URL(`${endpoint.replace(/\/+$/, '')}/${path}`);
    url.search = new URLSearchParams(query).toString();
    return url.toString();
  }

  async function signUrl(
    method: 'GET' | 'PUT',
    key: string,
    lifetimeS: number,
    query: QueryParameters = {}
  ): Promise<string> {
    const request = await client.sign(
      buildUrl(key, { ...query, 'X-Amz-Expires': String(lifetimeS) }),
      { method, aws: { signQuery: true } }
    );
    return request.url;
  }

  /** Returns null when the object or the upload does not exist. */
  async function sendRequest({
    key,
    query,
    ...options
  }: S3Request): Promise<S3Response | null> {
    const response = await client.fetch(buildUrl(key, query), {
      ...options,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    // CompleteMultipartUpload can report an error in the body of a 200 response.
    const errorCode = parseErrorCode(body);
    if (response.status === HTTP_NOT_FOUND && errorCode !== 'NoSuchBucket') {
      return null;
    }
    if (!response.ok || errorCode) {
      throw new Error(
        `S3 ${options.method} ${key} failed with status ${response.status} and code ${errorCode}`
      );
    }
    return { headers: response.headers, body };
  }

  async function fetchBody(request: S3Request): Promise<string> {
    const response = await sendRequest(request);
    if (!response) {
      throw new Error(
        `S3 ${request.method} ${request.key} failed with status 404`
      );
    }
    return response.body;
  }

  async function listOpenUploadIds(key: string): Promise<string[]> {
    return parseOpenUploadIds(
      await fetchBody({
        method: 'GET',
        key: '',
        query: { uploads: '', prefix: key },
      })
    );
  }

  return {
    async createUpload(key, contentType) {
      const body = await fetchBody({
        method: 'POST',
        key,
        query: { uploads: '' },
        headers: { 'Content-Type': contentType },
      });
      return { key, uploadId: parseUploadId(body) };
    },
    // One page holds 1,000 parts, ten times as many as the largest video has.
    async listParts({ key, uploadId }) {
      const response = await sendRequest({
        method: 'GET',
        key,
        query: { uploadId },
      });
      if (!response) return null;
      // SeaweedFS answers with an empty list, not 404, for an upload that has ended.
      const parts = parseStoredParts(response.body);
      const isOpen =
        parts.length > 0 || (await listOpenUploadIds(key)).includes(uploadId);
      return isOpen ? parts : null;
    },
    signPartUrl: ({ key, uploadId }, partNumber, lifetimeS) =>
      signUrl('PUT', key, lifetimeS, {
        partNumber: String(partNumber),
        uploadId,
      }),
    async completeUpload({ key, uploadId }, parts) {
      await fetchBody({
        method: 'POST',
        key,
        query: { uploadId },
        headers: { 'Content-Type': 'application/xml' },
        body: buildCompletionXml(parts),
      });
    },
    async abortUpload({ key, uploadId }) {
      await sendRequest({ method: 'DELETE', key, query: { uploadId } });
    },
    async getObjectBytes(key) {
      const response = await sendRequest({ method: 'HEAD', key });
      return response && Number(response.headers.get('Content-Length'));
    },
    async deleteObject(key) {
      await sendRequest({ method: 'DELETE', key });
    },
    signDownloadUrl: (key, lifetimeS) => signUrl('GET', key, lifetimeS),
  };
}
