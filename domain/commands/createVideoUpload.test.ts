import { PART_BYTES } from '@/domain/videos/videoParts';
import {
  OBJECT_KEY,
  VIDEO_KEY,
  createUploadContext,
  getStoredVideo,
  joinStoredParts,
  storeParts,
  updateStoredVideo,
} from '@/test/uploads/serverUploads';

import { createVideoUpload } from './createVideoUpload';

async function getMissingPartNumbers(context, key = VIDEO_KEY) {
  const plan = await createVideoUpload(context, key);
  return plan.missing_parts.map((part) => part.partNumber);
}

it('returns a URL for each 5 MiB part, under a key that the server chose', async () => {
  const context = createUploadContext();

  const plan = await createVideoUpload(context, VIDEO_KEY);

  const url = expect.any(String);
  expect(plan.missing_parts).toEqual([
    { partNumber: 1, offset: 0, bytes: PART_BYTES, url },
    { partNumber: 2, offset: PART_BYTES, bytes: PART_BYTES, url },
    { partNumber: 3, offset: 2 * PART_BYTES, bytes: 1000, url },
  ]);
  expect(getStoredVideo(context).upload_key).toBe(OBJECT_KEY);
});

it('returns only the parts that the bucket lacks', async () => {
  const context = createUploadContext();
  await storeParts(context, 2);

  expect(await getMissingPartNumbers(context)).toEqual([3]);
});

it('returns a part again when its stored size is wrong', async () => {
  const context = createUploadContext();
  const plan = await createVideoUpload(context, VIDEO_KEY);
  context.objectStorage.putPart(plan.missing_parts[0].url, 10);

  expect(await getMissingPartNumbers(context)).toEqual([1, 2, 3]);
});

it('returns no parts when they are already joined', async () => {
  const context = createUploadContext();
  await joinStoredParts(context, await storeParts(context));

  expect(await getMissingPartNumbers(context)).toEqual([]);
});

it('returns no URL that could overwrite an uploaded video', async () => {
  const context = createUploadContext({ state: 'uploaded' });

  expect(await getMissingPartNumbers(context)).toEqual([]);
});

it('starts again when the bucket has expired the upload', async () => {
  const context = createUploadContext();
  await context.objectStorage.abortUpload(await storeParts(context, 2));

  expect(await getMissingPartNumbers(context)).toEqual([1, 2, 3]);
});

it('aborts the upload of a replaced file', async () => {
  const context = createUploadContext();
  const replacedUpload = await storeParts(context, 2);
  await updateStoredVideo(context, { file_id: 'file-2' });

  await createVideoUpload(context, { ...VIDEO_KEY, file_id: 'file-2' });

  expect(await context.objectStorage.listParts(replacedUpload)).toBeNull();
});

it('gives concurrent requests the same upload', async () => {
  const context = createUploadContext();

  const [firstPlan, secondPlan] = await Promise.all([
    createVideoUpload(context, VIDEO_KEY),
    createVideoUpload(context, VIDEO_KEY),
  ]);

  expect(secondPlan).toEqual(firstPlan);
});

it.each([
  ['video/quicktime', 'video/quicktime', 'mov'],
  ['text/html', 'video/mp4', 'mp4'],
])('stores %s as %s', async (declaredType, storedType, extension) => {
  const context = createUploadContext({ content_type: declaredType });
  const createUpload = jest.spyOn(context.objectStorage, 'createUpload');

  await createVideoUpload(context, VIDEO_KEY);

  expect(createUpload).toHaveBeenCalledWith(
    `company-1/video-1/file-1.${extension}`,
    storedType
  );
});
