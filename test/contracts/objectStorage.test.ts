import { randomBytes, randomUUID } from 'node:crypto';

import { startDevBucket } from '@/dev/bucket/startDevBucket';
import { DEV_BUCKET, LOOPBACK_HOST } from '@/dev/config/servers';
import { PART_BYTES } from '@/domain/videos/videoParts';
import { createS3ObjectStorage } from '@/functions/src/storage/createS3ObjectStorage';
import { createMemoryObjectStorage } from '@/lib/demo/createMemoryObjectStorage';

const URL_LIFETIME_S = 60;
const FULL_PART = randomBytes(PART_BYTES);
const LAST_PART = randomBytes(1000);

let storage;
let putPart;

function createUpload() {
  return storage.createUpload(`contract/${randomUUID()}.mp4`, 'video/mp4');
}

async function sendPart(upload, partNumber, body) {
  const url = await storage.signPartUrl(upload, partNumber, URL_LIFETIME_S);
  return putPart(url, body);
}

async function storeObject(...bodies) {
  const upload = await createUpload();
  for (const [index, body] of bodies.entries()) {
    await sendPart(upload, index + 1, body);
  }
  await storage.completeUpload(upload, await storage.listParts(upload));
  return upload;
}

function defineMultipartTests() {
  it('lists no parts for a new upload', async () => {
    expect(await storage.listParts(await createUpload())).toEqual([]);
  });

  it('lists parts in ascending order, whatever order they arrived in', async () => {
    const upload = await createUpload();
    await sendPart(upload, 10, LAST_PART);
    await sendPart(upload, 2, FULL_PART);

    expect(await storage.listParts(upload)).toMatchObject([
      { partNumber: 2, bytes: FULL_PART.length },
      { partNumber: 10, bytes: LAST_PART.length },
    ]);
  });

  it('stores a part that was sent twice once', async () => {
    const upload = await createUpload();
    await sendPart(upload, 1, LAST_PART);
    await sendPart(upload, 1, LAST_PART);

    const parts = await storage.listParts(upload);
    await storage.completeUpload(upload, parts);

    expect(parts).toHaveLength(1);
    expect(await storage.getObjectBytes(upload.key)).toBe(LAST_PART.length);
  });

  it('has no object before the upload is completed', async () => {
    const upload = await createUpload();
    await sendPart(upload, 1, LAST_PART);

    expect(await storage.getObjectBytes(upload.key)).toBeNull();
  });

  it('joins the parts into one object and ends the upload', async () => {
    const upload = await storeObject(FULL_PART, LAST_PART);

    expect(await storage.getObjectBytes(upload.key)).toBe(PART_BYTES + 1000);
    expect(await storage.listParts(upload)).toBeNull();
  });

  it('accepts no part for an aborted upload', async () => {
    const upload = await createUpload();

    await storage.abortUpload(upload);

    expect(await sendPart(upload, 1, LAST_PART)).toBe(404);
    expect(await storage.listParts(upload)).toBeNull();
  });

  it('rejects the completion of an aborted upload', async () => {
    const upload = await createUpload();
    await sendPart(upload, 1, LAST_PART);
    const parts = await storage.listParts(upload);
    await storage.abortUpload(upload);

    await expect(storage.completeUpload(upload, parts)).rejects.toThrow();
  });

  it('keeps the object when its completed upload is aborted', async () => {
    const upload = await storeObject(LAST_PART);

    await storage.abortUpload(upload);

    expect(await storage.getObjectBytes(upload.key)).toBe(LAST_PART.length);
  });

  it('deletes an object, also twice', async () => {
    const { key } = await storeObject(LAST_PART);

    await storage.deleteObject(key);
    await storage.deleteObject(key);

    expect(await storage.getObjectBytes(key)).toBeNull();
  });
}

describe('in-memory storage', () => {
  beforeAll(() => {
    storage = createMemoryObjectStorage(async (key) => key);
    putPart = (url, body) => storage.putPart(url, body.length);
  });

  defineMultipartTests();
});

describe(`S3 client on ${process.env.STORAGE_ENDPOINT ?? 'the dev bucket'}`, () => {
  let devBucket;
  let options = {
    endpoint: process.env.STORAGE_ENDPOINT,
    bucket: process.env.STORAGE_BUCKET,
    region: process.env.STORAGE_REGION,
    accessKeyId: process.env.STORAGE_ACCESS_KEY_ID,
    secretAccessKey: process.env.STORAGE_SECRET_ACCESS_KEY,
  };

  beforeAll(async () => {
    if (!options.endpoint) {
      devBucket = await startDevBucket({ host: LOOPBACK_HOST, port: 0 });
      options = { ...DEV_BUCKET, endpoint: devBucket.endpoint };
    }
    storage = createS3ObjectStorage(options);
    putPart = async (url, body) =>
      (await fetch(url, { method: 'PUT', body })).status;
  });

  afterAll(() => devBucket?.close());

  defineMultipartTests();

  it('serves the same bytes and content type from a download URL', async () => {
    const { key } = await storeObject(FULL_PART, LAST_PART);

    const response = await fetch(
      await storage.signDownloadUrl(key, URL_LIFETIME_S)
    );

    const body = Buffer.from(await response.arrayBuffer());
    expect(body.equals(Buffer.concat([FULL_PART, LAST_PART]))).toBe(true);
    expect(response.headers.get('Content-Type')).toBe('video/mp4');
  });

  it('serves a byte range, which a video player needs to seek', async () => {
    const { key } = await storeObject(
      Buffer.alloc(PART_BYTES, 'a'),
      Buffer.from('bcde')
    );

    const response = await fetch(
      await storage.signDownloadUrl(key, URL_LIFETIME_S),
      { headers: { Range: `bytes=${PART_BYTES - 2}-${PART_BYTES + 1}` } }
    );

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('aabc');
  });

  it('refuses a download without a signature', async () => {
    const { key } = await storeObject(LAST_PART);
    const url = await storage.signDownloadUrl(key, URL_LIFETIME_S);

    expect((await fetch(url.split('?')[0])).status).toBe(403);
  });

  it('refuses a part URL whose part number was changed', async () => {
    const upload = await createUpload();
    const url = await storage.signPartUrl(upload, 1, URL_LIFETIME_S);

    const changedUrl = url.replace('partNumber=1', 'partNumber=2');

    expect(await putPart(changedUrl, LAST_PART)).toBe(403);
  });

  it('refuses an expired part URL', async () => {
    const upload = await createUpload();
    jest.useFakeTimers({ now: Date.now() - 2 * URL_LIFETIME_S * 1000 });
    const url = await storage.signPartUrl(upload, 1, URL_LIFETIME_S);
    jest.useRealTimers();

    expect(await putPart(url, LAST_PART)).toBe(403);
  });

  it('rejects with the status when the credentials are wrong', async () => {
    const misconfiguredStorage = createS3ObjectStorage({
      ...options,
      secretAccessKey: randomUUID(),
    });

    await expect(
      misconfiguredStorage.createUpload('contract/denied.mp4', 'video/mp4')
    ).rejects.toThrow('status 403');
  });
});
