import type {
  MultipartUpload,
  ObjectStorage,
} from '@/domain/services/objectStorage';

import type { Video } from './types';

const MP4_FORMAT = { contentType: 'video/mp4', extension: 'mp4' };
const OTHER_FORMATS = [
  { contentType: 'video/quicktime', extension: 'mov' },
  { contentType: 'video/webm', extension: 'webm' },
];

/** Returns where and as what type the bucket stores the current file of `video`. */
export function getVideoObject(video: Video): {
  key: string;
  contentType: string;
} {
  // The phone writes `content_type`, and the bucket must serve only video types.
  const { contentType, extension } =
    OTHER_FORMATS.find((format) => format.contentType === video.content_type) ??
    MP4_FORMAT;
  return {
    key: `${video.company_id}/${video.id}/${video.file_id}.${extension}`,
    contentType,
  };
}

/** Returns null when the current file of `video` has no multipart upload yet. */
export function getCurrentUpload(video: Video): MultipartUpload | null {
  const { key } = getVideoObject(video);
  return video.upload_id && video.upload_key === key
    ? { key, uploadId: video.upload_id }
    : null;
}

/** Removes what the latest upload of `video` stored. `video` must not be uploaded. */
export async function removeStoredUpload(
  objectStorage: ObjectStorage,
  { upload_key: key, upload_id: uploadId }: Video
): Promise<void> {
  if (!key || !uploadId) return;
  await objectStorage.abortUpload({ key, uploadId });
  await objectStorage.deleteObject(key);
}
